import { SERVICES, type ServiceId } from '@riffle/contract';

import { getAccount } from '@/db/accounts';
import { recordAccountFeedsSynced, updatePostingRates } from '@/db/feeds';
import { FailureError } from '@/domain/failures';
import { SECOND_MS } from '@/domain/time';

import type { BackendRun, SyncRun } from '../environment';
import { isPullDue } from '../schedule';
import { compareWithService } from './compare';
import { pullAllPages } from './pull';
import { sendQueue } from './sendQueue';

/** Sends the queue, then pulls if a pull is due. Returns whether it pulled. */
export async function syncBackendAccount(baseRun: SyncRun, serviceId: ServiceId): Promise<boolean> {
  const { db, account, request } = baseRun;
  const tokenRef = await baseRun.tokens.getToken(`account-${account.id}`);
  if (tokenRef === null) {
    throw new FailureError({
      code: 'token_ref_unknown',
      message: 'No token reference is stored for this backend.',
    });
  }
  const run: BackendRun = { ...baseRun, tokenRef, service: SERVICES[serviceId] };
  const { hasSent } = await sendQueue(run, request);

  const { lastFullCheckAt } = (await getAccount(db, account.id)) ?? account;
  const needsFullCheck = lastFullCheckAt === null && account.lastFailure === null;
  const hasReconnected = hasSent && account.status === 'offline';
  if (!needsFullCheck && !hasReconnected && !isPullDue(run, run.service.minPullIntervalSeconds * SECOND_MS))
    return false;
  await pullAllPages(run);
  await compareWithService(run);
  await recordAccountFeedsSynced(db, account.id, run.getTime());
  await updatePostingRates(db, account.id, run.getTime());
  return true;
}
