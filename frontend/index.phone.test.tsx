// Launches the phone entry with the real adapters. Jest runs this file on the iOS and on the Android preset.
import './testing/nativeModules';
import { MapView } from '@rnmapbox/maps';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Appearance, AppRegistry, View } from 'react-native';
import { installFakeApi } from './dev/fakeApi';
import { phoneFiles } from './native/phone/files';
import { phoneTokenStorage } from './native/phone/tokenStorage';
import { navigationRef } from './navigation/navigationRef';
import { startSession } from './services/account/session';
import { queryClient } from './services/queryClient';
import { useSessionStore } from './stores/sessionStore';
import { updateSettings } from './stores/settingsStore';
import { createUser } from './testing/accountBuilders';
import { createModelPage, createModelSummary } from './testing/catalogBuilders';
import { createMemoryFiles } from './testing/createMemoryFiles';
import { createDownloadableModel } from './testing/projectBuilders';
import { createLayout } from './testing/tourFixtures';

process.env.EXPO_PUBLIC_API_URL = 'https://api.sunplot.example';
process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';

// Metro bundles this package's source; the worklets of its CommonJS build capture all of React Native.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

// Hermes has no plural rules, and React Native's navigator has no user agent.
Reflect.deleteProperty(Intl, 'PluralRules');
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('./index');
const Root = registerComponent.mock.lastCall![1]();

// A screen's modules are transformed when it first opens.
const LOAD_TIMEOUT = { timeout: 120_000 };
jest.setTimeout(300_000);

const EMPTY_GLTF = JSON.stringify({ asset: { version: '2.0' }, scenes: [{ nodes: [] }] });
const model = createDownloadableModel(createMemoryFiles());
Object.assign(model.version, { fileSizeBytes: EMPTY_GLTF.length });
Object.assign(model.version.manifest, createLayout());

const logError = jest.spyOn(console, 'error');

beforeEach(async () => {
  const api = installFakeApi();
  api.addRoute('get', '/models', () => createModelPage([createModelSummary()]));
  api.addRoute('get', '/models/{id}', () => model);
  await phoneFiles.writeText(`cache/models/${model.version.id}/model.glb`, EMPTY_GLTF);
  logError.mockClear();
});

afterEach(() => {
  queryClient.clear();
  // Render errors that a screen's boundary caught, and React Native's warnings about props.
  expect(logError.mock.calls.filter(([message]) => !String(message).includes('act('))).toEqual([]);
});

async function launchCatalog() {
  updateSettings({ hasSeenOnboarding: true, appearance: 'system' });
  render(<Root />);
  await screen.findByText('Casa Lenga', {}, LOAD_TIMEOUT);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }, LOAD_TIMEOUT));
}

function findNativeView(type: string) {
  return waitFor(() => screen.root.find((node) => String(node.type) === type), LOAD_TIMEOUT);
}

test('the first launch leads through onboarding to the catalog', async () => {
  updateSettings({ hasSeenOnboarding: false });
  render(<Root />);

  await pressButton('Skip');

  expect(await screen.findByText('Casa Lenga', {}, LOAD_TIMEOUT)).toBeOnTheScreen();
});

test.each([
  ['Projects', 'Place a house to start your first project'],
  ['Requests', 'My requests'],
  ['Profile', 'Saved homes'],
])('the %s tab opens', async (tabName, expectedText) => {
  await launchCatalog();

  fireEvent.press(screen.getByLabelText(tabName));

  expect(await screen.findByText(expectedText, {}, LOAD_TIMEOUT)).toBeOnTheScreen();
});

test('the Companies tab mounts Mapbox', async () => {
  await launchCatalog();

  fireEvent.press(screen.getByLabelText('Companies'));

  // Mapbox creates its native view after the first layout.
  const mapView = await waitFor(() => screen.UNSAFE_getByType(MapView), LOAD_TIMEOUT);
  fireEvent(mapView.findByType(View), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });

  expect(await screen.findByLabelText('Map of service areas')).toBeOnTheScreen();
});

test('AR placement hands Viro the stored 3D file', async () => {
  await launchCatalog();
  await pressButton(/^Casa Lenga,/);

  await pressButton('Place on my plot');

  expect((await findNativeView('VRT3DObject')).props.source.uri).toMatch(/^file:.*model\.glb$/);
});

test('the 3D preview parses the stored 3D file', async () => {
  await launchCatalog();

  act(() => navigationRef.navigate('ModelPreview', { modelId: model.id }));

  expect(await screen.findByRole('button', { name: 'Construction' }, LOAD_TIMEOUT)).toBeOnTheScreen();
});

test('the appearance setting reaches the system', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchCatalog();

  act(() => updateSettings({ appearance: 'dark' }));

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a session in the keychain opens the quote form without signing in', async () => {
  await startSession(phoneTokenStorage, { user: createUser(), token: 'token-1' });
  useSessionStore.setState({ user: null, token: null });
  await launchCatalog();

  act(() => navigationRef.navigate('RequestQuote', { modelId: model.id }));

  expect(await screen.findByRole('button', { name: 'Send request' }, LOAD_TIMEOUT)).toBeOnTheScreen();
});

test('removing a token that the keychain does not hold succeeds', async () => {
  await phoneTokenStorage.removeValue();

  await expect(phoneTokenStorage.removeValue()).resolves.toBeUndefined();
});
