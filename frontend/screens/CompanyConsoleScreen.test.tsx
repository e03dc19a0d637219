import { fireEvent, screen } from '@testing-library/react-native';
import { installFakeApi } from '../dev/fakeApi';
import { useSessionStore } from '../stores/sessionStore';
import { renderAsScreen } from '../testing/renderAsScreen';
import type { User } from '../types/account';
import type { ConsoleCompany, Membership } from '../types/console';
import { CompanyConsoleScreen } from './CompanyConsoleScreen';

const company: ConsoleCompany = {
  id: 'company-1',
  name: 'Casas del Sur',
  pendingName: null,
  description: '',
  contactPhone: null,
  website: null,
  logoUrl: null,
  standing: 'listed',
  statusNote: null,
  paidUntil: '2026-03-31',
  regionCount: 1,
};

function renderConsole(membership: Membership | undefined) {
  const api = installFakeApi();
  useSessionStore.setState({
    user: { id: 'user-1', companyId: membership?.company?.id ?? null } as User,
    token: 'token',
  });
  if (membership) api.addRoute('get', '/membership', () => membership);
  api.addRoute('get', '/company/models', () => ({ items: [] }));
  api.addRoute('get', '/company/quotes/summary', () => ({ unreadCount: 2, requestCounts: [] }));
  renderAsScreen(CompanyConsoleScreen);
  return api;
}

test.each<[Partial<ConsoleCompany>, RegExp]>([
  [{ standing: 'pending' }, /We are reviewing your application/],
  [{ standing: 'rejected', statusNote: 'Add a website' }, /Add a website/],
  [{ standing: 'listed' }, /Paid until Mar 31, 2026/],
  [{ standing: 'lapsed', paidUntil: null }, /We will write to you about payment/],
  [{ standing: 'lapsed' }, /Your paid period ended on Mar 31, 2026/],
  [{ standing: 'suspended' }, /Your models are hidden from the catalog/],
])('explains the state %j', async (state, expectedText) => {
  renderConsole({ company: { ...company, ...state }, invitations: [] });
  await screen.findByRole('button', { name: 'Inbox, 2 unread' });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('accepting an invitation opens the company', async () => {
  const api = renderConsole({
    company: null,
    invitations: [{ id: 'invitation-1', companyName: 'Casas del Sur' }],
  });
  const acceptButton = await screen.findByRole('button', { name: 'Accept' });
  api.addRoute('post', '/invitations/{id}/acceptance', () => undefined);
  api.addRoute('get', '/membership', () => ({ company, invitations: [] }));
  api.addRoute('patch', '/me', () => ({ id: 'user-1', companyId: company.id }) as User);

  fireEvent.press(acceptButton);

  expect(await screen.findByRole('button', { name: 'Inbox, 2 unread' })).toBeOnTheScreen();
});

test('offers Retry when the server is unreachable', async () => {
  renderConsole(undefined);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
