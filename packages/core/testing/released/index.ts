// Files as each release wrote them. They are never changed: a new version adds its own.
import { readFileSync } from 'node:fs';
import type { PlanFile } from '../../src';

/** The day on which the version 1 files were written. */
export const RELEASED_TODAY = '2026-03-10';

export function releasedDatabase(): Uint8Array {
  return readFileSync(new URL('./version-1.db', import.meta.url));
}

/** A small export that uses every table and every optional field. */
export function releasedExport(): string {
  return readFileSync(new URL('./version-1.json', import.meta.url), 'utf8');
}

/** That export with a value set at each place, such as `transactions[2].amount`. Undefined takes the key out. */
export function exportWith(changes: Record<string, unknown>): string {
  const file: PlanFile = JSON.parse(releasedExport());
  for (const [place, value] of Object.entries(changes)) {
    const steps = place.match(/[^.[\]]+/g)!;
    const last = steps.pop()!;
    const holder = steps.reduce((within, step) => Reflect.get(within, step), file as object);
    Reflect.set(holder, last, value);
  }
  return JSON.stringify(file);
}
