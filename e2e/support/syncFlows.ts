import { expect, type Page } from '@playwright/test';
import { SERVICES, type ServiceId } from '@riffle/contract';
import type { DevBackend } from '../../dev/server';
import { addSyncedAccount } from './accountFlows';
import { buildArticles, getArticleRow } from './listFlows';
import { getFeedRow } from './sourceFlows';

/** Creates a user with one feed of five unread articles, titled "<feedTitle> 1" and so on. */
export function createUserWithFeed(backend: DevBackend, service: ServiceId, feedTitle: string) {
  const articles = buildArticles(feedTitle, 5);
  return backend.services.createUser(service, { feeds: [{ title: feedTitle, articles }] });
}

/** Signs in a new user from `createUserWithFeed`, and waits for the first sync. */
export async function addAccountWithFeed(
  page: Page,
  backend: DevBackend,
  service: ServiceId = 'freshrss',
  feedTitle = 'News',
) {
  const user = createUserWithFeed(backend, service, feedTitle);
  await addSyncedAccount(page, service, user.credentials);
  await expectUnreadCount(page, feedTitle, 5);
  await page.getByTestId('tab-accounts').click();
  await expect(getAccountCard(page, service)).toContainText('Synced');
  await page.getByTestId('tab-sources').click();
  return user;
}

export function getAccountCard(page: Page, service: ServiceId) {
  return page.getByTestId(/^account-card-/).filter({ hasText: SERVICES[service].name });
}

export async function expectUnreadCount(page: Page, feedTitle: string, count: number) {
  await expect(getFeedRow(page, feedTitle)).toHaveAccessibleName(new RegExp(`, ${count} unread`));
}

/** From Sources, opens the feed, runs a menu action on each article by title, and returns. */
export async function markArticles(
  page: Page,
  feedTitle: string,
  actionsByTitle: Record<string, 'Mark read' | 'Star'>,
) {
  await getFeedRow(page, feedTitle).click();
  for (const [title, action] of Object.entries(actionsByTitle)) {
    await getArticleRow(page, title).locator('..').getByRole('button', { name: 'Article actions' }).click();
    await page.getByRole('button', { name: action, exact: true }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getArticleRow(page, title)).toHaveAccessibleName(action === 'Star' ? /Starred/ : /\bRead\b/);
  }
  await page.getByTestId('button-back').click();
}
