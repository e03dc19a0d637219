import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Row } from '../ui';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice that may be empty, and that wraps when its labels are long. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { rowGap: 0 } });
