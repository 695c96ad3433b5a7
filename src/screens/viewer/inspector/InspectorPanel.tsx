import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/appTheme';

const PADDING = 16;

interface InspectorPanelProps {
  top: number;
  width: number;
  /** The panel scrolls back to its top when the key of this element changes. */
  children: ReactElement;
}

/** The inspector of tablets and of phones in landscape. */
export function InspectorPanel({ top, width, children }: InspectorPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      key={children.key}
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, { top, width }]}
      contentContainerStyle={[
        styles.content,
        { paddingRight: PADDING + insets.right, paddingBottom: PADDING + insets.bottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  content: { paddingTop: 10, paddingLeft: PADDING },
}));
