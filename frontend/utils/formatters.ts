import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

export interface Formatters {
  locale: string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  formatArea(areaM2: number): string;
  formatLength(lengthM: number): string;
  formatDimensions(widthM: number, depthM: number): string;
  formatPrice(amount: number, currency: string): string;
  /** `value` is an ISO date or timestamp; `pattern` is a date-fns pattern. */
  formatDate(value: string | Date, pattern?: string): string;
  formatFileSize(sizeBytes: number): string;
}

/** Chile's indexed unit has the ISO code CLF, but everyone knows it as UF. */
export function getCurrencyLabel(currency: string): string {
  return currency === 'CLF' ? 'UF' : currency;
}

export function createFormatters(locale: string): Formatters {
  // Creating an Intl formatter is slow on Hermes, and a list formats thousands of numbers.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatWithOptions(value: number, options: Intl.NumberFormatOptions): string {
    const key = JSON.stringify(options);
    const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
    numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  }

  function formatNumber(value: number, maximumFractionDigits: number = 1): string {
    return formatWithOptions(value, { maximumFractionDigits });
  }

  return {
    locale,
    formatNumber,
    formatArea: (areaM2) => `${formatNumber(areaM2)}\u00A0m²`,
    formatLength: (lengthM) => `${formatNumber(lengthM)}\u00A0m`,
    formatDimensions: (widthM, depthM) => `${formatNumber(widthM)} × ${formatNumber(depthM)}\u00A0m`,
    formatPrice: (amount, currency) =>
      currency === 'CLF'
        ? `${getCurrencyLabel(currency)}\u00A0${formatNumber(amount, 0)}`
        : formatWithOptions(amount, {
            style: 'currency',
            currency,
            minimumFractionDigits: 0,
            maximumFractionDigits: 0,
          }),
    formatDate: (value, pattern = 'PP') =>
      format(typeof value === 'string' ? parseISO(value) : value, pattern, {
        locale: locale.startsWith('es') ? es : enUS,
      }),
    formatFileSize: (sizeBytes) => `${formatNumber(sizeBytes / 1e6)}\u00A0MB`,
  };
}
