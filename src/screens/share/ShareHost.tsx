import { useQuery } from '@tanstack/react-query';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getShareSourcesQuery } from '../../store/share/shareSources';
import { ProgressDialog } from '../components/ProgressDialog';
import { useAppStore } from '../hooks/useAppStore';
import { ReportDialog } from './ReportDialog';
import { ShareProblemDialog } from './ShareProblemDialog';
import { ShareRequestContext, useCancelShareRequest, type ShareRequest } from './ShareRequestProvider';
import { ShareSheet } from './ShareSheet';

/** Shows the share sheet or the problem report above the current screen. Each request starts with fresh state. */
export function ShareHost(): ReactElement | null {
  const request = useContext(ShareRequestContext);
  if (request === undefined) return null;
  if (request.type === 'share') return <ShareSheetLoader key={request.id} request={request} />;
  return <ReportDialog key={request.id} document={request.document} pageIndex={request.pageIndex} />;
}

function ShareSheetLoader({ request: { id, document } }: { request: ShareRequest }): ReactElement {
  const { t } = useTranslation('share');
  const { data: sources, isPending, isError, refetch } = useQuery(getShareSourcesQuery(useAppStore(), document.id, id));
  const cancelRequest = useCancelShareRequest();
  if (sources) return <ShareSheet sources={sources} />;
  return (
    <>
      <ProgressDialog
        task={{ isRunning: isPending, progress: undefined, cancelTask: cancelRequest }}
        title={t('preparing')}
        message={document.name}
      />
      <ShareProblemDialog
        problem={isError ? { type: 'unexpected', proceed: refetch } : undefined}
        onClose={cancelRequest}
      />
    </>
  );
}
