import { type ReactElement, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { useCastScene } from '../../hooks/ar/useCastScene';
import { useProjectSaving } from '../../hooks/ar/useProjectSaving';
import { useDeviceLocation } from '../../hooks/location/useDeviceLocation';
import { getPlotTimeZone } from '../../geometry/plotTime';
import { type ArMode, setMode } from '../../stores/ar/arStore';
import { swapHouse } from '../../stores/ar/layoutActions';
import { setPlotLocation } from '../../stores/ar/sunActions';
import type { ModelDetail } from '../../types/catalog';
import type { Project } from '../../types/project';
import { CaptureControls } from '../capture/CaptureControls';
import { CastingBadge } from '../cast/CastingBadge';
import { CastSheet } from '../cast/CastSheet';
import { type PickedPlot, PlotPicker } from '../plot/PlotPicker';
import { spacing } from '../ui';
import { ArTopBar } from './ArTopBar';
import { HouseLoader } from './HouseLoader';
import { InstructionPill } from './InstructionPill';
import { LeaveGuard } from './LeaveGuard';
import { LocationPanel } from './LocationPanel';
import { ModePanel } from './ModePanel';
import { SavePanel } from './SavePanel';

const LOCATION_MODES: ArMode[] = ['sun', 'north', 'referencePhoto', 'saveForm'];

interface ArControlsProps {
  initialModel: ModelDetail;
  initialProject: Project | null;
}

/** Everything above the camera. It renders when the mode changes, and never during a gesture. */
export function ArControls({ initialModel, initialProject }: ArControlsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { store } = useArSession();
  const mode = useArState((state) => state.mode);
  const hasLocation = useArState(({ sun }) => sun !== null);
  const [model, setModel] = useState(initialModel);
  const [overlay, setOverlay] = useState<'cast' | 'plotPicker' | null>(null);
  const [pickedPlotLabel, setPickedPlotLabel] = useState('');
  const { project, beginSave, save, attachMedia } = useProjectSaving(model, initialProject);
  const { coordinates, status, request } = useDeviceLocation();
  const needsLocation = !hasLocation && LOCATION_MODES.includes(mode);
  useCastScene(model);

  useEffect(() => {
    if (!coordinates || hasLocation) return;
    setPlotLocation(store, { ...coordinates, timeZone: getPlotTimeZone(coordinates) }, new Date());
  }, [coordinates, hasLocation, store]);

  function changeModel(newModel: ModelDetail): void {
    setModel(newModel);
    swapHouse(store, newModel.version.manifest);
  }

  function confirmPlot({ label, ...location }: PickedPlot): void {
    setPlotLocation(store, location, new Date());
    setPickedPlotLabel(label);
    setOverlay(null);
  }

  const returnToEditing = (): void => setMode(store, 'edit');
  return (
    <>
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={overlay === 'plotPicker'}
        style={[styles.layer, { paddingTop: insets.top + spacing.md }]}
      >
        <View style={styles.top}>
          {mode !== 'capture' && <ArTopBar model={model} onModelChange={changeModel} />}
          <InstructionPill />
          <HouseLoader model={model} />
          <View style={styles.badge}>
            <CastingBadge onPress={() => setOverlay('cast')} />
          </View>
        </View>
        {needsLocation ? (
          <LocationPanel
            status={status}
            request={request}
            onPickOnMap={() => setOverlay('plotPicker')}
            onClose={returnToEditing}
          />
        ) : (
          <ModePanel
            mode={mode}
            version={model.version}
            onCast={() => setOverlay('cast')}
            onSave={beginSave}
          />
        )}
        {hasLocation && (
          <SavePanel
            isOpen={mode === 'saveForm'}
            model={model}
            suggestedPlotLabel={pickedPlotLabel}
            project={project}
            save={save}
          />
        )}
      </KeyboardAvoidingView>
      {mode === 'capture' && <CaptureControls onAttach={attachMedia} onClose={returnToEditing} />}
      {overlay === 'plotPicker' && <PlotPicker onConfirm={confirmPlot} onCancel={() => setOverlay(null)} />}
      <CastSheet source="ar" isOpen={overlay === 'cast'} onClose={() => setOverlay(null)} />
      <LeaveGuard isProjectSaved={project !== null} />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', pointerEvents: 'box-none' },
  top: { gap: spacing.md, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  badge: { alignSelf: 'center' },
});
