/** Sizes are decimal, as in the file managers and storage settings of iOS and Android. */
const UNIT_STEP = 1000;
const UNITS = ['KB', 'MB', 'GB'];

export const BYTES_PER_MEGABYTE = UNIT_STEP * UNIT_STEP;

/** Returns a size such as "412 KB" or "1.2 MB". Only an empty file is "0 KB". */
export function formatFileSize(sizeBytes: number, formatNumber: (value: number) => string): string {
  let value = Math.ceil(sizeBytes / UNIT_STEP);
  let unitIndex = 0;
  while (Math.round(value) >= UNIT_STEP && unitIndex < UNITS.length - 1) {
    value /= UNIT_STEP;
    unitIndex++;
  }
  const roundedValue = value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
  return `${formatNumber(roundedValue)} ${UNITS[unitIndex]}`;
}
