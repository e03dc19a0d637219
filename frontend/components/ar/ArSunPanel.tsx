import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { selectNorthConfidence, setMode } from '../../stores/ar/arStore';
import { setSunTime } from '../../stores/ar/sunActions';
import { SunPanel } from '../sun/SunPanel';
import { ArPanel } from './ArPanel';

export function ArSunPanel(): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useArSession();
  const sun = useArState((state) => state.sun);
  const confidence = useArState(selectNorthConfidence);
  if (!sun) return null;

  return (
    <ArPanel title={t('ar.toolbar.sun')} onClose={() => setMode(store, 'edit')}>
      <SunPanel
        location={sun.location}
        time={sun.time}
        onTimeChange={(time) => setSunTime(store, sun.location, time)}
        north={{ confidence, onCorrect: () => setMode(store, 'north') }}
      />
    </ArPanel>
  );
}
