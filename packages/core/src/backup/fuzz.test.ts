import { expect, test } from 'vitest';
import * as core from '..';
import { seededDice, type Dice } from '../../testing';
import { openFixture } from '../../testing/fixture';
import { exportWith, RELEASED_TODAY, releasedExport } from '../../testing/released';

/** Every place in the value, with what it holds. */
function placesIn(value: unknown, within = ''): [string, unknown][] {
  if (!value || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, held]) => [[within + key, held], ...placesIn(held, `${within}${key}.`)]);
}

const PLACES = placesIn(JSON.parse(releasedExport()));
const ODD_VALUES = [
  ...[undefined, null, true, false, [], {}, [null], 0, 1, -1, 0.5, 2 ** 31, 2 ** 52, 2 ** 53, 1e308],
  ...['', ' ', 'null', '\0', '\ud800', '"}', '1900-01-01', '2024-02-29', '9999-12-31', 'x'.repeat(5000)],
];

const lastKey = (place: string) => place.split('.').at(-1);

const MUTATIONS: Record<string, (dice: Dice) => string> = {
  'an odd value': (dice) => exportWith({ [dice.pick(PLACES)[0]]: dice.pick(ODD_VALUES) }),
  'values taken from fields of the same name'(dice) {
    const leaves = PLACES.filter(([, held]) => !held || typeof held !== 'object');
    const swaps = Array.from({ length: dice.between(1, 4) }, () => {
      const [place] = dice.pick(leaves);
      return [place, dice.pick(leaves.filter(([other]) => lastKey(other) === lastKey(place)))[1]];
    });
    return exportWith(Object.fromEntries(swaps));
  },
  'a day at either end of time'(dice) {
    const [place] = dice.pick(PLACES.filter(([, held]) => core.isDay(held)));
    return exportWith({ [place]: dice.pick([core.FIRST_DAY, core.LAST_DAY]) });
  },
  'damaged text'(dice) {
    const text = releasedExport();
    const at = dice.between(0, text.length);
    return (
      text.slice(0, at) + dice.pick(['', '9', '-', '"', ',', '}', '\\', 'é']) + text.slice(at + dice.between(0, 3))
    );
  },
};

const SCREENS = [core.accountsOverview, core.cycleReport, core.goalsOverview, core.upcomingGlance, core.itemsOverview];

test.each(Object.entries(MUTATIONS))(
  'a file with %s is a plan that works, or a named refusal that changes nothing',
  { timeout: 120_000 },
  async (_, mutate) => {
    const app = await openFixture({ today: RELEASED_TODAY });
    const dice = seededDice(1);
    const outcomes = new Set<string>();
    for (let round = 0; round < 120; round++) {
      const before = app.dump();
      const file = await core.readPlanFile(mutate(dice), app.today).catch((error: unknown) => {
        if (error instanceof core.Refusal) return error;
        throw error;
      });
      if (file instanceof core.Refusal) {
        outcomes.add('refused');
        expect(['notJson', 'wrongFormat', 'newerFile'].includes(file.problem) || file.detail.at).toBeTruthy();
        expect(app.dump()).toEqual(before);
        continue;
      }
      outcomes.add('accepted');
      await app.planner.restore(file);
      const stored = app.dump();
      for (const table of core.TABLES) expect(stored[table]).toHaveLength(core.recordsOf(file, table).length);
      expect(await app.memory.all('PRAGMA foreign_key_check', [])).toEqual([]);
      for (const screen of SCREENS) await app.planner.read<unknown>(screen);
      // What was let in must come out as a file that is let in again.
      await core.readPlanFile(await app.exportText(), app.today);
    }
    expect(outcomes).toContain('accepted');
  },
);
