import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useSettingsStore } from '../../stores/settingsStore';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { NumberField } from './NumberField';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'es', regionCode: 'CL' }] }));

const onChange = jest.fn();

function PriceField() {
  const [value, setValue] = useState<number | null>(null);
  const handleChange = (nextValue: number | null) => {
    setValue(nextValue);
    onChange(nextValue);
  };
  return <NumberField label="Price" value={value} onChange={handleChange} range={{ min: 1, max: 1e9 }} />;
}

function enterText(text: string, language: 'en' | 'es') {
  useSettingsStore.setState({ language });
  renderWithProviders(<PriceField />);
  fireEvent.changeText(screen.getByLabelText('Price'), text);
  fireEvent(screen.getByLabelText('Price'), 'blur');
}

test.each([
  ['45.000.000', 'es', 45_000_000, '45.000.000'],
  ['$45.000.000', 'es', 45_000_000, '45.000.000'],
  ['2.450,5', 'es', 2450.5, '2.450,5'],
  ['120,5', 'es', 120.5, '120,5'],
  ['45,000,000', 'en', 45_000_000, '45,000,000'],
] as const)('reads %s in %s as %d and shows it formatted', (text, language, expectedValue, expectedText) => {
  enterText(text, language);

  expect(onChange).toHaveBeenLastCalledWith(expectedValue);
  expect(screen.getByDisplayValue(expectedText)).toBeOnTheScreen();
});

test('keeps ambiguous text and offers both readings', () => {
  enterText('45.000', 'en');

  expect(onChange).toHaveBeenLastCalledWith(NaN);
  expect(screen.getByDisplayValue('45.000')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Write 45000 or 45\./);
});

test('names the range for a value outside it', () => {
  enterText('0', 'en');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 1 to 1,000,000,000.');
});
