import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isPriceOutdated } from '../../utils/price';
import { Badge } from '../ui';

/** Renders nothing for a recent price. */
export function OutdatedPriceTag({ priceDate }: { priceDate: string }): ReactElement | null {
  const { t } = useTranslation();
  return isPriceOutdated(priceDate) ? (
    <Badge tone="warning" icon="time-outline" label={t('catalog.price.outdated')} />
  ) : null;
}
