import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { type SvgProps } from 'react-native-svg';

/** An `Svg` in the viewport's dp that takes no touches. What changes with every frame needs one of its own. */
export function ScreenSvg({ children }: Pick<SvgProps, 'children'>): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={Math.ceil(width)} height={Math.ceil(height)}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
