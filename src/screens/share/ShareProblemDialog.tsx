import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogAction } from '../components/Dialog';
import { describeFailedPages } from '../convert/describeFailedPages';
import type { ShareProblem } from './useShareFlow';

const NAMESPACES = ['share', 'common'] as const;

interface ShareProblemDialogProps {
  problem: ShareProblem | undefined;
  onClose(): void;
}

export function ShareProblemDialog({ problem, onClose }: ShareProblemDialogProps): ReactElement {
  const { t } = useTranslation(NAMESPACES);
  const proceedActions: DialogAction[] = [
    { label: t('common:cancel'), variant: 'tonal', onPress: onClose },
    { label: t(problem?.type === 'losses' ? 'continue' : 'common:retry'), onPress: () => problem?.proceed() },
  ];
  return (
    <Dialog
      isOpen={problem !== undefined}
      onClose={onClose}
      {...describeProblem(t, problem)}
      actions={problem?.type === 'damagedPdf' ? [{ label: t('common:ok'), onPress: onClose }] : proceedActions}
    />
  );
}

function describeProblem(
  t: TFunction<typeof NAMESPACES>,
  problem: ShareProblem | undefined,
): { title: string; message: string } {
  switch (problem?.type) {
    case 'losses': {
      const { isRasterized, failedPageIndexes } = problem.losses;
      const sentences = [
        isRasterized && t('rasterizedMessage'),
        failedPageIndexes.length > 0 && describeFailedPages(failedPageIndexes),
      ];
      return {
        title: t(isRasterized ? 'rasterizedTitle' : 'failedPagesTitle'),
        message: sentences.filter(Boolean).join(' '),
      };
    }
    case 'damagedPdf':
      return { title: t('failure.title'), message: t('failure.damagedPdfMessage') };
    case 'storageFull':
      return { title: t('common:notEnoughStorage'), message: t('failure.storageMessage') };
    default:
      return { title: t('failure.title'), message: t('failure.message') };
  }
}
