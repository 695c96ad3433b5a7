import { useQuery } from '@tanstack/react-query';
import { useContext, useState, type ReactElement } from 'react';
import { getShareSourcesQuery } from '../../store/share/shareSources';
import { useAppStore } from '../hooks/useAppStore';
import { ReportDialog } from './ReportDialog';
import { ShareProblemDialog } from './ShareProblemDialog';
import { ShareRequestContext, type ShareRequest } from './ShareRequestProvider';
import { ShareSheet } from './ShareSheet';

/** Shows the share sheet or the problem report above the current screen. Each request starts with fresh state. */
export function ShareHost(): ReactElement | null {
  const request = useContext(ShareRequestContext);
  if (request === undefined) return null;
  if (request.type === 'share') return <ShareSheetLoader key={request.id} request={request} />;
  return <ReportDialog key={request.id} document={request.document} pageIndex={request.pageIndex} />;
}

function ShareSheetLoader({ request: { id, document } }: { request: ShareRequest }): ReactElement {
  const { data: sources, isError, refetch } = useQuery(getShareSourcesQuery(useAppStore(), document.id, id));
  const [isDismissed, setIsDismissed] = useState(false);
  if (sources) return <ShareSheet sources={sources} />;
  return (
    <ShareProblemDialog
      problem={isError && !isDismissed ? { type: 'unexpected', proceed: refetch } : undefined}
      onClose={() => setIsDismissed(true)}
    />
  );
}
