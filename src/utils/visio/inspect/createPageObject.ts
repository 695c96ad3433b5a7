import { createSearchText } from '../../search/normalizeSearchText';
import type { InspectedShape } from './InspectedShape';
import { getObjectGeometry, getTextAnchor } from './objectGeometry';
import type { PageObject, TextAnchor } from './PageIndex';
import type { ObjectShapes } from './splitIntoObjects';

interface Label {
  text: string;
  anchor: TextAnchor;
}

/** A text up to this length is the name as a whole. A longer one contributes its first line with a word. */
const MAX_MULTILINE_NAME_LENGTH = 40;
const WORD_PATTERN = /[^\d\s.,:-]/;
const NAME_LABEL_PATTERN = /name$/i;
/** Visio numbers repeated names, as in `Process.12`. */
const NAME_SUFFIX_PATTERN = /(\.\d+)+$/;
/** Exporters name shapes after their own classes, as in `com.lucidchart.ProcessBlock`. */
const GENERATED_NAME_PATTERN = /^(com\.\S+|Sheet|)$/;

export function createPageObject(id: number, shapes: ObjectShapes): PageObject {
  const [root] = shapes;
  const ownShapes = shapes.filter(shape => !shape.isDataGraphic);
  const labels = readLabels(ownShapes);
  const text = labels.map(label => label.text).join('\n');
  const masterNames = ownShapes
    .flatMap(({ shape }) => [shape.masterName, shape.masterUniversalName])
    .flatMap(name => toDisplayName(name) ?? []);
  const calloutTexts = shapes.filter(shape => shape.isDataGraphic).map(shape => shape.text);
  const referencedShapes = shapes.filter(shape => shape === root || shape.isReferenced);
  return {
    id,
    shapeIds: Array.from(new Set(referencedShapes.map(({ shape }) => shape.id))),
    name: (findName(root, text) ?? masterNames[0] ?? '').replace(/\s+/g, ' ').trim(),
    text,
    textAnchor: labels[0]?.anchor,
    masterName: masterNames[0],
    ...getObjectGeometry(shapes),
    layerIds: getLayerIds(shapes),
    data: root.data,
    links: root.links,
    neighbors: [],
    searchText: createSearchText([text, ...root.data.map(row => row.value), ...calloutTexts, ...masterNames]),
  };
}

/** Returns the texts in reading order, which can differ from the order of the shapes. */
function readLabels(shapes: readonly InspectedShape[]): Label[] {
  return shapes
    .filter(shape => shape.text !== '')
    .map(shape => ({ text: shape.text, anchor: getTextAnchor(shape) }))
    .sort(({ anchor: a }, { anchor: b }) => {
      const isOnSameLine = Math.abs(a.y - b.y) < Math.min(a.fontSize, b.fontSize) / 2;
      return isOnSameLine ? a.x - b.x : a.y - b.y;
    });
}

function findName(root: InspectedShape, text: string): string | undefined {
  if (text !== '' && text.length <= MAX_MULTILINE_NAME_LENGTH) return text;
  return (
    `${root.text}\n${text}`.split('\n').find(line => WORD_PATTERN.test(line)) ??
    root.data.find(({ label }) => NAME_LABEL_PATTERN.test(label))?.value ??
    toDisplayName(root.shape.name)
  );
}

function toDisplayName(name: string = ''): string | undefined {
  const baseName = name.replace(NAME_SUFFIX_PATTERN, '').trim();
  return GENERATED_NAME_PATTERN.test(baseName) ? undefined : baseName;
}

/** A group that is on no layer itself disappears with its members, when each of them is on one. */
function getLayerIds(shapes: ObjectShapes): number[] {
  const [root] = shapes;
  if (root.placement.layers.length > 0) return root.placement.layers.map(layer => layer.id);
  const drawnShapes = shapes.filter(({ text, children }) => text !== '' || children.length === 0);
  if (drawnShapes.some(({ placement }) => placement.layers.length === 0)) return [];
  return Array.from(new Set(drawnShapes.flatMap(({ placement }) => placement.layers.map(layer => layer.id))));
}
