import { buildLayout, PAGE_SIZE } from '../../../test/support/viewportState';

const LANDSCAPE_VIEWPORT = { width: 824, height: 324 };

it('fits a page inside the content insets', () => {
  const layout = buildLayout({ contentInsets: { top: 250, bottom: 400 } });

  expect(layout.frames[0]).toMatchObject({ width: 200, height: 150, scale: 0.25 });
});

it('does not shrink a page for obscured insets', () => {
  expect(buildLayout({ obscuredInsets: { bottom: 700 } }).frames).toEqual(buildLayout().frames);
});

it('keeps a positive scale when the insets cover the viewport', () => {
  expect(buildLayout({ contentInsets: { top: 500, bottom: 500 } }).frames[0].scale).toBeGreaterThan(0);
});

it('gives pages of different sizes the same width in a column', () => {
  const layout = buildLayout({ mode: 'continuous', pageSizes: [PAGE_SIZE, { width: 200, height: 300 }] });

  expect(layout.frames).toEqual([
    { x: 0, y: 0, width: 400, height: 300, scale: 0.5 },
    { x: 0, y: 312, width: 400, height: 600, scale: 2 },
  ]);
});

it('shows a landscape page whole in a column on a landscape screen', () => {
  expect(buildLayout({ mode: 'continuous', size: LANDSCAPE_VIEWPORT }).frames[0]).toMatchObject({
    x: 200,
    height: 300,
  });
});

it('lets a column zoom out until its tallest page is whole', () => {
  const layout = buildLayout({
    mode: 'continuous',
    size: LANDSCAPE_VIEWPORT,
    pageSizes: [{ width: 400, height: 500 }],
  });

  expect(layout.minZoom).toBe(0.3);
});
