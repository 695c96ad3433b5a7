import { getOutgoingName } from './outgoingName';

it.each([
  ['図面 #2: 50%', '図面 #2: 50%.pdf'],
  ['Level 1/2\\3', 'Level 1_2_3.pdf'],
  ['../../documents', '__.._documents.pdf'],
  ['.hidden', '_hidden.pdf'],
])('names %s as %s', (documentName, expectedFileName) => {
  expect(getOutgoingName(documentName, 'pdf').fileName).toBe(expectedFileName);
});

it.each([
  ['図', 83],
  ['📐', 62],
])('shortens a name of 100 times %s to the %i that fit in 255 bytes', (character, expectedCount) => {
  expect(getOutgoingName(character.repeat(100), 'vsdx').fileName).toBe(`${character.repeat(expectedCount)}.vsdx`);
});
