import type { PageStore } from '../pages/PageStore';
import type { StoreContext } from '../StoreContext';

/** What the workflows need that add, remove or draw documents. */
export interface LibraryContext extends StoreContext {
  pages: PageStore;
}
