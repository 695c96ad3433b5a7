import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../components/Dialog';
import type { ShareProblem } from './useShareFlow';

const NAMESPACES = ['share', 'common', 'convert'] as const;

interface ShareProblemDialogProps {
  problem: ShareProblem | undefined;
  onClose(): void;
}

export function ShareProblemDialog({ problem, onClose }: ShareProblemDialogProps): ReactElement {
  const { t } = useTranslation(NAMESPACES);
  return (
    <Dialog
      isOpen={problem !== undefined}
      onClose={onClose}
      {...describeProblem(t, problem)}
      actions={[
        { label: t('common:cancel'), variant: 'tonal', onPress: onClose },
        { label: t(problem?.type === 'failedPages' ? 'continue' : 'common:retry'), onPress: () => problem?.proceed() },
      ]}
    />
  );
}

function describeProblem(
  t: TFunction<typeof NAMESPACES>,
  problem: ShareProblem | undefined,
): { title: string; message: string } {
  switch (problem?.type) {
    case 'failedPages': {
      const pageNumbers = problem.pageIndexes.map(pageIndex => pageIndex + 1);
      const message = t('convert:failedPages', { count: pageNumbers.length, pageNumbers: pageNumbers.join(', ') });
      return { title: t('failedPagesTitle'), message };
    }
    case 'storageFull':
      return { title: t('common:notEnoughStorage'), message: t('failure.storageMessage') };
    default:
      return { title: t('failure.title'), message: t('failure.message') };
  }
}
