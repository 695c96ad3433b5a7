import { containsPoint, getRectCenter, intersectRects, type Rect } from '../graphics/geometry';
import { chooseImageRect, type PageView } from './chooseImageRect';

const PHOTO_SIZE = { width: 400, height: 300 };
const PAGE_RECT = { x: 0, y: 0, width: 800, height: 600 };
const FITTED_VIEW: PageView = {
  pageSize: PAGE_RECT,
  visibleRect: PAGE_RECT,
  scale: 1,
  content: undefined,
  annotationRects: [],
};

/** Returns an image of `PAGE_RECT` with one pixel for 10 points. It is striped, except for a dark `plainRect`. */
function createStripedContent(plainRect: Rect) {
  const levels = Uint8Array.from({ length: 80 * 60 }, (_level, index) =>
    containsPoint(plainRect, { x: (index % 80) * 10, y: Math.floor(index / 80) * 10 }) ? 40 : 255 * (index % 2),
  );
  return { width: 80, height: 60, levels };
}

it('keeps the proportions of the image', () => {
  expect(chooseImageRect(PHOTO_SIZE, FITTED_VIEW)).toMatchObject({ width: 140, height: 105 });
});

it('chooses the part of the page with the least detail', () => {
  const plainRect = { x: 0, y: 400, width: 200, height: 200 };

  const rect = chooseImageRect(PHOTO_SIZE, { ...FITTED_VIEW, content: createStripedContent(plainRect) });

  expect(intersectRects(rect, plainRect)).toEqual(rect);
});

it('leaves the center of the view free, also when nothing is drawn there', () => {
  const content = createStripedContent({ x: 250, y: 200, width: 300, height: 200 });

  expect(containsPoint(chooseImageRect(PHOTO_SIZE, { ...FITTED_VIEW, content }), getRectCenter(PAGE_RECT))).toBe(false);
});

it('does not cover an earlier image', () => {
  const firstRect = chooseImageRect(PHOTO_SIZE, FITTED_VIEW);

  const secondRect = chooseImageRect(PHOTO_SIZE, { ...FITTED_VIEW, annotationRects: [firstRect] });

  expect(intersectRects(firstRect, secondRect)).toBeUndefined();
});

it('stays inside a magnified view', () => {
  const visibleRect = { x: 300, y: 200, width: 100, height: 160 };

  const rect = chooseImageRect(PHOTO_SIZE, { ...FITTED_VIEW, visibleRect, scale: 4 });

  expect(intersectRects(rect, visibleRect)).toEqual(rect);
});
