import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { installFakeApi } from './dev/fakeApi';
import { queryClient } from './services/queryClient';
import { useSettingsStore } from './stores/settingsStore';
import { createModelPage, createModelSummary } from './testing/catalogBuilders';

// A mock's factory runs when the module is first evaluated.
const mockEvaluatedLibraries: string[] = [];
jest.mock('three', () => mockEvaluatedLibraries.push('three'));
jest.mock('@reactvision/react-viro', () => mockEvaluatedLibraries.push('viro'));
jest.mock('@rnmapbox/maps', () => mockEvaluatedLibraries.push('mapbox'));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('./config/apiOrigin', () => ({ getApiOrigin: () => 'http://api.test' }));
jest.mock('react-native-encrypted-storage', () => ({ getItem: async () => null, clear: async () => {} }));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('react-native-google-cast', () => ({}));
jest.mock('expo-media-library', () => ({}));

afterEach(() => queryClient.clear());

test('the phone entry shows the catalog without evaluating three.js, Viro or Mapbox', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  useSettingsStore.setState({ hasSeenOnboarding: true });
  installFakeApi().addRoute('get', '/models', () =>
    createModelPage([createModelSummary({ name: 'Casa Lenga' })]),
  );

  require('./index');
  const [Root] = jest.mocked(registerRootComponent).mock.calls[0];
  render(<Root />);

  await screen.findByText('Casa Lenga', {}, { timeout: 30_000 });
  expect(mockEvaluatedLibraries).toEqual([]);
});
