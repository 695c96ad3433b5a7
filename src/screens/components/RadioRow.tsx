import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/appTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  const styles = useStyles();
  const indicator = <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />;
  return <ListRow role="radio" aria-checked={isSelected} {...rowProps} trailing={indicator} />;
}

const useStyles = createThemedStyles(colors => ({
  indicator: { width: 22, height: 22, borderRadius: 11, borderWidth: 1.5, borderColor: colors.outline },
  selectedIndicator: { borderWidth: 7, borderColor: colors.primary },
}));
