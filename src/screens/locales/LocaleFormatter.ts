import type { DeviceInfo } from '../../api/device/systemServices';
import { formatFileSize } from '../../utils/locale/formatFileSize';
import { i18n } from './i18n';

export interface LocaleFormatter {
  /** "412 KB", "1.2 MB". */
  formatSize(sizeBytes: number): string;
  /** "Today", "Yesterday", "Jan 4" within this year, and otherwise "Dec 18, 2025". */
  formatDay(isoDate: string): string;
  /** Like `formatDay`, but today has its time: "Today, 9:32 AM". */
  formatDate(isoDate: string): string;
}

function isSameDay(a: Date, b: Date): boolean {
  return a.toDateString() === b.toDateString();
}

// Hermes has no Intl.RelativeTimeFormat, and its unit style differs by platform, so only dates and plain numbers use Intl.
export function createLocaleFormatter({
  localeTag,
  uses24HourClock,
}: Pick<DeviceInfo, 'localeTag' | 'uses24HourClock'>): LocaleFormatter {
  const numberFormat = new Intl.NumberFormat(localeTag);
  const timeFormat = new Intl.DateTimeFormat(localeTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const dayFormat = new Intl.DateTimeFormat(localeTag, { month: 'short', day: 'numeric' });
  const yearFormat = new Intl.DateTimeFormat(localeTag, { year: 'numeric', month: 'short', day: 'numeric' });

  function formatDay(isoDate: string): string {
    const date = new Date(isoDate);
    const today = new Date();
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    if (isSameDay(date, today)) return i18n.t('files:today');
    if (isSameDay(date, yesterday)) return i18n.t('files:yesterday');
    return (date.getFullYear() === today.getFullYear() ? dayFormat : yearFormat).format(date);
  }

  function formatDate(isoDate: string): string {
    const date = new Date(isoDate);
    return isSameDay(date, new Date())
      ? i18n.t('files:todayAt', { time: timeFormat.format(date) })
      : formatDay(isoDate);
  }

  return {
    formatSize: sizeBytes => formatFileSize(sizeBytes, value => numberFormat.format(value)),
    formatDay,
    formatDate,
  };
}
