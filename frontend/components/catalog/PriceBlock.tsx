import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelSummary } from '../../types/catalog';
import { AppText, Badge, Row } from '../ui';
import { OutdatedPriceTag } from './OutdatedPriceTag';

interface PriceBlockProps {
  model: Pick<ModelSummary, 'price' | 'currency' | 'priceScope' | 'priceDate'>;
  variant?: 'title' | 'heading' | 'subheading';
}

/** A price with its scope, its date and the reference-only notice, which must accompany every price. */
export function PriceBlock({ model, variant = 'heading' }: PriceBlockProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormatters();
  return (
    <View style={styles.block}>
      <Row isWrapping style={styles.amountRow}>
        <AppText variant={variant} isTabular>
          {formatPrice(model.price, model.currency)}
        </AppText>
        <Badge label={t(`catalog.priceScopes.${model.priceScope}`)} />
        <OutdatedPriceTag priceDate={model.priceDate} />
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t('catalog.price.asOf', { date: formatDate(model.priceDate) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: 2 }, amountRow: { rowGap: 2 } });
