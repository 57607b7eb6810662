import { sampleFile } from './app';
import { test } from './test';

/** Six months of a household, with a completed and an archived goal added. */
function usualHousehold() {
  const file = sampleFile('six-months');
  const fund = file.goals[1];
  file.goals.push(
    { ...fund, id: 'bikes', name: 'Two bikes', targetAmount: 90_000, status: 'completed', linkedAccountId: null },
    { ...fund, id: 'piano', name: 'Piano', status: 'archived' },
  );
  file.goalEntries.push({ ...file.goalEntries[0], id: 'bikes', goalId: 'bikes', amount: 90_000 });
  return file;
}

const HUGE = 1_000_001;

/** Yen, twelve-digit amounts, and the longest names with markup, emoji and right-to-left text. */
function extremeHousehold() {
  const lengthened = (name: string) => `${name} <b>"&'</b> 🎉 שלום Wonderfully long names`.slice(0, 40);
  const amounts = ['amount', 'openingBalance', 'plannedAmount', 'targetAmount'];
  const names = ['name', 'partnerAName', 'partnerBName', 'payee'];
  return JSON.parse(JSON.stringify(usualHousehold()), (key, value) => {
    if (key === 'currency') return 'JPY';
    if (amounts.includes(key)) return value * HUGE;
    return names.includes(key) && value ? lengthened(value) : value;
  });
}

/** `typed` gives what to type for an amount that is so many dollars in the usual household. */
const USUAL = { file: usualHousehold(), typed: (dollars: number) => String(dollars) };
const EXTREME = { file: extremeHousehold(), typed: (dollars: number) => String(dollars * 100 * HUGE) };

const [NARROW, PHONE, DESKTOP] = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 900 },
];

const SETTINGS = {
  phone: { viewport: PHONE, textScale: 1, ...USUAL },
  narrow: { viewport: NARROW, textScale: 1, ...EXTREME },
  desktop: { viewport: DESKTOP, textScale: 1, ...USUAL },
  large: { viewport: PHONE, textScale: 2, ...USUAL },
  largeNarrow: { viewport: NARROW, textScale: 2, ...EXTREME },
};

/** `LOOKS` in the environment picks others: a pattern, or `.` for all. */
const WANTED = new RegExp(process.env.LOOKS ?? '^(phone-|narrow-dark|desktop-light|large-light|largeNarrow-light)');

export type Look = typeof USUAL & { name: string };

/** Declares the tests once for each window, text size and color scheme. */
export function inEachLook(declare: (look: Look) => void) {
  for (const [setting, { viewport, textScale, ...household }] of Object.entries(SETTINGS)) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const name = `${setting}-${colorScheme}`;
      if (!WANTED.test(name)) continue;
      test.describe(name, () => {
        test.use({ viewport, colorScheme });
        test.beforeEach(async ({ page, context }) => {
          const session = await context.newCDPSession(page);
          await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
        });
        declare({ name, ...household });
      });
    }
  }
}
