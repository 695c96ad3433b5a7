import { TEST_PAGE } from '../../../test/builders/annotations';
import {
  createArtworkGeometry,
  createDrawnGeometry,
  createDuplicateGeometry,
  getLegibleStrokeWidth,
} from './initialGeometry';

const ZOOM = { pageSize: TEST_PAGE, scale: 1 };

describe('getLegibleStrokeWidth', () => {
  const choice = { strokeWidth: 3, referenceScale: 1 };

  it.each([0.5, 1, 2])('keeps the chosen width at scale %d', scale => {
    expect(getLegibleStrokeWidth(choice, scale)).toBe(3);
  });

  it('widens the stroke on a fitted wall-sized plan', () => {
    expect(getLegibleStrokeWidth(choice, 0.1)).toBe(15);
  });

  it('narrows the stroke on a magnified detail', () => {
    expect(getLegibleStrokeWidth(choice, 6)).toBe(1);
  });

  it.each([
    [0.001, 20],
    [1000, 0.5],
  ])('stops at the limit at scale %d', (scale, expected) => {
    expect(getLegibleStrokeWidth(choice, scale)).toBe(expected);
  });
});

describe('createDrawnGeometry', () => {
  it('spans a rectangle that is dragged up and to the left', () => {
    const { rect } = createDrawnGeometry(
      'rectangle',
      [
        { x: 300, y: 200 },
        { x: 100, y: 50 },
      ],
      ZOOM,
    );

    expect(rect).toEqual({ x: 100, y: 50, width: 200, height: 150 });
  });

  it('gives a horizontal highlight the height of a line of text', () => {
    const { rect } = createDrawnGeometry(
      'highlight',
      [
        { x: 100, y: 50 },
        { x: 300, y: 50 },
      ],
      ZOOM,
    );

    expect(rect).toEqual({ x: 100, y: 43, width: 200, height: 14 });
  });

  it('ends an arrow at the edge of the page', () => {
    const { points } = createDrawnGeometry(
      'arrow',
      [
        { x: 100, y: 50 },
        { x: 900, y: -40 },
      ],
      ZOOM,
    );

    expect(points?.[1]).toEqual({ x: 600, y: 0 });
  });
});

describe('createArtworkGeometry', () => {
  const sizeDp = { width: 100, height: 40 };

  it.each([0.25, 8])('has the same size on screen at scale %d', scale => {
    const { rect } = createArtworkGeometry({ x: 300, y: 400 }, sizeDp, { ...ZOOM, scale });

    expect(rect.width * scale).toBe(100);
  });

  it('moves an artwork that is placed on a corner onto the page', () => {
    expect(createArtworkGeometry({ x: 600, y: 0 }, sizeDp, ZOOM).rect).toEqual({ x: 500, y: 0, ...sizeDp });
  });

  it('shrinks an artwork that is wider than the page, in proportion', () => {
    const { rect } = createArtworkGeometry({ x: 300, y: 400 }, sizeDp, { ...ZOOM, scale: 0.1 });

    expect(rect).toMatchObject({ x: 0, width: 600, height: 240 });
  });
});

it('offsets the duplicate of an annotation in the bottom-right corner away from that corner', () => {
  const original = { rect: { x: 550, y: 750, width: 50, height: 50 }, points: null };

  expect(createDuplicateGeometry(original, ZOOM).rect).toMatchObject({ x: 534, y: 734 });
});
