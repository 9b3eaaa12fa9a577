import type { Page } from '@playwright/test';
import express from 'express';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { expect, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

async function installApp(page: Page, url: string) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

test('the app starts offline, on a route that was never visited', async ({ page, context }) => {
  await installApp(page, '/settings');
  await page.goto('about:blank');
  await context.setOffline(true);

  await page.goto('/settings/privacy');

  await expect(page.getByRole('heading', { name: 'On this device' })).toBeVisible();
});

test('API responses never come from the service worker', async ({ page }) => {
  await installApp(page, '/settings');

  const response = await page.goto('/health');

  expect(response?.fromServiceWorker()).toBe(false);
});

test.describe('a new release', () => {
  let server: Server;
  let siteUrl: string;
  const getExportDirectory = () => test.info().outputPath('export');
  const readChunk = (page: Page) => page.evaluate(async () => (await fetch('/chunk.js')).text());

  function publishRelease(name: string) {
    const directory = getExportDirectory();
    rmSync(directory, { recursive: true, force: true });
    mkdirSync(directory, { recursive: true });
    writeFileSync(path.join(directory, 'index.html'), `<head><title>${name}</title></head>`);
    writeFileSync(path.join(directory, 'chunk.js'), name);
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/addServiceWorker.ts', directory]);
  }

  /** Resolves with the new worker's state once its installation has ended. */
  function downloadRelease(page: Page) {
    return page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      await registration.update();
      const worker = registration.installing;
      if (worker) await new Promise((resolve) => worker.addEventListener('statechange', resolve));
      return registration.waiting ? 'installed' : 'discarded';
    });
  }

  test.beforeEach(async ({ page }) => {
    publishRelease('first');
    server = express().use(express.static(getExportDirectory())).listen(0, '127.0.0.1');
    await once(server, 'listening');
    siteUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
    await installApp(page, siteUrl);
    publishRelease('second');
  });

  test.afterEach(() => server.close().closeAllConnections());

  test('takes over at the next start, and not before', async ({ page }) => {
    await downloadRelease(page);
    expect(await readChunk(page)).toBe('first');

    await page.reload({ waitUntil: 'commit' });

    await expect(page).toHaveTitle('second');
    expect(await readChunk(page)).toBe('second');
  });

  test('is discarded if one of its files does not match', async ({ page }) => {
    writeFileSync(path.join(getExportDirectory(), 'chunk.js'), 'truncated');

    expect(await downloadRelease(page)).toBe('discarded');
    expect(await readChunk(page)).toBe('first');
  });
});
