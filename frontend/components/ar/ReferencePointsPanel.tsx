import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { useGroundTap } from '../../hooks/ar/useGroundTap';
import { setMode } from '../../stores/ar/arStore';
import { confirmReferencePoints } from '../../stores/ar/savingActions';
import { AppText, Button } from '../ui';
import { ArPanel } from './ArPanel';

export function ReferencePointsPanel(): ReactElement {
  const { t } = useTranslation();
  const { store } = useArSession();
  const tapGround = useGroundTap();
  const hasBothPoints = useArState(({ tappedPoints }) => tappedPoints.length === 2);

  return (
    <ArPanel
      title={t('ar.save.pointsTitle')}
      headerAction={
        <Button
          label={t('ar.save.skip')}
          variant="plain"
          size="small"
          onPress={() => setMode(store, 'saveForm')}
        />
      }
      onClose={() => setMode(store, 'edit')}
    >
      <AppText variant="caption" color="textSecondary">
        {t('ar.save.pointsMessage')}
      </AppText>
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
    </ArPanel>
  );
}
