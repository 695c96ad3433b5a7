import { findForbiddenSources } from './findForbiddenSources';

it('reports sources below dev/ and test/', () => {
  const sourcePaths = ['/app/src/App.tsx', '/app/dev/fakes/FakeFlag.ts', '/app/test/builders/vsdx.ts'];

  expect(findForbiddenSources(sourcePaths, '/app')).toEqual(['dev/fakes/FakeFlag.ts', 'test/builders/vsdx.ts']);
});

it('allows directories of the same name in a library and above the project', () => {
  const sourcePaths = ['/test/app/node_modules/library/dev/index.js', '/test/app/src/App.tsx'];

  expect(findForbiddenSources(sourcePaths, '/test/app')).toEqual([]);
});
