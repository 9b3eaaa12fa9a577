import type { UseMutationResult } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { listAccounts, requestFullCheck } from '@/db/accounts';
import { listChanges, retryChanges } from '@/db/pendingChanges';
import type { Account } from '@/domain/accounts';
import type { PendingChange } from '@/domain/changes';
import { buildDiagnostics } from '@/domain/diagnostics';
import { i18n } from '@/locales';
import { getAccountName } from '@/locales/accountName';
import { describeFailure } from '@/locales/describeError';
import { copyText } from '@/services/clipboard';
import { showErrorToast } from '@/services/errorToast';
import { showToast, type ToastOptions } from '@/stores/toastStore';
import { useAccounts } from './useAccounts';
import { useLibraryMutation } from './useLibraryMutation';
import { useQueueEntries } from './useQueue';
import { useRuntime, type Runtime } from './useRuntime';

/** Returns the number of `changes` that are still pending after the attempt. */
async function resendChanges({ db, engine }: Runtime, changes: readonly PendingChange[]): Promise<number> {
  const changeIds = new Set(changes.map((change) => change.id));
  const accountIds = new Set(changes.map((change) => change.accountId));
  await retryChanges(db, [...changeIds]);
  await Promise.all([...accountIds].map((accountId) => engine.syncAccount(accountId, 'automatic')));
  return (await listChanges(db)).filter((change) => changeIds.has(change.id)).length;
}

export function useRetryChanges(): UseMutationResult<number, Error, readonly PendingChange[]> {
  return useLibraryMutation({
    topics: ['queue', 'accounts'],
    write: resendChanges,
    onSuccess: (count) =>
      showToast(
        count === 0
          ? { message: i18n.t('queue:issues.retrySent') }
          : { message: i18n.t('queue:issues.retryUnsent', { count }), tone: 'error' },
      ),
  });
}

/** Runs a full check of every synced account, and returns those accounts as it left them. */
async function recheckAccounts({ db, engine }: Runtime): Promise<Account[]> {
  const listSyncedAccounts = async (): Promise<Account[]> =>
    (await listAccounts(db)).filter((account) => account.service !== 'local');
  await Promise.all(
    (await listSyncedAccounts()).map(async ({ id }) => {
      await requestFullCheck(db, id);
      await engine.syncAccount(id, 'manual');
    }),
  );
  return listSyncedAccounts();
}

function describeRecheck(accounts: readonly Account[]): ToastOptions {
  const failedAccount = accounts.find((account) => account.lastFailure);
  if (!failedAccount?.lastFailure) return { message: i18n.t('queue:reset.recheckDone') };
  const values = {
    account: getAccountName(failedAccount, accounts),
    cause: describeFailure(failedAccount.lastFailure),
  };
  return { message: i18n.t('queue:reset.recheckFailed', values), tone: 'error' };
}

export function useRecheckAccounts(): UseMutationResult<Account[], Error, void> {
  return useLibraryMutation({
    topics: ['accounts'],
    write: recheckAccounts,
    onSuccess: (accounts) => showToast(describeRecheck(accounts)),
  });
}

/** Uses loaded data, because browsers accept a clipboard write only within the press. */
export function useCopyDiagnostics(): () => void {
  const { isOnline, getTime } = useRuntime();
  const accounts = useAccounts() ?? [];
  const entries = useQueueEntries() ?? [];
  return () => {
    const device = { appVersion: Constants.expoConfig?.version, platform: Platform.OS, isOnline: isOnline() };
    copyText(buildDiagnostics({ ...device, now: getTime(), accounts, entries })).then(
      () => showToast({ message: i18n.t('queue:issues.diagnosticsCopied') }),
      showErrorToast,
    );
  };
}
