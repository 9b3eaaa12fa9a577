import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useCommands } from '@/hooks/useCommands';
import { showToast } from '@/stores/toastStore';
import { pressButton, pressKey, renderScreen } from '../../../test/ui/render';
import { ConfirmSheet } from './ConfirmSheet';
import { FormSheet } from './FormSheet';
import { MenuSheet } from './MenuSheet';

function FeedMenu({ onShare = () => {}, onRefresh = () => {} }) {
  const [openSheet, setOpenSheet] = useState<string | null>('menu');
  const closeSheet = () => setOpenSheet(null);
  useCommands({ refresh: onRefresh });
  return (
    <>
      <MenuSheet
        visible={openSheet === 'menu'}
        title="Feed"
        onClose={closeSheet}
        actions={[
          { label: 'Share', onPress: onShare },
          { label: 'Unsubscribe', onPress: () => setOpenSheet('confirm') },
        ]}
      />
      <ConfirmSheet
        visible={openSheet === 'confirm'}
        title="Unsubscribe?"
        confirmLabel="Confirm"
        onClose={closeSheet}
        onConfirm={() => {}}
      />
    </>
  );
}

function RenameSheet({ isDirty }: { isDirty: boolean }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <FormSheet visible={isVisible} isDirty={isDirty} title="Rename" onClose={() => setIsVisible(false)} />
  );
}

const waitForModalCount = (count: number) =>
  waitFor(() => expect(screen.queryAllByTestId('modal').length).toBe(count));

test('a sheet opened from a menu is presented after the menu is dismissed', async () => {
  renderScreen(<FeedMenu />);

  await pressButton('Unsubscribe');
  expect(screen.queryByRole('heading', { name: 'Unsubscribe?' })).toBeNull();

  await screen.findByRole('heading', { name: 'Unsubscribe?' });
  expect(screen.getAllByTestId('modal')).toHaveLength(1);
});

test('a menu action waits for the dismissal only on iOS', async () => {
  const onShare = jest.fn();
  renderScreen(<FeedMenu onShare={onShare} />);

  await pressButton('Share');
  expect(onShare).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);

  await waitForModalCount(0);
  expect(onShare).toHaveBeenCalledTimes(1);
});

test("a sheet suspends the screen's commands until Escape closes it", async () => {
  const onRefresh = jest.fn();
  renderScreen(<FeedMenu onRefresh={onRefresh} />);
  await screen.findByRole('heading', { name: 'Feed' });

  pressKey('r');
  expect(onRefresh).not.toHaveBeenCalled();

  pressKey('Escape');
  pressKey('r');
  expect(onRefresh).toHaveBeenCalledTimes(1);
});

test("Android's back button closes a sheet", async () => {
  renderScreen(<FeedMenu />);

  fireEvent(await screen.findByTestId('modal'), 'requestClose');

  await waitForModalCount(0);
});

test('a toast shown from a sheet outlasts the sheet', async () => {
  renderScreen(<FeedMenu onShare={() => showToast({ message: 'Link copied' })} />);

  await pressButton('Share');
  await waitForModalCount(0);

  expect(screen.getByText('Link copied')).toBeOnTheScreen();
});

test('a clean form sheet closes without a question', async () => {
  renderScreen(<RenameSheet isDirty={false} />);

  await pressButton('Close');

  await waitForModalCount(0);
});

test('a dirty form sheet stays open when the user keeps editing', async () => {
  renderScreen(<RenameSheet isDirty />);

  await pressButton('Close');
  await pressButton('Keep editing');

  await waitForModalCount(1);
  expect(screen.getByRole('heading', { name: 'Rename' })).toBeOnTheScreen();
});

test('a dirty form sheet closes when the user discards', async () => {
  renderScreen(<RenameSheet isDirty />);

  await pressButton('Close');
  await pressButton('Discard');

  await waitForModalCount(0);
});
