import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_BEDROOM_OPTION, type CatalogFilters } from '../../utils/catalogFilters';
import { getCurrencyLabel } from '../../utils/formatters';
import { Chip, spacing } from '../ui';

interface FilterChipsProps {
  filters: CatalogFilters;
  onOpenFilters: () => void;
  onOpenNear: () => void;
}

/** Each chip names its filter, or shows the filter's value once it is set. */
export function FilterChips({ filters, onOpenFilters, onOpenNear }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatPrice } = useFormatters();
  const { bedrooms, currency, near } = filters;

  function describeRange(
    min: number | null,
    max: number | null,
    formatValue: (value: number) => string,
  ): string | null {
    if (min !== null && max !== null) return `${formatValue(min)} – ${formatValue(max)}`;
    if (min !== null) return t('catalog.filters.from', { value: formatValue(min) });
    return max === null ? null : t('catalog.filters.upTo', { value: formatValue(max) });
  }

  const bedroomsKey = bedrooms === MAX_BEDROOM_OPTION ? 'catalog.minBedroomCount' : 'catalog.bedroomCount';
  const chips = [
    {
      name: t('catalog.filters.bedrooms'),
      value: bedrooms === null ? null : t(bedroomsKey, { count: bedrooms }),
    },
    {
      name: t('catalog.filters.area'),
      value: describeRange(filters.minAreaM2, filters.maxAreaM2, formatArea),
    },
    {
      name: t('catalog.filters.price'),
      value:
        currency &&
        (describeRange(filters.minPrice, filters.maxPrice, (price) => formatPrice(price, currency)) ??
          getCurrencyLabel(currency)),
    },
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon={near ? 'location' : 'location-outline'}
        label={near?.placeName ?? t('catalog.near.chip')}
        isSelected={near !== null}
        onPress={onOpenNear}
      />
      {chips.map(({ name, value }) => (
        <Chip key={name} label={value ?? name} isSelected={value !== null} onPress={onOpenFilters} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
