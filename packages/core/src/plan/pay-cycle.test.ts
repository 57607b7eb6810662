import { describe, expect, test } from 'vitest';
import * as core from '..';
import { day, openHome } from '../../testing/fixture';

const rule = (cycleType: core.CycleRule['cycleType'], anchor: string) => ({ cycleType, anchorDate: day(anchor) });
const label = ({ start, end, short }: core.Cycle) => `${start.slice(5)} ${end.slice(5)}${short ? ' short' : ''}`;

test.each([
  ['monthly', '2026-01-31', '2026-02-01', ['01-31 02-27', '02-28 03-30', '03-31 04-29']],
  ['monthly', '2026-01-31', '2028-02-01', ['01-31 02-28', '02-29 03-30', '03-31 04-29']],
  ['semimonthly', '2026-01-09', '2026-02-15', ['02-01 02-15', '02-16 02-28', '03-01 03-15']],
  ['weekly', '2026-01-02', '2025-12-20', ['12-19 12-25', '12-26 01-01', '01-02 01-08']],
  ['biweekly', '2026-01-02', '2026-01-15', ['01-02 01-15', '01-16 01-29', '01-30 02-12']],
] as const)('%s cycles anchored on %s, from %s', (type, anchor, from, cycles) => {
  expect(core.cycleRun(rule(type, anchor), day(from), 3).map(label)).toEqual(cycles);
});

test.each([
  ['2026-02-28', { timing: 'future', dayNumber: 0, daysLeft: 31 }],
  ['2026-03-01', { timing: 'current', dayNumber: 1, daysLeft: 31 }],
  ['2026-03-31', { timing: 'current', dayNumber: 31, daysLeft: 1 }],
  ['2026-04-01', { timing: 'past', dayNumber: 31, daysLeft: 0 }],
])('March as seen on %s, where days left includes today', (today, position) => {
  expect(core.positionIn(core.monthAround(day('2026-03-01')), day(today))).toEqual({ ...position, length: 31 });
});

describe('changing the cycle', () => {
  const SEMIMONTHLY = { ...rule('semimonthly', '2026-05-01'), from: day('2026-05-01') };

  async function openBiweekly() {
    const home = await openHome({ today: '2026-04-27', household: rule('biweekly', '2026-01-02') });
    const food = await home.add.category('Food');
    return { ...home, food };
  }

  test('cuts the cycles at the date, as the preview says, and leaves the past alone', async () => {
    const { app, add, food } = await openBiweekly();
    await add.plan('2026-04-10', { [food]: 300_00 });
    await add.plan('2026-04-24', { [food]: 310_00 });
    await add.plan('2026-05-08', { [food]: 320_00 });
    await add.entry(40_00, { date: '2026-04-23', categoryId: food });
    const [before, stored] = [await app.read(core.cycleFigures, day('2026-04-10')), app.dump()];

    const preview = await app.read(core.previewCycleChange, SEMIMONTHLY);
    expect(app.dump()).toEqual(stored);
    expect(preview.allTime).toBe(false);
    expect(preview.cycles.slice(0, 3).map((cycle) => [label(cycle), cycle.planned])).toEqual([
      ['04-24 04-30 short', 310_00],
      ['05-01 05-15', 320_00],
      ['05-16 05-31', 0],
    ]);

    await app.write(core.changePayCycle, SEMIMONTHLY);
    const payCycle = await app.read(core.currentPayCycle);
    expect(payCycle.earlier).toEqual([{ ...rule('biweekly', '2026-01-02'), until: '2026-05-01' }]);
    expect(core.cycleRun(payCycle, day('2026-04-10'), 3).map(label)).toEqual([
      '04-10 04-23',
      '04-24 04-30 short',
      '05-01 05-15',
    ]);
    expect(label(core.cycleOn(payCycle, day('2025-12-25')))).toBe('12-19 01-01');
    expect(await app.read(core.cycleFigures, day('2026-04-10'))).toEqual({ ...before, next: expect.anything() });
    for (const { planned, ...cycle } of preview.cycles)
      expect(await app.read(core.cycleFigures, cycle.start)).toMatchObject({ cycle, totals: { planned } });
  });

  test('applies to all time while no earlier cycle has a plan', async () => {
    const { app, add, food } = await openBiweekly();
    await add.plan('2026-05-08', { [food]: 320_00 });
    const { allTime, cycles } = await app.read(core.previewCycleChange, SEMIMONTHLY);
    expect([allTime, label(cycles[0]!)]).toEqual([true, '04-16 04-30']);
    await app.write(core.changePayCycle, SEMIMONTHLY);
    expect(await app.read(core.currentPayCycle)).toEqual(rule('semimonthly', '2026-05-01'));
  });

  test('can’t reach into finished cycles once one has a plan', async () => {
    const { app, add, food, refused } = await openBiweekly();
    await add.plan('2026-04-10', { [food]: 300_00 });
    const change = () => app.write(core.changePayCycle, { ...SEMIMONTHLY, from: day('2026-04-23') });
    expect(await refused(change)).toEqual({ problem: 'changeInPast', at: 'from' });
  });

  test('back to the same rhythm calls off a change that is still ahead, and cuts nothing', async () => {
    const { app, add, food } = await openBiweekly();
    await add.plan('2026-04-10', { [food]: 300_00 });
    await app.write(core.changePayCycle, SEMIMONTHLY);
    await app.write(core.changePayCycle, { ...rule('biweekly', '2026-04-24'), from: day('2026-04-27') });
    expect(await app.read(core.currentPayCycle)).toEqual(rule('biweekly', '2026-04-24'));
  });

  test('plans that it brings into one cycle are summed, and an edit replaces the sum', async () => {
    const { app, add, food } = await openBiweekly();
    const planned = async () => (await app.read(core.cycleFigures, day('2026-05-01'))).totals.planned;
    await add.plan('2026-05-08', { [food]: 300_00 });
    await add.plan('2026-05-22', { [food]: 200_00 });
    await app.write(core.changePayCycle, { ...SEMIMONTHLY, cycleType: 'monthly' });
    expect(await planned()).toBe(500_00);
    await add.plan('2026-05-31', { [food]: 450_00 });
    expect(await planned()).toBe(450_00);
  });
});
