import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import path from 'node:path';
import { startDevBackend, type DevBackend } from '../../dev/server';

export { expect };

/** Each worker has its own backend, database and stand-ins, and each test a fresh install of the dev build. */
export const test = base.extend<{ failOnUncaughtErrors: void }, { backend: DevBackend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const backend = await startDevBackend({ webRoot: path.resolve('dist/web-dev') });
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, provide) => provide(backend.url),
  failOnUncaughtErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

/** Ends the app and starts it from its icon: storage stays, and the URL does not. */
export async function relaunchApp(page: Page) {
  await page.goto('about:blank');
  await page.goto('/');
}

async function findSeriousViolations(page: Page) {
  // Article frames run no script, so axe cannot enter them.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Polls, because contrast is wrong while a sheet or toast fades in. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => findSeriousViolations(page)).toEqual([]);
}
