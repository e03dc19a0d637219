type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'empty' }
  | { status: 'invalid' }
  /** The separator reads as a thousands separator (`groupedValue`) or as a decimal one (`decimalValue`). */
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number };

const CURRENCY = '(?:[A-Z]{0,3}[$€£]|[A-Z]{3}|[Uu][Ff])';
const CURRENCY_PREFIX = new RegExp(`^${CURRENCY}`);
const UNIT_SUFFIX = new RegExp(`(?:${CURRENCY}|m[²2]?)$`);
const SPACE_BETWEEN_GROUPS = /(\d)[\s'’](?=\d{3}(?!\d))/g;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:([.,])\d{3})(?:\1\d{3})*$/;
const MAX_DIGIT_COUNT = 15;

const removeSeparators = (text: string): string => text.replace(/[.,]/g, '');

function parseUnsignedNumber(text: string, decimalSeparator: string): ParsedNumber {
  const digitCount = removeSeparators(text).length;
  if (!/^[\d.,]+$/.test(text) || digitCount === 0 || digitCount > MAX_DIGIT_COUNT) {
    return { status: 'invalid' };
  }

  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (lastIndex === -1) return { status: 'valid', value: Number(text) };

  const separator = text.charAt(lastIndex);
  const integerPart = text.slice(0, lastIndex);
  const hasPlainInteger = /^\d*$/.test(integerPart);
  const decimalValue = Number(`${removeSeparators(integerPart)}.${text.slice(lastIndex + 1)}`);

  if (GROUPED_INTEGER.test(text)) {
    const groupedValue = Number(removeSeparators(text));
    return hasPlainInteger && separator === decimalSeparator
      ? { status: 'ambiguous', groupedValue, decimalValue }
      : { status: 'valid', value: groupedValue };
  }

  const hasGroupedInteger = GROUPED_INTEGER.test(integerPart) && !integerPart.includes(separator);
  return hasPlainInteger || hasGroupedInteger
    ? { status: 'valid', value: decimalValue }
    : { status: 'invalid' };
}

/**
 * Parses a typed or pasted number, ignoring a currency or a metre unit around it.
 *
 * Both "." and "," are accepted as the decimal separator, because a phone's keypad follows the system
 * region and not the app's language. `locale` only settles a single separator followed by three digits:
 * its thousands separator groups, and its decimal separator is reported as ambiguous, since a wrong
 * guess would change a price by a factor of 1,000.
 */
export function parseLocaleNumber(text: string, locale: string): ParsedNumber {
  if (text.trim() === '') return { status: 'empty' };

  const signedText = text
    .trim()
    .replace(CURRENCY_PREFIX, '')
    .replace(UNIT_SUFFIX, '')
    .trim()
    .replace(SPACE_BETWEEN_GROUPS, '$1');
  const decimalSeparator = (1.5).toLocaleString(locale).charAt(1);
  const result = parseUnsignedNumber(signedText.replace(/^[-−]/, ''), decimalSeparator);

  if (!/^[-−]/.test(signedText)) return result;
  if (result.status === 'valid') return { status: 'valid', value: -result.value };
  if (result.status === 'ambiguous') {
    return { status: 'ambiguous', groupedValue: -result.groupedValue, decimalValue: -result.decimalValue };
  }
  return result;
}

/** Formats a value for an input. Two decimals at most, so `parseLocaleNumber` never finds it ambiguous. */
export function formatNumberInput(value: number, locale: string): string {
  return value.toLocaleString(locale, { maximumFractionDigits: 2 });
}
