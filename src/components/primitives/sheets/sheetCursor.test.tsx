import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { pressKey, renderScreen } from '../../../../test/ui/render';
import { ConfirmSheet } from '../ConfirmSheet';
import { MenuSheet } from '../MenuSheet';

const VIEW_HEIGHT = 100;

function getTreeIndex(view: unknown) {
  return screen.UNSAFE_getAllByType(View).findIndex((element) => element.instance === view);
}

// React Native's mock of `View` lacks the DOM node methods.
Object.assign(View.prototype, {
  contains: () => true,
  compareDocumentPosition(other: unknown) {
    return getTreeIndex(other) > getTreeIndex(this) ? 4 : 2;
  },
  getBoundingClientRect() {
    return { top: getTreeIndex(this) * VIEW_HEIGHT };
  },
});

function ArticleMenu({ onShare }: { onShare(): void }) {
  const [isVisible, setIsVisible] = useState(true);
  const actions = [
    { label: 'Star', onPress: () => {} },
    { label: 'Move', onPress: () => {}, disabled: true },
    { label: 'Share', onPress: onShare },
  ];
  return (
    <MenuSheet visible={isVisible} title="Article" onClose={() => setIsVisible(false)} actions={actions} />
  );
}

async function renderMenu() {
  const onShare = jest.fn();
  renderScreen(<ArticleMenu onShare={onShare} />);
  await screen.findByRole('heading', { name: 'Article' });
  return { onShare };
}

function pressKeys(...keys: string[]) {
  for (const key of keys) pressKey(key);
}

function expectCursorOn(name: string) {
  expect(screen.getByRole('button', { name })).toHaveStyle({ outlineWidth: 2 });
}

test("the first arrow key shows the cursor on a menu's first action", async () => {
  await renderMenu();

  pressKeys('ArrowDown');

  expectCursorOn('Star');
});

test('the cursor skips a disabled action, and Enter runs the one that it is on', async () => {
  const { onShare } = await renderMenu();

  pressKeys('ArrowDown', 'ArrowDown', 'Enter');

  await waitFor(() => expect(onShare).toHaveBeenCalledTimes(1));
});

test('the cursor wraps from the close button to the last action, and scrolls to it', async () => {
  await renderMenu();

  pressKeys('ArrowDown', 'ArrowUp', 'ArrowUp');

  expectCursorOn('Share');
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  expect(scrollTo.mock.lastCall[0].y).toBeGreaterThan(0);
});

test('pressing Enter twice cancels a confirmation', async () => {
  const onClose = jest.fn();
  renderScreen(
    <ConfirmSheet visible title="Reset?" confirmLabel="Reset" onClose={onClose} onConfirm={() => {}} />,
  );
  await screen.findByRole('heading', { name: 'Reset?' });

  pressKeys('Enter', 'Enter');

  expectCursorOn('Cancel');
  expect(onClose).toHaveBeenCalledTimes(1);
});
