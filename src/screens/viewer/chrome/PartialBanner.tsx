import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiagramPage } from '../../../store/database/pageRepository';
import { summarizeRenderProblems } from '../../../store/pages/renderProblems';
import type { LimitName } from '../../../utils/limits';
import { Banner } from '../../components/Banner';

const MAX_NAMED_PROBLEM_COUNT = 2;

interface PartialBannerProps {
  pages: readonly DiagramPage[];
  onReport(): void;
  onDismiss(): void;
}

/** Says what is approximated or omitted in the pages that have been drawn so far. */
export function PartialBanner({ pages, onReport, onDismiss }: PartialBannerProps): ReactElement | null {
  const { t } = useTranslation(['viewer', 'fileProblems']);
  const problems = summarizeRenderProblems(pages);
  if (problems.length === 0) return null;

  const sentences: string[] = problems
    .slice(0, MAX_NAMED_PROBLEM_COUNT)
    .map(({ type, subjects }) =>
      type === 'oversizedImage'
        ? t(`fileProblems:${subjects[0] as LimitName}`)
        : t(`partial.${type}`, { count: subjects.length, detail: subjects[0] }),
    );
  if (problems.length > MAX_NAMED_PROBLEM_COUNT) sentences.push(t('partial.others'));
  return (
    <Banner message={sentences.join(' ')} action={{ label: t('report'), onPress: onReport }} onDismiss={onDismiss} />
  );
}
