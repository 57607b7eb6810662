import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { askStore, LIFETIME_PRODUCT, type Billing, type Entitlement } from '..';

const OWNED: Entitlement = { lifetime: true, productId: LIFETIME_PRODUCT, verifiedAt: '2026-03-10T12:00:00Z' };
const QUESTIONS = ['getEntitlement', 'purchaseLifetime', 'restore'] as const;

function store(answer: () => Promise<Entitlement>): Billing {
  return { getEntitlement: answer, purchaseLifetime: answer, restore: answer };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each(QUESTIONS)('%s gives the store’s answer, or null when it fails, and leaves no timer', async (question) => {
  const broken = store(() => {
    throw new Error('no billing module');
  });
  expect(
    await askStore(
      store(async () => OWNED),
      question,
    ),
  ).toEqual(OWNED);
  expect(
    await askStore(
      store(() => Promise.reject(new Error('offline'))),
      question,
    ),
  ).toBeNull();
  expect(await askStore(broken, question)).toBeNull();
  await vi.advanceTimersByTimeAsync(0);
  expect(vi.getTimerCount()).toBe(0);
});

test('a slow store is given up on, except for a purchase', async () => {
  const slow = store(() => new Promise((resolve) => setTimeout(resolve, 60_000, OWNED)));
  const answers = Promise.all(QUESTIONS.map((question) => askStore(slow, question)));
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await answers).toEqual([null, OWNED, null]);
});
