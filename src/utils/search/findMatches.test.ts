import { createRectangle } from '../../../test/builders/vsdx/diagramSpec';
import { indexShapes } from '../../../test/builders/vsdx/openTestDiagram';
import { findMatches } from './findMatches';

function indexTexts(...texts: string[]) {
  return indexShapes(texts.map(text => createRectangle({ text })));
}

function findNames(...findArguments: Parameters<typeof findMatches>) {
  return findMatches(...findArguments).map(match => match.object.name);
}

it.each(['db 01', '192.0.2', 'server', 'server DB-01'])('finds an object by the query %j', async query => {
  const masters = [{ id: 1, name: 'Server', shapes: [createRectangle()] }];
  const shapes = [{ masterId: 1, text: 'DB-01', data: { Address: '192.0.2.7' } }, createRectangle({ text: 'Other' })];

  expect(findNames([await indexShapes(shapes, { masters })], query)).toEqual(['DB-01']);
});

it('finds CJK text across a line break', async () => {
  expect(findMatches([await indexTexts('数据\n库服务器')], '数据库')).toHaveLength(1);
});

it('prefers the phrase to its separate words', async () => {
  expect(findNames([await indexTexts('Room 1', 'Room 21')], 'room 1')).toEqual(['Room 1']);
});

it('does not match across two data values', async () => {
  const index = await indexShapes([createRectangle({ data: { Width: '12', Height: '34' } })]);

  expect(findMatches([index], '23')).toEqual([]);
});

it('orders the matches of a page by row, then from left to right', async () => {
  const index = await indexShapes([
    createRectangle({ text: 'Pump 3', x: 1, y: 1 }),
    createRectangle({ text: 'Pump 2', x: 5, y: 4 }),
    createRectangle({ text: 'Pump 1', x: 2, y: 4 }),
  ]);

  expect(findNames([index], 'pump')).toEqual(['Pump 1', 'Pump 2', 'Pump 3']);
});

it('skips a page that has no index yet', async () => {
  expect(findMatches([undefined, await indexTexts('Pump')], 'pump')).toMatchObject([{ pageIndex: 1 }]);
});

it('finds an object on a hidden layer only once that layer is shown', async () => {
  const layers = [{ name: 'Power', isVisible: false }];
  const index = await indexShapes([createRectangle({ text: 'UPS', layerIds: [0] })], { layers });

  expect(findNames([index], 'ups')).toEqual([]);
  expect(findNames([index], 'ups', new Map([[0, [0]]]))).toEqual(['UPS']);
});

it.each(['', ' - '])('finds nothing for the query %j', async query => {
  expect(findMatches([await indexTexts('A - B')], query)).toEqual([]);
});
