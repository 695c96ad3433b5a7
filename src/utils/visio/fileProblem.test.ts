import fileProblems from '../../screens/locales/en/fileProblems.json';
import { LimitExceededError, LIMITS } from '../limits';
import { XmlSyntaxError } from '../xml/XmlSyntaxError';
import { NoPagesError, VisioFormatError } from './errors';
import { getFileProblem } from './fileProblem';

it.each([
  [new VisioFormatError('offset 9 is out of range'), 'damaged'],
  [new XmlSyntaxError('unclosed tag'), 'damaged'],
  [new NoPagesError('pageCount is 0'), 'noPages'],
  [new LimitExceededError('nestingDepth', 101), 'nestingDepth'],
  [new TypeError('shape is undefined'), 'unexpectedError'],
])('maps %s to %s', (error, expectedProblem) => {
  expect(getFileProblem(error)).toBe(expectedProblem);
});

it.each(Object.entries(LIMITS))('has a message that states the limit %s', (limitName, limit) => {
  const unitSize = limitName.endsWith('Bytes') ? 1024 * 1024 : ({ imagePixels: 1_000_000 }[limitName] ?? 1);

  expect(fileProblems[limitName]).toContain(`more than ${(limit / unitSize).toLocaleString('en-US')} `);
});
