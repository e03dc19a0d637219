import { i18n } from '../services/i18n';
import type { ApiSchemas } from '../types/apiOperations';
import type { LengthUnit } from '../types/console';
import type { Formatters } from './formatters';

type NoticeParameters = Record<string, string | number>;

function formatParameters(parameters: NoticeParameters, { formatNumber }: Formatters): NoticeParameters {
  const formatValue = (name: string, value: string | number): string => {
    if (name === 'unit') return i18n.t(`importMessages.units.${value as LengthUnit}`).toLowerCase();
    return typeof value === 'number' ? formatNumber(Math.abs(value), 2) : value;
  };
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [name, formatValue(name, value)]),
  );
}

export function describeCorrection(
  { code, parameters }: ApiSchemas['ImportCorrection'],
  formatters: Formatters,
): string {
  return i18n.t(`importMessages.corrections.${code}`, formatParameters(parameters, formatters));
}

export function describeWarning(
  { code, parameters }: ApiSchemas['ImportWarning'],
  formatters: Formatters,
): string {
  return i18n.t(`importMessages.warnings.${code}`, formatParameters(parameters, formatters));
}

export function describeFailure(
  { code, parameters }: ApiSchemas['ImportFailure'],
  formatters: Formatters,
): string {
  return i18n.t(`importMessages.errors.${code}`, formatParameters(parameters, formatters));
}
