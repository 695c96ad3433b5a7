import { memo, type ReactNode } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';
import { formatHexColor } from '../../../utils/graphics/color';
import type { DisplayItem, GlyphRunItem, Paint, Stroke } from '../../../utils/graphics/displayList';
import { formatMatrix } from '../../../utils/graphics/formatNumber';
import type { Matrix } from '../../../utils/graphics/matrix';
import { formatPathData } from '../../../utils/svg/formatPathData';
import { formatGlyphRunPath } from './formatGlyphRunPath';

function formatTransform(matrix: Matrix | undefined): string | undefined {
  return matrix && `matrix(${formatMatrix(matrix)})`;
}

function getFillProps(paint: Paint | undefined): PathProps {
  return paint?.type === 'solid' ? { fill: formatHexColor(paint.color), fillOpacity: paint.opacity } : { fill: 'none' };
}

function getStrokeProps(stroke: Stroke | undefined): PathProps {
  if (stroke?.paint.type !== 'solid' || stroke.width === 0) return {};
  return {
    stroke: formatHexColor(stroke.paint.color),
    strokeOpacity: stroke.paint.opacity,
    strokeWidth: stroke.width,
    strokeLinecap: stroke.cap,
    strokeLinejoin: stroke.join,
  };
}

function getGlyphRunProps(run: GlyphRunItem): PathProps {
  const { pathData, transform } = formatGlyphRunPath(run);
  const outlineWidth = ((run.outlineWidth ?? 0) * run.font.unitsPerEm) / run.fontSize;
  return {
    d: pathData,
    transform: formatTransform(transform),
    ...getFillProps(run.fill),
    ...getStrokeProps({ paint: run.fill, width: outlineWidth, cap: 'round', join: 'round' }),
  };
}

function renderItem(item: DisplayItem, index: number): ReactNode {
  if (item.type === 'glyphRun') return <Path key={index} {...getGlyphRunProps(item)} />;
  if (item.type === 'path') {
    return (
      <Path key={index} d={formatPathData(item.path)} {...getFillProps(item.fill)} {...getStrokeProps(item.stroke)} />
    );
  }
  return (
    item.type === 'group' && (
      <G key={index} transform={formatTransform(item.transform)} opacity={item.opacity}>
        <SvgItems items={item.items} />
      </G>
    )
  );
}

/** Draws the part of a display list that appearances use: groups, paths and text, in solid colors. */
export const SvgItems = memo(function SvgItems({ items }: { items: DisplayItem[] }): ReactNode {
  return items.map(renderItem);
});
