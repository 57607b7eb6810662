import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as core from '..';
import { draft, openHome } from '../../testing/fixture';

async function expectStaysText(text: string): Promise<void> {
  const { app, checking, add } = await openHome({ household: { name: text, partnerBName: text } });
  const categoryId = await add.category(text);
  await add.account({ name: text });
  await add.item({ name: text });
  await add.saving(await add.goal(100, { name: text }), 1, { note: text });
  const entryId = await add.entry(1, { payee: text, note: text });
  const lines = [{ description: text, amount: 1 }];
  await app.write(
    core.addReceipt,
    { ...draft.entry(checking, 1, { categoryId }), payee: text, lines, tax: 0, total: 1 },
    '',
  );
  await app.importText(await app.exportText());

  expect(JSON.parse(await app.exportText())).toMatchObject({
    household: { name: text, partnerBName: text },
    accounts: [{}, { name: text }],
    categories: [{ name: text }],
    transactions: [{ payee: text, note: text }, { payee: text }],
    receiptLines: [{ description: text }],
    goals: [{ name: text }],
    goalEntries: [{ note: text }],
    recurring: [{ name: text }],
  });
  expect((await app.read(core.feedPage, { text })).entries.map(({ id }) => id)).toContain(entryId);
  expect(await app.read(core.suggestPayees, 'expense', '')).toEqual([{ payee: text, categoryId }]);
  app.close();
}

test.each([
  '<img src=x onerror="alert(1)">',
  "'); DROP TABLE accounts; --",
  '"quoted" \\ back\\slash\\',
  '{"a":[1,2]}',
  '[1]',
  '}}',
  'null',
  '007',
  '1e3',
  '? :name $1 @x %s {{value}}',
  '👩🏽‍❤️‍👨🏻 🇧🇷',
  '😀'.repeat(40),
  'שכר דירה',
  '\u202Eإيجار\u202C 12',
  'line\nbreak\tand\u2028more',
  'e\u0301 and é',
])('%j stays text in every name, payee and note', expectStaysText);

test('so does any other text', { timeout: 60_000 }, async () => {
  const anyText = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 6 }).map((text) => `a${text}z`);
  await fc.assert(fc.asyncProperty(anyText, expectStaysText), { numRuns: 20 });
});
