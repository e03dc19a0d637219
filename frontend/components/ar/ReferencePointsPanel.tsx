import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { useGroundTap } from '../../hooks/ar/useGroundTap';
import { confirmReferencePoints } from '../../stores/ar/savingActions';
import { Button } from '../ui';
import { ReferenceStepPanel } from './ReferenceStepPanel';

export function ReferencePointsPanel(): ReactElement {
  const { t } = useTranslation();
  const { store } = useArSession();
  const tapGround = useGroundTap();
  const hasBothPoints = useArState(({ tappedPoints }) => tappedPoints.length === 2);

  return (
    <ReferenceStepPanel title={t('ar.save.pointsTitle')} message={t('ar.save.pointsMessage')}>
      {hasBothPoints ? (
        <Button label={t('common.continue')} icon="checkmark" onPress={() => confirmReferencePoints(store)} />
      ) : (
        <Button
          label={t('ar.save.markPoint')}
          icon="pin"
          variant="secondary"
          onPress={() => void tapGround()}
        />
      )}
    </ReferenceStepPanel>
  );
}
