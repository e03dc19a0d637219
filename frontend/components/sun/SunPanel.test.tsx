import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { SunPanel } from './SunPanel';

const TEMUCO = { lat: -38.7, lng: -72.6, timeZone: 'America/Santiago' };
const TROMSO = { lat: 69.65, lng: 18.96, timeZone: 'Europe/Oslo' };

function StatefulPanel({ location = TEMUCO, date = '2026-06-21', minuteOfDay = 12 * 60 }) {
  const [time, setTime] = useState({ date, minuteOfDay });
  return <SunPanel location={location} time={time} onTimeChange={setTime} />;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

afterEach(() => jest.useRealTimers());

it('describes the winter sun of the southern hemisphere', () => {
  renderWithProviders(<StatefulPanel />);
  expect(screen.getByText('Sun in the north, 27° high')).toBeVisible();
});

it.each([
  ['2026-12-21', /^No sunrise/],
  ['2026-06-21', /^No sunset/],
])('explains the polar day or night on %s', (date, expected) => {
  renderWithProviders(<StatefulPanel location={TROMSO} date={date} />);
  expect(screen.getByText(expected)).toBeVisible();
});

it('steps to the next quarter of an hour', () => {
  renderWithProviders(<StatefulPanel minuteOfDay={12 * 60 + 7} />);
  pressButton('Later');
  expect(screen.getByText('12:15')).toBeVisible();
});

it('moves to the last day of a shorter month', () => {
  renderWithProviders(<StatefulPanel date="2026-01-31" />);
  pressButton('Jan 31');
  fireEvent.press(screen.getByRole('radio', { name: 'February' }));
  expect(screen.getByRole('button', { name: 'Feb 28' })).toBeVisible();
});

it('stops playing at sunset', () => {
  jest.useFakeTimers();
  renderWithProviders(<StatefulPanel minuteOfDay={17 * 60 + 15} />);
  pressButton('Play the day');
  for (let tickCount = 0; tickCount < 20; tickCount++) act(() => jest.advanceTimersByTime(50));
  expect(screen.getByText('17:36')).toBeVisible();
  expect(screen.getByText('Sunset 17:36')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play the day' })).toBeVisible();
});
