import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface NavigationRowProps extends Omit<ListRowProps, 'trailing'> {
  /** The current value, shown before the chevron. */
  value?: string | ReactElement;
}

/** A row that opens another screen or a sheet. */
export function NavigationRow({ value, ...rowProps }: NavigationRowProps): ReactElement {
  const trailing = (
    <>
      {typeof value === 'string' ? (
        <AppText color="onSurfaceVariant" numberOfLines={1} style={{ maxWidth: '45%' }}>
          {value}
        </AppText>
      ) : (
        value
      )}
      <Icon icon={ChevronRightIcon} color="onSurfaceVariant" size={18} />
    </>
  );
  return <ListRow {...rowProps} trailing={trailing} />;
}
