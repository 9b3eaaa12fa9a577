import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pressButton } from '../../../test/ui/render';
import { createDevice, renderWithLibrary } from '../../../test/ui/renderWithLibrary';
import { OpmlScreen } from './OpmlScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const OPML = '<opml><body><outline text="Site" xmlUrl="https://site.example/feed"/></body></opml>';

async function importFile(text: string, size = text.length) {
  const device = await createDevice();
  await device.addAccount();
  device.isOnline = false;
  const file = new File(Paths.cache, 'picked.opml');
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: file.name, uri: file.uri, size, lastModified: 0 }],
  });
  renderWithLibrary(<OpmlScreen />, device);
  await pressButton(/^Choose an OPML file/);
}

test('an import made offline shows labelled progress for its unsent feeds', async () => {
  await importFile(OPML);
  expect(await screen.findByRole('progressbar', { name: 'Sending feeds, 0 of 1' })).toBeTruthy();
});

test('a file that is not OPML is refused with that cause', async () => {
  await importFile('title,url');
  expect(await screen.findByText("That file isn't an OPML list of feeds.")).toBeTruthy();
});

test('a file over the size limit is refused', async () => {
  await importFile(OPML, 21 * 1024 * 1024);
  expect(await screen.findByText(/limit of 20 MB/)).toBeTruthy();
});

test('an export goes to the share sheet as a file', async () => {
  await importFile(OPML);
  await pressButton('Export FreshRSS, 1 feed');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(await new File(uri).text()).toContain('xmlUrl="https://site.example/feed"');
});
