import { buildVsdx } from '../../test/builders/vsdx/buildVsdx';
import { createRectangle, type DiagramSpec } from '../../test/builders/vsdx/diagramSpec';
import type { NamedFile } from '../browser/PreviewApp';
import { getShapeId } from '../sample/equipment';
import { createFloorPlanPage } from '../sample/floorPlanPage';
import { ALL_MASTERS } from '../sample/masters';
import { createNetworkPage } from '../sample/networkPage';
import { BACKGROUND_PAGE } from '../sample/pageFrame';
import { createRacksPage } from '../sample/racksPage';

const FIRST_PAGE_ID = 1000;
const SAMPLE_PAGES = [createNetworkPage(), createRacksPage(), createFloorPlanPage()];

/** Repeats the sample's pages once for each building. */
function describeCampus(buildingNames: string[]): DiagramSpec {
  const pages = buildingNames.flatMap(name =>
    SAMPLE_PAGES.map(page => ({ ...page, name: `${page.name} ${name}`.trim() })),
  );
  return {
    masters: ALL_MASTERS,
    pages: [...pages.map((page, index) => ({ ...page, id: FIRST_PAGE_ID + index })), BACKGROUND_PAGE],
  };
}

const site = describeCampus(['']);

export const VIEWER_FILES = {
  thirtyPages: { name: 'Campus network.vsdx', bytes: buildVsdx(describeCampus(Array.from('ABCDEFGHJK'))) },
  failedPage: {
    name: 'Site B network.vsdx',
    bytes: buildVsdx({ ...site, parts: { 'visio/pages/page2.xml': 'damaged' } }),
  },
  smallPage: {
    name: 'Asset tag.vsdx',
    bytes: buildVsdx({
      pages: [{ name: 'Tag', widthIn: 3, heightIn: 2, shapes: [createRectangle({ x: 0.5, y: 0.5, text: 'SW-2B' })] }],
    }),
  },
  comments: {
    name: 'Site A review.vsdx',
    bytes: buildVsdx({
      ...site,
      comments: [
        {
          pageId: FIRST_PAGE_ID,
          shapeId: getShapeId('Switch 2B'),
          authorName: 'Network team',
          createdAt: '2026-03-04T09:30:00',
          text: 'This switch has no free ports left. Can we add a second one before the backup server moves in?',
        },
        {
          pageId: FIRST_PAGE_ID + 2,
          authorName: 'Facilities',
          createdAt: '2026-03-06T14:05:00',
          text: 'The floor plan matches the site survey.',
        },
      ],
    }),
  },
} satisfies Record<string, NamedFile>;
