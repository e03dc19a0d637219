import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { NorthPanel } from './NorthPanel';

const TEMUCO = { lat: -38.7, lng: -72.6, timeZone: 'America/Santiago' };
/** Upright and facing session bearing 0. */
const CAMERA = { position: { x: 0, y: 1.5, z: 0 }, forward: { x: 0, y: 0, z: -1 }, up: { x: 0, y: 1, z: 0 } };

function renderPanelAt(timestamp: string) {
  jest.useFakeTimers({ now: new Date(timestamp) });
  const onNorthChange = jest.fn();
  renderWithProviders(
    <NorthPanel
      location={TEMUCO}
      northBearingDeg={100}
      estimate={null}
      isCorrected={false}
      headingDeg={30}
      getCameraPose={() => CAMERA}
      onAimingChange={jest.fn()}
      onNorthChange={onNorthChange}
      onReset={jest.fn()}
    />,
  );
  return onNorthChange;
}

afterEach(() => jest.useRealTimers());

it('derives north from a real shadow at the current time', () => {
  // The sun's azimuth is 13.4°, so the shadow, at session bearing 0, has a true bearing of 193.4°.
  const onNorthChange = renderPanelAt('2026-06-21T12:00:00-04:00');
  fireEvent.press(screen.getByRole('button', { name: 'The line follows the shadow' }));
  expect(onNorthChange).toHaveBeenCalledWith(expect.closeTo(360 - 193.4, 1));
});

it('opens on the dial at night, where a larger heading turns north anticlockwise', () => {
  const onNorthChange = renderPanelAt('2026-06-21T23:00:00-04:00');
  fireEvent.press(screen.getByRole('button', { name: 'One degree more' }));
  expect(onNorthChange).toHaveBeenCalledWith(99);
});
