import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CatalogFilters } from '../../utils/catalogFilters';
import { AppText, Button, IconButton, LargeHeader, OfflineBanner, Row, SearchField, spacing } from '../ui';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { NearSheet } from './NearSheet';
import { SortSheet } from './SortSheet';

interface CatalogHeaderProps {
  filters: CatalogFilters;
  resultCountText: string | undefined;
  onChange: (filters: CatalogFilters) => void;
}

export function CatalogHeader({ filters, resultCountText, onChange }: CatalogHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'filters' | 'near' | 'sort' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function applyFilters(changes: Partial<CatalogFilters>): void {
    onChange({ ...filters, ...changes });
    closeSheet();
  }

  return (
    <View style={styles.header}>
      <LargeHeader
        title={t('catalog.title')}
        subtitle={t('catalog.subtitle')}
        trailing={
          <IconButton
            icon="heart-outline"
            label={t('catalog.saved.title')}
            onPress={() => navigation.navigate('SavedHomes')}
          />
        }
      />
      <Row style={styles.inset}>
        <View style={styles.fill}>
          <SearchField
            label={t('catalog.search')}
            value={filters.searchText}
            onChangeText={(searchText) => onChange({ ...filters, searchText })}
          />
        </View>
        <IconButton
          icon="options-outline"
          variant="primary"
          label={t('catalog.filters.title')}
          onPress={() => setOpenSheet('filters')}
        />
      </Row>
      <FilterChips
        filters={filters}
        onOpenFilters={() => setOpenSheet('filters')}
        onOpenNear={() => setOpenSheet('near')}
      />
      {resultCountText !== undefined && <OfflineBanner style={styles.inset} />}
      <Row isSpaced style={styles.summary}>
        <AppText aria-live="polite" variant="label" color="textSecondary">
          {resultCountText}
        </AppText>
        <Button
          variant="plain"
          size="small"
          icon="swap-vertical"
          label={t(`catalog.sorts.${filters.sort}`)}
          onPress={() => setOpenSheet('sort')}
        />
      </Row>
      <FilterSheet
        isOpen={openSheet === 'filters'}
        filters={filters}
        onApply={applyFilters}
        onClose={closeSheet}
      />
      <NearSheet
        isOpen={openSheet === 'near'}
        isActive={filters.near !== null}
        onSelect={(near) => applyFilters({ near })}
        onClose={closeSheet}
      />
      <SortSheet
        isOpen={openSheet === 'sort'}
        value={filters.sort}
        onChange={(sort) => applyFilters({ sort })}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  inset: { marginHorizontal: spacing.lg },
  fill: { flex: 1 },
  summary: { marginLeft: spacing.lg, marginTop: -spacing.sm },
});
