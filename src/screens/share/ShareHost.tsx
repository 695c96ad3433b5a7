import { useContext, type ReactElement } from 'react';
import { ReportDialog } from './ReportDialog';
import { ShareRequestContext } from './ShareRequestProvider';

/** Shows the share sheet or the problem report above the current screen. Each request starts with fresh state. */
export function ShareHost(): ReactElement | null {
  const request = useContext(ShareRequestContext);
  if (request?.type !== 'report') return null;
  return <ReportDialog key={request.id} document={request.document} pageIndex={request.pageIndex} />;
}
