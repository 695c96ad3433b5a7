import type { DisplayItem } from '../../../graphics/displayList';
import { getRectCenter, type Point, type Rect } from '../../../graphics/geometry';
import { createTranslation, multiplyMatrices, transformPoint, type Matrix } from '../../../graphics/matrix';
import type { DocumentResolver, ResolvedDrawing } from '../../inheritance/DocumentResolver';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import { createEmptySheet, CUSTOM_PATTERN_VALUE } from '../../model/shapeSheet';
import type { Master } from '../../model/VisioDocument';
import { warnOmittedEffect } from '../effects/omittedEffects';
import { getPageRect, getPageTransform } from '../pageSize';
import type { RenderContext } from '../RenderContext';
import { getPointsPerUnit, getShapeBounds } from '../shapeTransform';
import { PATTERN_CELL_NAMES, type CustomPattern, type CustomPatterns } from './CustomPattern';

export type PatternRenderer = (drawing: ResolvedDrawing, drawingToPattern: Matrix) => Promise<DisplayItem[]>;

interface LoadedPattern extends Omit<CustomPattern, 'drawingScale'> {
  pointsPerUnit: number;
}

const MIN_REGION_SIZE_PT = 0.01;

export function hasCustomPattern(shape: ResolvedShape): boolean {
  return PATTERN_CELL_NAMES.some(cellName => shape.getNumber(cellName, 0) === CUSTOM_PATTERN_VALUE);
}

/** Draws each pattern master that a page uses once. */
export class PatternLibrary {
  private readonly patternsByName = new Map<string, LoadedPattern | undefined>();

  constructor(
    private readonly resolver: DocumentResolver,
    private readonly context: RenderContext,
    private readonly renderPattern: PatternRenderer,
  ) {}

  async loadPatterns(shape: ResolvedShape, shapeToPage: Matrix): Promise<CustomPatterns> {
    const patterns: CustomPatterns = {};
    for (const cellName of PATTERN_CELL_NAMES) {
      if (shape.getNumber(cellName, 0) !== CUSTOM_PATTERN_VALUE) continue;
      const name = /USE\("([^"]*)"\)/i.exec(shape.getCell(cellName)?.formula ?? '')?.[1];
      if (name === undefined) {
        warnOmittedEffect('custom pattern', shape, this.context);
        continue;
      }
      if (!this.patternsByName.has(name)) this.patternsByName.set(name, await this.loadPattern(name));
      const pattern = this.patternsByName.get(name);
      patterns[cellName] = pattern && {
        ...pattern,
        drawingScale: getPointsPerUnit(shapeToPage) / pattern.pointsPerUnit,
      };
    }
    return patterns;
  }

  /** Without the master, Visio also draws a solid line, a solid fill or no line end. */
  private async loadPattern(name: string): Promise<LoadedPattern | undefined> {
    const master = this.findMaster(name);
    if (!master) return undefined;
    const drawing = await this.resolver.resolveMaster(master, this.context.timeSlicer);
    const masterPage = { pageSheet: master.pageSheet ?? createEmptySheet() };
    const drawingToPage = getPageTransform(masterPage);
    const { region, pin } = findShapeRegion(drawing.shapes, drawingToPage) ?? getPageRegion(getPageRect(masterPage));
    const pageToPattern = createTranslation(-region.x, -region.y);
    return {
      items: removeShapeGroups(await this.renderPattern(drawing, multiplyMatrices(pageToPattern, drawingToPage))),
      width: Math.max(region.width, MIN_REGION_SIZE_PT),
      height: Math.max(region.height, MIN_REGION_SIZE_PT),
      flags: master.patternFlags,
      pin: transformPoint(pageToPattern, pin),
      pointsPerUnit: getPointsPerUnit(drawingToPage),
    };
  }

  private findMaster(name: string): Master | undefined {
    const masters = Array.from(this.resolver.document.mastersById.values());
    return (
      masters.find(master => master.name === name) ??
      masters.find(master => master.universalName === name || `Master.${master.id}` === name)
    );
  }
}

interface PatternRegion {
  region: Rect;
  pin: Point;
}

/** The region that repeats is the alignment box of the master's only shape, or else the master's page. */
function findShapeRegion(shapes: readonly ResolvedShape[], drawingToPage: Matrix): PatternRegion | undefined {
  if (shapes.length !== 1) return undefined;
  const [shape] = shapes;
  return {
    region: getShapeBounds(shape, drawingToPage),
    pin: transformPoint(drawingToPage, { x: shape.getNumber('PinX', 0), y: shape.getNumber('PinY', 0) }),
  };
}

function getPageRegion(pageRect: Rect): PatternRegion {
  return { region: pageRect, pin: getRectCenter(pageRect) };
}

/** The ids of a master's shapes mean nothing on the page. */
function removeShapeGroups(items: readonly DisplayItem[]): DisplayItem[] {
  return items.flatMap(item =>
    item.type === 'group' && item.shapeId !== undefined ? removeShapeGroups(item.items) : [item],
  );
}
