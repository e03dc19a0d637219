import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { installFakeApi, type FakeApi } from '../../dev/fakeApi';
import { ApiError, type ApiErrorBody } from '../../services/ApiError';
import { jobQueue, startJobQueue } from '../../services/queue/appQueue';
import { deleteQuoteDraft } from '../../services/quotes/quoteForm';
import { useSessionStore } from '../../stores/sessionStore';
import { createQuote, createQuoteJobPayload, createUser } from '../../testing/accountBuilders';
import { createModelSummary } from '../../testing/catalogBuilders';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { QuoteForm } from './QuoteForm';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-quote' }));
// The form's debounce timers then fire only inside the waits of the testing library.
jest.useFakeTimers();

const user = createUser({ phone: '+56 9 5555 0101' });
const model = createModelSummary();
const onQueued = jest.fn();
let api: FakeApi;
let stopQueue: () => void;

const renderForm = () =>
  renderWithProviders(<QuoteForm user={user} model={model} project={undefined} onQueued={onQueued} />);

function submitForm(message = '') {
  fireEvent.changeText(screen.getByLabelText('Plot region'), 'Pucón');
  fireEvent.changeText(screen.getByLabelText('Message (optional)'), message);
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
}

function refuseQuotes(body: Omit<ApiErrorBody, 'message'>) {
  api.addRoute('post', '/quotes', () => {
    throw new ApiError(422, { ...body, message: body.code });
  });
}

beforeEach(() => {
  api = installFakeApi();
  onQueued.mockClear();
  useSessionStore.setState({ user, token: 'token' });
  stopQueue = startJobQueue();
});

afterEach(async () => {
  stopQueue();
  deleteQuoteDraft(user.id, model.id);
  await jobQueue.removeJobs(() => true);
});

test('prefills the contact fields from the profile', async () => {
  renderForm();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ana Rojas');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
  expect(screen.getByLabelText('Phone (optional)')).toHaveDisplayValue('+56 9 5555 0101');
});

test('refuses a message over 500 characters without cutting it', async () => {
  renderForm();

  submitForm('🏡'.repeat(501));

  expect(await screen.findByText('Your message is too long.')).toBeOnTheScreen();
  expect(screen.getByText('501/500')).toBeOnTheScreen();
  expect(onQueued).not.toHaveBeenCalled();
});

test('shows a 422 on its field and leaves nothing in the queue', async () => {
  refuseQuotes({ code: 'validationFailed', fields: { phone: 'invalid' } });
  renderForm();

  submitForm();

  expect(await screen.findByText(/Enter a phone number/)).toBeOnTheScreen();
  expect(jobQueue.store.getJobs()).toEqual([]);
});

test('explains a refusal that belongs to no field', async () => {
  refuseQuotes({ code: 'modelUnavailable' });
  renderForm();

  submitForm();

  expect(await screen.findByText(/no longer in the catalog/)).toBeOnTheScreen();
});

test('asks before a repeated request', async () => {
  const items = [createQuote(createQuoteJobPayload('earlier-quote').body)];
  api.addRoute('get', '/quotes', () => ({ items, nextCursor: null }));
  renderForm();
  await screen.findByText(/already have an open request/);

  submitForm();
  fireEvent.press(await screen.findByRole('button', { name: 'Send anyway' }));

  await waitFor(() => expect(onQueued).toHaveBeenCalledWith('new-quote'));
});

test('keeps the typed text, and not the consent, after leaving the form', async () => {
  renderForm();
  fireEvent.changeText(await screen.findByLabelText('Message (optional)'), 'Sloping plot');
  fireEvent.press(screen.getByRole('checkbox'));
  screen.unmount();

  renderForm();

  expect(await screen.findByLabelText('Message (optional)')).toHaveDisplayValue('Sloping plot');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
