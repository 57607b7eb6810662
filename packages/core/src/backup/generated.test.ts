import { expect, test } from 'vitest';
import * as core from '..';
import { generateHousehold, ROOM_FOR_SAVES } from '../../testing';
import { day, openFixture } from '../../testing/fixture';

test('a seed gives one household', () => {
  const small = (seed: number) => generateHousehold(seed, 'small', day('2026-03-10'));
  expect(small(1)).toEqual(small(1));
  expect(small(1).transactions).not.toEqual(small(2).transactions);
});

test.each(['2026-01-01', '2026-02-28', '2028-02-29', '2026-07-16'])(
  'the small household of %s fits the free tier and gives every screen content',
  async (today) => {
    const app = await openFixture({ today });
    await app.importText(JSON.stringify(generateHousehold(Date.parse(today) / 864e5, 'small', app.today)));
    expect(await app.read(core.currentUsage)).toEqual({ ...core.FREE_LIMITS, transactions: 100 });
    const { totals } = await app.read(core.cycleFigures);
    expect(Math.min(totals.planned, totals.spent, Math.abs(totals.carried))).toBeGreaterThan(0);
    expect((await app.read(core.upcomingGlance)).next).toHaveLength(5);
    for (const rows of Object.values(app.dump())) expect(rows).not.toEqual([]);
  },
);

test('the largest household is a valid file at the lifetime limits', { timeout: 120_000 }, async () => {
  const today = day('2026-03-10');
  const file = await core.readPlanFile(JSON.stringify(generateHousehold(7, 'limits', today)), today);
  expect(core.usageOf(file)).toEqual({ ...core.LIFETIME_LIMITS, transactions: 100_000 - ROOM_FOR_SAVES });
});
