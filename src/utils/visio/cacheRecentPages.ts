import type { DocumentResolver, ResolvedPage } from './inheritance/DocumentResolver';
import type { Page } from './model/VisioDocument';

/**
 * Returns a resolver that keeps the background pages and the last foreground page, so that drawing, indexing and
 * switching the layers of one page parse it once. It keeps results, not promises, because each caller has its own signal.
 */
export function cacheRecentPages(resolver: DocumentResolver): DocumentResolver {
  const backgroundPages = new Map<Page, ResolvedPage>();
  const foregroundPages = new Map<Page, ResolvedPage>();
  return {
    ...resolver,
    async resolvePage(page, timeSlicer) {
      const cache = page.isBackground ? backgroundPages : foregroundPages;
      let resolvedPage = cache.get(page);
      if (!resolvedPage) {
        // Released before parsing, so that two large pages are not in memory at once.
        if (!page.isBackground) cache.clear();
        resolvedPage = await resolver.resolvePage(page, timeSlicer);
        cache.set(page, resolvedPage);
      }
      return resolvedPage;
    },
  };
}
