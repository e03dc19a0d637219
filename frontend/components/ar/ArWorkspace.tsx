import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createRef, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type ArSession, ArSessionContext } from '../../contexts/ArSessionContext';
import { pickPlacement } from '../../geometry/placement';
import { createArStore } from '../../stores/ar/arStore';
import { createSceneStore } from '../../stores/ar/sceneStore';
import { setPlotLocation } from '../../stores/ar/sunActions';
import type { ModelDetail } from '../../types/catalog';
import type { Project } from '../../types/project';
import { createThemedStyles } from '../ui';
import { ArCameraView } from './ArCameraView';
import { ArControls } from './ArControls';
import { CameraGuides } from './CameraGuides';
import { CompassReporter } from './CompassReporter';

/** Read once, on mount: a later change to the model or project must not move the house. */
interface ArWorkspaceProps {
  model: ModelDetail;
  project: Project | null;
  referencePhotoUri: string | null;
}

function createSession({ model, project, referencePhotoUri }: ArWorkspaceProps): ArSession {
  const store = createArStore(
    model.version.manifest,
    project && {
      placement: pickPlacement(project),
      pool: project.pool,
      plotHeadingDeg: project.plotHeadingDeg,
      anchor: project.anchor,
      referencePhotoUri,
    },
  );
  if (project)
    setPlotLocation(store, { lat: project.lat, lng: project.lng, timeZone: project.timeZone }, new Date());
  return { store, sceneStore: createSceneStore(store), viewRef: createRef() };
}

/** One AR session: the camera view, and the guides and controls on top of it. */
export function ArWorkspace(props: ArWorkspaceProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [session] = useState(() => createSession(props));

  return (
    <ArSessionContext value={session}>
      <View
        style={styles.workspace}
        onLayout={({ nativeEvent }) => session.store.setState({ viewSize: nativeEvent.layout })}
      >
        {isFocused && <StatusBar style="light" />}
        <ArCameraView />
        <CameraGuides />
        <ArControls initialModel={props.model} initialProject={props.project} />
        <CompassReporter />
      </View>
    </ArSessionContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  workspace: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
}));
