import { buildCameraState, buildLayout, PAGE_SIZE } from '../../../test/support/viewportState';
import {
  clampOffsets,
  findCurrentPageIndex,
  findPageIndex,
  getOffsetRange,
  getVisiblePageRange,
  getZoomRange,
} from './camera';

const COLUMN = buildLayout({ mode: 'continuous', pageSizes: Array(10).fill(PAGE_SIZE) });

function scrollColumn(distanceDp: number) {
  return clampOffsets(COLUMN, 0, { zoom: 1, offsetX: 0, offsetY: 12 - distanceDp });
}

it.each([
  { y: -50, expectedIndex: 0 },
  { y: 317, expectedIndex: 0 },
  { y: 319, expectedIndex: 1 },
  { y: 99_999, expectedIndex: 9 },
])('finds page $expectedIndex nearest to y $y', ({ y, expectedIndex }) => {
  expect(findPageIndex(COLUMN, scrollColumn(0), { x: 0, y })).toBe(expectedIndex);
});

it.each([
  { distanceDp: 0, expectedIndex: 0 },
  { distanceDp: 1000, expectedIndex: 4 },
  { distanceDp: 99_999, expectedIndex: 9 },
])('makes page $expectedIndex current after a scroll of $distanceDp dp', ({ distanceDp, expectedIndex }) => {
  expect(findCurrentPageIndex(COLUMN, scrollColumn(distanceDp))).toBe(expectedIndex);
});

it('counts partly shown pages as visible', () => {
  expect(getVisiblePageRange(COLUMN, scrollColumn(500))).toEqual({ firstIndex: 1, lastIndex: 4 });
});

it('shows only one page of a paged layout at rest', () => {
  const { layout, camera } = buildCameraState({ pageIndex: 1 }, { contentInsets: { left: 200 } });

  expect(getVisiblePageRange(layout, camera)).toEqual({ firstIndex: 1, lastIndex: 1 });
});

it.each([
  { width: 800, expectedZoom: 32 },
  { width: 8000, expectedZoom: 80 },
  { width: 25, expectedZoom: 16 },
])('zooms a page of width $width up to $expectedZoom', ({ width, expectedZoom }) => {
  expect(getZoomRange(buildLayout({ pageSizes: [{ width, height: width }] }), 0).max).toBe(expectedZoom);
});

it('centers a page on an axis on which it fits', () => {
  expect(getOffsetRange(buildLayout(), 0, 1, 'y')).toEqual({ min: 262, max: 262 });
});

it('lets a fitted page move out from under a sheet', () => {
  expect(getOffsetRange(buildLayout({ obscuredInsets: { bottom: 424 } }), 0, 1, 'y')).toEqual({ min: 88, max: 262 });
});
