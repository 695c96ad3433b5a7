import { buildVsdx } from '../../test/builders/vsdx/buildVsdx';
import { getShapeId } from './equipment';
import { createFloorPlanPage } from './floorPlanPage';
import { ALL_MASTERS } from './masters';
import { createNetworkPage } from './networkPage';
import { BACKGROUND_PAGE } from './pageFrame';
import { createRacksPage } from './racksPage';

/** Returns the diagram behind "Try a sample diagram". */
export function buildSample(): Uint8Array {
  return buildVsdx({
    masters: ALL_MASTERS,
    pages: [createNetworkPage(), createRacksPage(), createFloorPlanPage(), BACKGROUND_PAGE],
    comments: [
      {
        pageId: 0,
        shapeId: getShapeId('Switch 2C'),
        authorName: 'Network engineer',
        createdAt: '2024-05-14T09:30:00',
        text: 'Only two free ports are left here. Check on site before adding a third controller.',
      },
    ],
  });
}
