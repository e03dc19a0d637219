import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Row, spacing } from '../ui';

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
    <Row role="radiogroup" aria-label={label} isWrapping>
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

/** One line of chips that scrolls to the edges of a padded screen. */
export function FilterBar<Value extends string>(props: ChipGroupProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg },
  barContent: { paddingHorizontal: spacing.lg },
});
