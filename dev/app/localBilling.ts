import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Entitlement, PremiumStatus } from '@/domain/premium';
import type { Billing } from '@/services/billing';
import { refreshEntitlement } from '@/services/entitlement';
import { createEntitlement, LOCAL_ENTITLEMENT_KEY } from './localEntitlement';

async function readEntitlement(): Promise<Entitlement> {
  const json = await AsyncStorage.getItem(LOCAL_ENTITLEMENT_KEY);
  return json === null ? createEntitlement('free') : (JSON.parse(json) as Entitlement);
}

async function writeEntitlement(status: PremiumStatus): Promise<Entitlement> {
  const entitlement = createEntitlement(status);
  await AsyncStorage.setItem(LOCAL_ENTITLEMENT_KEY, JSON.stringify(entitlement));
  return entitlement;
}

/** Stands in for the app stores. Every purchase succeeds. */
export const localBilling: Billing = {
  purchase: () => writeEntitlement('premium'),
  restore: readEntitlement,
  getEntitlement: readEntitlement,
};

export async function setPremiumStatus(status: PremiumStatus): Promise<void> {
  await writeEntitlement(status);
  await refreshEntitlement();
}
