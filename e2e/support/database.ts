import type { Page } from '@playwright/test';

/** Quits the app and runs a statement on its database. */
export async function executeSql(page: Page, sql: string) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    (statement) =>
      new Promise<void>((resolve, reject) => {
        const worker = new Worker('/sqlite/worker.js', { type: 'module' });
        worker.postMessage({ sql: statement, parameters: [] });
        worker.onmessage = ({ data }) => {
          if (data.type === 'result') resolve();
          if (data.type === 'error') reject(new Error(data.message));
        };
      }),
    sql,
  );
}
