import { parsePageRange, resolvePageRange } from './pageRange';

it.each(['1-3,5', ' 1 - 3 , 5 ', '1–3，5', '1—3、5,', '１－３，５', '١-٣،٥', '1,2,3-3,05'])('accepts "%s"', text => {
  expect(parsePageRange(text, 5)).toEqual({ isValid: true, pageIndexes: [0, 1, 2, 4] });
});

it.each([
  ['', 'empty'],
  [' , ', 'empty'],
  ['1-', 'malformed'],
  ['1 2', 'malformed'],
  ['1.5', 'malformed'],
  ['1-2-3', 'malformed'],
  ['all', 'malformed'],
  ['0', 'outOfRange'],
  ['2-6', 'outOfRange'],
  ['1-99999999999999999999', 'outOfRange'],
  ['3-1', 'notAscending'],
  ['3,1', 'notAscending'],
  ['1-3,3', 'notAscending'],
])('rejects "%s" as %s', (text, reason) => {
  expect(parsePageRange(text, 5)).toEqual({ isValid: false, reason });
});

it.each([
  ['all', [0, 1, 2]],
  ['current', [1]],
  ['1,3', [0, 2]],
])('resolves the setting "%s"', (pageRange, pageIndexes) => {
  expect(resolvePageRange(pageRange, 3, 1)).toEqual({ isValid: true, pageIndexes });
});
