import { createConnector, createRectangle, type ShapeSpec } from '../../../test/builders/vsdx/diagramSpec';
import { indexShapes } from '../../../test/builders/vsdx/openTestDiagram';
import { hitTest } from './hitTest';

const PAGE = { heightIn: 10, layers: [{ name: 'Power', isVisible: false }] };
const data = { Tag: '1' };
const pump = createRectangle({ text: 'Pump', x: 4, y: 4, width: 0.5, height: 0.5, data });
const room = createRectangle({ text: 'Room', x: 1, y: 1, width: 8, height: 8, data });
const pipe = createConnector({
  text: 'Pipe',
  data,
  points: [
    { x: 4.5, y: 4.25 },
    { x: 7, y: 4.25 },
    { x: 7, y: 7 },
  ],
});

/** The position is in the builder's inches, and the tolerance is 0.2 inches. */
async function getTappedName(shapes: ShapeSpec[], xIn: number, yIn: number, visibleLayerIds?: number[]) {
  const point = { x: xIn * 72, y: (PAGE.heightIn - yIn) * 72 };
  return hitTest(await indexShapes(shapes, PAGE), point, { tolerancePt: 14.4, visibleLayerIds })?.name;
}

it('selects the smallest object under the point, even behind a larger one', async () => {
  expect(await getTappedName([pump, room], 4.2, 4.2)).toBe('Pump');
});

it('selects nothing beyond the tolerance', async () => {
  expect(await getTappedName([pump], 3.7, 4.2)).toBeUndefined();
});

it('prefers a near miss of a small object to the large one around it', async () => {
  expect(await getTappedName([room, pump], 3.9, 4.2)).toBe('Pump');
});

it('prefers a small object under the point to a connector beside it', async () => {
  expect(await getTappedName([pump, pipe], 4.45, 4.25)).toBe('Pump');
});

it('selects a connector near its route, not in the rest of its bounds', async () => {
  expect(await getTappedName([room, pipe], 6.9, 6)).toBe('Pipe');
  expect(await getTappedName([room, pipe], 5.5, 6)).toBe('Room');
});

it('follows the outline of a rotated shape', async () => {
  const diamond = createRectangle({
    text: 'Valve',
    x: 3,
    y: 3,
    width: 2,
    height: 2,
    data,
    cells: { Angle: Math.PI / 4 },
  });

  expect(await getTappedName([diamond], 5.3, 4)).toBe('Valve');
  expect(await getTappedName([diamond], 5, 5)).toBeUndefined();
});

it('looks through a label that has no data, links or connections', async () => {
  expect(await getTappedName([room, { ...pump, data: undefined }], 4.2, 4.2)).toBe('Room');
});

it('selects an object on a hidden layer only once that layer is shown', async () => {
  const hiddenPump = { ...pump, layerIds: [0] };

  expect(await getTappedName([hiddenPump], 4.2, 4.2)).toBeUndefined();
  expect(await getTappedName([hiddenPump], 4.2, 4.2, [0])).toBe('Pump');
});
