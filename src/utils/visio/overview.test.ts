import { createRectangle } from '../../../test/builders/vsdx/diagramSpec';
import { indexShapes, openTestDiagram } from '../../../test/builders/vsdx/openTestDiagram';
import { getPaintedBounds } from '../graphics/displayBounds';
import type { Diagram, RenderOptions } from './Diagram';

const PAGE_WIDTH_PT = 11 * 72;

function openWithShapeCounts(insideCount: number, outsideCount: number) {
  const inside = createRectangle({ text: 'Inside' });
  const outside = createRectangle({ x: 30, text: 'Outside', links: [{ address: 'https://example.com' }] });
  return openTestDiagram({
    pages: [{ shapes: [...Array(insideCount).fill(inside), ...Array(outsideCount).fill(outside)] }],
  });
}

async function getRightEdge(diagram: Diagram, target: RenderOptions['target']) {
  const { x, width } = getPaintedBounds((await diagram.buildDisplayList(0, { target })).displayList.items);
  return x + width;
}

it('brings a drawing that is mostly outside its page onto the screen', async () => {
  expect(await getRightEdge(await openWithShapeCounts(1, 10), 'screen')).toBeLessThan(PAGE_WIDTH_PT);
});

it('warns that a PDF crops the labels that only the overview shows whole', async () => {
  const diagram = await openTestDiagram({
    pages: [{ shapes: [createRectangle({ text: 'Pump', cells: { PinX: 11 } })] }],
  });

  const { warnings } = await diagram.buildDisplayList(0, { target: 'screen' });

  expect(warnings).toMatchObject([{ type: 'offPageContent' }]);
});

it('prints that page unscaled', async () => {
  expect(await getRightEdge(await openWithShapeCounts(1, 10), 'print')).toBeGreaterThan(PAGE_WIDTH_PT);
});

it('indexes an object where the overview draws it', async () => {
  const diagram = await openWithShapeCounts(0, 10);

  const [{ bounds }] = (await diagram.indexPage(0)).objects;

  const [{ rect }] = (await diagram.buildDisplayList(0, { target: 'screen' })).links;
  expect([bounds.x, bounds.width]).toEqual([732, 48]);
  expect([rect.x, rect.width]).toEqual([expect.closeTo(732), expect.closeTo(48)]);
});

it('stores the transform from the printed page in the index', async () => {
  const { overviewTransform } = await (await openWithShapeCounts(0, 10)).indexPage(0);

  expect(overviewTransform).toMatchObject({ a: expect.closeTo(1 / 3), e: expect.closeTo(12) });
});

it.each([
  [1, 9],
  [31, 10],
])('with %i shapes inside, leaves %i outside shapes out of the index', async (insideCount, outsideCount) => {
  const diagram = await openWithShapeCounts(insideCount, outsideCount);

  expect((await diagram.indexPage(0)).objects).toHaveLength(insideCount);
});

it.each([
  { insideCount: 20, croppedCount: 3, text: 'Pump', hasOverview: true },
  { insideCount: 20, croppedCount: 2, text: 'Pump', hasOverview: false },
  { insideCount: 3, croppedCount: 1, text: 'Pump', hasOverview: true },
  { insideCount: 0, croppedCount: 3, text: undefined, hasOverview: false },
])(
  'with $insideCount shapes inside and $croppedCount labeled $text across the edge, hasOverview is $hasOverview',
  async ({ insideCount, croppedCount, text, hasOverview }) => {
    const croppedShape = createRectangle({ text, cells: { PinX: 11 } });
    const shapes = [...Array(insideCount).fill(createRectangle({})), ...Array(croppedCount).fill(croppedShape)];

    const { overviewTransform } = await indexShapes(shapes);

    expect(overviewTransform !== undefined).toBe(hasOverview);
  },
);
