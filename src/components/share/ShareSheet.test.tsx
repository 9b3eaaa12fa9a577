import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { useShareActionStore } from '@/stores/shareActionStore';
import { setPremiumStatus } from '../../../test/ui/billing';
import { pressButton } from '../../../test/ui/render';
import { renderReader } from '../../../test/ui/renderReader';

jest.mock('expo-linking', () => ({ ...jest.requireActual<object>('expo-linking'), openURL: jest.fn() }));
jest.mock('@/services/fontUrl', () => ({ loadFontUrl: async () => '' }));

beforeEach(() => {
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
  setPremiumStatus('premium');
  useShareActionStore.setState({
    actions: [
      { id: 1, kind: 'email', name: 'Tip', subject: '{title}', template: '{url}' },
      { id: 2, kind: 'url', name: 'Notes', subject: '', template: 'notes://add?u={url_encoded}' },
    ],
  });
});

async function openShareSheet(setup?: Parameters<typeof renderReader>[0]) {
  const result = await renderReader(setup);
  await pressButton('Share');
  return result;
}

function listTargetLabels() {
  const buttons = within(screen.getByTestId('share-sheet')).getAllByRole('button');
  return buttons.map((button) => button.props.accessibilityLabel).filter((label) => label !== 'Close');
}

test("lists the platform's built-in targets, then URL actions, then email templates", async () => {
  await openShareSheet({ article: { imageUrl: 'https://news.example/1.png' } });

  expect(listTargetLabels()).toEqual([
    ...['Copy URL', 'Copy image', 'Messages'],
    ...(Platform.OS === 'ios' ? ['Reading List'] : []),
    ...['Password manager', 'Star', 'More', 'Notes', 'Tip'],
  ]);
});

test('offers only Star for an article without a link or image', async () => {
  await openShareSheet({ article: { url: null } });

  expect(listTargetLabels()).toEqual(['Star']);
});

test.each([
  ['Messages', `sms:${Platform.OS === 'ios' ? '&' : '?'}body=First%20https%3A%2F%2Fnews.example%2F1`],
  ['Notes', 'notes://add?u=https%3A%2F%2Fnews.example%2F1'],
  ['Tip', 'mailto:?subject=First&body=https%3A%2F%2Fnews.example%2F1'],
])('without an SMTP server, %s opens %s', async (targetName, expectedUrl) => {
  await openShareSheet();

  await pressButton(targetName);

  await waitFor(() => expect(openURL).toHaveBeenCalledWith(expectedUrl));
});

test('shows a toast when no app handles an action', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL'));
  await openShareSheet();

  await pressButton('Notes');

  expect(await screen.findByText('No app on this device can open “Notes”.')).toBeTruthy();
});

test.each([
  ['free', 'Notes'],
  ['free', 'Tip'],
  ['expired', 'Notes'],
  ['expired', 'Tip'],
] as const)('when %s, the action %s opens Premium', async (status, actionName) => {
  setPremiumStatus(status);
  const { view } = await openShareSheet();

  await pressButton(`${actionName}, Premium`);

  await waitFor(() => expect(view.getPathname()).toBe('/premium'));
  expect(openURL).not.toHaveBeenCalled();
});
