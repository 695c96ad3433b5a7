import { findAvailableName, getNameKey, getSortKey, parseName, sanitizeName } from './itemName';

describe('parseName', () => {
  it.each([1, 100])('accepts a name of %i characters', length => {
    expect(parseName('a'.repeat(length))).toHaveLength(length);
  });

  it('rejects a name of 101 characters', () => {
    expect(() => parseName('a'.repeat(101))).toThrow('tooLong');
  });

  it('counts a character outside the Basic Multilingual Plane once', () => {
    expect(parseName('📐'.repeat(100))).toBe('📐'.repeat(100));
  });

  it('rejects a name of only white space', () => {
    expect(() => parseName(' \n ')).toThrow('empty');
  });

  it('replaces control characters with a space', () => {
    expect(parseName('Site\r\n\0A')).toBe('Site A');
  });

  it('removes a right-to-left override', () => {
    expect(parseName('Plan\u202efdp')).toBe('Planfdp');
  });
});

it('shortens a long file name without splitting a character', () => {
  expect(sanitizeName('📐'.repeat(120))).toBe('📐'.repeat(100));
});

describe('getNameKey', () => {
  it.each([
    ['Site A', 'site a'],
    ['ЧЕРТЕЖИ', 'чертежи'],
    ['STRASSE', 'Straße'],
    ['Caf\u00e9', 'Cafe\u0301'],
  ])('treats "%s" and "%s" as the same name', (name, otherName) => {
    expect(getNameKey(name)).toBe(getNameKey(otherName));
  });

  it('keeps names that differ by an accent apart', () => {
    expect(getNameKey('côte')).not.toBe(getNameKey('cote'));
  });
});

it.each([
  ['Level 2', 'Level 10'],
  ['alpha', 'Beta'],
  ['Étage', 'Floor'],
])('sorts "%s" before "%s"', (firstName, secondName) => {
  expect(getSortKey(firstName) < getSortKey(secondName)).toBe(true);
});

describe('findAvailableName', () => {
  it.each([
    [[], 'Plan'],
    [['plan'], 'Plan (2)'],
    [['plan', 'plan (2)'], 'Plan (3)'],
  ])('beside %j returns "%s"', (takenNameKeys, expectedName) => {
    expect(findAvailableName('Plan', new Set(takenNameKeys))).toBe(expectedName);
  });

  it('stays within 100 characters', () => {
    const name = 'a'.repeat(100);

    expect(findAvailableName(name, new Set([name]))).toBe(`${'a'.repeat(96)} (2)`);
  });
});
