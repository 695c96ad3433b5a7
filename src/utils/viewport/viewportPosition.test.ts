import { buildLayout, buildZoomedState, PAGE_SIZE } from '../../../test/support/viewportState';
import { getRectCenter } from '../graphics/geometry';
import { getPageTransform } from './camera';
import { toScreenRect } from './pageTransform';
import { getPosition, resolveTarget, type RectTarget } from './viewportPosition';

const LABEL_RECT = { x: 380, y: 295, width: 40, height: 10 };

function revealRect(target: Omit<RectTarget, 'pageIndex'>, layout = buildLayout()) {
  const camera = resolveTarget(layout, { pageIndex: 0, ...target });
  return toScreenRect(getPageTransform(layout, camera, 0), target.rect);
}

it.each(['paged', 'continuous'] as const)('restores a zoomed position in a %s layout', mode => {
  const layout = buildLayout({ mode, contentInsets: { top: 100 } });
  const position = { pageIndex: 2, center: { x: 250, y: 400 }, scale: 6, isFitted: false };

  expect(getPosition(layout, resolveTarget(layout, position), 2)).toEqual(position);
});

it('restores a fitted position as fitted in a viewport of another size', () => {
  const position = { pageIndex: 0, center: { x: 400, y: 300 }, scale: 1.2, isFitted: true };

  expect(resolveTarget(buildLayout(), position).zoom).toBe(1);
});

it('shows the last page for a stored page index that no longer exists', () => {
  const layout = buildLayout();

  expect(resolveTarget(layout, { pageIndex: 7 })).toEqual(resolveTarget(layout, { pageIndex: 2 }));
});

it('shows the top of a page that is taller than the screen', () => {
  const layout = buildLayout({ mode: 'continuous', pageSizes: [PAGE_SIZE, { width: 100, height: 900 }] });

  expect(getPageTransform(layout, resolveTarget(layout, { pageIndex: 1 }), 1).y).toBe(12);
});

it('reveals a line of text at a readable size', () => {
  expect(revealRect({ rect: LABEL_RECT }).height).toBe(20);
});

it('reveals small print at the scale that the caller knows to be readable', () => {
  expect(revealRect({ rect: LABEL_RECT, readableScale: 6 }).height).toBe(60);
});

it('reveals a large rectangle whole', () => {
  expect(revealRect({ rect: { x: 200, y: 200, width: 400, height: 200 } }).width).toBe(320);
});

it('reveals a rectangle without area at a finite zoom', () => {
  expect(revealRect({ rect: { x: 400, y: 300, width: 0, height: 0 } })).toMatchObject({ x: 212, y: 412 });
});

it('centers a revealed rectangle above a sheet', () => {
  const screenRect = revealRect({ rect: LABEL_RECT }, buildLayout({ obscuredInsets: { bottom: 424 } }));

  expect(getRectCenter(screenRect)).toEqual({ x: 212, y: 200 });
});

it('does not move for a rectangle that is already visible and readable', () => {
  const { layout, camera } = buildZoomedState(3);

  expect(resolveTarget(layout, { pageIndex: 0, rect: { ...LABEL_RECT, y: 250 } }, camera)).toEqual(camera);
});
