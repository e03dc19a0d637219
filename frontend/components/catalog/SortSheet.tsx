import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModelSort } from '../../utils/catalogFilters';
import { AppText, OptionSheet } from '../ui';

const SORTS: ModelSort[] = ['newest', 'priceAsc', 'priceDesc', 'areaAsc', 'areaDesc'];

interface SortSheetProps {
  isOpen: boolean;
  value: ModelSort;
  onChange: (sort: ModelSort) => void;
  onClose: () => void;
}

export function SortSheet(sheetProps: SortSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('catalog.sortBy')}
      options={SORTS.map((sort) => ({ value: sort, label: t(`catalog.sorts.${sort}`) }))}
    >
      <AppText variant="caption" color="textSecondary">
        {t('catalog.priceSortHint')}
      </AppText>
    </OptionSheet>
  );
}
