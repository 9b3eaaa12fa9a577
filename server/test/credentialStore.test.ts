import type { DataSource } from 'typeorm';
import { beforeAll, expect, test } from 'vitest';
import { CredentialStore } from '../src/credentials/credentialStore.ts';
import { Credential, Device } from '../src/database/entities.ts';
import { openDatabase } from '../src/database/openDatabase.ts';
import { shareTestServer, TEST_SECRET } from './support/testServer.ts';

const UNKNOWN = { code: 'token_ref_unknown' };
const shared = shareTestServer();
let dataSource: DataSource;
beforeAll(async () => {
  dataSource = await openDatabase(shared.server.databaseUrl);
  return () => dataSource.destroy();
});

/** Each store stands for one instance: stores share only the database. */
function createStore(secret = TEST_SECRET) {
  return new CredentialStore(dataSource.getRepository(Credential), { secret, databaseUrl: '', port: 0 });
}

async function storeValue(value: object) {
  const deviceId = crypto.randomUUID();
  await dataSource.manager.insert(Device, { id: deviceId, tokenHash: deviceId, seenAt: new Date() });
  return {
    deviceId,
    kind: 'service' as const,
    tokenRef: await createStore().createCredential(deviceId, 'service', value),
  };
}

test('a value is unreadable under another secret', async () => {
  await expect(createStore('another secret').readCredential(await storeValue({}))).rejects.toMatchObject(
    UNKNOWN,
  );
});

test('a service credential cannot be read as SMTP settings', async () => {
  await expect(
    createStore().readCredential({ ...(await storeValue({})), kind: 'smtp' }),
  ).rejects.toMatchObject(UNKNOWN);
});

test('a malformed token reference is unknown', async () => {
  await expect(
    createStore().readCredential({ ...(await storeValue({})), tokenRef: 'a\0b' }),
  ).rejects.toMatchObject(UNKNOWN);
});

test('a row moved to another device is unreadable', async () => {
  const key = await storeValue({});
  const { deviceId } = await storeValue({});
  await dataSource.manager.update(Credential, key, { deviceId });
  await expect(createStore().readCredential({ ...key, deviceId })).rejects.toMatchObject(UNKNOWN);
});

test('each of several concurrent updates receives the result of the previous one', async () => {
  const key = await storeValue({ count: 0 });
  const incrementCount = () =>
    createStore().updateCredential<{ count: number }>(key, async ({ count }) => ({ count: count + 1 }));
  await Promise.all(Array.from({ length: 20 }, incrementCount));
  expect(await createStore().readCredential(key)).toEqual({ count: 20 });
});

test('a failed update keeps the stored value', async () => {
  const key = await storeValue({ token: 'old' });
  await expect(
    createStore().updateCredential(key, () => Promise.reject(new Error('refused'))),
  ).rejects.toThrow('refused');
  expect(await createStore().readCredential(key)).toEqual({ token: 'old' });
});
