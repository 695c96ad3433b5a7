import { memo, type ReactNode } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';
import { formatHexColor } from '../../../utils/graphics/color';
import type { DisplayItem, GlyphRunItem, Paint, Stroke } from '../../../utils/graphics/displayList';
import { formatMatrix } from '../../../utils/graphics/formatNumber';
import type { Matrix } from '../../../utils/graphics/matrix';
import { formatPathData } from '../../../utils/svg/formatPathData';
import { formatGlyphRunPath } from './formatGlyphRunPath';

interface SvgItemsProps {
  items: DisplayItem[];
  /** Applies to each paint, because Android keeps a bitmap of the whole `Svg` for every translucent group. */
  opacity?: number;
}

function formatTransform(matrix: Matrix | undefined): string | undefined {
  return matrix && `matrix(${formatMatrix(matrix)})`;
}

function getFillProps(paint: Paint | undefined, opacity: number): PathProps {
  if (paint?.type !== 'solid') return { fill: 'none' };
  return { fill: formatHexColor(paint.color), fillOpacity: paint.opacity * opacity };
}

function getStrokeProps(stroke: Stroke | undefined, opacity: number): PathProps {
  if (stroke?.paint.type !== 'solid' || stroke.width === 0) return {};
  return {
    stroke: formatHexColor(stroke.paint.color),
    strokeOpacity: stroke.paint.opacity * opacity,
    strokeWidth: stroke.width,
    strokeLinecap: stroke.cap,
    strokeLinejoin: stroke.join,
  };
}

function getGlyphRunProps(run: GlyphRunItem, opacity: number): PathProps {
  const { pathData, transform } = formatGlyphRunPath(run);
  const outlineWidth = ((run.outlineWidth ?? 0) * run.font.metrics.unitsPerEm) / run.fontSize;
  return {
    d: pathData,
    transform: formatTransform(transform),
    ...getFillProps(run.fill, opacity),
    ...getStrokeProps({ paint: run.fill, width: outlineWidth, cap: 'round', join: 'round' }, opacity),
  };
}

function renderItem(item: DisplayItem, index: number, opacity: number): ReactNode {
  if (item.type === 'glyphRun') return <Path key={index} {...getGlyphRunProps(item, opacity)} />;
  if (item.type === 'path') {
    return (
      <Path
        key={index}
        d={formatPathData(item.path)}
        {...getFillProps(item.fill, opacity)}
        {...getStrokeProps(item.stroke, opacity)}
      />
    );
  }
  if (item.type !== 'group') return null;
  return (
    <G key={index} transform={formatTransform(item.transform)}>
      <SvgItems items={item.items} opacity={opacity * (item.opacity ?? 1)} />
    </G>
  );
}

/** Draws the part of a display list that appearances use: groups, paths and text, in solid colors. */
export const SvgItems = memo(function SvgItems({ items, opacity = 1 }: SvgItemsProps): ReactNode {
  return items.map((item, index) => renderItem(item, index, opacity));
});
