import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler, useImperativeHandle } from 'react';
import { Button, Text } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ArViewProps } from '../native/adapters/ar';
import type { PermissionStatus } from '../native/adapters/camera';
import type { DeviceAdapters } from '../native/deviceAdapters';
import type { RootStackParamList } from '../navigation/routes';
import { i18n } from '../services/i18n';
import { createProjectActions } from '../services/projects/projectActions';
import { queryClient } from '../services/queryClient';
import { createSyncState } from '../services/sync/syncState';
import { useProjectStore } from '../stores/projectStore';
import { createCamera, getRayToGround, GROUND_Y } from '../testing/arFixtures';
import { createMemoryFiles } from '../testing/createMemoryFiles';
import { createDownloadableModel, createProjectFields, resetProjectStore } from '../testing/projectBuilders';
import { renderWithProviders } from '../testing/renderWithProviders';
import { ArPlacementScreen } from './ArPlacementScreen';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const Stack = createNativeStackNavigator<RootStackParamList>();
const VIDEO = { uri: 'file:///video.mp4', mimeType: 'video/mp4' };

async function openScreen({
  isSupported = true,
  cameraPermission = 'granted' as PermissionStatus,
  recordingPermission = 'granted' as PermissionStatus,
  files = createMemoryFiles(),
  params = { modelId: 'model-1' } as RootStackParamList['ArPlacement'],
} = {}) {
  const handle = {
    getRay: getRayToGround,
    takePhoto: jest.fn(),
    startRecording: jest.fn(),
    stopRecording: jest.fn(async () => VIDEO),
  };
  const onViewRender = jest.fn<void, [ArViewProps]>();
  const onCommit = jest.fn();
  const adapters: Partial<DeviceAdapters> = {
    files,
    ar: {
      isSupported: async () => isSupported,
      View: function FakeArView(props) {
        onViewRender(props);
        useImperativeHandle(props.ref, () => handle);
        return <Text>Camera picture</Text>;
      },
    },
    camera: {
      getCameraPermission: async () => cameraPermission,
      requestCameraPermission: async () => 'granted',
      requestRecordingPermission: async () => recordingPermission,
    },
    location: {
      getPermission: async () => 'denied',
      requestPermission: async () => 'denied',
      getPosition: jest.fn(),
      watchHeading: jest.fn(),
    },
  };
  queryClient.setQueryDefaults(['model'], { staleTime: Infinity });
  queryClient.setQueryData(['model', 'model-1'], createDownloadableModel(files));

  renderWithProviders(
    <Profiler id="app" onRender={onCommit}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Compare">
          {({ navigation }) => (
            <Button title="Open" onPress={() => navigation.navigate('ArPlacement', params)} />
          )}
        </Stack.Screen>
        <Stack.Screen name="ArPlacement" component={ArPlacementScreen} />
      </Stack.Navigator>
    </Profiler>,
    adapters,
  );
  fireEvent.press(screen.getByText('Open'));
  await advanceTime(100);
  return { handle, onCommit, getView: () => onViewRender.mock.lastCall![0] };
}

async function openWithPlacedHouse(options?: Parameters<typeof openScreen>[0]) {
  const result = await openScreen(options);
  await advanceTime(1000);
  const view = result.getView();
  act(() => {
    view.onTrackingChange('normal');
    view.onCameraPose(createCamera());
    view.onPlaneDetected({ id: 'ground', y: GROUND_Y, areaM2: 4 });
    view.onHouseLoad('loaded');
  });
  await pressButton('Place here');
  return { ...result, view };
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(100);
}

async function startRecording() {
  await pressButton('Photo/Video');
  fireEvent.press(screen.getByRole('radio', { name: 'Video' }));
  await pressButton('Start recording');
}

/** Calls a gesture's callback directly, because `fireGestureHandler` always ends the gesture. */
async function fireGesture(testId: string, callbackName: string, event: object = {}) {
  const { handlers } = getByGestureTestId(testId) as unknown as {
    handlers: Record<string, (event: object) => void>;
  };
  await act(async () => handlers[callbackName](event));
}

beforeEach(() => {
  jest.useFakeTimers();
  resetProjectStore();
});

test('an unsupported phone gets a notice and no camera', async () => {
  await openScreen({ isSupported: false });

  expect(await screen.findByText('This phone can’t show augmented reality')).toBeOnTheScreen();
  expect(screen.queryByText('Camera picture')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Open the remote tour' })).toBeNull();
});

test('a denied camera offers the settings, and the remote tour of a saved project', async () => {
  const files = createMemoryFiles();
  await createProjectActions(files).saveProject(createProjectFields(files));

  await openScreen({ cameraPermission: 'denied', files });

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open the remote tour' })).toBeOnTheScreen();
});

test('the camera starts only after the explanation', async () => {
  await openScreen({ cameraPermission: 'undetermined' });
  expect(screen.queryByText('Camera picture')).toBeNull();

  await pressButton('Continue');

  expect(await screen.findByText('Camera picture')).toBeOnTheScreen();
});

test('a camera that never starts tracking is explained after 15 s', async () => {
  await openScreen();
  await screen.findByText('Camera picture');

  await advanceTime(15_000);

  expect(screen.getByText(/can’t follow your movement/)).toBeOnTheScreen();
});

test('a brief loss of tracking shows no warning', async () => {
  const { view } = await openWithPlacedHouse();

  act(() => view.onTrackingChange('limited'));
  await advanceTime(500);
  expect(screen.queryByText(/Finding your position/)).toBeNull();

  await advanceTime(500);
  expect(screen.getByText(/Finding your position/)).toBeOnTheScreen();
});

test('a drag changes the scene and renders no component', async () => {
  const { view, onCommit } = await openWithPlacedHouse();
  onCommit.mockClear();

  await fireGesture('drag', 'onBegin', { x: 0, y: -5 });
  await fireGesture('drag', 'onStart');
  for (const x of [1, 2, 3]) await fireGesture('drag', 'onUpdate', { x, y: -5 });

  expect(view.sceneStore.getState().placement.offsetX).toBeCloseTo(3);
  expect(onCommit).not.toHaveBeenCalled();
});

test('a twist changes the scene and renders no component', async () => {
  const { view, onCommit } = await openWithPlacedHouse();
  onCommit.mockClear();

  await fireGesture('twist', 'onStart');
  for (const rotation of [0.4, 1, Math.PI / 2]) await fireGesture('twist', 'onUpdate', { rotation });

  expect(view.sceneStore.getState().placement.headingDeg).toBe(270);
  expect(onCommit).not.toHaveBeenCalled();
});

test('a recording counts down and stops by itself at 60 s', async () => {
  const { handle } = await openWithPlacedHouse();
  await startRecording();

  await advanceTime(59_000);
  expect(screen.getByText('1 s left')).toBeOnTheScreen();
  expect(handle.stopRecording).not.toHaveBeenCalled();

  await advanceTime(1000);
  expect(screen.getByText('Your video')).toBeOnTheScreen();
  expect(handle.stopRecording).toHaveBeenCalledTimes(1);
});

test('a refused microphone is explained and nothing is recorded', async () => {
  const { handle } = await openWithPlacedHouse({ recordingPermission: 'denied' });

  await startRecording();

  expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
  expect(handle.startRecording).not.toHaveBeenCalled();
});

test('with location denied, the sun panel asks for the plot on the map', async () => {
  await openWithPlacedHouse();

  await pressButton('Sun');

  expect(screen.getByRole('button', { name: 'Choose on the map' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use my location' })).toBeNull();
});

test('saving takes no thumbnail of a house that failed to load', async () => {
  const { handle, view } = await openWithPlacedHouse();
  act(() => view.onHouseLoad('failed'));

  await pressButton('Save project');

  expect(screen.getByRole('button', { name: 'Choose on the map' })).toBeOnTheScreen();
  expect(handle.takePhoto).not.toHaveBeenCalled();
});

test('leaving with a placed house asks first', async () => {
  await openWithPlacedHouse();

  await pressButton('Back');
  await pressButton('Stay');
  expect(screen.getByText('Camera picture')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Leave');
  expect(screen.queryByText('Camera picture')).toBeNull();
});

test("a link does not open another account's project", async () => {
  const files = createMemoryFiles();
  const project = await createProjectActions(files).saveProject(createProjectFields(files));
  useProjectStore.setState({ projects: [{ ...project, sync: createSyncState('another-account') }] });

  await openScreen({ files, params: { projectId: project.id } });

  expect(await screen.findByText(i18n.t('projects.missingTitle'))).toBeOnTheScreen();
});
