import { memoryNotifier, type Notifier } from '@planner/core';

/** A browser can't schedule notifications, so this one only keeps the list. */
export const notifier: Notifier = memoryNotifier();

// Browser tests read what is pending from here.
Object.assign(globalThis, { notifier });
