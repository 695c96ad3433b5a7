import type { Document } from '../../store/database/documentRepository';
import type { DiagramPage } from '../../store/database/pageRepository';
import type { LayerOverrides } from '../../store/database/viewStateRepository';
import type { PageObject } from '../../utils/visio/inspect/PageIndex';

/** The stored rows of a diagram that is ready to be shown. */
export interface ViewedDiagram {
  document: Document;
  /** At least one. Some can still be `pending`. */
  pages: DiagramPage[];
  layerOverrides: LayerOverrides;
}

export interface LocatedObject {
  pageIndex: number;
  object: PageObject;
}
