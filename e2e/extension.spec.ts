import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { chromium, expect, test, type BrowserContext, type CDPSession } from '@playwright/test';
import { startSampleSites, type SampleSites } from '../dev/sites/index.ts';
import { findChromium } from './support/chromium.ts';

let extensionDirectory: string;
let extensionId: string;
let sites: SampleSites;
let context: BrowserContext;
let browserSession: CDPSession;

test.beforeAll(async () => {
  extensionDirectory = mkdtempSync(join(tmpdir(), 'riffle-extension-'));
  execFileSync('npm', ['run', '-s', 'build:extension', '--', extensionDirectory]);
  sites = await startSampleSites();
});

test.afterAll(async () => {
  await sites.close();
  rmSync(extensionDirectory, { recursive: true });
});

test.beforeEach(async () => {
  context = await chromium.launchPersistentContext('', {
    executablePath: findChromium(),
    ignoreDefaultArgs: ['--disable-extensions'],
    // Enables the DevTools commands that load an extension and press its toolbar button.
    args: ['--enable-unsafe-extension-debugging'],
  });
  browserSession = await context.browser()!.newBrowserCDPSession();
  ({ id: extensionId } = await browserSession.send('Extensions.loadUnpacked', { path: extensionDirectory }));
});

test.afterEach(() => context.close());

/** Playwright cannot drive a toolbar popup, so this grants `activeTab` and loads the popup in a background tab. */
async function openPopup(pageUrl: string) {
  const popup = await context.newPage();
  const page = await context.newPage();
  await page.goto(pageUrl);
  const { targetInfos } = await browserSession.send('Target.getTargets', { filter: [{ type: 'tab' }] });
  const { targetId } = targetInfos.find(({ url }) => url === pageUrl)!;
  await browserSession.send('Extensions.triggerAction', { id: extensionId, targetId });
  await popup.goto(`chrome-extension://${extensionId}/popup.html`);
  return { popup, page };
}

async function saveBrowserAddress(address: string) {
  const options = await context.newPage();
  await options.goto(`chrome-extension://${extensionId}/options.html`);
  await options.getByLabel('Riffle in the browser').check();
  await options.getByLabel('Address of your Riffle').fill(address);
  await options.getByRole('button', { name: 'Save' }).click();
  return options;
}

function getAppLink(url: string) {
  return `riffle://subscribe?url=${encodeURIComponent(url)}`;
}

test('lists each feed of the page', async () => {
  const { popup } = await openPopup(`${sites.url}/harbour-dispatch/`);

  await expect(popup.getByRole('link').locator('strong')).toHaveText([
    'Harbour Dispatch',
    'Harbour Dispatch: Highlights',
  ]);
});

test('opens the app link of the chosen feed', async () => {
  const { popup, page } = await openPopup(`${sites.url}/harbour-dispatch/`);
  const pageSession = await context.newCDPSession(page);
  await pageSession.send('Page.enable');
  const navigatedUrls: string[] = [];
  pageSession.on('Page.frameStartedNavigating', ({ url }) => navigatedUrls.push(url));

  await popup.getByRole('link', { name: 'Highlights' }).dispatchEvent('click');

  await expect
    .poll(() => navigatedUrls)
    .toContain(getAppLink(`${sites.url}/harbour-dispatch/highlights.xml`));
});

test('offers to search the site when the page lists no feed', async () => {
  const { popup } = await openPopup(`${sites.url}/no-feed/`);

  await expect(popup.getByRole('status')).toContainText('This page lists no feed');
  await expect(popup.getByRole('link')).toHaveAttribute('href', getAppLink(`${sites.url}/no-feed/`));
});

test('shows markup in a feed title as text and ignores a script address', async () => {
  const pageUrl = sites.setResponse('/markup', {
    headers: { 'Content-Type': 'text/html' },
    body: `<link rel="alternate" type="application/rss+xml" href="javascript:void 0" title="Script">
      <link rel="alternate" type="application/rss+xml" href="/feed" title="<b>Bold</b>">`,
  });

  const { popup } = await openPopup(pageUrl);

  await expect(popup.getByRole('link').locator('strong')).toHaveText(['<b>Bold</b>']);
});

test('opens a browser Riffle once its address is saved', async () => {
  const subscribeUrl = sites.setResponse('/subscribe', {
    headers: { 'Content-Type': 'text/html' },
    body: 'Add Feed',
  });
  const options = await saveBrowserAddress(` ${sites.url}/ `);
  await expect(options.getByRole('status')).toHaveText('Saved');
  const { popup } = await openPopup(`${sites.url}/stack-trace/`);

  await popup.getByRole('link', { name: 'Stack Trace Daily' }).dispatchEvent('click');

  const expectedUrl = `${subscribeUrl}?url=${encodeURIComponent(`${sites.url}/stack-trace/atom.xml`)}`;
  await expect.poll(() => context.pages().map((page) => page.url())).toContain(expectedUrl);
});

test('rejects an invalid browser address beside its field', async () => {
  const options = await saveBrowserAddress('not an address');

  await expect(options.getByLabel('Address of your Riffle')).toHaveAccessibleDescription(
    /Enter a web address/,
  );
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`has no accessibility violations in ${colorScheme} mode`, async () => {
    const { popup } = await openPopup(`${sites.url}/harbour-dispatch/`);
    await popup.emulateMedia({ colorScheme });
    await expect(popup.getByRole('link')).toHaveCount(2);

    const { violations } = await new AxeBuilder({ page: popup }).analyze();

    expect(violations).toEqual([]);
  });
}
