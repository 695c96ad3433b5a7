import { createRectangle, type DiagramSpec, type ShapeSpec } from '../../../test/builders/vsdx/diagramSpec';
import { openTestDiagram } from '../../../test/builders/vsdx/openTestDiagram';
import { getRectCenter } from '../graphics/geometry';
import { TimeSlicer } from '../tasks/TimeSlicer';
import { collectShapeTexts } from './collectShapeTexts';
import { findMatches } from './findMatches';
import { findMatchRects, groupRunsByObject } from './findMatchRects';

/** Of a default `createRectangle`, in page points. */
const RECTANGLE_CENTER = { x: 144, y: 504 };

/** Returns the rectangles of each object on the first page that matches `query`. */
async function locateInDiagram(spec: DiagramSpec, query: string) {
  const diagram = await openTestDiagram(spec);
  const index = await diagram.indexPage(0);
  const { displayList } = await diagram.buildDisplayList(0, { target: 'screen' });
  const runsByObject = groupRunsByObject(
    index,
    await collectShapeTexts(displayList, new TimeSlicer(async () => undefined)),
  );
  return findMatches([index], query).map(({ object }) => findMatchRects(runsByObject.get(object) ?? [], query));
}

async function locateInShape(shape: ShapeSpec, query: string) {
  const [rects] = await locateInDiagram({ pages: [{ shapes: [createRectangle(shape)] }] }, query);
  return rects;
}

it('frames the middle word of a centered label', async () => {
  const [rect] = await locateInShape({ text: 'A pump A' }, 'PUMP');

  // In 12 pt Calibri, "pump" is 4,864 units of 2,048 wide.
  expect(rect).toMatchObject({ width: expect.closeTo(28.5, 0), height: expect.closeTo(12, 0) });
  expect(getRectCenter(rect)).toEqual({
    x: expect.closeTo(RECTANGLE_CENTER.x, 0),
    y: expect.closeTo(RECTANGLE_CENTER.y, 0),
  });
});

it('follows a rotated label', async () => {
  const [rect] = await locateInShape({ text: 'pump', cells: { Angle: Math.PI / 2 } }, 'pump');

  expect(rect).toMatchObject({ width: expect.closeTo(12, 0), height: expect.closeTo(28.5, 0) });
});

it.each<[string, number, ShapeSpec]>([
  ['a match on two lines', 2, { text: 'FIT\n101' }],
  ['words in another order', 2, { text: '101 FIT' }],
  ['a match in shape data', 0, { text: 'Flow', data: { Tag: 'FIT-101' } }],
  ['a match in shape data that shares one word with the label', 0, { text: 'FIT', data: { Tag: 'FIT-101' } }],
  [
    'a text with a shadow',
    1,
    {
      text: 'FIT-101',
      cells: {
        FillPattern: 0,
        LinePattern: 0,
        ShdwPattern: 1,
        ShapeShdwType: 1,
        ShapeShdwOffsetX: 0.02,
        ShapeShdwOffsetY: -0.02,
      },
    },
  ],
])('gives %s %i rectangles', async (_description, expectedCount, shape) => {
  expect(await locateInShape(shape, 'fit 101')).toHaveLength(expectedCount);
});

it("gives a member's word to that member and not to its group", async () => {
  const member = createRectangle({ text: 'Pump 1', data: { Tag: 'P-1' } });
  const group = createRectangle({ text: 'Pump room', children: [member] });

  const rectsByMatch = await locateInDiagram({ pages: [{ shapes: [group] }] }, 'pump');

  expect(rectsByMatch.map(rects => rects.length)).toEqual([1, 1]);
});

it('does not give the word of a background shape to the foreground shape with the same id', async () => {
  const foreground = { backgroundPageId: 1, shapes: [createRectangle({ id: 1, y: 5, text: 'Pump' })] };
  const background = { id: 1, isBackground: true, shapes: [createRectangle({ id: 1, text: 'Pump station' })] };

  const [foregroundRects] = await locateInDiagram({ pages: [foreground, background] }, 'pump');

  expect(foregroundRects).toHaveLength(1);
});
