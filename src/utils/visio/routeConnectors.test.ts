import { listLeafItems } from '../../../test/builders/pictures/rasterize';
import { getVertices } from '../../../test/builders/shapeSheetRendering';
import { createConnector, createRectangle, type ShapeSpec } from '../../../test/builders/vsdx/diagramSpec';
import { openTestDiagram } from '../../../test/builders/vsdx/openTestDiagram';

const ROUTED_CONNECTOR = createConnector({
  points: [
    { x: 2, y: 2 },
    { x: 4, y: 3 },
    { x: 6, y: 2 },
  ],
});

/** Glues `connector` to two rectangles, whose facing sides have their middles at (216, 504) and (360, 504). */
async function renderConnector(connector: ShapeSpec) {
  const shapes = [
    createRectangle({ id: 1 }),
    createRectangle({ id: 2, x: 5 }),
    { beginShapeId: 1, endShapeId: 2, ...connector },
  ];
  const diagram = await openTestDiagram({ masters: [{ id: 1, shapes: [ROUTED_CONNECTOR] }], pages: [{ shapes }] });
  const { displayList, warnings } = await diagram.buildDisplayList(0, { target: 'print' });
  return { vertices: getVertices(listLeafItems(displayList.items).pop().path), warnings };
}

it('joins the shapes of a glued connector that has no position', async () => {
  const { vertices } = await renderConnector({ masterId: 1 });

  expect(vertices).toEqual([
    [216, 504],
    [360, 504],
  ]);
});

it.each([2, undefined])('warns of a connector without a position whose endShapeId is %s', async endShapeId => {
  const { warnings } = await renderConnector({ id: 3, masterId: 1, endShapeId });

  expect(warnings).toEqual([{ type: 'approximatedShape', detail: 'connector route', shapeId: 3 }]);
});

it('keeps a stored route', async () => {
  expect(await renderConnector(ROUTED_CONNECTOR)).toEqual({
    vertices: [
      [144, 468],
      [288, 396],
      [432, 468],
    ],
    warnings: [],
  });
});
