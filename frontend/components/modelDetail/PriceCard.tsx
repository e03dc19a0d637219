import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelSummary } from '../../types/catalog';
import { getPricePerM2 } from '../../utils/price';
import { PriceBlock } from '../catalog/PriceBlock';
import { AppText, Card, Notice } from '../ui';

export function PriceCard({ model }: { model: ModelSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Card>
      <PriceBlock model={model} variant="title" />
      <AppText>
        {t('modelDetail.pricePerM2', { price: formatPrice(getPricePerM2(model), model.currency) })}{' '}
        {t(`modelDetail.priceScopeDescriptions.${model.priceScope}`)}
      </AppText>
      <Notice tone="neutral" message={t('catalog.price.notice')} />
    </Card>
  );
}
