import { expect, test } from 'vitest';
import * as core from '..';
import { draft, openFixture } from '../../testing/fixture';
import { exportWith, RELEASED_TODAY, releasedExport } from '../../testing/released';

async function imported(text: string) {
  const app = await openFixture({ today: RELEASED_TODAY, household: null });
  await app.importText(text);
  return app;
}

const plain = JSON.parse(releasedExport());

function withEachObject(change: (entries: [string, unknown][]) => [string, unknown][]): string {
  return JSON.stringify(plain, (_, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(change(Object.entries(value)))
      : value,
  );
}

test.each(
  Object.entries({
    'a byte-order mark': `\uFEFF${releasedExport()}`,
    'no whitespace': JSON.stringify(plain),
    'tabs, CRLF and blank lines': `\r\n${JSON.stringify(plain, null, '\t').replaceAll('\n', '\r\n')}\r\n\r\n`,
    'keys in another order': withEachObject((entries) => entries.reverse()),
    'unknown keys at every level': withEachObject((entries) => [...entries, ['seq', 9], ['__proto__', ['x']]]),
    'nullable fields left out': withEachObject((entries) => entries.filter(([, value]) => value !== null)),
    'optional fields set to null': exportWith({ 'accounts[0].deletedAt': null, 'recurring[1].exceptions': null }),
    'a lower-case currency': exportWith({ 'household.currency': 'usd' }),
    'escaped letters': releasedExport().replace(
      /[^\n -~]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
    'whole amounts written with a point or an exponent': releasedExport()
      .replace(':3500,', ':3500.0,')
      .replace(':8000,', ':8e3,'),
    'debt written positive': exportWith({ 'accounts[1].openingBalance': 50000 }),
    'no exportedAt': exportWith({ exportedAt: undefined }),
  }),
)('a file with %s gives the same rows', async (_, text) => {
  expect(text).not.toBe(releasedExport());
  expect((await imported(text)).dump()).toEqual((await imported(releasedExport())).dump());
});

const IDS = [' ', '0', '007', '1e3', 'null', '__proto__', 'a"b\\', "x'); --", '{"a":[1]}', 'a,b;c', '🆔', 'מזהה'];

test.each(IDS)('%j can be the id of one record in every table', async (id) => {
  const named = /"(checking|food|shop|line-1|plan-1|trip|taken|first-mark|rent)"/g;
  const text = releasedExport().replace(/"\w*[iI]d":"[^"]*"/g, (pair) => pair.replace(named, () => JSON.stringify(id)));
  const app = await imported(text);
  await app.write(core.addEntry, draft.entry(id, 10_00, { categoryId: id }));

  expect((await app.read(core.findBalancedAccount, id))?.balance).toBe(3555_00);
  expect((await app.read(core.cycleFigures)).lines[0]).toMatchObject({ id, carried: 65_00, spent: 90_00 });
  expect((await app.read(core.entryStory, 'mistyped'))?.entry.id).toBe(id);
  expect((await app.read(core.goalStory, id))?.saved).toBe(270_00);
  expect((await app.read(core.upcomingGlance)).overdueCount).toBe(0);
});

test('a category whose id is the one that stands for no category is counted once', async () => {
  const app = await imported(releasedExport().replaceAll('"food"', JSON.stringify(core.UNCATEGORIZED)));
  const usual = await imported(releasedExport());
  expect((await app.read(core.cycleFigures)).totals).toEqual((await usual.read(core.cycleFigures)).totals);
});

test('records may be listed before those they refer to', async () => {
  const app = await imported(exportWith({ transactions: plain.transactions.toReversed() }));
  const story = await app.read(core.entryStory, 'mistyped');
  expect(story?.history.map(({ id }) => id)).toEqual(['shop', 'mistyped']);
});

test('a plan with nothing in it imports and exports', async () => {
  const lists = core.TABLES.filter((table) => Array.isArray(plain[table]));
  const text = exportWith(Object.fromEntries(lists.map((table) => [table, []])));
  const exported = await (await imported(text)).exportText();
  expect({ ...JSON.parse(exported), exportedAt: plain.exportedAt }).toEqual(JSON.parse(text));
});

test('an item without trackFrom is tracked from the day of the import', async () => {
  const app = await imported(exportWith({ 'recurring[0].trackFrom': undefined }));
  expect((await app.read(core.liveItems))[0]?.trackFrom).toBe(RELEASED_TODAY);
});

test('amounts far above 2^32 stay exact', async () => {
  const app = await imported(exportWith({ 'transactions[0].amount': 9_000_000_000_000_001 }));
  expect((await app.read(core.findBalancedAccount, 'checking'))?.balance).toBe(9_000_000_000_056_501);
  expect(JSON.parse(await app.exportText()).transactions[0].amount).toBe(9_000_000_000_000_001);
});
