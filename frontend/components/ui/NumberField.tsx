import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NumberRange } from '../../../backend/src/rules/console';
import { useFormatters } from '../../hooks/useFormatters';
import { formatNumberInput, parseLocaleNumber } from '../../utils/parseLocaleNumber';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null;
  /** Receives null for a blank field, and NaN while the text is not a valid number within `range`. */
  onChange: (value: number | null) => void;
  range?: NumberRange;
}

function readText(
  text: string,
  locale: string,
  range: NumberRange | undefined,
  t: TFunction,
): { value: number | null; message?: string } {
  const parsed = parseLocaleNumber(text, locale);
  if (parsed.status === 'empty') return { value: null };
  if (parsed.status === 'invalid') return { value: NaN, message: t('numberField.invalid') };
  if (parsed.status === 'ambiguous') {
    const decimal = formatNumberInput(parsed.decimalValue, locale);
    return { value: NaN, message: t('numberField.ambiguous', { whole: parsed.groupedValue, decimal }) };
  }

  // Rounded as it will be shown, so that the field never hides part of its value.
  const value = Math.round(parsed.value * 100) / 100;
  if (range?.isInteger && !Number.isInteger(value))
    return { value: NaN, message: t('numberField.notInteger') };
  if (range && (value < range.min || value > range.max)) {
    const [min, max] = [range.min, range.max].map((limit) => formatNumberInput(limit, locale));
    return { value: NaN, message: t('numberField.outOfRange', { min, max }) };
  }
  return { value };
}

/** Accepts a number in either locale's notation. Leaving the field shows it formatted, or says what is wrong. */
export function NumberField({
  value,
  onChange,
  range,
  error,
  onBlur,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const [entry, setEntry] = useState<{ text: string; value: number | null; message?: string } | null>(null);
  const [isEditing, setIsEditing] = useState(false);

  // The typed text stays while it still stands for `value`; a value set from outside replaces it.
  const isEntryShown = entry !== null && Object.is(entry.value, value) && (isEditing || Number.isNaN(value));
  const formattedValue = value === null || Number.isNaN(value) ? '' : formatNumberInput(value, locale);

  function getMessage(): string | undefined {
    if (isEntryShown) return isEditing && !error ? undefined : entry.message;
    // The field was mounted again after invalid text was typed.
    return Number.isNaN(value) ? t('numberField.invalid') : undefined;
  }

  return (
    <TextField
      inputMode={range?.isInteger ? 'numeric' : 'decimal'}
      maxLength={30}
      {...fieldProps}
      value={isEntryShown ? entry.text : formattedValue}
      error={getMessage() ?? error}
      onChangeText={(text) => {
        const result = readText(text, locale, range, t);
        setEntry({ text, ...result });
        setIsEditing(true);
        onChange(result.value);
      }}
      onBlur={(event) => {
        setIsEditing(false);
        onBlur?.(event);
      }}
    />
  );
}
