import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { LocationAdapter } from '../../native/adapters/location';
import { useLocationPermissionStore } from '../../stores/locationPermissionStore';
import { createProviders } from '../../testing/renderWithProviders';
import { useDeviceLocation } from './useDeviceLocation';

const TEMUCO = { lat: -38.7, lng: -72.6 };

function renderLocation(overrides: Partial<LocationAdapter>) {
  const location: LocationAdapter = {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getPosition: async () => TEMUCO,
    watchHeading: jest.fn(),
    ...overrides,
  };
  return renderHook(useDeviceLocation, { wrapper: createProviders({ location }) }).result;
}

beforeEach(() => useLocationPermissionStore.setState({ permission: null }));
afterEach(() => jest.useRealTimers());

it('reads the position on mount when permission is already granted', async () => {
  const result = renderLocation({});
  await waitFor(() => expect(result.current).toMatchObject({ status: 'ready', coordinates: TEMUCO }));
});

it('does not prompt on mount', async () => {
  const requestPermission = jest.fn();
  const result = renderLocation({ getPermission: async () => 'undetermined', requestPermission });
  await waitFor(() => expect(result.current.status).toBe('undetermined'));
  expect(requestPermission).not.toHaveBeenCalled();
});

it('becomes unavailable when no position arrives within the timeout', async () => {
  jest.useFakeTimers();
  const result = renderLocation({ getPosition: () => new Promise(() => undefined) });
  await waitFor(() => expect(result.current.status).toBe('locating'));
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(result.current.status).toBe('unavailable');
});
