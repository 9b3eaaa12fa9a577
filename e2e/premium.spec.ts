import { addLocalAccount } from './support/accountFlows';
import { expect, relaunchApp, test } from './support/fixtures';
import { setPremiumStatus } from './support/premium';
import { CUSTOM_PAGE_COLOR, expectPageColor, fillCustomTheme, PAGE_COLORS } from './support/settingsFlows';

test('a locked action opens Premium, and a purchase unlocks it', async ({ page }) => {
  await page.goto('/settings/theme');

  await page.getByRole('radio', { name: 'Custom, Premium' }).click();
  await page.getByRole('button', { name: 'Get Premium' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Custom', exact: true }).click();

  await expect(page.getByLabel('Background colour')).toBeEditable();
});

test('a purchase survives a reload', async ({ page }) => {
  await page.goto('/premium');
  await page.getByRole('button', { name: 'Get Premium' }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeFocused();

  await page.reload();

  await expect(page.getByRole('main')).toContainText('Premium is active');
});

test('with Premium, "+" opens Add Feed above the current tab', async ({ page }) => {
  await setPremiumStatus(page, 'premium');
  await addLocalAccount(page);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Add feed' }).click();

  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.getByTestId('settings-screen')).toBeVisible();
});

test('a link does not bypass a gate', async ({ page }) => {
  await page.goto('/settings/custom-theme');

  await expect(page.getByRole('button', { name: 'See Premium' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test.describe('after expiry', () => {
  test.beforeEach(async ({ page }) => {
    await setPremiumStatus(page, 'premium');
    await page.goto('/settings/theme');
    await page.getByRole('radio', { name: 'Custom' }).click();
    await fillCustomTheme(page);
    await page.getByRole('button', { name: 'Save' }).click();
    await expectPageColor(page, CUSTOM_PAGE_COLOR);
    await setPremiumStatus(page, 'expired');
  });

  test('the theme reverts until Premium is renewed', async ({ page }) => {
    await expectPageColor(page, PAGE_COLORS.Light);

    await page.getByRole('radio', { name: 'Custom' }).click();
    await page.getByRole('button', { name: 'Renew Premium' }).click();

    await expectPageColor(page, CUSTOM_PAGE_COLOR);
  });

  test('the theme stays reverted after a relaunch', async ({ page }) => {
    await relaunchApp(page);

    await expectPageColor(page, PAGE_COLORS.Light);
  });

  test('the theme editor shows the saved theme, read-only', async ({ page }) => {
    await page.getByRole('button', { name: 'Edit custom theme' }).click();
    await expect(page.getByLabel('Background colour')).toHaveValue('#002B36');
    await expect(page.getByLabel('Background colour')).not.toBeEditable();

    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByTestId('premium-screen')).toBeVisible();
  });
});
