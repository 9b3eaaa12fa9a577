import { expect, expectAccessible, test } from './support/fixtures';
import { setPremiumStatus } from './support/premium';

test('the chosen icon becomes the tab icon, and stays after a reload', async ({ page }) => {
  const tabIcon = page.locator('link[rel~="icon"]');
  await setPremiumStatus(page, 'premium');
  await page.goto('/settings/app-icon');

  await page.getByRole('radio', { name: 'Midnight' }).click();

  await expect(tabIcon).toHaveAttribute('href', /midnight/);
  await expectAccessible(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();

  await expect(page.getByRole('radio', { name: 'Midnight' })).toBeChecked();
  await expect(tabIcon).toHaveAttribute('href', /midnight/);
  await expectAccessible(page);
});
