import { readFileSync } from 'node:fs';
import { createNodeEnvironment } from '../../scripts/engine/createNodeEnvironment';
import { getRectCenter } from '../../src/utils/graphics/geometry';
import { findMatches } from '../../src/utils/search/findMatches';
import { hitTest } from '../../src/utils/search/hitTest';
import type { DiagramFormat } from '../../src/utils/visio/Diagram';
import { getFileExtension } from '../../src/utils/visio/identifyFile';
import type { PageIndex, PageObject } from '../../src/utils/visio/inspect/PageIndex';
import { openDiagram } from '../../src/utils/visio/openDiagram';
import { getCorpusPath } from './corpus';

function openCorpusDiagram(relativePath: string) {
  const bytes = new Uint8Array(readFileSync(getCorpusPath(relativePath)));
  return openDiagram(bytes, getFileExtension(relativePath) as DiagramFormat, createNodeEnvironment());
}

/** Returns the indexes as the app reads them back from storage. */
async function loadStoredIndexes(relativePath: string): Promise<PageIndex[]> {
  const diagram = await openCorpusDiagram(relativePath);
  const indexes = [];
  for (const pageIndex of diagram.pages.keys()) indexes.push(await diagram.indexPage(pageIndex));
  return JSON.parse(JSON.stringify(indexes));
}

function getNeighborNames(index: PageIndex, object: PageObject) {
  return object.neighbors.map(({ objectId }) => index.objects[objectId].name).sort();
}

it('finds the instrument in wastewater-pid.vsdx whose label is split over two shapes', async () => {
  const indexes = await loadStoredIndexes('reference/wastewater-pid.vsdx');

  expect(findMatches(indexes, 'FIT-101').map(match => match.object.name)).toEqual(['FIT 101']);
});

it('reads the data, link and connection of a server in aspose-network-data-graphics.vsdx', async () => {
  const indexes = await loadStoredIndexes('diagrams/aspose-network-data-graphics.vsdx');

  const [{ object }] = findMatches(indexes, 'SQL sales 02');

  expect(object.name).toBe('sql-sales-02');
  expect(object.data).toContainEqual({ label: 'IP Address', value: '10.0.1.52' });
  expect(object.links).toEqual([{ label: 'Row 1 Rack 2', target: { type: 'page', pageIndex: 2 } }]);
  expect(getNeighborNames(indexes[0], object)).toEqual(['Ethernet']);
});

it('reads the layers and formatted lengths of nbelyh-building-plan.vsdx', async () => {
  const [index] = await loadStoredIndexes('diagrams/nbelyh-building-plan.vsdx');

  const wall = index.objects.find(object => object.masterName === 'Wall');

  expect(wall.data).toContainEqual({ label: 'Wall height', value: '8 ft.' });
  expect(wall.layerIds).toContain(index.layers.find(layer => layer.name === 'Wall').id);
});

it('lists the comment of rental-uml-comments.vsdx', async () => {
  const diagram = await openCorpusDiagram('diagrams/rental-uml-comments.vsdx');

  expect(await diagram.loadComments()).toEqual([
    { pageIndex: 0, authorName: expect.stringMatching(/\w/), createdAt: '2017-11-07T01:05:09', text: '' },
  ]);
});

it('finds and hit-tests a box that lies outside its page in nbelyh-process-tree.vsdx', async () => {
  const indexes = await loadStoredIndexes('diagrams/nbelyh-process-tree.vsdx');

  const [{ pageIndex, object }] = findMatches(indexes, 'N19646');

  expect(hitTest(indexes[pageIndex], getRectCenter(object.bounds), { tolerancePt: 12 })).toBe(object);
});

describe('aspose-flowchart', () => {
  async function describeObjects(fileName: string) {
    return (await loadStoredIndexes(`diagrams/aspose-flowchart-${fileName}`)).map(index => ({
      layers: index.layers,
      objects: index.objects.map(object => {
        const { text, masterName, data, links } = object;
        return { text, masterName, data, links, neighborNames: getNeighborNames(index, object) };
      }),
    }));
  }

  it.each(['vdx.vdx', '2007-vsd.vsd', '2010-vsd.vsd'])('has the same objects in %s as in the .vsdx', async fileName => {
    expect(await describeObjects(fileName)).toEqual(await describeObjects('vsdx.vsdx'));
  });
});
