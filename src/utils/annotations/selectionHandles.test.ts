import { createAnnotation } from '../../../test/builders/annotations';
import { findDragTarget, getMenuPosition, getSelectionShape } from './selectionHandles';

describe('findDragTarget', () => {
  it.each([
    ['rectangle', { x: 315, y: 215 }, 2],
    ['rectangle', { x: 200, y: 150 }, 'body'],
    ['rectangle', { x: 200, y: 240 }, undefined],
    ['arrow', { x: 290, y: 205 }, 1],
    ['arrow', { x: 200, y: 165 }, 'body'],
    ['arrow', { x: 290, y: 105 }, undefined],
  ] as const)('on a selected %s, finds at %j the target %s', (type, point, expectedTarget) => {
    expect(findDragTarget(getSelectionShape(createAnnotation(type)), point, 1)).toBe(expectedTarget);
  });

  it('moves a small note that is touched within reach of a handle', () => {
    const note = createAnnotation('note', { rect: { x: 0, y: 0, width: 24, height: 24 } });

    expect(findDragTarget(getSelectionShape(note), { x: 20, y: 20 }, 1)).toBe('body');
  });
});

describe('getMenuPosition', () => {
  const menuSize = { width: 200, height: 44 };
  const area = { x: 0, y: 0, width: 400, height: 600 };

  it.each([
    ['centered below the frame', { x: 150, y: 100, width: 100, height: 50 }, { x: 100, y: 166 }],
    ['above a frame at the bottom edge', { x: 150, y: 540, width: 100, height: 50 }, { x: 100, y: 480 }],
    ['inside the area beside its right edge', { x: 380, y: 100, width: 20, height: 50 }, { x: 192, y: 166 }],
    ['inside a frame that covers the area', { x: -800, y: -800, width: 2000, height: 2000 }, { x: 100, y: 8 }],
    [
      'out of sight with a frame that has scrolled away',
      { x: 150, y: 900, width: 100, height: 50 },
      { x: 100, y: 840 },
    ],
  ])('puts the menu %s', (_description, frame, expectedPosition) => {
    expect(getMenuPosition(frame, menuSize, area)).toEqual(expectedPosition);
  });
});
