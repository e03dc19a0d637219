import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { radii, spacing, typography } from './theme';
import { createThemedStyles, useTheme } from './useTheme';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The system picker: a wheel on iOS and a dialog on Android. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Field {...fieldProps}>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={fieldProps.label}
          prompt={fieldProps.label}
          selectedValue={value}
          onValueChange={(_value, index) => onChange(options[index].value)}
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => {
  const text = {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  };
  return {
    frame: {
      paddingHorizontal: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    picker: { ...text, minHeight: 50, borderWidth: 0, backgroundColor: colors.surface },
    wheel: { ...text, height: 120 },
  };
});
