import type { ReactElement } from 'react';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/appTheme';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';

/** A row of a `ListSheet` that holds text of any length. */
export function SheetRow(props: Omit<TouchableProps, 'style'>): ReactElement {
  return <Touchable {...props} style={useStyles().row} />;
}

const useStyles = createThemedStyles(colors => ({
  row: {
    gap: 4,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
