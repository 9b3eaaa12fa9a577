import type { Page } from '@playwright/test';
import type { SmtpSettings } from '@riffle/contract';
import { addSyncedAccount } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { setPremiumStatus } from './support/premium';
import {
  createAction,
  expectAccessibleInBothSchemes,
  getButton,
  getSampleImageUrl,
  shareWith,
  startReading,
} from './support/readerFlows';

const ARTICLE = { title: 'Tides & currents #2', url: 'https://tides.example/2?a=1&b=2' };

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function submitSmtpSettings(page: Page, settings: SmtpSettings) {
  await page.getByLabel('Your address').fill(settings.fromAddress);
  await page.getByLabel('SMTP server').fill(settings.host);
  await page.getByRole('radio', { name: 'None' }).click();
  await page.getByLabel('Port', { exact: true }).fill(String(settings.port));
  await page.getByLabel('User name').fill(settings.username);
  await page.getByLabel('Password').fill(settings.password);
  await getButton(page, 'Test and save').click();
}

test('the share sheet copies the URL and the image', async ({ page, backend }) => {
  await startReading(page, backend, [
    { ...ARTICLE, contentHtml: `<img src="${getSampleImageUrl(backend)}">` },
  ]);

  await getButton(page, 'Share').click();
  await expectAccessibleInBothSchemes(page);
  await getButton(page, 'Copy URL').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(ARTICLE.url);

  await shareWith(page, 'Copy image');
  await expect(page.getByTestId('toast')).toContainText('Image copied');
  expect(await page.evaluate(async () => (await navigator.clipboard.read())[0]?.types)).toEqual([
    'image/png',
  ]);
});

test('an article saved to a read-later account while offline arrives on reconnecting', async ({
  page,
  backend,
  context,
}) => {
  const readLaterUser = backend.services.createUser('wallabag', {});
  await addSyncedAccount(page, 'wallabag', readLaterUser.credentials);
  await startReading(page, backend, [ARTICLE]);
  await context.setOffline(true);

  await shareWith(page, 'Save to wallabag');
  await expect(page.getByTestId('toast')).toContainText("when you're back online");
  await context.setOffline(false);

  await expect.poll(() => readLaterUser.listArticles().map(({ url }) => url)).toEqual([ARTICLE.url]);
});

test('Settings → Email names each fault, and saves only a server that accepts the login', async ({
  page,
  backend,
}) => {
  await page.goto('/settings/email');
  const screen = page.getByTestId('email-settings-screen');

  await getButton(page, 'Test and save').click();
  await expect(screen.getByText('Enter the email address to send from.')).toBeVisible();
  await submitSmtpSettings(page, { ...backend.smtp.settings, password: 'wrong' });
  await expect(screen.getByText('The SMTP server refused the user name or password.')).toBeVisible();
  await expect(screen.getByText(/open in your mail app/)).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await submitSmtpSettings(page, backend.smtp.settings);
  await expect(screen.getByText(/are sent from reader@example.com/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    backend.smtp.settings.password,
  );

  await getButton(page, 'Remove server').click();
  await expect(page.getByTestId('button-confirm')).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await page.getByTestId('button-confirm').click();
  await expect(screen.getByText(/open in your mail app/)).toBeVisible();
});

test('an email is sent once, although its first answer is lost and the user retries', async ({
  page,
  backend,
}) => {
  await setPremiumStatus(page, 'premium');
  await page.goto('/settings/email');
  await submitSmtpSettings(page, backend.smtp.settings);
  await expect(page.getByTestId('toast')).toContainText('saved');
  await page.goto('/actions');
  await createAction(page, 'email template', { Name: 'Tip', Subject: 'Read: {title}', Body: 'See {url}' });
  await startReading(page, backend, [ARTICLE]);
  await page.route('**/mail/send', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await shareWith(page, 'Tip');
  await page.getByLabel('To', { exact: true }).fill('retry@example.com');
  await getButton(page, 'Send').click();
  await expect(
    page.getByTestId('compose-sheet').getByText("Couldn't confirm that it was sent"),
  ).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await getButton(page, 'Send').click();

  await expect(page.getByTestId('toast')).toContainText('Sent to retry@example.com');
  expect(
    backend.smtp.messages.filter(({ recipients }) => recipients.includes('retry@example.com')),
  ).toMatchObject([{ subject: `Read: ${ARTICLE.title}`, text: `See ${ARTICLE.url}` }]);
});
