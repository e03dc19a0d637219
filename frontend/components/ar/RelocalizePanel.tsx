import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { useGroundTap } from '../../hooks/ar/useGroundTap';
import { useHasElapsed } from '../../hooks/ar/useHasElapsed';
import { useFormatters } from '../../hooks/useFormatters';
import { getDistance } from '../../geometry/vectors';
import { selectGroundY, setMode } from '../../stores/ar/arStore';
import { alignToPhoto } from '../../stores/ar/locatingActions';
import { AppText, Button, Notice } from '../ui';
import { ArPanel } from './ArPanel';
import { SpotDirection } from './SpotDirection';

const MATCH_TIMEOUT_MS = 30_000;

/** Finds the saved spot again: on reopening a project, and as "Realign" after drift. */
export function RelocalizePanel(): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { store } = useArSession();
  const tapGround = useGroundTap();
  const hasTimedOut = useHasElapsed(MATCH_TIMEOUT_MS);
  const mode = useArState((state) => state.mode);
  const isRealigning = useArState((state) => state.isPlaced);
  const hasGround = useArState((state) => selectGroundY(state) !== null);
  const hasCompass = useArState((state) => state.compass !== null);
  const referencePoints = useArState(({ anchor }) => anchor?.referencePoints);
  const spot = useArState(({ anchor, sun }) => anchor?.photoLocation ?? sun?.location);
  const returnToPhoto = (): void => setMode(store, 'relocalize');

  if (mode === 'alignPoints' && referencePoints) {
    return (
      <ArPanel title={t('ar.relocalize.pointsTitle')} onClose={returnToPhoto}>
        <AppText color="textSecondary">
          {t('ar.relocalize.pointsMessage', { distance: formatLength(getDistance(...referencePoints)) })}
        </AppText>
        <Button
          label={t('ar.save.markPoint')}
          icon="pin"
          isDisabled={!hasGround}
          onPress={() => void tapGround()}
        />
      </ArPanel>
    );
  }

  if (mode === 'placeAtSavedHeading') {
    return (
      <ArPanel title={t('ar.relocalize.placeManually')} onClose={returnToPhoto}>
        {!hasCompass && <Notice tone="warning" message={t('ar.relocalize.noCompass')} />}
        <Button
          label={t('ar.placeHere')}
          icon="home"
          isDisabled={!hasGround}
          onPress={() => void tapGround()}
        />
      </ArPanel>
    );
  }

  return (
    <ArPanel
      title={t(isRealigning ? 'ar.relocalize.realign' : 'ar.relocalize.title')}
      onClose={isRealigning ? () => setMode(store, 'edit') : undefined}
    >
      {spot && <SpotDirection spot={spot} />}
      {hasTimedOut && <Notice tone="warning" message={t('ar.relocalize.noMatch')} />}
      <Button
        label={t('ar.relocalize.confirmPhoto')}
        icon="checkmark"
        isDisabled={!hasGround}
        onPress={() => alignToPhoto(store)}
      />
      {referencePoints && (
        <Button
          label={t('ar.relocalize.usePoints')}
          icon="pin"
          variant="secondary"
          size="small"
          onPress={() => setMode(store, 'alignPoints')}
        />
      )}
      {hasTimedOut && (
        <Button
          label={t('ar.relocalize.placeManually')}
          icon="hand-left"
          variant="secondary"
          size="small"
          onPress={() => setMode(store, 'placeAtSavedHeading')}
        />
      )}
    </ArPanel>
  );
}
