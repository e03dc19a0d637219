import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { SaveProjectForm } from './SaveProjectForm';

const DEFAULT_VALUES = { name: 'Casa Lenga', plotLabel: '', plotWidthM: 30, plotDepthM: 40 };

function submitForm(textByLabel: Record<string, string>) {
  const onSubmit = jest.fn();
  renderWithProviders(
    <SaveProjectForm defaultValues={DEFAULT_VALUES} isSaving={false} hasFailed={false} onSubmit={onSubmit} />,
  );
  Object.entries(textByLabel).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Save project' }));
  return onSubmit;
}

it('submits a trimmed name and numeric sizes', async () => {
  const onSubmit = submitForm({ 'Project name': ' Lake house ', 'Plot width': '25.5' });
  await waitFor(() =>
    expect(onSubmit).toHaveBeenCalledWith({ ...DEFAULT_VALUES, name: 'Lake house', plotWidthM: 25.5 }),
  );
});

it.each([
  ['Project name', '  ', 'Give the project a name.'],
  ['Project name', 'a'.repeat(81), 'Use at most 80 characters.'],
  ['Plot width', '', 'Enter 5 to 500 m.'],
  ['Plot depth', '501', /5.*500/],
])('refuses an invalid %s (case %#)', async (label, text, expectedMessage) => {
  const onSubmit = submitForm({ [label]: text });
  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(onSubmit).not.toHaveBeenCalled();
});
