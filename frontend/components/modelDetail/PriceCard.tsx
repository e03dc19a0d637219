import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelSummary } from '../../types/catalog';
import { getPricePerM2 } from '../../utils/price';
import { PriceBlock } from '../catalog/PriceBlock';
import { AppText, Card, spacing } from '../ui';

export function PriceCard({ model }: { model: ModelSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Card style={styles.card}>
      <PriceBlock model={model} variant="heading" />
      <AppText variant="caption">
        {t('modelDetail.pricePerM2', { price: formatPrice(getPricePerM2(model), model.currency) })}{' '}
        {t(`modelDetail.priceScopeDescriptions.${model.priceScope}`)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('catalog.price.notice')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
