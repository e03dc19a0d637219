import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, type PropsWithChildren } from 'react';
import type { CastAdapter, CastReceiver, GoogleCastAdapter } from '../../native/adapters/cast';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { CastSheet } from './CastSheet';

jest.mock('../ui/Sheet', () => ({ Sheet: ({ children }: PropsWithChildren) => children }));

function createGoogleCast(receivers: CastReceiver[]): GoogleCastAdapter {
  return {
    ReceiverDiscovery({ onReceiversChange }) {
      useEffect(() => onReceiversChange(receivers), [onReceiversChange]);
      return null;
    },
    openReceiver: () => Promise.reject(new Error('No answer')),
    closeReceiver: async () => {},
  };
}

function renderSheet(cast: Partial<CastAdapter>, source: 'tour' | 'ar' = 'tour') {
  renderWithProviders(<CastSheet source={source} isOpen onClose={() => {}} />, {
    cast: { googleCast: null, openMirroringSettings: null, ...cast },
  });
}

test('asks for the same Wi-Fi when no receiver is found', () => {
  renderSheet({ googleCast: createGoogleCast([]) });
  expect(screen.getByText('Connect the TV to the same Wi‑Fi')).toBeOnTheScreen();
});

test('offers only the browser and mirroring without a Cast application id', () => {
  renderSheet({});
  expect(screen.getAllByRole('button')).toHaveLength(2);
  expect(screen.queryByText('Google Cast')).toBeNull();
});

test('names a receiver that does not answer', async () => {
  renderSheet({ googleCast: createGoogleCast([{ id: 'tv-1', name: 'Living room TV' }]) });
  fireEvent.press(screen.getByText('Living room TV'));
  expect(await screen.findByText(/couldn’t connect to Living room TV/)).toBeOnTheScreen();
});

test("opens Android's cast settings", () => {
  const openMirroringSettings = jest.fn(async () => {});
  renderSheet({ openMirroringSettings });
  fireEvent.press(screen.getByText('Screen mirroring'));
  fireEvent.press(screen.getByText('Open cast settings'));
  expect(openMirroringSettings).toHaveBeenCalled();
});

test('explains mirroring where no settings page can be opened', () => {
  renderSheet({});
  fireEvent.press(screen.getByText('Screen mirroring'));
  expect(screen.getByText(/Control Center/)).toBeOnTheScreen();
});

test('points to mirroring for the camera image in AR', () => {
  renderSheet({}, 'ar');
  expect(screen.getByText(/To show the camera image too/)).toBeOnTheScreen();
});
