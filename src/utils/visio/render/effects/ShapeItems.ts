import type { DisplayItem } from '../../../graphics/displayList';

/** The parts of a drawn shape, which effects treat differently. */
export interface ShapeItems {
  /** The fill, the picture and the line. */
  graphics: DisplayItem[];
  text: DisplayItem[];
  /** The subshapes of a group. */
  members: DisplayItem[];
}
