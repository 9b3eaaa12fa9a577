import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { setPremiumStatus } from './support/premium';
import { createAction, expectAccessibleInBothSchemes, getButton } from './support/readerFlows';

const ACTION_FILE = JSON.stringify([
  { name: 'Notes', template: 'notes://add?url={url_encoded}' },
  { name: 'Digest', kind: 'email', subject: '{title}', template: '{url}' },
  { name: 'Script', template: 'javascript://%0Aalert(1)' },
]);

function getActionRows(page: Page) {
  return page.getByTestId(/^action-row-/);
}

test.beforeEach(async ({ page }) => {
  await setPremiumStatus(page, 'premium');
  await page.goto('/actions');
});

test('actions are created, edited, reordered and deleted, and outlast a reload', async ({ page }) => {
  for (const name of ['One', 'Two', 'Three']) {
    await createAction(page, 'URL action', { Name: name, 'URL template': 'x://open?u={url}' });
  }

  await getButton(page, /^One/).click();
  await page.getByLabel('Name').fill('Renamed');
  await getButton(page, 'Save').click();
  await getButton(page, /^Two/).click();
  await getButton(page, 'Delete').click();
  await page.getByTestId('button-confirm').click();
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move Three up').click();
  await expectAccessibleInBothSchemes(page);
  await page.reload();

  await expect(getActionRows(page)).toContainText(['Three', 'Renamed']);
  await expect(getActionRows(page)).toHaveCount(2);
});

test('the editor rejects a missing "://" and an unknown token, and inserts tokens at the cursor', async ({
  page,
}) => {
  await getButton(page, 'New URL action').click();
  const form = page.getByTestId('action-form-screen');
  const template = page.getByLabel('URL template', { exact: true });
  await page.getByLabel('Name').fill('Notes');

  await template.fill('notes:add');
  await getButton(page, 'Save').click();
  await expect(form.getByText('The template must contain “://”.')).toBeVisible();
  await template.fill('notes://add?by={author}');
  await expect(form.getByText(/^\{author\} isn't a token/)).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await template.fill('notes://add?t=#');
  await template.press('ArrowLeft');
  await getButton(page, 'Insert {title} in URL template').click();
  await expect(page.getByTestId('action-preview')).toHaveText('notes://add?t=Tides%20%26%20currents#');
});

test('the directory adds an action once', async ({ page }) => {
  await getButton(page, /^Action directory/).click();

  await getButton(page, /^Things, Add,/).click();
  await getButton(page, /^Things, Added,/).click();
  await expectAccessibleInBothSchemes(page);
  await getButton(page, 'Back').click();

  await expect(getActionRows(page)).toHaveText([/things:\/\/\/add/]);
});

test('a link is previewed, and only its chosen, valid actions are imported', async ({ page, backend }) => {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await getButton(page, /^Import actions/).click();

  await page
    .getByLabel('Link to a file')
    .fill(backend.sites.setResponse('/actions.json', { headers, body: ACTION_FILE }));
  await getButton(page, 'Preview link').click();
  await expect(page.getByText(/That scheme isn't allowed/)).toBeVisible();
  await page.getByRole('checkbox', { name: /^Digest/ }).click();
  await expectAccessibleInBothSchemes(page);
  await getButton(page, 'Import 1 action').click();

  await expect(getActionRows(page)).toHaveText([/Notes/]);
});

test('a file of another kind is refused, and one saved as UTF-16 is imported', async ({ page }) => {
  const chooseFile = async (buffer: Buffer) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      getButton(page, 'Choose a file').click(),
    ]);
    await chooser.setFiles({ name: 'actions.json', mimeType: 'application/json', buffer });
  };
  await getButton(page, /^Import actions/).click();

  await chooseFile(Buffer.from('<opml/>'));
  await expect(
    page.getByTestId('action-import-screen').getByText(/That isn't a file of actions/),
  ).toBeVisible();
  await chooseFile(Buffer.from(`\ufeff${ACTION_FILE}`, 'utf16le'));
  await getButton(page, 'Import 2 actions').click();

  await expect(getActionRows(page)).toHaveText([/Notes/, /Digest/]);
});
