import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '@/components/primitives/Button';
import { createDevice, renderWithLibrary } from '../../test/ui/renderWithLibrary';
import { useMarkArticles } from './useMarkArticles';
import { useUnreadCounts } from './useUnreadCounts';

function MarkFirstArticleButton() {
  const markArticles = useMarkArticles();
  const label = `${useUnreadCounts()?.bySmartView.all} unread`;
  return <Button label={label} onPress={() => markArticles({ articleIds: [1], kind: 'read' })} />;
}

test('a write refreshes the queries that depend on its topics', async () => {
  const device = await createDevice();
  const { service } = await device.addAccount();
  service.addArticles(service.addFeed('News'), 2);
  await device.sync();
  renderWithLibrary(<MarkFirstArticleButton />, device);

  fireEvent.press(await screen.findByText('2 unread'));

  expect(await screen.findByText('1 unread')).toBeTruthy();
});
