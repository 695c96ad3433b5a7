import type { EncodedImage } from '../images/ImageProcessor';
import type { FontFace } from '../text/FontFace';
import type { Color } from './color';
import type { Point, Size } from './geometry';
import { createScale, type Matrix } from './matrix';
import type { Path } from './path';

/** A finished drawing, back to front. Units are points, the origin is the top-left corner, and y points down. */
export interface DisplayList extends Size {
  items: DisplayItem[];
}

export type DisplayItem = GroupItem | PathItem | ImageItem | GlyphRunItem;

export type FillRule = 'nonzero' | 'evenodd';

export interface GroupItem {
  type: 'group';
  items: DisplayItem[];
  /** Maps the coordinates of `items` and `clip` to the parent's. */
  transform?: Matrix;
  clip?: { path: Path; fillRule: FillRule };
  /** Applies to the group as a whole, so overlapping items do not show through each other. */
  opacity?: number;
  blendMode?: 'multiply';
  /** Other groups can have the same `items` array, which the writers then store once. */
  hasSharedItems?: boolean;
  shapeId?: number;
  layerIds?: number[];
}

export interface PathItem {
  type: 'path';
  path: Path;
  fill?: Paint;
  /** Defaults to `nonzero`. */
  fillRule?: FillRule;
  stroke?: Stroke;
}

export interface ImageItem {
  type: 'image';
  /** The writers embed each `EncodedImage` object once, however many items use it. */
  image: EncodedImage;
  /** Maps the unit square, with the image's top-left corner at (0, 0), to the parent's coordinates. */
  transform: Matrix;
  opacity: number;
}

export interface GlyphRunItem {
  type: 'glyphRun';
  font: FontFace;
  fontSize: number;
  /** In visual order. */
  glyphs: PositionedGlyph[];
  fill: SolidPaint;
  /** Stretches each outline about its own origin. Defaults to 1. */
  horizontalScale?: number;
  /** Synthetic italic: the horizontal offset per unit of height above the baseline. */
  slant?: number;
  /** Synthetic bold: the width of an outline stroked in the fill color. */
  outlineWidth?: number;
}

/** `x` and `y` are the glyph's origin on the baseline. */
export interface PositionedGlyph extends Point {
  glyphId: number;
  /** The characters that the glyph stands for, for search and copy. */
  text: string;
  /** The distance from `x` to the end of the character's cell, where it is not the font's own advance. */
  advance?: number;
}

export interface Stroke {
  paint: Paint;
  width: number;
  cap: 'butt' | 'round' | 'square';
  join: 'miter' | 'round' | 'bevel';
  miterLimit?: number;
  /** Alternating dash and gap lengths. */
  dashLengths?: number[];
}

export type Paint = SolidPaint | LinearGradientPaint | RadialGradientPaint | PatternPaint;

export interface SolidPaint {
  type: 'solid';
  color: Color;
  opacity: number;
}

export interface GradientStop {
  /** From 0 to 1, ascending. The first and last colors extend beyond their offsets. */
  offset: number;
  color: Color;
  opacity: number;
}

export interface LinearGradientPaint {
  type: 'linearGradient';
  stops: GradientStop[];
  /** Maps the gradient axis, from (0, 0) to (1, 0), to the path's coordinates. */
  transform: Matrix;
}

export interface RadialGradientPaint {
  type: 'radialGradient';
  stops: GradientStop[];
  /** Maps the unit circle around (0, 0) to the path's coordinates. */
  transform: Matrix;
}

export interface PatternPaint {
  type: 'pattern';
  /** Repeats in both directions. */
  tile: DisplayList;
  /** Maps tile coordinates to the path's coordinates. */
  transform: Matrix;
}

export function createSolidPaint(color: Color, opacity: number = 1): SolidPaint {
  return { type: 'solid', color, opacity };
}

/** Shows `image` at one unit per pixel. */
export function createImageDisplayList(image: EncodedImage, opacity: number = 1): DisplayList {
  const { width, height } = image;
  return { width, height, items: [{ type: 'image', image, transform: createScale(width, height), opacity }] };
}

export function reverseStops(stops: readonly GradientStop[]): GradientStop[] {
  return stops.map(stop => ({ ...stop, offset: 1 - stop.offset })).reverse();
}
