import { useState, type ReactElement, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Field, type FieldProps } from './Field';
import { radii, spacing, typography } from './theme';
import { createThemedStyles } from './useTheme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit or currency shown after the value. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  containerStyle,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} containerStyle={containerStyle}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix !== undefined && <AppText color="textSecondary">{suffix}</AppText>}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 116, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
