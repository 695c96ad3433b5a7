import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  subtitle?: string;
  actions: SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/** A menu that closes when the user chooses an action. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <Card>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'error' : 'onSurface'}
            leading={<Icon icon={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
