import { useTranslation } from 'react-i18next';
import { getLocale } from '../services/i18n';
import { createFormatters, type Formatters } from '../utils/formatters';

const formattersByLanguage = new Map<string, Formatters>();

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  const formatters = formattersByLanguage.get(language) ?? createFormatters(getLocale());
  formattersByLanguage.set(language, formatters);
  return formatters;
}
