import type { PageSpec, ShapeSpec } from '../../test/builders/vsdx/diagramSpec';
import { pageCanvas, type Box } from './Canvas';
import { MASTERS } from './masters';
import { COLORS, createTextSections, LAYERS, ON_POWER_LAYER, ON_ZONES_LAYER, type Zone } from './style';

export const PAGE_NAMES = { network: 'Level 2', racks: 'Racks', floorPlan: 'Floor plan' };

const FOOTER_STYLE = { size: 10, color: COLORS.muted };

export const BACKGROUND_PAGE: PageSpec = {
  id: 10,
  name: 'Frame',
  isBackground: true,
  shapes: [
    pageCanvas.createPolyline([36, 68, 756, 68], { line: COLORS.navy, lineWidth: 1.5 }),
    pageCanvas.createLabel([36, 574, 300, 16], 'Foldout sample diagram', { ...FOOTER_STYLE, alignment: 'left' }),
    pageCanvas.createLabel([456, 574, 300, 16], 'Drawing N-201, revision C', { ...FOOTER_STYLE, alignment: 'right' }),
  ],
};

export function createPage(name: string, title: string, shapes: ShapeSpec[]): PageSpec {
  const titleStyle = { size: 24, color: COLORS.navy, isBold: true, alignment: 'left' } as const;
  const titleShape = pageCanvas.createLabel([36, 30, 300, 34], title, titleStyle);
  return { name, backgroundPageId: BACKGROUND_PAGE.id, layers: LAYERS, shapes: [titleShape, ...shapes] };
}

export function createZone({ name, color, tint }: Zone, box: Box, cells?: ShapeSpec['cells']): ShapeSpec {
  return pageCanvas.createResizedInstance(MASTERS.zone, box, {
    ...ON_ZONES_LAYER,
    text: name,
    cells: { FillForegnd: tint, LineColor: color, ...cells },
    sections: createTextSections({ size: 13, color, isBold: true, alignment: 'left' }),
  });
}

export function createTag(box: Box, color: string, shape: ShapeSpec): ShapeSpec {
  return pageCanvas.createResizedInstance(MASTERS.tag, box, { ...shape, cells: { FillForegnd: color } });
}

export function createPowerTag(box: Box, shape: ShapeSpec): ShapeSpec {
  return createTag(box, COLORS.power, { ...ON_POWER_LAYER, ...shape });
}
