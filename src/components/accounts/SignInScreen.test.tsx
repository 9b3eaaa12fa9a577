import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { listAccounts } from '@/db/accounts';
import { pressButton } from '../../../test/ui/render';
import { createDevice, renderWithLibrary } from '../../../test/ui/renderWithLibrary';
import { SignInScreen } from './SignInScreen';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual<object>('expo-auth-session'),
  makeRedirectUri: () => 'riffle://oauth',
}));

function answerAuthSession(getState: (requestState: string | null) => string | null) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => ({
    type: 'success',
    url: `riffle://oauth?code=granted&state=${getState(new URL(url).searchParams.get('state'))}`,
  }));
}

test.each([
  ['freshrss', ['Server', 'User name', 'API password']],
  ['miniflux', ['Server', 'API key']],
  ['feedbin', ['Email', 'Password']],
  ['wallabag', ['Server', 'User name', 'Password', 'Client ID', 'Client secret']],
] as const)('%s asks for just its own fields', async (service, expectedLabels) => {
  renderWithLibrary(<SignInScreen service={service} />, await createDevice());
  const fields = await screen.findAllByTestId(/^field-/);
  expect(fields).toHaveLength(expectedLabels.length);
  expectedLabels.forEach((label, index) => expect(fields[index]).toHaveAccessibleName(label));
});

test('a refused password is described on its field, which keeps its text', async () => {
  const device = await createDevice();
  device.backend.failureStatus = 401;
  renderWithLibrary(<SignInScreen service="feedbin" />, device);
  fireEvent.changeText(screen.getByLabelText('Email'), 'reader@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'wrong');

  await pressButton('Sign in');

  await screen.findByText(/The sign-in was refused/);
  expect(screen.getByLabelText('Password').props).toMatchObject({
    value: 'wrong',
    accessibilityHint: expect.stringContaining('refused'),
  });
});

test('without an OAuth client on the backend, the form says so and offers no button', async () => {
  const device = await createDevice();
  device.runtime.api.listServices = async () => [
    { id: 'feedly', name: 'Feedly', kind: 'feedSync', available: false, oauthAvailable: false },
  ];
  renderWithLibrary(<SignInScreen service="feedly" />, device);

  expect(await screen.findByText(/has no Feedly client ID/)).toBeTruthy();
  expect(screen.queryByTestId('button-oauth')).toBeNull();
});

test("the system's auth session yields a code, which the backend exchanges", async () => {
  const device = await createDevice();
  const exchangeCode = jest.spyOn(device.backend, 'exchangeOAuthCode');
  answerAuthSession((state) => state);
  renderWithLibrary(<SignInScreen service="feedly" />, device);

  await pressButton('Continue with Feedly');

  await screen.findByText('Signed in to Feedly');
  expect(exchangeCode.mock.lastCall).toMatchObject([{ code: 'granted', redirectUri: 'riffle://oauth' }]);
});

test('an OAuth response with another state is never exchanged', async () => {
  const device = await createDevice();
  const exchangeCode = jest.spyOn(device.backend, 'exchangeOAuthCode');
  answerAuthSession(() => 'other');
  renderWithLibrary(<SignInScreen service="feedly" />, device);

  await pressButton('Continue with Feedly');

  await screen.findByText(/didn't give Riffle access/);
  expect(exchangeCode).not.toHaveBeenCalled();
});

test('a cancelled auth session adds no account', async () => {
  const device = await createDevice();
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });
  renderWithLibrary(<SignInScreen service="feedly" />, device);

  await pressButton('Continue with Feedly');

  await waitFor(() => expect(screen.getByTestId('button-oauth')).not.toBeBusy());
  expect(await listAccounts(device.db)).toEqual([]);
});
