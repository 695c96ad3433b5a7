import { findTextRanges } from './findTextRanges';

it.each([
  ['DB-01 and db 01', 'db01', ['DB-01', 'db 01']],
  ['Große Straße', 'strasse', ['Straße']],
  ['😀 𠮷野家', '𠮷野', ['𠮷野']],
  ['aaa', 'aa', ['aa']],
  ['Pump', 'tank', []],
  ['a - b', ' - ', []],
])('in %j, the query %j matches %j', (text, query, expectedMatches) => {
  const matches = findTextRanges(text, query).map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex));

  expect(matches).toEqual(expectedMatches);
});
