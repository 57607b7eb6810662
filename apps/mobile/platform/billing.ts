import { LIFETIME_PRODUCT, type Billing, type Entitlement } from '@planner/core';

/** `test` grants the purchase on request, `owned` has it already, and `unavailable` fails every call. */
export function storeSetting(): string {
  return process.env.EXPO_PUBLIC_STORE ?? (__DEV__ ? 'test' : 'unavailable');
}

/** No app store is connected. This stand-in answers as the setting says, and keeps no receipts beyond `known`. */
export function connectBilling(known: Entitlement): Billing {
  const setting = storeSetting();
  const answer = async (lifetime: boolean): Promise<Entitlement> => {
    if (setting !== 'test' && setting !== 'owned') throw new Error('No store is connected');
    return {
      lifetime: lifetime || setting === 'owned',
      productId: LIFETIME_PRODUCT,
      verifiedAt: new Date().toISOString(),
    };
  };
  return {
    getEntitlement: () => answer(known.lifetime),
    restore: () => answer(known.lifetime),
    purchaseLifetime: () => answer(true),
  };
}
