import type { ReactNode } from 'react';

import { Chip, ChipBar } from './Chip';

interface ChoiceChipsProps<Value> {
  choices: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Rendered after the choices. */
  children?: ReactNode;
}

/** One line of chips, of which one is selected. */
export function ChoiceChips<Value>({
  choices,
  selectedValue,
  onSelect,
  children,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <ChipBar>
      {choices.map(({ value, label }) => (
        <Chip
          key={String(value)}
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
      {children}
    </ChipBar>
  );
}
