import sql from 'sql-template-tag';
import type { Scope } from '../db/scope';

export const LIMITED = ['accounts', 'transactions', 'goals', 'recurring'] as const;
export type Limited = (typeof LIMITED)[number];
export type Usage = Record<Limited, number>;

export const FREE_LIMITS: Usage = { accounts: 3, transactions: 150, goals: 2, recurring: 5 };
export const LIFETIME_LIMITS: Usage = { accounts: 200, transactions: 100_000, goals: 100, recurring: 500 };

export function limitsFor(lifetime: boolean): Usage {
  return lifetime ? LIFETIME_LIMITS : FREE_LIMITS;
}

export function exceededLimit(usage: Usage, limits: Usage): Limited | undefined {
  return LIMITED.find((kind) => usage[kind] > limits[kind]);
}

export function hasRoomFor(kind: Limited, usage: Usage, limits: Usage): boolean {
  return usage[kind] < limits[kind] && !exceededLimit(usage, limits);
}

/** For an import, which adds its rows without the triggers that keep this count. */
export function countEntriesAnew({ db }: Scope): Promise<void> {
  return db.exec(`UPDATE counts SET activeEntries = (SELECT count(*) FROM transactions WHERE status = 'active')`);
}

export async function currentUsage({ db }: Scope): Promise<Usage> {
  const [usage] = await db.all<Usage>(sql`SELECT
    (SELECT count(*) FROM accounts WHERE deletedAt IS NULL) AS accounts,
    (SELECT activeEntries FROM counts) AS transactions,
    (SELECT count(*) FROM goals WHERE deletedAt IS NULL) AS goals,
    (SELECT count(*) FROM recurring WHERE deletedAt IS NULL) AS recurring`);
  return usage as Usage;
}
