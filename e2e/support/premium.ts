import type { Page } from '@playwright/test';
import { createEntitlement, LOCAL_ENTITLEMENT_KEY } from '../../dev/app/localEntitlement';
import type { PremiumStatus } from '../../src/domain/premium';

declare global {
  interface Window {
    setPremiumStatus(status: PremiumStatus): Promise<void>;
  }
}

/** Sets the dev Billing's entitlement, before the first navigation or in the running app. It survives reloads. */
export async function setPremiumStatus(page: Page, status: PremiumStatus) {
  if (page.url() !== 'about:blank') {
    await page.evaluate((value) => window.setPremiumStatus(value), status);
    return;
  }
  await page.addInitScript(
    ({ key, json }) => {
      // Sandboxed frames and about:blank have no storage.
      if (window !== window.top || location.protocol === 'about:') return;
      if (localStorage.getItem(key) === null) localStorage.setItem(key, json);
    },
    { key: LOCAL_ENTITLEMENT_KEY, json: JSON.stringify(createEntitlement(status)) },
  );
}
