import type { CameraState } from '../../src/utils/viewport/cameraGestures';
import { computeLayout, type LayoutInput } from '../../src/utils/viewport/viewportLayout';
import { resolveTarget, type ViewportTarget } from '../../src/utils/viewport/viewportPosition';

export const PAGE_SIZE = { width: 800, height: 600 };

/** By default, three pages at 0.5 dp per point in a content area of 400 × 800 dp at (12, 12). */
export function buildLayout(input: Partial<LayoutInput> = {}) {
  const size = { width: 424, height: 824 };
  return computeLayout({ mode: 'paged', size, pixelRatio: 2, pageSizes: Array(3).fill(PAGE_SIZE), ...input });
}

export function buildCameraState(target: ViewportTarget, input?: Partial<LayoutInput>): CameraState {
  const layout = buildLayout(input);
  return { layout, camera: resolveTarget(layout, target), pageIndex: target.pageIndex };
}

/** Shows the center of the first page at `scale` dp per point. */
export function buildZoomedState(scale: number, input?: Partial<LayoutInput>) {
  return buildCameraState({ pageIndex: 0, center: { x: 400, y: 300 }, scale, isFitted: false }, input);
}
