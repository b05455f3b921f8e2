import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';

type Props<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  isFullWidth?: boolean;
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
};

/** A single choice among a few short options. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  isFullWidth,
  getLabel,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          flexBasis={isFullWidth ? 'auto' : undefined}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6 },
});
