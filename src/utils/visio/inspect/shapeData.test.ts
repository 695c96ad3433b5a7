import { createRectangle, type ShapeSpec } from '../../../../test/builders/vsdx/diagramSpec';
import { indexShapes } from '../../../../test/builders/vsdx/openTestDiagram';

async function indexData(data: ShapeSpec['data']) {
  return (await indexShapes([createRectangle({ text: 'Pump', data })])).objects[0];
}

it.each([
  ['a date', { Value: { value: '2024-03-12T00:00:00', unit: 'DATE' }, Type: 5, Format: 'MMM d, yyyy' }, 'Mar 12, 2024'],
  ['a number', { Value: 1234.5, Type: 2, Format: '#,##0.00' }, '1,234.50'],
  ['a boolean', { Value: 1, Type: 3 }, 'TRUE'],
  ['a choice from a list', { Value: 100, Type: 1, Format: '100;200' }, '100'],
  ['a zero that was entered', { Value: 0, Type: 2 }, '0'],
])('formats %s', async (_description, cells, expectedValue) => {
  expect((await indexData({ Field: cells })).data).toEqual([{ label: 'Field', value: expectedValue }]);
});

it('shows a length without a unit of its own in the drawing unit of the page', async () => {
  const wall = createRectangle({ data: { Length: { Value: { value: 100, unit: 'DL' }, Type: 2, Format: '0 uu' } } });

  const { objects } = await indexShapes([wall], { cells: { DrawingScale: { value: 1, unit: 'MM' } } });

  expect(objects[0].data).toEqual([{ label: 'Length', value: '2540 millimeters' }]);
});

it('omits values that were never entered', async () => {
  expect((await indexData({ Cost: { Value: { value: 0, formula: 'No Formula' } }, Owner: '' })).data).toEqual([]);
});

it('keeps a hidden row out of the data and the search text', async () => {
  const object = await indexData({ Password: { Value: 'secret', Invisible: 1 } });

  expect(object).toMatchObject({ data: [], searchText: 'pump' });
});

it('orders rows by sort key', async () => {
  const { data } = await indexData({ Last: { Value: 1, SortKey: 'b' }, First: { Value: 2, SortKey: 'a' } });

  expect(data.map(row => row.label)).toEqual(['First', 'Last']);
});

it("combines the master's label with the instance's value", async () => {
  const masters = [{ id: 1, name: 'Pump', shapes: [createRectangle({ data: { 'Serial number': '' } })] }];
  const sections = [{ name: 'Property', rows: [{ name: 'Serial_number', cells: { Value: 'X-7' } }] }];

  const { objects } = await indexShapes([{ masterId: 1, sections }], { masters });

  expect(objects[0].data).toEqual([{ label: 'Serial number', value: 'X-7' }]);
});
