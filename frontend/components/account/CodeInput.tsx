import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { EMAIL_CODE_LENGTH, normalizeEmailCode } from '../../../backend/src/rules/account';
import { AppText, createThemedStyles, radii, spacing } from '../ui';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  isDisabled: boolean;
  onChange: (code: string) => void;
}

/** One transparent input lies over the boxes, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ code, isInvalid, isDisabled, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? code.length : -1;
  return (
    <View style={[styles.container, isDisabled && styles.disabled]}>
      <View style={styles.boxes} aria-hidden>
        {Array.from({ length: EMAIL_CODE_LENGTH }, (_item, index) => (
          <View
            key={index}
            style={[styles.box, isInvalid && styles.invalid, index === activeIndex && styles.active]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.2} isTabular>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
      <TextInput
        aria-label={t('account.code.label', { length: EMAIL_CODE_LENGTH })}
        value={code}
        onChangeText={(text) => onChange(normalizeEmailCode(text).slice(0, EMAIL_CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={isDisabled}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: 'center', width: '100%', maxWidth: 380 },
  disabled: { opacity: 0.45 },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
}));
