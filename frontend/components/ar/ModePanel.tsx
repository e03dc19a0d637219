import type { ReactElement } from 'react';
import { useArState } from '../../contexts/ArSessionContext';
import type { ArMode } from '../../stores/ar/arStore';
import type { ModelVersion } from '../../types/catalog';
import { AdjustPanel } from './AdjustPanel';
import { ArNorthPanel } from './ArNorthPanel';
import { ArPoolPanel } from './ArPoolPanel';
import { ArSunPanel } from './ArSunPanel';
import { ArToolbar } from './ArToolbar';
import { PlaceControls } from './PlaceControls';
import { ReferencePhotoPanel } from './ReferencePhotoPanel';
import { ReferencePointsPanel } from './ReferencePointsPanel';
import { RelocalizePanel } from './RelocalizePanel';

interface ModePanelProps {
  mode: ArMode;
  version: ModelVersion;
  onCast: () => void;
  onSave: () => void;
}

/** The controls at the bottom of the screen. */
export function ModePanel({ mode, version, onCast, onSave }: ModePanelProps): ReactElement | null {
  const hasAnchor = useArState(({ anchor }) => anchor !== null);

  switch (mode) {
    case 'place':
      return <PlaceControls />;
    case 'placeAtSavedHeading':
    case 'relocalize':
    case 'alignPoints':
      return hasAnchor ? <RelocalizePanel /> : <PlaceControls />;
    case 'edit':
      return <ArToolbar onCast={onCast} onSave={onSave} />;
    case 'adjust':
      return <AdjustPanel />;
    case 'sun':
      return <ArSunPanel version={version} />;
    case 'north':
      return <ArNorthPanel />;
    case 'pool':
      return <ArPoolPanel onSave={onSave} />;
    case 'referencePhoto':
      return <ReferencePhotoPanel />;
    case 'referencePoints':
      return <ReferencePointsPanel />;
    case 'saveForm':
    case 'capture':
      return null;
  }
}
