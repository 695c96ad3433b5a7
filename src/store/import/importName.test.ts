import { parseImportName } from './importName';

it.each([
  ['Site A.VSDX', 'Site A', 'vsdx'],
  ['Plan v1.2', 'Plan v1.2', ''],
  ['%E5%9B%B3%E9%9D%A2%201.vsdx', '図面 1', 'vsdx'],
  ['100%.pdf', '100%', 'pdf'],
  ['Load at 80%25 C.pdf', 'Load at 80%25 C', 'pdf'],
  [`${'a'.repeat(150)}.pdf`, 'a'.repeat(100), 'pdf'],
  ['.vsd', 'Untitled', 'vsd'],
  [null, 'Untitled', ''],
])('splits the provider name %j', (providerName, baseName, extension) => {
  expect(parseImportName(providerName, 'Untitled')).toMatchObject({ baseName, extension });
});
