import type { AccountRecord, CategoryRecord, Day, DaySpan, Partner } from '../../src';
import type { CategorySketch } from './catalog';
import type { Dice } from './dice';

export interface SketchedCategory extends CategorySketch {
  record: CategoryRecord;
}

/** What each part of a generated household is drawn against. */
export interface Setting {
  dice: Dice;
  /** From the household's first day to today. */
  life: DaySpan;
  accounts: AccountRecord[];
  spending: SketchedCategory[];
  earning: SketchedCategory[];
}

export const PARTNER_MIX: Partner[] = ['a', 'b', 'joint'];

export function noonOf(day: Day): string {
  return `${day}T12:00:00.000Z`;
}

export function near(dice: Dice, usual: number): number {
  return dice.between(Math.ceil(usual / 2), Math.ceil(usual * 1.5));
}
