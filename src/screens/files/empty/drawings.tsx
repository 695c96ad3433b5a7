import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import { ANNOTATION_COLORS } from '../../../utils/annotations/annotationColors';
import { LIGHT_COLORS } from '../../theme/colors';
import { FONT_FAMILIES } from '../../theme/tokens';

export const DRAWING_SIZE = { width: 200, height: 140 };

// Pages stay white in dark mode, so what is drawn on them keeps the light colors.
const {
  blue,
  blueContainer,
  primary,
  primaryContainer,
  warningContainer,
  outline,
  outlineVariant,
  onSurfaceVariant,
  overlay,
  page,
} = LIGHT_COLORS;

function TitleBlock(): ReactElement {
  return (
    <G>
      <Rect x={10} y={9} width={52} height={4} rx={2} fill={overlay} />
      <Path d="M10 18H190" stroke={outlineVariant} />
    </G>
  );
}

/** A labelled box, centered on `x` and `y`. */
function Node({ x, y, color }: { x: number; y: number; color: string }): ReactElement {
  return (
    <G>
      <Rect x={x - 16} y={y - 6} width={32} height={12} rx={2.5} fill={color} />
      <Rect x={x - 9} y={y - 1} width={18} height={2} rx={1} fill={page} opacity={0.85} />
    </G>
  );
}

function NetworkZone({ x, color, background }: { x: number; color: string; background: string }): ReactElement {
  return (
    <G>
      <Rect x={x - 28} y={72} width={56} height={58} rx={4} fill={background} />
      <Path d={`M${x} 66V101M${x - 13} 108V101H${x + 13}V108`} stroke={outline} fill="none" />
      <Node x={x} y={87} color={color} />
      <Path
        d={`M${x - 20} 110h14m12 0h14m-40 5h14m12 0h14m-40 5h14m12 0h14`}
        stroke={onSurfaceVariant}
        strokeWidth={4}
      />
    </G>
  );
}

export function MarkedUpNetworkDrawing(): ReactElement {
  const { t } = useTranslation('files');
  const { red, green, yellow, orange } = ANNOTATION_COLORS;
  return (
    <G>
      <Rect x={7} y={6} width={58} height={10} rx={1} fill={yellow} opacity={0.5} />
      <TitleBlock />
      <Path d="M100 32V66M37.5 66H162.5" stroke={outline} />
      <Node x={100} y={32} color={outline} />
      <Node x={100} y={52} color={overlay} />
      <NetworkZone x={38} color={blue} background={blueContainer} />
      <NetworkZone x={100} color={primary} background={primaryContainer} />
      <NetworkZone x={162} color={orange} background={warningContainer} />
      <G stroke={red} strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Ellipse cx={162} cy={87} rx={24} ry={12} />
        <Path d="M136 52L149 72M142.5 69.5L149 72L149.3 65" />
      </G>
      <G transform="rotate(-6 161 34)">
        <Rect x={133} y={26} width={56} height={16} rx={3} stroke={green} strokeWidth={1.4} fill={page} />
        <Text x={161} y={37} textAnchor="middle" fontFamily={FONT_FAMILIES.bold} fontSize={8} fill={green}>
          {t('emptyLibrary.stamp')}
        </Text>
      </G>
    </G>
  );
}

export function FloorPlanDrawing(): ReactElement {
  return (
    <G>
      <TitleBlock />
      <Rect x={14} y={28} width={64} height={48} fill={blueContainer} />
      <Rect x={14} y={76} width={84} height={52} fill={warningContainer} />
      <Ellipse cx={44} cy={52} rx={19} ry={10} fill={outline} opacity={0.5} />
      <Path d="M22 112h14m6 0h14m6 0h14" stroke={outline} strokeWidth={10} opacity={0.5} />
      <Path d="M14 28H186V128H14ZM14 76H98V128M78 28V76M134 28V128" stroke={overlay} strokeWidth={2} fill="none" />
    </G>
  );
}

export function FlowchartDrawing(): ReactElement {
  return (
    <G>
      <TitleBlock />
      <Path d="M10 26H190V60H10ZM10 96H190V130H10Z" fill={blueContainer} opacity={0.6} />
      <Path d="M36 43H100V78H170M170 43V113" stroke={outline} fill="none" />
      <Node x={36} y={43} color={primary} />
      <Node x={170} y={43} color={ANNOTATION_COLORS.green} />
      <Path d="M170 66L186 78L170 90L154 78Z" fill={ANNOTATION_COLORS.orange} />
      <Node x={170} y={113} color={blue} />
    </G>
  );
}
