import { createContext, useCallback, useContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Document } from '../../store/database/documentRepository';

export interface ShareRequest {
  id: number;
  type: 'share' | 'report';
  document: Document;
  pageIndex?: number;
}

type StartRequest = (request: Omit<ShareRequest, 'id'>) => void;

export const ShareRequestContext = createContext<ShareRequest | undefined>(undefined);
const StartRequestContext = createContext<StartRequest>(() => undefined);

/** Passes requests from any screen or sheet to `ShareHost`. It has to be above `ModalLayerHost`. */
export function ShareRequestProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ShareRequest>();
  const startRequest = useCallback<StartRequest>(nextRequest => {
    Keyboard.dismiss();
    setRequest(previousRequest => ({ ...nextRequest, id: (previousRequest?.id ?? 0) + 1 }));
  }, []);
  return (
    <StartRequestContext value={startRequest}>
      <ShareRequestContext value={request}>{children}</ShareRequestContext>
    </StartRequestContext>
  );
}

export function useShareDocument(): (document: Document) => void {
  const startRequest = useContext(StartRequestContext);
  return useCallback(document => startRequest({ type: 'share', document }), [startRequest]);
}

export function useReportProblem(): (document: Document, pageIndex?: number) => void {
  const startRequest = useContext(StartRequestContext);
  return useCallback((document, pageIndex) => startRequest({ type: 'report', document, pageIndex }), [startRequest]);
}
