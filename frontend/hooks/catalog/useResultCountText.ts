import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';
import type { ModelListData } from './useModelList';

/** "12 homes", or "1,000+ homes" when the server stopped counting. */
export function useResultCountText(data: ModelListData | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (!data) return undefined;
  return t('catalog.resultCount', {
    count: data.resultCount,
    total: formatNumber(data.resultCount) + (data.isResultCountCapped ? '+' : ''),
  });
}
