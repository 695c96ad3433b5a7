import { buildCameraState, buildZoomedState } from '../../../test/support/viewportState';
import { getPageTransform } from './camera';
import { applyTouchTransform, getDoubleTapMove, getReleaseMove, type CameraState } from './cameraGestures';
import { toPagePoint, toScreenPoint } from './pageTransform';

const ZERO = { x: 0, y: 0 };
const FOCAL_POINT = { x: 112, y: 362 };

function applyPan(state: CameraState, x: number, y = 0) {
  return {
    ...state,
    camera: applyTouchTransform(state, { origin: FOCAL_POINT, translation: { x, y }, scaleFactor: 1, isPinch: false }),
  };
}

function applyPinch(state: CameraState, scaleFactor: number, translation = ZERO) {
  return {
    ...state,
    camera: applyTouchTransform(state, { origin: FOCAL_POINT, translation, scaleFactor, isPinch: true }),
  };
}

function releaseTouches(state: CameraState, velocityX = 0) {
  return getReleaseMove(state, { focalPoint: FOCAL_POINT, velocity: { x: velocityX, y: 0 } });
}

function getTransform({ layout, camera, pageIndex }: CameraState) {
  return getPageTransform(layout, camera, pageIndex);
}

const FITTED_STATE = buildCameraState({ pageIndex: 0 });

describe('pinch', () => {
  it.each([0.5, 4, 100])('keeps the page point between the fingers at scale factor %d', scaleFactor => {
    const pagePoint = toPagePoint(getTransform(FITTED_STATE), FOCAL_POINT);

    const state = applyPinch(FITTED_STATE, scaleFactor, { x: 30, y: -20 });

    expect(toScreenPoint(getTransform(state), pagePoint)).toEqual({ x: expect.closeTo(142), y: expect.closeTo(342) });
  });

  it.each([
    { scaleFactor: 0.3, expectedZoom: 1 },
    { scaleFactor: 1.05, expectedZoom: 1 },
    { scaleFactor: 5, expectedZoom: 5 },
    { scaleFactor: 100, expectedZoom: 32 },
  ])('rests at zoom $expectedZoom after scale factor $scaleFactor', ({ scaleFactor, expectedZoom }) => {
    expect(releaseTouches(applyPinch(FITTED_STATE, scaleFactor)).camera.zoom).toBe(expectedZoom);
  });
});

describe('pan', () => {
  it('does not move a fitted page vertically', () => {
    expect(applyPan(FITTED_STATE, 0, 80).camera).toEqual(FITTED_STATE.camera);
  });

  it('resists beyond the first page', () => {
    expect(applyPan(FITTED_STATE, 240).camera.offsetX - FITTED_STATE.camera.offsetX).toBe(60);
  });

  it.each([
    { distance: -200, velocityX: 0, expectedIndex: 1 },
    { distance: -30, velocityX: -1, expectedIndex: 1 },
    { distance: -30, velocityX: -20, expectedIndex: 1 },
    { distance: -30, velocityX: 0, expectedIndex: 0 },
    { distance: 200, velocityX: 1, expectedIndex: 0 },
  ])(
    'rests on page $expectedIndex after $distance dp at velocity $velocityX',
    ({ distance, velocityX, expectedIndex }) => {
      const { camera, pageIndex } = buildCameraState({ pageIndex: expectedIndex });

      expect(releaseTouches(applyPan(FITTED_STATE, distance), velocityX)).toEqual({ camera, pageIndex });
    },
  );

  it('returns to the same page when a swipe is flicked back', () => {
    expect(releaseTouches(applyPan(buildCameraState({ pageIndex: 1 }), -150), 2).pageIndex).toBe(1);
  });

  it('continues a fling in the direction of the finger', () => {
    const state = buildZoomedState(4);

    expect(releaseTouches(state, -1).camera.offsetX).toBe(state.camera.offsetX - 350);
  });

  it('ends a fling at the edge of a zoomed page instead of turning it', () => {
    expect(releaseTouches(buildZoomedState(4), -50)).toMatchObject({ pageIndex: 0, camera: { offsetX: 412 - 3200 } });
  });
});

describe('double tap', () => {
  it('zooms a fitted page in', () => {
    expect(getDoubleTapMove(FITTED_STATE, FOCAL_POINT).camera.zoom).toBe(3);
  });

  it('fits a legible page again', () => {
    expect(getDoubleTapMove(buildZoomedState(1.5), FOCAL_POINT).camera).toEqual(FITTED_STATE.camera);
  });

  it('zooms further into a large plan that is not legible yet', () => {
    const state = buildZoomedState(0.375, { pageSizes: [{ width: 3200, height: 2400 }] });

    expect(getDoubleTapMove(state, FOCAL_POINT).camera.zoom).toBe(9);
  });
});
