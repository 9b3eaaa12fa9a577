import { expect, test } from './support/fixtures';

test('check 10: system reduced motion turns Reduce motion on and locks it', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/settings');
  const reduceMotion = page.getByRole('switch', { name: 'Reduce motion' });
  await expect(reduceMotion).toBeDisabled();

  await reduceMotion.click({ force: true });

  await expect(reduceMotion).toBeChecked();
});
