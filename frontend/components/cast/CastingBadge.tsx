import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCastStore } from '../../stores/castStore';
import { Chip } from '../ui';

/** Shown while a TV is paired. `onPress` should open the `CastSheet`, which can stop. */
export function CastingBadge({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const status = useCastStore((state) => state.status);
  if (status === 'idle') return null;
  const isCasting = status === 'casting';
  return (
    <Chip
      label={t(`cast.status.${status}`)}
      icon={isCasting ? 'tv' : 'sync'}
      isSelected={isCasting}
      onPress={onPress}
    />
  );
}
