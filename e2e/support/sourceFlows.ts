import { expect, type Locator, type Page } from '@playwright/test';
import { SERVICES, type ServiceId } from '@riffle/contract';
import type { DevBackend } from '../../dev/server';
import type { AccountSeed } from '../../dev/services/seed';
import { addSyncedAccount } from './accountFlows';

function getTreeRow(page: Page, kind: 'account' | 'folder' | 'feed', name: string) {
  return page
    .getByTestId(new RegExp(`^${kind}-row-`))
    .filter({ has: page.getByText(name, { exact: true }), visible: true });
}

/** Its label starts with "<title>, 12 unread". A feed has one row in each of its folders. */
export function getFeedRow(page: Page, title: string) {
  return getTreeRow(page, 'feed', title);
}

export function getFolderRow(page: Page, name: string) {
  return getTreeRow(page, 'folder', name);
}

export function getAccountRow(page: Page, name: string) {
  return getTreeRow(page, 'account', name);
}

export async function openRowMenu(page: Page, name: string) {
  await page
    .getByRole('button', { name: `Actions for ${name}`, exact: true })
    .first()
    .click();
  return page.getByTestId('source-menu');
}

/** Opens the menu of the account, folder or feed called `name`, and presses `action`. */
export async function runRowAction(page: Page, name: string, action: string | RegExp) {
  const menu = await openRowMenu(page, name);
  await menu.getByRole('button', { name: action }).click();
  await menu.waitFor({ state: 'hidden' });
}

export function expectUnreadCount(control: Locator, count: number) {
  return expect(control).toHaveAccessibleName(new RegExp(`, ${count.toLocaleString('en')} unread`));
}

/** Adds an account on a stand-in service that holds `seed`, and waits for its first sync. */
export async function addSeededAccount(
  page: Page,
  backend: DevBackend,
  service: ServiceId,
  seed: AccountSeed,
) {
  const user = backend.services.createUser(service, seed);
  await addSyncedAccount(page, service, user.credentials);
  await expect(getAccountRow(page, SERVICES[service].name)).toHaveAccessibleName(/Synced/);
  return user;
}

export async function refreshSources(page: Page) {
  await page.getByTestId('tab-sources').click();
  await page.getByTestId('button-refresh-sources').click();
}
