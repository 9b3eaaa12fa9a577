import { expect, test as base } from '@playwright/test';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { createScratchDatabase } from '../dev/server/database';
import { startSampleSites, type SampleSites } from '../dev/sites';
import packageJson from '../package.json';
import { subscribeByLink } from './support/accountFlows';
import { relaunchApp } from './support/fixtures';
import { getArticleRow } from './support/listFlows';
import { expectArticle, getArticleContent, getButton } from './support/readerFlows';
import { expectUnreadCount, getFeedRow } from './support/sourceFlows';

async function readServerUrl(output: Readable) {
  for await (const line of createInterface({ input: output })) {
    const url = /listening on (\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('The server exited before it started listening.');
}

/** Runs the command of `npm start` on `dist/web`, configured only by the variables that an operator sets. */
const test = base.extend<object, { sites: SampleSites; serverUrl: string }>({
  sites: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const sites = await startSampleSites();
      await provide(sites);
      await sites.close();
    },
    { scope: 'worker' },
  ],
  serverUrl: [
    async ({ sites }, provide) => {
      const database = await createScratchDatabase();
      const server = spawn(packageJson.scripts.start, {
        shell: true,
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
          NODE_ENV: 'production',
          PATH: process.env.PATH,
          PGPASSWORD: process.env.PGPASSWORD,
          PORT: '0',
          DATABASE_URL: database.url,
          RIFFLE_SECRET: randomBytes(32).toString('base64'),
          RIFFLE_HOST: '127.0.0.1',
          RIFFLE_PRIVATE_CONTENT_HOSTS: new URL(sites.url).host,
        },
      });
      const exit = once(server, 'exit');
      try {
        const url = await readServerUrl(server.stdout);
        server.stdout.resume();
        await provide(url);
      } finally {
        server.kill();
        await exit;
        await database.drop();
      }
    },
    { scope: 'worker' },
  ],
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),
});

test('the release goes from a fresh install to reading a Must Read article', async ({ page, sites }) => {
  const items = ['High water', 'Low water'].map((title, index) => ({
    id: title,
    title,
    publishedAt: Date.now() - index * 60_000,
    contentHtml: `<p>${title} is at noon.</p>`,
  }));
  await page.goto('/');
  await getButton(page, 'Start with a Local account').tap();
  await expect(page.getByText('No feeds yet')).toBeVisible();

  await subscribeByLink(page, sites.publishFeed('/tides.xml', { title: 'Tides', items }), { mustRead: true });
  await expectUnreadCount(getFeedRow(page, 'Tides'), 2);

  await page.getByTestId('tab-must-read').tap();
  await getArticleRow(page, 'High water').tap();
  await expect(getArticleContent(page).getByText('High water is at noon.')).toBeVisible();
  await expect(getButton(page, 'Mark unread')).toBeVisible();

  await relaunchApp(page);
  await expectArticle(page, 'High water');
  await getButton(page, 'Back').tap();
  await expectUnreadCount(page.getByTestId('tab-must-read'), 1);
  expect(await page.pageErrors()).toEqual([]);
});

test('the release has no way to fake a purchase', async ({ page }) => {
  await page.goto('/premium');

  await expect(page.getByText('Purchases are not available in this build.').first()).toBeVisible();
  expect(await page.evaluate(() => 'setPremiumStatus' in window)).toBe(false);
});
