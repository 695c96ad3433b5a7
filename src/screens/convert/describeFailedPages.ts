import { i18n } from '../locales/i18n';

export function describeFailedPages(pageIndexes: readonly number[]): string {
  const pageNumbers = pageIndexes.map(pageIndex => pageIndex + 1).join(', ');
  return i18n.t('convert:failedPages', { count: pageIndexes.length, pageNumbers });
}
