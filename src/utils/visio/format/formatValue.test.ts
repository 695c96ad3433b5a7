import fc from 'fast-check';
import { formatValue } from './formatValue';

describe('numbers', () => {
  it.each([
    [1.5, '0.00', '1.50'],
    [1.005, '0.00', '1.01'],
    [0.5, '#.##', '.5'],
    [7, '000', '007'],
    [-0.1, '0', '0'],
    [-1234567.8, '#,##0', '-1,234,568'],
    [12345.67, '###.#e+#', '123.5e+2'],
    [12.43, '# #/4', '12 2/4'],
    [12.43, '# #/#4', '12 1/2'],
    [1.23456, 'esc(15)', '1 2/9'],
    [1.23456, 'esc(17)', '1 19/81'],
    [1.23456789, 'esc(0)', '1.2346'],
    [0.0000123456, 'esc(0)', '1.235E-5'],
    [0.579, '<,%>0.0u', '57.9%'],
    [3, '0 u', '3'],
    [3, '"Unit #"0\\u', 'Unit #3u'],
    [-3, '0;(0);"none"', '(3)'],
    [0, '0;(0);"none"', 'none'],
    ['2.50', undefined, '2.5'],
    [4, 'esc(999)', '4'],
  ])('formats %s under %s as %s', (value, picture, expectedText) => {
    expect(formatValue({ value }, picture)).toBe(expectedText);
  });
});

describe('units', () => {
  it.each([
    [118.11023622, 'MM', '0u', '3000mm.'],
    [12.43, 'IN', '# #/4 UU', '12 2/4 INCHES'],
    [35.33, 'F_I', '0.## u', '2 ft. 11.33 in.'],
    [11.25, 'F_I', '#.##u', '11.25in.'],
    [23.9, 'IN', '<,FEET/INCH>0 u', '2 ft. 0 in.'],
    [Math.PI / 4, 'DA', 'esc(1)', '45 deg.'],
    [288, 'FT^2', 'esc(1)', '2 ft.^2'],
    [14, 'EW', undefined, '2 ew.'],
  ])('formats %d in %s under %s as %s', (value, unit, picture, expectedText) => {
    expect(formatValue({ value, unit }, picture)).toBe(expectedText);
  });
});

describe('currency', () => {
  it.each([
    ['1234.5000EUR', undefined, '€1,234.50'],
    ['2.0000CHF', '<,$>0.00 UUU', '2.00 CHF'],
    ['2.0000USD', '<,$>0.00 UUU', '2.00 USD'],
  ])('formats %s under %s as %s', (value, picture, expectedText) => {
    expect(formatValue({ value, unit: 'CY' }, picture)).toBe(expectedText);
  });

  it('shows no symbol when the file names no currency', () => {
    expect(formatValue({ value: 1 }, '<,$>U #,##0.00')).toBe('1.00');
  });
});

describe('dates', () => {
  const cell = { value: '2018-07-04T15:06:08', unit: 'DATE' };

  it.each([
    ['{<200>}', '7/4/2018'],
    ['{<201>}', 'Wednesday, July 4, 2018'],
    ['{{d-MMM-yy}}', '4-Jul-18'],
    ['{{h:mm am/pm}}', '3:06 PM'],
    ['yyyy-MM-dd HH:mm:ss', '2018-07-04 15:06:08'],
    [undefined, '7/4/2018 3:06:08 PM'],
  ])('formats a date under %s as %s', (picture, expectedText) => {
    expect(formatValue(cell, picture)).toBe(expectedText);
  });

  it.each([
    ['de-DE', 'dddddd', 'Mittwoch, 4. Juli 2018'],
    ['en-GB', 'ddddd', '04/07/2018'],
    ['es-ES', "{{d 'de' MMMM}}", '4 de julio'],
    [1049, 'd MMMM', '4 июля'],
    [1049, 'MMMM', 'Июль'],
    [1049, 'MMMM_e', 'July'],
  ])('formats a date in language %s under %s as %s', (languageId, picture, expectedText) => {
    expect(formatValue(cell, picture, { languageId })).toBe(expectedText);
  });

  it('reads a plain number as a serial date under a date picture', () => {
    expect(formatValue({ value: '43595' }, '{{MMMM d, yyyy}}')).toBe('May 10, 2019');
  });

  it('omits a time of midnight in the general format', () => {
    expect(formatValue({ value: 43595 }, undefined, { type: 5 })).toBe('5/10/2019');
  });

  it('shows a value that is no date as it is', () => {
    expect(formatValue({ value: 'soon', unit: 'DATE' }, 'ddddd')).toBe('soon');
  });
});

describe('durations', () => {
  it.each([
    ['[h]:mm', '37:30'],
    ['[d] "d" h "h"', '1 d 13 h'],
  ])('formats 1.5625 days under %s as %s', (picture, expectedText) => {
    expect(formatValue({ value: 1.5625, unit: 'ED' }, picture)).toBe(expectedText);
  });
});

describe('strings', () => {
  it.each([
    ['Hello', '@ @+ @-', 'Hello HELLO hello'],
    ['Hello', "'Tag ('@')'", 'Tag (Hello)'],
    ['Hello', '0.####;;;@', 'Hello'],
    ['073.50', 'esc(0)', '073.50'],
    ['$& "a" @', '@', '$& "a" @'],
  ])('formats %s under %s as %s', (value, picture, expectedText) => {
    expect(formatValue({ value, unit: 'STR' }, picture)).toBe(expectedText);
  });
});

it('writes no NaN, Infinity or undefined for any number and picture', () => {
  const pictures = fc.string({ unit: fc.constantFrom(...'#0.,/ e+-4uU[]hmsdMy;@"<>'), maxLength: 12 });
  const values = fc.double({ noNaN: true, noDefaultInfinity: true });
  const units = fc.constantFrom(undefined, 'MM', 'F_I', 'DATE', 'CY');

  fc.assert(
    fc.property(values, units, pictures, (value, unit, picture) => {
      expect(formatValue({ value, unit }, picture)).not.toMatch(/NaN|Infinity|undefined/);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

it('formats an area that is stored as text with its unit', () => {
  expect(formatValue({ value: '26.4375M^2', unit: 'MULTIDIM' }, '0.0 u')).toBe('26.4 m.^2');
});
