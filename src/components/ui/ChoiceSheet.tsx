import type { ReactNode } from 'react';

import { RowCard } from './Card';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

type Props<Value> = {
  title: string;
  subtitle?: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
  onClose: () => void;
};

export function ChoiceSheet<Value extends string>({
  options,
  value,
  getLabel,
  onChange,
  onClose,
  ...sheetProps
}: Props<Value>): ReactNode {
  function chooseOption(option: Value): void {
    onChange(option);
    onClose();
  }

  return (
    <Sheet {...sheetProps} onClose={onClose}>
      <RowCard>
        {options.map((option) => (
          <RadioRow
            key={option}
            title={getLabel(option)}
            isSelected={option === value}
            onPress={() => chooseOption(option)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
