import type { Page } from '@playwright/test';
import packageJson from '../package.json';
import { COMMAND_IDS } from '../src/domain/commands';
import { expect, expectAccessible, test } from './support/fixtures';
import { setPremiumStatus } from './support/premium';
import { CUSTOM_PAGE_COLOR, expectPageColor, fillCustomTheme, PAGE_COLORS } from './support/settingsFlows';

const getButton = (page: Page, name: string) => page.getByRole('button', { name });

test.describe('appearance', () => {
  test('the default theme follows the system', async ({ page }) => {
    await page.goto('/settings');
    await expectPageColor(page, PAGE_COLORS.Light);

    await page.emulateMedia({ colorScheme: 'dark' });

    await expectPageColor(page, PAGE_COLORS.Dark);
  });

  test('each built-in theme applies and survives a reload', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.goto('/settings/theme');

    for (const [name, color] of Object.entries(PAGE_COLORS)) {
      await page.getByRole('radio', { name }).click();
      await expectPageColor(page, color);
      await page.reload();
      await expectPageColor(page, color);
    }
  });

  test('the font and text size apply to reading text', async ({ page }) => {
    await page.goto('/settings/text');

    await page.getByRole('radio', { name: 'Serif' }).click();
    await getButton(page, 'Larger text').click();

    const sample = page.getByText('Where the water runs');
    await expect(sample).toHaveCSS('font-family', 'Georgia, serif');
    await expect(sample).toHaveCSS('font-size', '18px');
  });
});

test.describe('custom theme editor', () => {
  test.beforeEach(async ({ page }) => {
    await setPremiumStatus(page, 'premium');
    await page.goto('/settings/theme');
    await getButton(page, 'Make your own').click();
  });

  test('previews a theme without applying it', async ({ page }) => {
    await fillCustomTheme(page);

    await expect(page.getByRole('main').getByTestId('reading-preview')).toHaveCSS(
      'background-color',
      CUSTOM_PAGE_COLOR,
    );
    await expectPageColor(page, PAGE_COLORS.Light);
  });

  for (const [label, value, message] of [
    ['Background colour', 'teal', 'Enter a hex colour'],
    ['Text colour', '#BBBBBB', 'hard to read on the background'],
    ['Accent colour', '#EEEEEE', 'too close to the background'],
  ] as const) {
    test(`refuses ${value} for ${label}`, async ({ page }) => {
      await page.getByLabel(label).fill(value);
      await getButton(page, 'Save').click();

      await expect(page.getByRole('main')).toContainText(message);
      await expect(page.getByLabel(label)).toBeFocused();
    });
  }

  test('asks before Cancel discards an edit', async ({ page }) => {
    await fillCustomTheme(page);

    await getButton(page, 'Cancel').click();
    await getButton(page, 'Discard').click();

    await expect(page.getByRole('radio', { name: 'Custom' })).not.toBeChecked();
  });

  test("keeps an edit when the browser's back button is declined", async ({ page }) => {
    await fillCustomTheme(page);

    await page.evaluate(() => history.back());
    await getButton(page, 'Keep editing').click();
    await getButton(page, 'Save').click();

    await expect(page.getByRole('radio', { name: 'Custom' })).toBeChecked();
    await expectPageColor(page, CUSTOM_PAGE_COLOR);
    await expect(page).toHaveURL('/settings/theme');
  });
});

test.describe('backend address', () => {
  const OTHER_BACKEND = 'https://riffle.example/base';

  async function saveAddress(page: Page, address: string) {
    await page.goto('/settings');
    await getButton(page, 'Riffle server').click();
    await page.getByRole('textbox', { name: 'Address' }).fill(address);
    await getButton(page, 'Save').click();
  }

  test('the connection check accepts the real backend', async ({ page }) => {
    await page.goto('/settings/backend');

    await getButton(page, 'Check connection').click();

    await expect(page.getByRole('main')).toContainText('This is a working Riffle server');
  });

  test('a working address is normalised, saved and can be reset', async ({ page, backend }) => {
    await page.route(`${OTHER_BACKEND}/health`, (route) => route.fulfill({ json: { status: 'ok' } }));
    await saveAddress(page, ' Riffle.example/base/ ');

    await getButton(page, `Riffle server, ${OTHER_BACKEND}`).click();
    await getButton(page, 'Use the default address').click();
    await getButton(page, 'Save').click();

    await expect(getButton(page, `Riffle server, ${backend.url}`)).toBeVisible();
  });

  test('a malformed address is refused', async ({ page }) => {
    await saveAddress(page, 'ftp://riffle.example');

    await expect(page.getByTestId('backend-screen')).toContainText('Enter a web address');
  });

  for (const [name, response, message] of [
    ['a dead host', null, "Couldn't reach this address"],
    ['another site', { body: '<h1>Welcome</h1>' }, "isn't a Riffle server"],
    ['a failing backend', { status: 500 }, 'answered with an error'],
  ] as const) {
    test(`${name} is refused with its cause`, async ({ page }) => {
      await page.route(`${OTHER_BACKEND}/health`, (route) =>
        response ? route.fulfill(response) : route.abort(),
      );

      await saveAddress(page, OTHER_BACKEND);

      await expect(page.getByTestId('backend-screen')).toContainText(message);
    });
  }
});

test.describe('sheets', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/settings');
    await getButton(page, 'Layout').press('Enter');
    await expect(page.getByRole('radio', { name: 'Full' })).toBeFocused();
  });

  test('arrows and Space choose an option, and focus returns', async ({ page }) => {
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Space');

    await expect(getButton(page, 'Layout, Compact')).toBeFocused();
  });

  test('Tab stays inside', async ({ page }) => {
    for (let count = 0; count < 6; count++) {
      await page.keyboard.press('Tab');
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    }
  });

  test("the screen's shortcuts are suspended, and Escape closes", async ({ page }) => {
    await page.keyboard.press('?');
    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL('/settings');
  });

  test('a tap on the scrim closes', async ({ page }) => {
    await page.touchscreen.tap(195, 120);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL('/settings');
  });

  test('a downward drag closes', async ({ page }) => {
    await page.getByRole('heading', { name: 'Layout' }).hover();
    await page.mouse.down();
    await page.mouse.move(195, 830, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('content and sheets keep a readable width on a wide screen', async ({ page }) => {
    await page.setViewportSize({ width: 1400, height: 900 });

    await expect(page.getByTestId('button-premium')).toHaveCSS('width', '680px');
    await expect(page.getByRole('radio', { name: 'Full' })).toHaveCSS('width', '518px');
  });
});

test.describe('keyboard', () => {
  test('"?" lists every command, and Escape goes back', async ({ page }) => {
    await page.goto('/settings');
    await getButton(page, 'Layout').press('?');
    await expect(page.getByRole('group')).toHaveCount(COMMAND_IDS.length);

    await page.keyboard.press('Escape');

    await expect(page).toHaveURL('/settings');
  });

  test('Space scrolls a screen of text', async ({ page }) => {
    await page.goto('/settings/keyboard');
    const firstRow = page.getByRole('group', { name: 'Next item: J' });
    await expect(firstRow).toBeInViewport();

    await page.keyboard.press('Space');

    await expect(firstRow).not.toBeInViewport();
  });

  test('no shortcut fires in a text field', async ({ page }) => {
    await page.goto('/settings/backend');
    const field = page.getByRole('textbox', { name: 'Address' });
    await field.clear();

    await field.pressSequentially('jk 1?/');

    await expect(field).toHaveValue('jk 1?/');
  });

  test("an inactive tab's controls are hidden", async ({ page }) => {
    await page.goto('/settings');

    await getButton(page, 'Layout').press('3');

    await expect(page).toHaveURL('/accounts');
    await expect(page.getByTestId('button-premium')).toBeHidden();
  });
});

test('About shows the version and links to the privacy policy', async ({ page }) => {
  await page.goto('/settings/about');
  await expect(page.getByText(packageJson.version)).toBeVisible();

  await getButton(page, 'Privacy policy').click();

  await expect(page.getByRole('heading', { name: 'What the Riffle server stores' })).toBeVisible();
});

test('an unknown link offers a way back to the tabs', async ({ page }) => {
  await page.goto('/no-such-screen');

  await getButton(page, 'Go to Sources').click();

  await expect(page.getByRole('tablist')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Settings and Premium pass axe in ${colorScheme} mode`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await setPremiumStatus(page, 'expired');
    const subpages = ['theme', 'custom-theme', 'text', 'backend', 'keyboard', 'about', 'privacy'];

    for (const path of ['/premium', '/settings', ...subpages.map((name) => `/settings/${name}`)]) {
      await page.goto(path);
      await expect(page.getByRole('main')).toBeVisible();
      await expectAccessible(page);
    }
  });
}
