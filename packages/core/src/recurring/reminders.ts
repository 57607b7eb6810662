import { memoized } from '../collections';
import { daysFrom, FIRST_DAY, localInstant, plusDays, type Day } from '../dates/day';
import type { Scope } from '../db/scope';
import { everyOpenOccurrence, type Occurrence } from './occurrences';

/** On-device notifications. A notifier without permission schedules nothing and says nothing. */
export interface Notifier {
  schedule(id: string, date: Date, title: string): Promise<void>;
  cancel(id: string): Promise<void>;
  pendingIds(): Promise<string[]>;
  requestPermission(): Promise<void>;
}

export interface Reminder {
  id: string;
  date: Date;
  name: string;
  due: Day;
  daysAhead: number;
}

export const DEFAULT_NOTICE_DAYS = 1;
const MORNING_HOUR = 9;
/** iOS keeps at most 64 pending notifications. */
const MOST_REMINDERS = 50;

/** An item added inside its notice is announced the morning after. That date never moves, so it is announced once. */
function noticeFor({ item, due }: Occurrence): number {
  const mostPossible = Math.max(0, daysFrom(item.trackFrom ?? FIRST_DAY, due) - 1);
  return Math.min(item.remindDaysBefore ?? DEFAULT_NOTICE_DAYS, mostPossible);
}

/** One for each open bill or subscription whose morning is still ahead, the nearest first. */
export async function wantedReminders(scope: Scope): Promise<Reminder[]> {
  const morningOf = memoized((day: Day) => localInstant(day, MORNING_HOUR));
  const now = Date.parse(scope.now);
  return (await everyOpenOccurrence(scope))
    .filter(({ item, state }) => state === 'upcoming' && item.kind !== 'income')
    .map((occurrence) => {
      const daysAhead = noticeFor(occurrence);
      return { occurrence, daysAhead, date: morningOf(plusDays(occurrence.due, -daysAhead)) };
    })
    .filter(({ date }) => date.getTime() > now)
    .sort((a, b) => a.date.getTime() - b.date.getTime())
    .slice(0, MOST_REMINDERS)
    .map(({ occurrence: { item, nominal, due }, daysAhead, date }) => ({
      // The id holds all that the notification shows, so any change replaces it.
      id: [item.id, nominal, due, date.getTime(), item.name].join('|'),
      date,
      name: item.name,
      due,
      daysAhead,
    }));
}

/** Leaves the notifier holding exactly the wanted reminders. */
export async function reconcileReminders(
  notifier: Notifier,
  wanted: readonly Reminder[],
  titleOf: (reminder: Reminder) => string,
): Promise<void> {
  const pending = new Set(await notifier.pendingIds());
  const wantedIds = new Set(wanted.map((reminder) => reminder.id));
  for (const id of pending) if (!wantedIds.has(id)) await notifier.cancel(id);
  for (const reminder of wanted)
    if (!pending.has(reminder.id)) await notifier.schedule(reminder.id, reminder.date, titleOf(reminder));
}

export interface MemoryNotifier extends Notifier {
  pending: Map<string, { date: Date; title: string }>;
  calls: string[];
}

/** For tests and the browser, which has no scheduled notifications. */
export function memoryNotifier(): MemoryNotifier {
  const pending: MemoryNotifier['pending'] = new Map();
  const calls: string[] = [];
  return {
    pending,
    calls,
    async schedule(id, date, title) {
      calls.push(`schedule ${id}`);
      pending.set(id, { date, title });
    },
    async cancel(id) {
      calls.push(`cancel ${id}`);
      pending.delete(id);
    },
    pendingIds: async () => [...pending.keys()],
    async requestPermission() {
      calls.push('requestPermission');
    },
  };
}
