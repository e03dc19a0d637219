import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelSummary } from '../../types/catalog';
import { findBestIndexes, getPriceMismatch } from '../../utils/comparison';
import { getPricePerM2, isPriceOutdated } from '../../utils/price';
import { AppText, Notice, spacing } from '../ui';
import { CompareRow } from './CompareRow';

export function PriceRows({ models }: { models: ModelSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormatters();
  const mismatch = getPriceMismatch(models);

  function renderAmountRow(label: string, amounts: number[]): ReactElement {
    // In a narrow column the line must break after the currency, not inside the number.
    const cells = amounts.map((amount, index) =>
      formatPrice(amount, models[index].currency).replace(/\s/g, ' '),
    );
    return (
      <CompareRow
        label={label}
        cells={cells}
        bestIndexes={mismatch ? [] : findBestIndexes(amounts, 'lowest')}
      />
    );
  }

  const dateCells = models.map(({ id, priceDate }) => (
    <View key={id}>
      <AppText variant="label">{formatDate(priceDate)}</AppText>
      {isPriceOutdated(priceDate) && (
        <AppText variant="caption" color="warning">
          {t('catalog.price.outdated')}
        </AppText>
      )}
    </View>
  ));

  return (
    <>
      {mismatch && <Notice message={t(`compare.mismatch.${mismatch}`)} style={styles.notice} />}
      {renderAmountRow(
        t('compare.rows.price'),
        models.map((model) => model.price),
      )}
      {renderAmountRow(t('compare.rows.pricePerM2'), models.map(getPricePerM2))}
      <CompareRow
        label={t('compare.rows.priceScope')}
        cells={models.map((model) => t(`catalog.priceScopes.${model.priceScope}`))}
      />
      <CompareRow label={t('compare.rows.priceDate')} cells={dateCells} />
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: spacing.sm, marginBottom: 0 } });
