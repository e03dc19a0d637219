import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelSummary } from '../../types/catalog';
import { findBestIndexes } from '../../utils/comparison';
import { CompareRow } from './CompareRow';

export function SpecRows({ models }: { models: ModelSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const areas = models.map((model) => model.areaM2);
  const bedrooms = models.map((model) => model.bedrooms);
  const bathrooms = models.map((model) => model.bathrooms);
  return (
    <>
      <CompareRow
        label={t('modelDetail.specs.area')}
        cells={areas.map(formatArea)}
        bestIndexes={findBestIndexes(areas, 'highest')}
      />
      <CompareRow
        label={t('modelDetail.specs.bedrooms')}
        cells={bedrooms.map(String)}
        bestIndexes={findBestIndexes(bedrooms, 'highest')}
      />
      <CompareRow
        label={t('modelDetail.specs.bathrooms')}
        cells={bathrooms.map(String)}
        bestIndexes={findBestIndexes(bathrooms, 'highest')}
      />
      <CompareRow label={t('modelDetail.specs.floors')} cells={models.map((model) => String(model.floors))} />
      <CompareRow label={t('compare.rows.company')} cells={models.map((model) => model.company.name)} />
    </>
  );
}
