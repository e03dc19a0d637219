import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { installFakeApi, type FakeApi } from '../../dev/fakeApi';
import { ApiError } from '../../services/ApiError';
import { useSessionStore } from '../../stores/sessionStore';
import { createMemoryTokenStorage, createUser } from '../../testing/accountBuilders';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { SignInSteps } from './SignInSteps';

const onSignedIn = jest.fn();
let api: FakeApi;

function renderSteps({ isAppleAvailable = true } = {}) {
  renderWithProviders(<SignInSteps intro={{ title: 'Welcome', message: '' }} onSignedIn={onSignedIn} />, {
    tokenStorage: createMemoryTokenStorage(),
    googleSignIn: { isAvailable: async () => true, requestIdToken: async () => null },
    appleSignIn: { isAvailable: async () => isAppleAvailable, requestCredential: async () => null },
  });
}

function requestCode(email = 'ana@example.com') {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

beforeEach(() => {
  api = installFakeApi();
  api.addRoute('get', '/auth/providers', () => ({ google: true, apple: true }));
  api.addRoute('post', '/auth/email/start', () => ({ reference: 'KPT', resendAfterS: 60 }));
  onSignedIn.mockClear();
  useSessionStore.setState(useSessionStore.getInitialState());
});

test('hides a provider that the phone does not support', async () => {
  renderSteps({ isAppleAvailable: false });

  await screen.findByRole('button', { name: 'Continue with Google' });

  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

test('hides a provider that the server has not configured', async () => {
  api.addRoute('get', '/auth/providers', () => ({ google: false, apple: true }));
  renderSteps();

  await screen.findByRole('button', { name: 'Continue with Apple' });

  expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
});

test('explains an invalid address under its field', async () => {
  renderSteps();

  requestCode('ana@');

  expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
});

test('continues with the earlier code within the resend gap', async () => {
  api.addRoute('post', '/auth/email/start', () => {
    throw new ApiError(429, { code: 'resendTooSoon', message: 'Too soon', details: { retryAfterS: 40 } });
  });
  renderSteps();

  requestCode();

  expect(await screen.findByText(/the code you asked for a moment ago/)).toBeOnTheScreen();
  expect(screen.getByText(/new code in \d+ s/)).toBeOnTheScreen();
});

test('keeps the digits after a connection error, so that they can be sent again', async () => {
  renderSteps();
  requestCode();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await screen.findByText(/can’t reach Sunplot/);

  api.addRoute('post', '/auth/email/verify', () => ({ user: createUser(), token: 'token' }));
  fireEvent.press(screen.getByRole('button', { name: 'Verify code' }));

  await waitFor(() => expect(onSignedIn).toHaveBeenCalled());
});
