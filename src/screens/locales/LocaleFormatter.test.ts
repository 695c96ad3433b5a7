import { createLocaleFormatter } from './LocaleFormatter';

const usFormatter = createLocaleFormatter({ localeTag: 'en-US', uses24HourClock: false });
const germanFormatter = createLocaleFormatter({ localeTag: 'de-DE', uses24HourClock: true });

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-01T18:00') }));
afterEach(() => jest.useRealTimers());

it.each([
  [0, '0 KB'],
  [12, '1 KB'],
  [412_000, '412 KB'],
  [999_900, '1 MB'],
  [1_240_000, '1.2 MB'],
  [184_300_000, '184 MB'],
  [2_500_000_000, '2.5 GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(usFormatter.formatSize(sizeBytes)).toBe(expectedText);
});

it("uses the locale's decimal separator", () => {
  expect(germanFormatter.formatSize(1_240_000)).toBe('1,2 MB');
});

it.each([
  ['2026-03-01T09:32', /^Today, 9:32\sAM$/],
  ['2026-02-28T23:59', /^Yesterday$/],
  ['2026-01-04T12:00', /^Jan 4$/],
  ['2025-12-18T12:00', /^Dec 18, 2025$/],
])('formats %s as %s', (isoDate, expectedPattern) => {
  expect(usFormatter.formatDate(isoDate)).toMatch(expectedPattern);
});

it("uses the locale's order of day and month", () => {
  expect(germanFormatter.formatDate('2026-01-04T12:00')).toBe('4. Jan.');
});

it('follows the 24-hour clock setting', () => {
  expect(germanFormatter.formatDate('2026-03-01T17:05')).toBe('Today, 17:05');
});
