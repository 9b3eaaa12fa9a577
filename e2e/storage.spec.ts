import { expect, test } from './support/fixtures';
import { expectAccessibleInBothSchemes } from './support/readerFlows';

test('a second tab waits for the first, and takes over when it closes', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByTestId('tab-settings')).toBeVisible();

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Riffle is open in another tab')).toBeVisible();
  await expectAccessibleInBothSchemes(secondTab);

  await page.close();
  await expect(secondTab.getByTestId('tab-settings')).toBeVisible();
});
