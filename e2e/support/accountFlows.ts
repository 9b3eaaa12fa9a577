import { expect, type Page } from '@playwright/test';
import { SERVICES, type Credentials, type ServiceId } from '@riffle/contract';

async function expectSourcesTab(page: Page) {
  await expect(page.getByRole('tab', { name: /^Sources/, selected: true })).toBeVisible();
}

export async function addLocalAccount(page: Page) {
  await page.goto('/account/add');
  await page.getByTestId('service-local').click();
  await expect(page.getByTestId('service-picker-screen')).not.toBeAttached();
  await expectSourcesTab(page);
}

/** Fills in and submits the sign-in form that is open. */
export async function submitCredentials(page: Page, service: ServiceId, credentials: Credentials) {
  for (const field of SERVICES[service].credentialFields) {
    const value = credentials[field];
    if (value !== undefined) await page.getByTestId(`field-${field}`).fill(value);
  }
  await page.getByTestId('button-sign-in').click();
}

/** Returns once the account is stored; its first sync may still be running. */
export async function addSyncedAccount(page: Page, service: ServiceId, credentials: Credentials) {
  await page.goto(`/account/sign-in?service=${service}`);
  await submitCredentials(page, service, credentials);
  await expect(page.getByTestId('sign-in-screen')).toBeHidden();
  await expectSourcesTab(page);
}

export async function openSubscribeLink(page: Page, url: string) {
  await page.goto(`/subscribe?url=${encodeURIComponent(url)}`);
}

async function chooseFolder(page: Page, name: string) {
  const existingFolder = page.getByRole('radio').filter({ has: page.getByText(name, { exact: true }) });
  if ((await existingFolder.count()) > 0) return existingFolder.click();
  await page.getByRole('radio', { name: 'New folder' }).click();
  await page.getByLabel('Folder name').fill(name);
}

interface SubscribeOptions {
  /** Created if it does not exist. */
  folder?: string;
  /** The name of the target account, where there are several. */
  account?: string;
  mustRead?: boolean;
}

/** Returns once the subscription is stored; its first fetch may still be running. */
export async function subscribeByLink(
  page: Page,
  url: string,
  { folder, account, mustRead }: SubscribeOptions = {},
) {
  await openSubscribeLink(page, url);
  if (account) await page.getByRole('radio', { name: account, exact: true }).click();
  await expect(page.getByTestId('button-subscribe')).toBeVisible();
  if (folder) await chooseFolder(page, folder);
  if (mustRead) await page.getByTestId('switch-must-read').click();
  await page.getByTestId('button-subscribe').click();
  await expect(page.getByTestId('add-feed-sheet')).toBeHidden();
}
