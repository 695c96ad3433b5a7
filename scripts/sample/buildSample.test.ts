import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openDiagram } from '../../src/utils/visio/openDiagram';
import { testEnvironment } from '../../test/builders/vsdx/openTestDiagram';
import { buildSample } from './buildSample';

const sampleBytes = new Uint8Array(readFileSync(path.resolve(__dirname, '../../assets/samples/site-a-network.vsdx')));

function openSample() {
  return openDiagram(sampleBytes, 'vsdx', testEnvironment);
}

it('produces the committed sample', () => {
  expect(Buffer.compare(buildSample(), sampleBytes)).toBe(0);
});

it.each([
  [0, 'Level 2'],
  [1, 'Racks'],
  [2, 'Floor plan'],
])('draws page %i, %s, without warnings', async (pageIndex, pageName) => {
  const diagram = await openSample();

  expect(diagram.pages[pageIndex].name).toBe(pageName);
  expect((await diagram.buildDisplayList(pageIndex, { target: 'screen' })).warnings).toEqual([]);
});

it('starts with the Power layer hidden', async () => {
  const { layers } = await (await openSample()).indexPage(0);

  expect(layers.filter(layer => !layer.isVisible)).toMatchObject([{ name: 'Power' }]);
});

it('gives a switch data, a page link and neighbors', async () => {
  const { objects } = await (await openSample()).indexPage(0);

  const { data, links, neighbors } = objects.find(object => object.name === 'Switch 2B');

  expect(data.map(row => row.value)).toEqual(['C9300-48P', '192.0.2.12', 'R2, unit 38', 'Mar 12, 2024']);
  expect(links).toEqual([{ label: 'Racks', target: { type: 'page', pageIndex: 1 } }]);
  expect(neighbors.map(({ objectId }) => objects[objectId].name)).toEqual(['Core switch', 'APP-01', 'DB-01', 'Backup']);
});
