import { nanoid } from 'nanoid';
import { createContext, useCallback, useContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Document } from '../../store/database/documentRepository';

export interface ShareRequest {
  id: string;
  type: 'share' | 'report';
  document: Document;
  pageIndex?: number;
}

type ReplaceRequest = (request: Omit<ShareRequest, 'id'> | undefined) => void;

export const ShareRequestContext = createContext<ShareRequest | undefined>(undefined);
const ReplaceRequestContext = createContext<ReplaceRequest>(() => undefined);

/** Passes requests from any screen or sheet to `ShareHost`. It has to be above `ModalLayerHost`. */
export function ShareRequestProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ShareRequest>();
  const replaceRequest = useCallback<ReplaceRequest>(nextRequest => {
    Keyboard.dismiss();
    setRequest(nextRequest && { ...nextRequest, id: nanoid() });
  }, []);
  return (
    <ReplaceRequestContext value={replaceRequest}>
      <ShareRequestContext value={request}>{children}</ShareRequestContext>
    </ReplaceRequestContext>
  );
}

export function useShareDocument(): (document: Document) => void {
  const replaceRequest = useContext(ReplaceRequestContext);
  return useCallback(document => replaceRequest({ type: 'share', document }), [replaceRequest]);
}

export function useReportProblem(): (document: Document, pageIndex?: number) => void {
  const replaceRequest = useContext(ReplaceRequestContext);
  return useCallback(
    (document, pageIndex) => replaceRequest({ type: 'report', document, pageIndex }),
    [replaceRequest],
  );
}

/** Closes the share sheet or the problem report, and cancels its export. */
export function useCancelShareRequest(): () => void {
  const replaceRequest = useContext(ReplaceRequestContext);
  return useCallback(() => replaceRequest(undefined), [replaceRequest]);
}
