import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as core from '..';
import { day, draft, openHome } from '../../testing/fixture';

const DAY_MS = 86_400_000;
const text = (time: number) => new Date(time).toISOString().slice(0, 10) as core.Day;
const between = (first: string, last: string) =>
  fc
    .integer({ min: Date.parse(first) / DAY_MS, max: Date.parse(last) / DAY_MS })
    .map((number) => text(number * DAY_MS));

const anySchedule = fc.record({
  frequency: fc.constantFrom(...core.FREQUENCIES),
  startDate: fc.oneof(
    between('2026-06-01', '2028-06-01'),
    fc.constantFrom(...['2024-02-29', '2027-01-31', '2027-08-31', '2027-11-30', '2027-02-28', '2027-12-29'].map(day)),
  ),
  endDate: fc.option(between('2028-06-01', '2028-12-31'), { freq: 2 }),
  endOfMonth: fc.boolean(),
  weekendShift: fc.constantFrom(null, 'before', 'after'),
});

/** Asks of every day in turn whether it belongs to the series, then walks it off the weekend. */
function naiveDates({ frequency, startDate, endDate, endOfMonth, weekendShift }: core.Schedule) {
  const start = new Date(startDate);
  const found = [];
  for (
    let time = start.getTime(), days = 0, last = Date.parse(endDate ?? '2029-06-30');
    time <= last;
    time += DAY_MS, days++
  ) {
    const date = new Date(time);
    const months = (date.getUTCFullYear() - start.getUTCFullYear()) * 12 + date.getUTCMonth() - start.getUTCMonth();
    const endsMonth = new Date(time + DAY_MS).getUTCDate() === 1;
    const rightDay = endOfMonth
      ? endsMonth
      : date.getUTCDate() === start.getUTCDate() || (endsMonth && date.getUTCDate() < start.getUTCDate());
    const belongs = {
      weekly: days % 7 === 0,
      biweekly: days % 14 === 0,
      monthly: rightDay,
      quarterly: rightDay && months % 3 === 0,
      yearly: rightDay && months % 12 === 0,
    }[frequency];
    if (!belongs) continue;
    let due = time;
    while (weekendShift && [0, 6].includes(new Date(due).getUTCDay()))
      due += weekendShift === 'after' ? DAY_MS : -DAY_MS;
    found.push({ nominal: text(time), due: text(due) });
  }
  return found;
}

test.each([
  ['monthly', '2026-01-31', ['2026-01-31', '2026-02-28', '2026-03-31']],
  ['quarterly', '2026-11-30', ['2026-11-30', '2027-02-28', '2027-05-30']],
  ['yearly', '2028-02-29', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
] as const)('%s from %s counts from the start', (frequency, start, dates) => {
  expect(core.nextDueDates({ frequency, startDate: day(start) }, day('2026-01-01'), dates.length)).toEqual(dates);
});

test('occurrences, open ones and the form’s preview agree with a walk through the calendar', async () => {
  const { app, checking } = await openHome();
  await fc.assert(
    fc.asyncProperty(
      anySchedule,
      between('2027-09-01', '2028-04-30'),
      fc.integer({ min: -40, max: 300 }),
      fc.nat(90),
      async (schedule, today, offset, length) => {
        app.setToday(today);
        const [id] = await app.write(core.addRecurring, draft.item(checking, schedule));
        const all = naiveDates(schedule);
        const horizon = `${Number(today.slice(0, 4)) + 1}${today.slice(4)}`;
        const shown = all.filter(({ due }) => due <= horizon);
        const span = {
          start: text(Date.parse(today) + offset * DAY_MS),
          end: text(Date.parse(today) + (offset + length) * DAY_MS),
        };
        const datesOf = (found: core.Occurrence[]) => found.map(({ nominal, due }) => ({ nominal, due }));

        expect(datesOf(await app.read(core.occurrencesIn, span))).toEqual(
          shown.filter(({ due }) => due >= span.start && due <= span.end),
        );
        expect(datesOf(await app.read(core.openOccurrences))).toEqual(shown.filter(({ due }) => due >= today));
        const ahead = all.map(({ due }) => due).filter((due) => due >= today);
        expect(core.nextDueDates(schedule, today, 6).filter((due) => due <= horizon)).toEqual(
          ahead.slice(0, 6).filter((due) => due <= horizon),
        );
        await app.write(core.removeRecurring, id!);
      },
    ),
    { seed: 9, numRuns: 200 },
  );
});

test('moving the clock on a year stores nothing, and leaves every date overdue', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anySchedule, { minLength: 1, maxLength: 3 }), async (schedules) => {
      const { app, add } = await openHome({ today: '2027-10-01', balance: 500_00 });
      for (const schedule of schedules) await add.item(schedule);
      const before = app.dump();
      for (const today of ['2028-02-29', '2028-10-01']) {
        app.setToday(today);
        for (const screen of [core.upcomingReview, core.cycleReport, core.itemsOverview, core.wantedReminders])
          await app.planner.read<unknown>(screen);
      }
      await app.reopen();
      const missed = schedules.flatMap(naiveDates).filter(({ due }) => due >= '2027-10-01' && due < '2028-10-01');
      expect((await app.read(core.upcomingGlance)).overdueCount).toBe(missed.length);
      expect(app.dump()).toEqual({ ...before, transactions: [] });
      app.close();
    }),
    { seed: 10, numRuns: 8 },
  );
});

test('reminders come at nine the day before, through daylight saving', async () => {
  const { app, add } = await openHome();
  await add.item({ frequency: 'weekly', startDate: '2026-03-16' });
  const times = (await app.read(core.wantedReminders)).map(
    ({ date }) => `${date.getDay()} ${date.toTimeString().slice(0, 5)}`,
  );
  expect(times).toEqual(Array(50).fill('0 09:00'));
});
