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
export async function askStore(billing: Billing, question: keyof Billing): Promise<Entitlement | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const givenUp = new Promise<null>((resolve) => {
    // A purchase waits on a person at the store's own sheet, so it is never cut short.
    if (question !== 'purchaseLifetime') timer = setTimeout(() => resolve(null), STORE_PATIENCE_MS);
  });
  try {
    return await Promise.race([billing[question](), givenUp]);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
