import type { ReactElement } from 'react';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value extends string> {
  isOpen: boolean;
  onClose(): void;
  title: string;
  choices: { value: Value; title: string; subtitle?: string; icon: IconComponent }[];
  selectedValue: Value;
  onChange(value: Value): void;
}

/** A short list of alternatives that closes when the user chooses one. */
export function ChoiceSheet<Value extends string>({
  choices,
  selectedValue,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Card role="radiogroup">
        {choices.map(({ value, icon, ...texts }) => (
          <RadioRow
            key={value}
            {...texts}
            leading={<Icon icon={icon} color="onSurfaceVariant" />}
            isSelected={value === selectedValue}
            onPress={() => {
              sheetProps.onClose();
              onChange(value);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
