import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII, SHADOWS } from '../../theme/tokens';
import { DRAWING_SIZE, FloorPlanDrawing, FlowchartDrawing, MarkedUpNetworkDrawing } from './drawings';

/** The size in which the pages are positioned. */
const STACK_SIZE = { width: 290, height: 180 };

/** Three drawings fanned out, the front one marked up. */
export function DiagramStackIllustration({ width }: { width: number }): ReactElement {
  const scale = width / STACK_SIZE.width;
  return (
    <View aria-hidden style={{ width, height: STACK_SIZE.height * scale }}>
      <Page left={10 * scale} top={22 * scale} width={170 * scale} rotationDeg={-9}>
        <FloorPlanDrawing />
      </Page>
      <Page left={110 * scale} top={16 * scale} width={170 * scale} rotationDeg={8}>
        <FlowchartDrawing />
      </Page>
      <Page left={48 * scale} top={30 * scale} width={194 * scale} rotationDeg={0}>
        <MarkedUpNetworkDrawing />
      </Page>
    </View>
  );
}

interface PageProps extends PropsWithChildren {
  left: number;
  top: number;
  width: number;
  rotationDeg: number;
}

function Page({ left, top, width, rotationDeg, children }: PageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.page, { left, top, transform: [{ rotate: `${rotationDeg}deg` }] }]}>
      <Svg
        width={Math.round(width)}
        height={Math.round((width * DRAWING_SIZE.height) / DRAWING_SIZE.width)}
        viewBox={`0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {
    position: 'absolute',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.page,
    boxShadow: SHADOWS.floating,
  },
}));
