import { expect, test } from 'vitest';
import * as core from '..';
import { day, draft, occurrenceKey, openHome } from '../../testing/fixture';

async function openPhone() {
  const home = await openHome();
  const notifier = core.memoryNotifier();
  /** Reconciles, and lists what is then pending. */
  const pending = async () => {
    await core.reconcileReminders(
      notifier,
      await home.app.read(core.wantedReminders),
      ({ name, due }) => `${name} ${due.slice(5)}`,
    );
    return [...notifier.pending.values()].map(({ date, title }) => `${core.localDay(date).slice(5)}: ${title}`).sort();
  };
  return { ...home, notifier, pending };
}

test('bills and subscriptions are reminded of a day ahead or with their own notice, and income never', async () => {
  const { add, pending } = await openPhone();
  await add.item({ endDate: '2026-04-30' });
  await add.item({ name: 'Music', kind: 'subscription', frequency: 'yearly', remindDaysBefore: 3 });
  await add.item({ name: 'Tax', frequency: 'yearly', remindDaysBefore: 0 });
  await add.item({ name: 'Pay', kind: 'income' });
  expect(await pending()).toEqual(['03-12: Music 03-15', '03-14: Rent 03-15', '03-15: Tax 03-15', '04-14: Rent 04-15']);
});

test('reconciling again calls nothing, and a morning that has passed is never scheduled', async () => {
  const { app, add, notifier, pending } = await openPhone();
  await add.item({ frequency: 'yearly' });
  await pending();
  app.setToday('2026-03-14', 8);
  await pending();
  expect(notifier.calls).toHaveLength(1);
  app.setToday('2026-03-14', 9);
  expect(await pending()).toEqual([]);
});

test('only the nearest 50 are kept', async () => {
  const { app, add, pending } = await openPhone();
  for (const startDate of ['2026-03-15', '2026-03-16']) await add.item({ frequency: 'weekly', startDate });
  const first = await pending();
  expect([first.length, first.at(-1)]).toEqual([50, '08-30: Rent 08-31']);
  app.setToday('2026-03-14');
  const second = await pending();
  expect([second.length, second.at(-1)]).toEqual([50, '09-05: Rent 09-06']);
});

test('they follow every change, an import and an erase', async () => {
  const { app, add, checking, pending } = await openPhone();
  const id = await add.item({ endDate: '2026-05-31' });
  const file = await app.exportText();
  const all = await pending();
  await add.entry(1, {}, occurrenceKey(id, '2026-03-15'));
  await app.write(core.setSkipped, occurrenceKey(id, '2026-04-15'), true);
  await app.write(core.adjustOccurrence, occurrenceKey(id, '2026-05-15'), { due: day('2026-05-20'), amount: 1 });
  expect(await pending()).toEqual(['05-19: Rent 05-20']);
  await app.write(core.changeRecurring, id, draft.item(checking, { name: 'Flat', endDate: '2026-05-31' }));
  expect(await pending()).toEqual(['05-19: Flat 05-20']);

  for (const stop of [
    () => app.write(core.setPaused, id, true),
    () => app.write(core.removeRecurring, id),
    () => app.planner.erase(),
  ]) {
    await app.importText(file);
    expect(await pending()).toEqual(all);
    await stop();
    expect(await pending()).toEqual([]);
  }
});

test('a bill added inside its notice is announced the next morning, once', async () => {
  const { app, add, pending } = await openPhone();
  app.setToday('2026-03-12');
  await add.item({ frequency: 'yearly', remindDaysBefore: 7 });
  expect(await pending()).toEqual(['03-13: Rent 03-15']);
  app.setToday('2026-03-13');
  expect(await pending()).toEqual([]);
});
