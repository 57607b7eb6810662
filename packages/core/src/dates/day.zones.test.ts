import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as core from '..';
import { day, openFixture } from '../../testing/fixture';

/** Minutes ahead of UTC in January and July, and the local day at 10:30 UTC on 1 January and at 02:00 UTC. */
const ZONES: Record<string, { offsets: number[]; days: string[] }> = {
  'America/Los_Angeles': { offsets: [-480, -420], days: ['2026-01-01', '2025-12-31'] },
  'America/Santiago': { offsets: [-180, -240], days: ['2026-01-01', '2025-12-31'] },
  'Pacific/Kiritimati': { offsets: [840, 840], days: ['2026-01-02', '2026-01-01'] },
  'Australia/Lord_Howe': { offsets: [660, 630], days: ['2026-01-01', '2026-01-01'] },
};
const zone = ZONES[process.env.TZ ?? ''];

test('the process really is in the zone', () => {
  expect([0, 6].map((month) => -new Date(2026, month, 15).getTimezoneOffset())).toEqual(zone?.offsets);
});

test('today is the local day', () => {
  expect(['10:30', '02:00'].map((time) => core.localDay(new Date(`2026-01-01T${time}Z`)))).toEqual(zone?.days);
});

test('the planner follows the clock past midnight', async () => {
  const app = await openFixture();
  app.now = new Date(2026, 2, 31, 23, 59, 59);
  expect(await app.read(core.cycleFigures)).toMatchObject({ cycle: { start: '2026-03-01' }, daysLeft: 1 });
  app.now = new Date(2026, 3, 1, 0, 0, 0);
  expect(await app.read(core.cycleFigures)).toMatchObject({ cycle: { start: '2026-04-01' }, daysLeft: 30 });
});

test('each day of a leap year has its own nine o’clock, through daylight saving', () => {
  const days = core.daysOf({ start: day('2028-01-01'), end: day('2028-12-31') });
  expect(new Set(days).size).toBe(366);
  const mornings = days.map((date) => core.localInstant(date, 9));
  expect(mornings.map(core.localDay)).toEqual(days);
  expect(new Set(mornings.map((instant) => instant.toTimeString().slice(0, 5)))).toEqual(new Set(['09:00']));
});

test('stepping by days and months agrees with the UTC calendar', () => {
  const text = (date: Date) => day(date.toISOString().slice(0, 10));
  fc.assert(
    fc.property(fc.integer({ min: -15_000, max: 50_000 }), fc.integer({ min: -300, max: 300 }), (number, steps) => {
      const date = new Date(number * 86_400_000);
      const later = text(new Date((number + steps) * 86_400_000));
      expect(core.plusDays(text(date), steps)).toBe(later);
      expect(core.daysFrom(text(date), later)).toBe(steps);
      expect(core.weekdayOf(text(date))).toBe(date.getUTCDay());
      const monthEnd = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + steps + 1, 0));
      monthEnd.setUTCDate(Math.min(monthEnd.getUTCDate(), date.getUTCDate()));
      expect(core.plusMonths(text(date), steps)).toBe(text(monthEnd));
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('only real days in the one form are days', () => {
  expect(['2028-02-29', '2000-02-29', '1900-01-01', '9999-12-31'].every(core.isDay)).toBe(true);
  const others = ['2026-02-29', '2100-02-29', '2026-04-31', '2026-13-01', '2026-00-10', '2026-01-00', '1899-12-31'];
  expect([...others, '2026-1-5', '2026-01-05T00:00', '2026-01-05\n', '', null, 20260105].filter(core.isDay)).toEqual(
    [],
  );
});

test('a month grid starts on the locale’s first weekday', () => {
  const grid = (firstWeekday: number) =>
    core
      .monthWeeks(day('2026-02-10'), firstWeekday)
      .map((week) => week.map((date) => date?.slice(8) ?? '--').join(' '));
  expect([grid(0).length, grid(0)[0]]).toEqual([4, '01 02 03 04 05 06 07']);
  expect([grid(1)[0], grid(1)[4]]).toEqual(['-- -- -- -- -- -- 01', '23 24 25 26 27 28 --']);
});
