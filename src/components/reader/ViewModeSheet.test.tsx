import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { setPremiumStatus } from '../../../test/ui/billing';
import { createDevice, renderWithLibrary } from '../../../test/ui/renderWithLibrary';
import { ViewModeSheet } from './ViewModeSheet';

function OpenSheet({ feedId }: { feedId: number }) {
  const [visible, setVisible] = useState(true);
  return <ViewModeSheet feedId={feedId} visible={visible} onClose={() => setVisible(false)} />;
}

test.each([
  { status: 'free', choice: /^Web/, viewMode: 'web', pathname: '/' },
  { status: 'premium', choice: /^Text/, viewMode: 'text', pathname: '/' },
  { status: 'free', choice: /^Text, Premium/, viewMode: 'article', pathname: '/premium' },
  { status: 'expired', choice: /^Text, Premium/, viewMode: 'article', pathname: '/premium' },
] as const)(
  'when $status, $choice leaves the feed in $viewMode mode',
  async ({ status, choice, ...expected }) => {
    setPremiumStatus(status);
    const device = await createDevice();
    (await device.addAccount()).service.addFeed('News');
    await device.sync();
    const view = renderWithLibrary(<OpenSheet feedId={(await device.findFeed('News')).id} />, device);

    fireEvent.press(await screen.findByRole('radio', { name: choice }));

    await waitFor(async () => {
      const { viewMode } = await device.findFeed('News');
      expect({ viewMode, pathname: view.getPathname() }).toEqual(expected);
    });
  },
);
