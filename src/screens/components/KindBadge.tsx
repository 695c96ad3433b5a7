import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FileKind } from '../../utils/visio/identifyFile';
import { useAppTheme } from '../theme/appTheme';
import type { Tone } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { AppText } from './AppText';

const TONES_BY_KIND: Record<FileKind, Tone> = { vsd: 'purple', vdx: 'primary', vsdx: 'blue', pdf: 'error' };

export function KindBadge({ kind }: { kind: FileKind }): ReactElement {
  const tone = TONES_BY_KIND[kind];
  const backgroundColor = useAppTheme().colors[`${tone}Container`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="badge" color={tone}>
        {kind.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADII.badge },
});
