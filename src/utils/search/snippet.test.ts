import { createRectangle } from '../../../test/builders/vsdx/diagramSpec';
import { indexShapes } from '../../../test/builders/vsdx/openTestDiagram';
import { createObjectSnippet, createSnippet } from './snippet';

it('cuts long text on both sides of the match', () => {
  const snippet = createSnippet(`${'a'.repeat(100)}PUMP${'😀'.repeat(100)}`, { startIndex: 100, endIndex: 104 });

  expect(snippet).toEqual({ before: `…${'a'.repeat(24)}`, match: 'PUMP', after: `${'😀'.repeat(60)}…` });
});

it('shows matching text as it is written, on one line', async () => {
  const { objects } = await indexShapes([createRectangle({ text: 'Inlet\nFIT\n101 east' })]);

  expect(createObjectSnippet(objects[0], 'fit-101')).toEqual({ before: 'Inlet ', match: 'FIT 101', after: ' east' });
});

it('puts the label before a matching data value', async () => {
  const { objects } = await indexShapes([createRectangle({ text: 'Switch', data: { Rack: 'R2, unit 38' } })]);

  expect(createObjectSnippet(objects[0], 'unit')).toEqual({ before: 'Rack: R2, ', match: 'unit', after: ' 38' });
});
