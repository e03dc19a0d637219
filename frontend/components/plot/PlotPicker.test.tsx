import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { PlotPicker } from './PlotPicker';

function searchWithoutMap(text: string) {
  const onConfirm = jest.fn();
  renderWithProviders(<PlotPicker onConfirm={onConfirm} onCancel={jest.fn()} />, { map: { MapView: null } });
  fireEvent.changeText(screen.getByLabelText('Town, coordinates or map link'), text);
  return onConfirm;
}

it("takes pasted coordinates without a map, and adds the plot's time zone", () => {
  const onConfirm = searchWithoutMap(`38°42'S 72°30'W`);
  fireEvent.press(screen.getByText('Use these coordinates'));
  fireEvent.press(screen.getByRole('button', { name: 'Use this location' }));
  expect(onConfirm).toHaveBeenCalledWith({ lat: -38.7, lng: -72.5, timeZone: 'America/Santiago', label: '' });
});

it('explains what to copy instead of a shortened link', () => {
  searchWithoutMap('https://maps.app.goo.gl/abc');
  expect(screen.getByText(/copy the two numbers/)).toBeVisible();
});
