import { findDashLengths } from './dashPatterns';

it('has different dashes for each of the 23 patterns', () => {
  const dashTexts = Array.from({ length: 23 }, (_, index) => String(findDashLengths(index + 1, 1, 'round')));

  expect(new Set(dashTexts).size).toBe(23);
});
