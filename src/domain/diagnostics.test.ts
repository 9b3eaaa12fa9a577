import { expect, test } from 'vitest';
import type { Account } from './accounts';
import { buildDiagnostics } from './diagnostics';
import type { QueueEntry } from './queueSummary';

const lastFailure = { code: 'rejected', message: 'https://secret.example refused secret-user' } as const;
const account: Account = {
  id: 1,
  service: 'freshrss',
  serverUrl: 'https://secret.example',
  username: 'secret-user',
  userId: 'secret-id',
  status: 'ok',
  lastFailure,
  lastSyncAt: 0,
  pausedUntil: null,
  cursor: 'secret-cursor',
  treeDigest: 'secret-digest',
  lastFullCheckAt: null,
};
const entry: QueueEntry = {
  id: 7,
  accountId: 1,
  content: { kind: 'saveArticle', url: 'https://secret.example/?key=secret', title: 'secret' },
  createdAt: 0,
  attempts: 1,
  nextAttemptAt: null,
  lastFailure,
  isRejected: true,
  itemCount: 1,
  revertCount: 1,
  subject: 'secret',
};
const diagnostics = buildDiagnostics({
  appVersion: '1.0.0',
  platform: 'ios',
  isOnline: true,
  now: 0,
  accounts: [account],
  entries: [entry],
});

test('holds no text from accounts, changes or failures', () => {
  expect(diagnostics).not.toContain('secret');
});

test('lists each failed change with its kind, attempts and failure code', () => {
  expect(JSON.parse(diagnostics).accounts).toMatchObject([
    {
      service: 'freshrss',
      failedChanges: [{ kind: 'saveArticle', attempts: 1, lastFailure: { code: 'rejected' } }],
    },
  ]);
});
