import { compareWords } from './textError';

function buildWord(text: string, x = 0, width = 0.2) {
  return { text, box: { x, y: 0, width, height: 0.1 } };
}

it('counts letters and digits only', () => {
  expect(compareWords([buildWord('A-1.')], [])).toEqual({ characterCount: 2, missingCount: 2 });
});

it('accepts a word that is split in two', () => {
  const actualWords = [buildWord('pu', 0, 0.1), buildWord('mp', 0.1, 0.1)];

  expect(compareWords([buildWord('pump')], actualWords).missingCount).toBe(0);
});

it('counts a word at another position as missing', () => {
  expect(compareWords([buildWord('pump')], [buildWord('pump', 0.5)]).missingCount).toBe(4);
});

it('matches each actual character once', () => {
  expect(compareWords([buildWord('100')], [buildWord('10')]).missingCount).toBe(1);
});
