import type { Page } from '../model/VisioDocument';
import { getPageTransform } from './pageSize';
import { createRootPlacement, type Placement } from './placement';

export interface StackedPage {
  page: Page;
  /** The parent placement of the page's top-level shapes. */
  placement: Placement;
}

/** Returns the background pages of `foregroundPage`, back to front, and then that page. A cycle ends the chain. */
export function getPageStack(foregroundPage: Page, pages: readonly Page[]): StackedPage[] {
  const stack: Page[] = [];
  let page: Page | undefined = foregroundPage;
  while (page && !stack.includes(page)) {
    stack.unshift(page);
    page = pages.find(({ id }) => id === stack[0].backgroundPageId);
  }
  // A background page keeps its own scale, and shares the bottom-left corner with the foreground page.
  const bottom = getPageTransform(foregroundPage).f;
  return stack.map(stackedPage => ({
    page: stackedPage,
    placement: createRootPlacement({ ...getPageTransform(stackedPage), f: bottom }),
  }));
}
