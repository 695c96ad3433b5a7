import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Button, Text } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { createTestServices } from '../../../test/support/createTestServices';
import {
  doubleTapOnPage,
  dragOnPage,
  pinchOnPage,
  sendTouches,
  swipeToPage,
  tapOnPage,
  waitForPageTransform,
} from '../../../test/support/viewportDriver';
import { ServicesContext } from '../hooks/useServices';
import { Viewport } from './Viewport';
import type { ViewportHandle, ViewportPage, ViewportProps } from './ViewportProps';

/** With its 12 dp margins, this viewport shows a page of `PAGE_SIZE` at 0.5 dp per point. */
const VIEWPORT_SIZE = { width: 424, height: 824 };
const PAGE_SIZE = { width: 800, height: 600 };
const PAGE_CENTER = { x: 400, y: 300 };
const PAGE_SVG = '<svg viewBox="0 0 800 600"></svg>';

function buildPages(pageCount: number): ViewportPage[] {
  return Array.from({ length: pageCount }, (_, index) => ({
    ...PAGE_SIZE,
    source: { type: 'svg', path: `${index}.svg` },
  }));
}

function createTool(claimsTouch = true) {
  return {
    onTouchDown: jest.fn(() => claimsTouch),
    onTouchMove: jest.fn(),
    onTouchUp: jest.fn(),
    onTouchCancel: jest.fn(),
  };
}

async function resizeViewport(size: typeof VIEWPORT_SIZE) {
  await fireEventAsync(screen.getByTestId('viewport'), 'layout', { nativeEvent: { layout: size } });
  await waitForPageTransform();
}

async function renderViewport({ pages = buildPages(3), ...props }: Partial<ViewportProps> = {}) {
  const services = createTestServices();
  for (const { source } of buildPages(pages.length)) await services.fileSystem.writeFile(source!.path, PAGE_SVG);
  const ref = createRef<ViewportHandle>();
  const createElement = (changedProps?: Partial<ViewportProps>) => (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <Viewport
          ref={ref}
          mode="paged"
          pages={pages}
          accessibilityLabel="Drawing"
          renderFailedPage={(_pageIndex, retry) =>
            retry ? <Button title="Retry" onPress={retry} /> : <Text>Failed</Text>
          }
          {...props}
          {...changedProps}
        />
      </GestureHandlerRootView>
    </ServicesContext>
  );
  await renderAsync(createElement());
  await resizeViewport(VIEWPORT_SIZE);
  const changeProps = async (changedProps: Partial<ViewportProps>) => {
    await screen.rerenderAsync(createElement(changedProps));
    await waitForPageTransform();
  };
  return { ...services, viewport: ref.current!, changeProps };
}

function getMountedPageIds() {
  return screen.getAllByTestId(/^viewport-page-/).map(page => page.props.testID);
}

describe('gestures', () => {
  it('turns the page on a swipe', async () => {
    const onPageChange = jest.fn();
    await renderViewport({ onPageChange });

    await swipeToPage('next');

    expect(onPageChange.mock.calls).toEqual([[0], [1]]);
  });

  it('reports a tap with its page and page point', async () => {
    const onTap = jest.fn();
    await renderViewport({ mode: 'continuous', onTap });

    await tapOnPage({ x: 100, y: 50 }, { pageIndex: 1 });

    expect(onTap.mock.calls).toMatchObject([[{ pageIndex: 1, pagePoint: { x: 100, y: 50 }, isOnPage: true }]]);
  });

  it('zooms on a double tap without reporting a tap', async () => {
    const onTap = jest.fn();
    const { viewport } = await renderViewport({ onTap });

    await doubleTapOnPage(PAGE_CENTER);

    expect(viewport.getPosition().scale).toBe(1.5);
    expect(onTap).not.toHaveBeenCalled();
  });

  it('reports the position at which a pinch ends', async () => {
    const onPositionChange = jest.fn();
    await renderViewport({ onPositionChange });

    await pinchOnPage(PAGE_CENTER, 8);

    expect(onPositionChange).toHaveBeenLastCalledWith({ pageIndex: 0, center: PAGE_CENTER, scale: 4, isFitted: false });
  });

  it('changes the page on a screen reader swipe', async () => {
    const { viewport } = await renderViewport();

    await fireEventAsync(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await waitForPageTransform();

    expect(viewport.getPosition().pageIndex).toBe(1);
  });
});

describe('tool', () => {
  it('receives a claimed drag in page points, and the page does not move', async () => {
    const tool = createTool();
    await renderViewport({ tool });
    const startTransform = await waitForPageTransform();

    await dragOnPage([
      { x: 700, y: 10 },
      { x: 20, y: 30 },
    ]);

    expect(tool.onTouchUp.mock.calls).toMatchObject([[{ pagePoint: { x: 20, y: 30 } }, false]]);
    expect(await waitForPageTransform()).toEqual(startTransform);
  });

  it('leaves an unclaimed drag to the viewport', async () => {
    const { viewport } = await renderViewport({ tool: createTool(false) });

    await swipeToPage('next');

    expect(viewport.getPosition().pageIndex).toBe(1);
  });
});

describe('position', () => {
  const ZOOMED_POSITION = { pageIndex: 1, center: { x: 300, y: 200 }, scale: 4, isFitted: false };

  it('opens at the initial position', async () => {
    const { viewport } = await renderViewport({ initialTarget: ZOOMED_POSITION });

    expect(viewport.getPosition()).toEqual(ZOOMED_POSITION);
  });

  it('keeps the position that the user chose through a rotation', async () => {
    const { viewport } = await renderViewport();
    await pinchOnPage({ x: 300, y: 200 }, 8);
    const position = viewport.getPosition();

    await resizeViewport({ width: 824, height: 424 });

    expect(viewport.getPosition()).toEqual(position);
  });

  it('keeps a revealed rectangle clear of a sheet that opens after the command', async () => {
    const { viewport, changeProps } = await renderViewport();
    await act(async () =>
      viewport.revealRect({ pageIndex: 0, rect: { x: 0, y: 580, width: 20, height: 20 }, keepsZoom: true }),
    );

    await changeProps({ obscuredInsets: { bottom: 424 } });

    const { y, scale } = await waitForPageTransform();
    expect(y + 600 * scale).toBeLessThan(400);
  });
});

describe('pages', () => {
  it('mounts and opens only the pages near the screen', async () => {
    const { viewport, pageRasterizer } = await renderViewport({ mode: 'continuous', pages: buildPages(117) });

    await act(async () => viewport.goToPage(60));

    await waitFor(() =>
      expect(getMountedPageIds()).toEqual([58, 59, 60, 61, 62].map(index => `viewport-page-${index}`)),
    );
    await waitFor(() => expect(pageRasterizer.openDocumentCount).toBe(5));
  });

  it('draws the visible region at screen resolution after a zoom', async () => {
    const { pageRasterizer } = await renderViewport({ pages: buildPages(1) });

    await pinchOnPage(PAGE_CENTER, 32);

    const { region, sizePx } = pageRasterizer.requests[pageRasterizer.requests.length - 1];
    // 0.5 dp per point × zoom 32 × 2 pixels per dp.
    expect(sizePx.width / region.width).toBe(32);
  });

  it('draws a page again when its source changes', async () => {
    const { pageRasterizer, fileSystem, changeProps } = await renderViewport({ pages: buildPages(1) });
    await fileSystem.writeFile('layers.svg', PAGE_SVG);

    await changeProps({ pages: [{ ...PAGE_SIZE, source: { type: 'svg', path: 'layers.svg' } }] });

    expect(pageRasterizer.requests.map(({ source }) => source.path)).toContain('layers.svg');
    expect(pageRasterizer.openDocumentCount).toBe(1);
  });

  it('does not render overlays while a finger moves', async () => {
    const renderPageOverlay = jest.fn(() => null);
    await renderViewport({ renderPageOverlay });
    renderPageOverlay.mockClear();

    await sendTouches('onTouchesDown', [{ x: 300, y: 400 }]);
    for (const x of [280, 260, 240]) await sendTouches('onTouchesMove', [{ x, y: 400 }]);
    await sendTouches('onTouchesCancelled', []);
    await waitForPageTransform();

    expect(renderPageOverlay).not.toHaveBeenCalled();
  });

  it('replaces a failed page with the placeholder', async () => {
    await renderViewport({ pages: [{ ...PAGE_SIZE, hasFailed: true }] });

    expect(screen.getByText('Failed')).toBeVisible();
  });

  it('draws a page that could not be read after a retry', async () => {
    const pages: ViewportPage[] = [{ ...PAGE_SIZE, source: { type: 'svg', path: 'missing.svg' } }];
    const { pageRasterizer, fileSystem } = await renderViewport({ pages });
    await fileSystem.writeFile('missing.svg', PAGE_SVG);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(pageRasterizer.requests).toHaveLength(1));
  });

  it('closes its documents when it unmounts', async () => {
    const { pageRasterizer } = await renderViewport();

    await screen.unmountAsync();

    expect(pageRasterizer.openDocumentCount).toBe(0);
  });
});

describe('the left edge on iOS', () => {
  const getHitSlop = () => screen.UNSAFE_getByType(GestureDetector).props.gesture.config.hitSlop;

  it('is left to the back swipe', async () => {
    await renderViewport();

    expect(getHitSlop().left).toBeLessThan(0);
  });

  it('takes touches while the back swipe is disabled', async () => {
    await renderViewport({ isBackSwipeDisabled: true });

    expect(getHitSlop().left).toBe(0);
  });
});
