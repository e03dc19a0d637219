import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalogCurrencies } from '../../hooks/catalog/useCatalogCurrencies';
import { useModelList } from '../../hooks/catalog/useModelList';
import { useResultCountText } from '../../hooks/catalog/useResultCountText';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  areFiltersValid,
  MAX_BEDROOM_OPTION,
  NO_FILTERS,
  toModelQuery,
  type CatalogFilters,
} from '../../utils/catalogFilters';
import { getCurrencyLabel } from '../../utils/formatters';
import { Button, Chip, Field, Row, SelectField, Sheet } from '../ui';
import { RangeFields } from './RangeFields';

const ANY_BEDROOMS = -1;
const COUNT_DELAY_MS = 500;

interface FilterFormProps {
  filters: CatalogFilters;
  onApply: (filters: CatalogFilters) => void;
}

// A component of its own, so that each opening of the sheet starts from the applied filters.
function FilterForm({ filters, onApply }: FilterFormProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filters);
  const currencies = useCatalogCurrencies();
  const countedDraft = useDebouncedValue(draft, COUNT_DELAY_MS);
  // This is the query that the catalog will run, so applying the filters shows its result at once.
  const { data } = useModelList(toModelQuery(countedDraft), areFiltersValid(countedDraft));
  const resultCountText = useResultCountText(
    countedDraft === draft && areFiltersValid(draft) ? data : undefined,
  );
  const updateDraft = (changes: Partial<CatalogFilters>): void => setDraft({ ...draft, ...changes });

  const bedroomOptions = Array.from({ length: MAX_BEDROOM_OPTION + 1 }, (_, count) => ({
    value: count,
    label: t(count === MAX_BEDROOM_OPTION ? 'catalog.minBedroomCount' : 'catalog.bedroomCount', { count }),
  }));

  return (
    <>
      <SelectField
        label={t('catalog.filters.bedrooms')}
        options={[{ value: ANY_BEDROOMS, label: t('catalog.filters.anyBedrooms') }, ...bedroomOptions]}
        value={draft.bedrooms ?? ANY_BEDROOMS}
        onChange={(count) => updateDraft({ bedrooms: count === ANY_BEDROOMS ? null : count })}
      />
      <RangeFields
        minLabel={t('catalog.filters.minArea')}
        maxLabel={t('catalog.filters.maxArea')}
        suffix="m²"
        min={draft.minAreaM2}
        max={draft.maxAreaM2}
        onChange={(minAreaM2, maxAreaM2) => updateDraft({ minAreaM2, maxAreaM2 })}
      />
      <Field
        label={t('catalog.filters.price')}
        hint={draft.currency === null ? t('catalog.filters.currencyHint') : undefined}
      >
        <Row role="radiogroup" aria-label={t('catalog.filters.price')} isWrapping style={styles.currencies}>
          {[null, ...currencies.map(({ currency }) => currency)].map((currency) => (
            <Chip
              key={currency ?? 'any'}
              role="radio"
              label={currency === null ? t('catalog.filters.anyCurrency') : getCurrencyLabel(currency)}
              isSelected={currency === draft.currency}
              onPress={() =>
                currency !== draft.currency && updateDraft({ currency, minPrice: null, maxPrice: null })
              }
            />
          ))}
        </Row>
      </Field>
      {draft.currency !== null && (
        <RangeFields
          minLabel={t('catalog.filters.minPrice')}
          maxLabel={t('catalog.filters.maxPrice')}
          min={draft.minPrice}
          max={draft.maxPrice}
          onChange={(minPrice, maxPrice) => updateDraft({ minPrice, maxPrice })}
        />
      )}
      <Row>
        <Button
          variant="neutral"
          label={t('catalog.filters.reset')}
          onPress={() =>
            setDraft({ ...NO_FILTERS, searchText: draft.searchText, sort: draft.sort, near: draft.near })
          }
        />
        <Button
          label={
            resultCountText
              ? t('catalog.filters.show', { results: resultCountText })
              : t('catalog.filters.apply')
          }
          isDisabled={!areFiltersValid(draft)}
          onPress={() => onApply(draft)}
          style={styles.apply}
        />
      </Row>
    </>
  );
}

export function FilterSheet({
  isOpen,
  onClose,
  ...formProps
}: FilterFormProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('catalog.filters.title')} isOpen={isOpen} onClose={onClose}>
      <FilterForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ currencies: { rowGap: 0 }, apply: { flex: 1 } });
