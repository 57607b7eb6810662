import { daysFrom, plusDays, type Day, type DaySpan } from '../../src';

export interface Dice {
  /** Both ends are included. */
  between(least: number, most: number): number;
  chance(share: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** Early items come up far more often, as a household's main account and usual shops do. */
  favorite<Item>(items: readonly Item[]): Item;
  dayIn(span: DaySpan): Day;
  uuid(): string;
}

/** Mulberry32: the same seed gives the same throws on every machine. */
export function seededDice(seed: number): Dice {
  let state = seed | 0;
  const word = (): number => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return (mixed ^ (mixed >>> 14)) >>> 0;
  };
  const share = (): number => word() / 2 ** 32;
  const between: Dice['between'] = (least, most) => least + Math.floor(share() * (most - least + 1));
  const hex = (): string => word().toString(16).padStart(8, '0');
  return {
    between,
    chance: (likelihood) => share() < likelihood,
    pick: (items) => items[between(0, items.length - 1)]!,
    favorite: (items) => items[Math.floor(share() ** 3 * items.length)]!,
    dayIn: ({ start, end }) => plusDays(start, between(0, daysFrom(start, end))),
    uuid() {
      const [second, third] = [hex(), hex()];
      const variant = '89ab'[between(0, 3)]!;
      return [
        hex(),
        second.slice(4),
        `4${second.slice(1, 4)}`,
        variant + third.slice(1, 4),
        third.slice(4) + hex(),
      ].join('-');
    },
  };
}
