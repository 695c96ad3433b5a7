import { clamp, getFitScale, uniteRects, type Rect, type Size } from '../graphics/geometry';

/** The space around a fitted page, and between two pages of a continuous layout. */
const PAGE_MARGIN_DP = 12;
/** Insets can cover a whole small screen, such as a keyboard in landscape. */
const MIN_AREA_SIDE_DP = 48;
const MIN_CONTINUOUS_ZOOM = 0.25;

/** `paged` shows one page at a time, side by side. `continuous` stacks all pages in one column. */
export type ViewportMode = 'paged' | 'continuous';

/** Distances from the viewport's edges, in dp. */
export type ViewportInsets = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

/** A page's rectangle in the layout, in dp at zoom 1. */
export interface PageFrame extends Rect {
  /** dp per point at zoom 1. */
  scale: number;
}

export interface LayoutInput {
  mode: ViewportMode;
  size: Size;
  pixelRatio: number;
  /** In points. There is at least one. */
  pageSizes: Size[];
  contentInsets?: ViewportInsets;
  obscuredInsets?: ViewportInsets;
}

export interface ViewportLayout extends Pick<LayoutInput, 'mode' | 'size' | 'pixelRatio'> {
  /** The screen area that pages are fitted to. */
  contentArea: Rect;
  /** The part of `contentArea` outside `obscuredInsets`. */
  clearArea: Rect;
  frames: PageFrame[];
  /** The rectangle around all frames. */
  bounds: Rect;
  minZoom: number;
}

export function roundToPixel(valueDp: number, pixelRatio: number): number {
  'worklet';
  return Math.round(valueDp * pixelRatio) / pixelRatio;
}

function computeArea(size: Size, insetsList: (ViewportInsets | undefined)[]): Rect {
  const getInset = (edge: keyof ViewportInsets): number =>
    PAGE_MARGIN_DP + Math.max(...insetsList.map(insets => insets?.[edge] ?? 0));
  return {
    x: getInset('left'),
    y: getInset('top'),
    width: Math.max(MIN_AREA_SIDE_DP, size.width - getInset('left') - getInset('right')),
    height: Math.max(MIN_AREA_SIDE_DP, size.height - getInset('top') - getInset('bottom')),
  };
}

function computePagedFrames({ pageSizes, size, pixelRatio }: LayoutInput, area: Rect): PageFrame[] {
  return pageSizes.map((pageSize, pageIndex) => {
    const scale = getFitScale(pageSize, area);
    const width = pageSize.width * scale;
    const x = roundToPixel(pageIndex * size.width + (area.width - width) / 2, pixelRatio);
    return { x, y: 0, width, height: pageSize.height * scale, scale };
  });
}

function computeContinuousFrames({ pageSizes, pixelRatio }: LayoutInput, area: Rect): PageFrame[] {
  let nextY = 0;
  return pageSizes.map(pageSize => {
    // A landscape page is usually a drawing, which is seen whole. A portrait page is read by scrolling down.
    const scale = pageSize.width > pageSize.height ? getFitScale(pageSize, area) : area.width / pageSize.width;
    const width = pageSize.width * scale;
    const height = pageSize.height * scale;
    const y = nextY;
    nextY = roundToPixel(y + height + PAGE_MARGIN_DP, pixelRatio);
    return { x: roundToPixel((area.width - width) / 2, pixelRatio), y, width, height, scale };
  });
}

export function computeLayout(input: LayoutInput): ViewportLayout {
  const { mode, size, pixelRatio, contentInsets, obscuredInsets } = input;
  const contentArea = computeArea(size, [contentInsets]);
  const frames = (mode === 'paged' ? computePagedFrames : computeContinuousFrames)(input, contentArea);
  const maxFrameHeight = frames.reduce((maximum, frame) => Math.max(maximum, frame.height), 0);
  return {
    mode,
    size,
    pixelRatio,
    contentArea,
    clearArea: computeArea(size, [contentInsets, obscuredInsets]),
    frames,
    bounds: uniteRects(frames),
    minZoom: clamp(contentArea.height / maxFrameHeight, MIN_CONTINUOUS_ZOOM, 1),
  };
}
