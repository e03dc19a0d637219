import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { STAGE_GROUPS } from '../../scene/stages';
import type { ModelDetail } from '../../types/catalog';

/** The company's name for each stage in construction order, or the app's where it gave none. */
export function useStageNames({ stages }: ModelDetail): string[] {
  const { t } = useTranslation();
  return useMemo(
    () =>
      STAGE_GROUPS.map(
        (group) => stages.find(({ meshGroup }) => meshGroup === group)?.name || t(`tour.stages.${group}`),
      ),
    [stages, t],
  );
}
