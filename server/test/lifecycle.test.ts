import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../dev/server/database.ts';
import { openDatabase } from '../src/database/openDatabase.ts';
import { createImage, serveResponse } from './support/documents.ts';
import { startLoopbackServer } from './support/loopbackServer.ts';
import { startServerForTest, startTestServer } from './support/testServer.ts';

async function createDatabaseUrl() {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  return database.url;
}

test('instances that start together migrate an empty database once', async () => {
  const databaseUrl = await createDatabaseUrl();
  const [first] = await Promise.all([1, 2, 3].map(() => startServerForTest({ databaseUrl })));
  expect(await first!.server.query('SELECT FROM migrations')).toHaveLength(1);
});

test('the migrations create the schema that the entities describe', async () => {
  const dataSource = await openDatabase(await createDatabaseUrl());
  onTestFinished(() => dataSource.destroy());
  expect((await dataSource.driver.createSchemaBuilder().log()).upQueries).toEqual([]);
});

test('an unreachable PostgreSQL is reported in two lines, without the password', async () => {
  const { host, close } = await serveResponse('');
  await close();
  await expect(
    startTestServer({ databaseUrl: `postgresql://riffle:password@${host}/riffle` }),
  ).rejects.toMatchObject({
    message: `Cannot connect to PostgreSQL: connect ECONNREFUSED ${host}.\nCheck that it is running and that DATABASE_URL names it.`,
  });
});

test('the server recovers after PostgreSQL drops its connections', async () => {
  const { server, device } = await startServerForTest();
  await server.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'riffle'",
  );
  await expect
    .poll(async () => (await device.get('/health')).body, { timeout: 30_000 })
    .toEqual({ status: 'ok' });
});

test('closing completes a request in flight, including its database write', async () => {
  const { server, device } = await startServerForTest({ databaseUrl: await createDatabaseUrl() });
  let closing: Promise<void> | undefined;
  const site = await startLoopbackServer(async (_request, response) => {
    closing = server.close();
    response.end(await createImage(10, 10).png().toBuffer());
  });
  const { ids } = (await device.post('/media', { urls: [site.url] })).body;

  expect((await device.get(`/media/${ids[0]}`)).status).toBe(200);
  await closing;
  expect(await server.query('SELECT FROM thumbnails')).toHaveLength(1);
  await expect(device.get('/health')).rejects.toThrow('fetch failed');
});
