export const LIFETIME_PRODUCT = 'lifetime';

export interface Entitlement {
  lifetime: boolean;
  productId: string;
  verifiedAt: string | null;
}

export const NO_ENTITLEMENT: Entitlement = { lifetime: false, productId: LIFETIME_PRODUCT, verifiedAt: null };

/** An app store. Each call rejects when the store is offline or refuses. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchaseLifetime(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

const STORE_PATIENCE_MS = 8000;

/** The store's answer, or null when it is offline, slow or refusing, and the cached entitlement stands. */
export function askStore(billing: Billing, question: keyof Billing): Promise<Entitlement | null> {
  return new Promise((resolve) => {
    // A purchase waits on a person at the store's own sheet, so it is never cut short.
    const timer = question === 'purchaseLifetime' ? undefined : setTimeout(() => resolve(null), STORE_PATIENCE_MS);
    billing[question]()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
