import { buildCameraState, buildLayout, buildZoomedState } from '../../../test/support/viewportState';
import { getPageTransform } from './camera';
import { planLayoutTransition, planTargetTransition } from './cameraTransitions';
import { getPosition } from './viewportPosition';

const ROTATED_LAYOUT = buildLayout({ size: { width: 824, height: 424 } });
const INSET_LAYOUT = buildLayout({ contentInsets: { top: 250, bottom: 400 } });

it('keeps the center and the scale of a zoomed page through a rotation', () => {
  const { camera } = planLayoutTransition(buildZoomedState(4), ROTATED_LAYOUT);

  expect(getPosition(ROTATED_LAYOUT, camera, 0)).toMatchObject({ center: { x: 400, y: 300 }, scale: 4 });
});

it.each([
  { change: 'a rotation', layout: ROTATED_LAYOUT },
  { change: 'a change of insets', layout: INSET_LAYOUT },
])('keeps a fitted page fitted through $change', ({ layout }) => {
  expect(planLayoutTransition(buildCameraState({ pageIndex: 1 }), layout)).toMatchObject({
    pageIndex: 1,
    camera: { zoom: 1 },
  });
});

it('leaves a zoomed page where it is when the insets change', () => {
  const state = buildZoomedState(4);

  const { camera } = planLayoutTransition(state, INSET_LAYOUT);

  expect(getPageTransform(INSET_LAYOUT, camera, 0)).toEqual(getPageTransform(state.layout, state.camera, 0));
});

it('animates to the next page', () => {
  expect(planTargetTransition(buildCameraState({ pageIndex: 0 }), { pageIndex: 1 }).startCamera).toBeUndefined();
});

it('jumps to a distant page', () => {
  const { startCamera, camera } = planTargetTransition(buildCameraState({ pageIndex: 0 }), { pageIndex: 2 });

  expect(startCamera).toEqual(camera);
});
