// In Jest and in the browser, a worklet is an ordinary function. On a phone it runs in another runtime, with only the
// values that the Babel plugin captured when the worklet was defined. These tests read the plugin's output.
import { readdirSync } from 'node:fs';
import { parseSync, transformSync, traverse } from '@babel/core';
import { readProjectFile, resolveProjectPath } from './projectFiles';

const UI_RUNTIME_GLOBALS = ['Date', 'Infinity', 'Math', 'clearTimeout', 'setTimeout', 'undefined'];
const LIBRARY_WORKLETS = ['scheduleOnRN', 'withTiming'];

const sourcePaths = readdirSync(resolveProjectPath('src'), { recursive: true })
  .map(filePath => `src/${filePath}`)
  .filter(filePath => /(?<!\.test|\.generated)\.tsx?$/.test(filePath))
  .filter(filePath => /'worklet'|react-native-(reanimated|gesture-handler|worklets)/.test(readProjectFile(filePath)));

function compileFile(filePath: string, plugins: string[]) {
  const options = { filename: resolveProjectPath(filePath), configFile: false, ast: true, code: false, plugins };
  return transformSync(readProjectFile(filePath), { ...options, parserOpts: { plugins: ['typescript', 'jsx'] } }).ast;
}

function findNodes(ast, nodeType: string) {
  const nodePaths = [];
  traverse(ast, { [nodeType]: nodePath => void nodePaths.push(nodePath) });
  return nodePaths;
}

function findWorkletDeclarations(filePath: string) {
  return findNodes(compileFile(filePath, []), 'FunctionDeclaration').filter(({ node }) =>
    node.body.directives.some(directive => directive.value.value === 'worklet'),
  );
}

/** Returns the identifiers that the code for the UI runtime reads. */
function findUiReferences(filePath: string) {
  return findNodes(compileFile(filePath, ['react-native-worklets/plugin']), 'VariableDeclarator')
    .filter(({ node }) => node.id.name?.endsWith('_init_data'))
    .map(({ node }) => node.init.properties.find(({ key }) => key.name === 'code').value.value)
    .flatMap(code => findNodes(parseSync(code, { configFile: false }), 'ReferencedIdentifier'))
    .map(({ node: { name }, key, scope }) => ({
      name,
      location: `${filePath}: ${name}`,
      isCalled: key === 'callee',
      isBound: scope.getBinding(name) !== undefined,
      isCaptured: scope.getBinding(name)?.path.node.init?.property?.name === '__closure',
    }));
}

const workletDeclarations = sourcePaths.flatMap(findWorkletDeclarations);
const uiReferences = sourcePaths.flatMap(findUiReferences);

it('calls only worklets from a worklet', () => {
  const workletNames = [...LIBRARY_WORKLETS, ...workletDeclarations.map(({ node }) => node.id.name)];
  const calls = uiReferences.filter(({ isCalled, isCaptured }) => isCalled && isCaptured);

  expect(calls).not.toEqual([]);
  expect(calls.filter(({ name }) => !workletNames.includes(name)).map(({ location }) => location)).toEqual([]);
});

it('reads nothing in a worklet that is neither captured nor a global, such as a constant in a default parameter', () => {
  const unboundReferences = uiReferences.filter(({ name, isBound }) => !isBound && !UI_RUNTIME_GLOBALS.includes(name));

  expect(unboundReferences.map(({ location }) => location)).toEqual([]);
});

it('defines every value before the worklet that captures it', () => {
  const lateCaptures = [];
  for (const worklet of workletDeclarations) {
    worklet.traverse({
      TSType: typePath => typePath.skip(),
      ReferencedIdentifier({ node: { name }, scope }) {
        const isDefinedLater = scope.getBinding(name)?.identifier.start > worklet.node.end;
        if (isDefinedLater) lateCaptures.push(`${worklet.node.id.name}: ${name}`);
      },
    });
  }

  expect(lateCaptures).toEqual([]);
});
