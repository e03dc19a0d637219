import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import type { SunTime } from '../../geometry/plotTime';
import { selectNorthConfidence, setMode } from '../../stores/ar/arStore';
import { setSunTime } from '../../stores/ar/sunActions';
import type { ModelVersion } from '../../types/catalog';
import { SunPanel } from '../sun/SunPanel';
import { SunHoursScope } from '../sunHours/SunHoursScope';
import type { SunView } from '../sunHours/sunStudy';
import { SunViewSwitch } from '../sunHours/SunViewSwitch';
import { ArPanel } from './ArPanel';
import { ArSunHours } from './ArSunHours';

/** A taller panel scrolls, so that the house stays visible. */
const MAX_HEIGHT_FRACTION = 0.54;
/** Ends below the date chips, because the day view must leave the shadows on the ground visible. */
const DAY_VIEW_HEIGHT = 326;

export function ArSunPanel({ version }: { version: ModelVersion }): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useArSession();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sun = useArState((state) => state.sun);
  const confidence = useArState(selectNorthConfidence);
  const [view, setView] = useState<SunView>('day');
  if (!sun) return null;

  const timeProps = {
    location: sun.location,
    time: sun.time,
    onTimeChange: (time: SunTime) => setSunTime(store, sun.location, time),
  };
  const hours = <ArSunHours view={view} version={version} {...timeProps} />;
  const viewHeight = view === 'day' ? DAY_VIEW_HEIGHT + insets.bottom : Infinity;

  return (
    <ArPanel
      title={t('ar.toolbar.sun')}
      headerAction={<SunViewSwitch view={view} onChange={setView} />}
      maxHeight={Math.min(viewHeight, windowHeight * MAX_HEIGHT_FRACTION)}
      onClose={() => setMode(store, 'edit')}
    >
      {view === 'day' ? (
        <SunPanel
          {...timeProps}
          hours={hours}
          hasArc={false}
          north={{ confidence, onCorrect: () => setMode(store, 'north') }}
        />
      ) : (
        hours
      )}
      <SunHoursScope />
    </ArPanel>
  );
}
