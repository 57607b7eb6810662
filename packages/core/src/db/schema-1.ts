/** Triggers that run `tally` with a plus for each row as it now is, and with a minus for each as it was. */
function tallied(table: string, tally: (sign: '+' | '-', row: 'new' | 'old') => string): string {
  return `
CREATE TRIGGER ${table}_added AFTER INSERT ON ${table} BEGIN ${tally('+', 'new')} END;
CREATE TRIGGER ${table}_changing BEFORE UPDATE ON ${table} BEGIN ${tally('-', 'old')} END;
CREATE TRIGGER ${table}_changed AFTER UPDATE ON ${table} BEGIN ${tally('+', 'new')} END;`;
}

const ENTRY_TRIGGERS = tallied(
  'transactions',
  (sign, row) => `
  UPDATE counts SET activeEntries = activeEntries ${sign} (${row}.status = 'active');
  INSERT INTO leftOverMonths
  SELECT ${row}.categoryId, substr(${row}.date, 1, 7), ${sign}iif(${row}.type = 'income', 1, -1) * ${row}.amount
  WHERE ${row}.status = 'active' AND ${row}.type <> 'transfer' AND ${row}.categoryId IS NOT NULL
  ON CONFLICT DO UPDATE SET amount = amount + excluded.amount;`,
);

const ALLOCATION_TRIGGERS = tallied(
  'allocations',
  (sign, row) => `
  INSERT INTO leftOverMonths VALUES (${row}.categoryId, substr(${row}.cycleStart, 1, 7), ${sign}${row}.plannedAmount)
  ON CONFLICT DO UPDATE SET amount = amount + excluded.amount;`,
);

// Planned − spent + refunded by calendar month, so that ten years of carry-over are 120 rows to add up.
// Nothing deletes a transaction or an allocation but an import, which works all of these out again.
const KEPT_SUMS = `
CREATE TABLE leftOverMonths (
  category TEXT NOT NULL, month TEXT NOT NULL, amount INTEGER NOT NULL, PRIMARY KEY (category, month)
) WITHOUT ROWID;
CREATE TABLE counts (activeEntries INTEGER NOT NULL);
INSERT INTO counts VALUES (0);
${ENTRY_TRIGGERS}
${ALLOCATION_TRIGGERS}`;

// `seq` keeps the order in which records were saved. Ids are unique by named indexes, not by constraints,
// so that an import can build every index once, after its rows.
export const INITIAL_SCHEMA = `
CREATE TABLE household (
  seq INTEGER PRIMARY KEY CHECK (seq = 1), id TEXT NOT NULL, name TEXT NOT NULL,
  partnerAName TEXT NOT NULL, partnerBName TEXT, currency TEXT NOT NULL, lockEnabled INTEGER NOT NULL,
  createdAt TEXT NOT NULL, schemaVersion INTEGER NOT NULL
);
CREATE TABLE payCycle (
  seq INTEGER PRIMARY KEY CHECK (seq = 1), cycleType TEXT NOT NULL, anchorDate TEXT NOT NULL, earlier TEXT
);
CREATE TABLE accounts (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL, name TEXT NOT NULL, kind TEXT NOT NULL,
  openingBalance INTEGER NOT NULL, openingDate TEXT NOT NULL, owner TEXT NOT NULL, archived INTEGER NOT NULL,
  createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deletedAt TEXT
);
CREATE TABLE categories (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL, name TEXT NOT NULL, kind TEXT NOT NULL,
  color TEXT NOT NULL, icon TEXT NOT NULL, archived INTEGER NOT NULL, carryFrom TEXT
);
CREATE TABLE recurring (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL, name TEXT NOT NULL, kind TEXT NOT NULL, amount INTEGER NOT NULL,
  frequency TEXT NOT NULL, startDate TEXT NOT NULL, endDate TEXT,
  accountId TEXT NOT NULL REFERENCES accounts (id), categoryId TEXT REFERENCES categories (id),
  partner TEXT NOT NULL, active INTEGER NOT NULL, toAccountId TEXT REFERENCES accounts (id),
  trackFrom TEXT, endOfMonth INTEGER, weekendShift TEXT, remindDaysBefore INTEGER,
  earlierAmounts TEXT, exceptions TEXT, deletedAt TEXT
);
CREATE TABLE transactions (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL, type TEXT NOT NULL, amount INTEGER NOT NULL CHECK (amount > 0),
  date TEXT NOT NULL, accountId TEXT NOT NULL REFERENCES accounts (id), toAccountId TEXT REFERENCES accounts (id),
  categoryId TEXT REFERENCES categories (id), payee TEXT, note TEXT, partner TEXT NOT NULL,
  status TEXT NOT NULL, supersedesId TEXT REFERENCES transactions (id), createdAt TEXT NOT NULL,
  recurringId TEXT REFERENCES recurring (id), occurrenceDate TEXT,
  searchText TEXT NOT NULL
);
CREATE TABLE receiptLines (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL, transactionId TEXT NOT NULL REFERENCES transactions (id),
  description TEXT NOT NULL, amount INTEGER NOT NULL, position INTEGER NOT NULL
);
CREATE TABLE allocations (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL, cycleStart TEXT NOT NULL,
  categoryId TEXT NOT NULL REFERENCES categories (id), plannedAmount INTEGER NOT NULL CHECK (plannedAmount >= 0)
);
CREATE TABLE goals (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL, name TEXT NOT NULL,
  targetAmount INTEGER NOT NULL CHECK (targetAmount > 0), targetDate TEXT,
  linkedAccountId TEXT REFERENCES accounts (id), status TEXT NOT NULL, createdAt TEXT NOT NULL, deletedAt TEXT
);
CREATE TABLE goalEntries (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL, goalId TEXT NOT NULL REFERENCES goals (id), kind TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount > 0), date TEXT NOT NULL, partner TEXT NOT NULL, note TEXT,
  status TEXT NOT NULL, supersedesId TEXT REFERENCES goalEntries (id), createdAt TEXT NOT NULL
);
CREATE TABLE milestones (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL, goalId TEXT NOT NULL REFERENCES goals (id), percent INTEGER NOT NULL,
  reachedAt TEXT NOT NULL, partner TEXT, targetAmount INTEGER,
  awaitsCelebration INTEGER NOT NULL DEFAULT 0
);

${KEPT_SUMS}

CREATE UNIQUE INDEX accounts_id ON accounts (id);
CREATE UNIQUE INDEX categories_id ON categories (id);
CREATE UNIQUE INDEX recurring_id ON recurring (id);
CREATE UNIQUE INDEX transactions_id ON transactions (id);
CREATE UNIQUE INDEX receiptLines_id ON receiptLines (id);
CREATE UNIQUE INDEX allocations_id ON allocations (id);
CREATE UNIQUE INDEX goals_id ON goals (id);
CREATE UNIQUE INDEX goalEntries_id ON goalEntries (id);
CREATE UNIQUE INDEX milestones_id ON milestones (id);
CREATE UNIQUE INDEX milestones_once ON milestones (goalId, percent);

CREATE INDEX transactions_feed ON transactions (date, seq, searchText, categoryId) WHERE status = 'active';
CREATE INDEX transactions_account ON transactions (accountId, type, date, amount) WHERE status = 'active';
CREATE INDEX transactions_category ON transactions (categoryId, date, partner, type, amount) WHERE status = 'active';
CREATE INDEX transactions_received ON transactions (toAccountId, date, amount)
  WHERE status = 'active' AND type = 'transfer';
CREATE INDEX transactions_occurrence ON transactions (recurringId, occurrenceDate)
  WHERE status = 'active' AND recurringId IS NOT NULL;
CREATE INDEX transactions_retired ON transactions (status, date, seq) WHERE status <> 'active';
CREATE INDEX transactions_supersedes ON transactions (supersedesId) WHERE supersedesId IS NOT NULL;
CREATE INDEX receiptLines_transaction ON receiptLines (transactionId);
CREATE INDEX allocations_cycle ON allocations (cycleStart);
CREATE INDEX allocations_category ON allocations (categoryId, cycleStart, plannedAmount);
CREATE INDEX goalEntries_goal ON goalEntries (goalId, status, date, kind, amount);
CREATE INDEX goalEntries_supersedes ON goalEntries (supersedesId) WHERE supersedesId IS NOT NULL;
`;
