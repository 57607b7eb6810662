import { askStore, type Billing, type Entitlement } from '@planner/core';
import { connectBilling } from '@/platform/billing';
import { saveDeviceSetting, useDevice } from './device';

/** Asks the store and caches its answer. Null when it gave none, and the cached entitlement stands. */
export async function checkEntitlement(question: keyof Billing = 'getEntitlement'): Promise<Entitlement | null> {
  const entitlement = await askStore(connectBilling(useDevice.getState().entitlement), question);
  if (!entitlement) return null;
  // The store's word counts for this run even when it can't be cached.
  await saveDeviceSetting('entitlement', entitlement).catch(() => useDevice.setState({ entitlement }));
  return entitlement;
}
