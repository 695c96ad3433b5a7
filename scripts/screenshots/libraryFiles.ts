import { readFileSync } from 'node:fs';
import { buildVdx, encodeUtf8 } from '../../test/builders/vdx/buildVdx';
import { buildVsd, buildVsdPolyline } from '../../test/builders/vsd/buildVsd';
import { buildVsdx } from '../../test/builders/vsdx/buildVsdx';
import { createRectangle, type DiagramSpec, type PageSpec } from '../../test/builders/vsdx/diagramSpec';
import type { NamedFile } from '../browser/PreviewApp';
import { createFloorPlanPage } from '../sample/floorPlanPage';
import { ALL_MASTERS } from '../sample/masters';
import { createNetworkPage } from '../sample/networkPage';
import { BACKGROUND_PAGE } from '../sample/pageFrame';
import { createRacksPage } from '../sample/racksPage';

function describeDiagram(...pages: PageSpec[]): DiagramSpec {
  return {
    masters: ALL_MASTERS,
    pages: [...pages.map((page, index) => ({ ...page, id: 1000 + index })), BACKGROUND_PAGE],
  };
}

function addDamagedPicture(page: PageSpec): PageSpec {
  const picture = createRectangle({ picture: { type: 'Bitmap', bytes: encodeUtf8('not an image') } });
  return { ...page, shapes: [...(page.shapes ?? []), picture] };
}

function buildPermitSteps(): Uint8Array {
  const colorsByStep = { Request: '#bcd4f6', Review: '#ffe2a8', Approve: '#bfe6cb' };
  const shapes = Object.entries(colorsByStep).map(([step, FillForegnd], index) => ({
    id: index + 1,
    text: `${step}\n`,
    cells: {
      PinX: 2.5 + 3 * index,
      PinY: 6.25 - 2 * index,
      Width: 3,
      Height: 2,
      LocPinX: 1.5,
      LocPinY: 1,
      FillForegnd,
    },
    sections: [buildVsdPolyline([0, 0], [2.4, 0], [3, 1], [2.4, 2], [0, 2], [0.6, 1], [0, 0])],
  }));
  return buildVsd({ pages: [{ shapes }] });
}

const sampleBytes = readFileSync('assets/samples/site-a-network.vsdx');
const floorPlan = describeDiagram(createFloorPlanPage());
const racksBytes = buildVsdx(describeDiagram(createRacksPage()));

/** Files made from the pages of the sample, one for each state that a document or an import can have. */
export const LIBRARY_FILES = {
  sample: { name: 'Site A network.vsdx', bytes: sampleBytes },
  floorPlan: { name: 'Level 2 floor plan.vdx', bytes: buildVdx(floorPlan) },
  racks: { name: 'Rack elevations.vsdx', bytes: racksBytes },
  binary: { name: 'Permit approval.vsd', bytes: buildPermitSteps() },
  manyPages: {
    name: 'Campus backbone.vsdx',
    bytes: buildVsdx(describeDiagram(...Array.from({ length: 12 }, createNetworkPage))),
  },
  longName: {
    name: 'Riverside plant level 2 electrical and data outlets as built, revision C, for client approval.vsdx',
    bytes: buildVsdx(floorPlan),
  },
  japaneseName: { name: '東京データセンター ラック配置図.vsdx', bytes: racksBytes },
  arabicName: { name: 'مخطط الشبكة.vsdx', bytes: buildVsdx(describeDiagram(createNetworkPage())) },
  partial: { name: 'Server room.vsdx', bytes: buildVsdx(describeDiagram(addDamagedPicture(createRacksPage()))) },
  damaged: { name: 'Pump house.vsdx', bytes: sampleBytes.subarray(0, 2000) },
  visio2013: { name: 'Fire alarm zones.vsd', bytes: buildVsd({ applicationVersion: 15 }) },
  pre2000: { name: 'Original site survey.vsd', bytes: buildVsd({ fileVersion: 5 }) },
  invalid: { name: 'notes.vdx', bytes: encodeUtf8('Call the site manager.') },
} satisfies Record<string, NamedFile>;
