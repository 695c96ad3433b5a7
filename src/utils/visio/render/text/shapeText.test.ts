import { buildMaster, buildRow, buildSection, buildShape, resolveShape } from '../../../../../test/builders/shapeSheet';
import { getShapeText } from './shapeText';

const PAGE = { name: 'Level 2', pageNumber: 2, pageCount: 5, drawingUnit: 'CM' };

function buildFieldShape(cells, cachedText) {
  return buildShape({
    text: [{ type: 'field', rowIndex: 0, cachedText }],
    sections: [buildSection('Field', [buildRow(cells)])],
  });
}

describe('getShapeText', () => {
  it('ends every line but the last with a line feed', async () => {
    const shape = await resolveShape(buildShape({ text: 'a\u2028b\nc\n' }));

    expect(getShapeText(shape, PAGE)).toBe('a\nb\nc');
  });

  it('shows the cached text of a field', async () => {
    const shape = await resolveShape(buildFieldShape({ Value: 1.5, Format: '0.00' }, '1,50'));

    expect(getShapeText(shape, PAGE)).toBe('1,50');
  });

  it('formats a field without cached text in the unit of the page', async () => {
    const shape = await resolveShape(buildFieldShape({ Value: { value: 10, unit: 'DL' }, Format: 'esc(5)' }));

    expect(getShapeText(shape, PAGE)).toBe('25.4 cm.');
  });

  it("shows an instance's own value instead of the text that its master cached", async () => {
    const master = buildMaster({ shapes: [buildFieldShape({ Value: 1, Format: '0.0' }, '1.0')] });
    const instance = buildShape({ masterId: master.id, sections: [buildSection('Field', [buildRow({ Value: 7 })])] });

    expect(getShapeText(await resolveShape(instance, { masters: [master] }), PAGE)).toBe('7.0');
  });

  it.each([
    ['PAGENUMBER()', '2'],
    ['PAGECOUNT()', '5'],
    ['PAGENAME()', 'Level 2'],
  ])('evaluates %s for the page being drawn', async (formula, expectedText) => {
    const shape = await resolveShape(buildFieldShape({ Value: { value: 0, formula }, Format: 'esc(0)' }, '0'));

    expect(getShapeText(shape, PAGE)).toBe(expectedText);
  });
});
