import { executeSql } from './support/database';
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

test('a library from a newer release is refused, with the cause', async ({ page }) => {
  await executeSql(page, 'pragma user_version = 999');

  await page.goto('/');

  await expect(page.getByTestId('startup-screen')).toContainText('version 999 is newer');
});

for (const path of ['/sqlite/worker.js', '/sqlite/sqlite3.wasm']) {
  test(`a failed download of ${path} is reported`, async ({ page, context }) => {
    await context.route(path, (route) => route.abort());

    await page.goto('/');

    await expect(page.getByText("Couldn't open your library")).toBeVisible();
  });
}
