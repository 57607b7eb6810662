import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AMOUNT_CEILING, CURRENCIES, findCurrency, moneyNotation, percentShares, scaled, sumOf } from '..';

test('decimal places come from ISO 4217', () => {
  const digits = ['JPY', 'USD', 'HUF', 'LYD', 'XCG', 'ZZZ'].map((code) => findCurrency(code)?.digits);
  expect(digits).toEqual([0, 2, 2, 3, 2, undefined]);
  expect(new Set(CURRENCIES.map(({ code }) => code)).size).toBe(CURRENCIES.length);
});

test.each([
  ['USD', 'en-US', 150000, '$1,500.00', '1500.00'],
  ['USD', 'en-US', -5, '−$0.05', '-0.05'],
  ['USD', 'en-US', Number.MAX_SAFE_INTEGER, '$90,071,992,547,409.91', '90071992547409.91'],
  ['EUR', 'de-DE', 100005, '1.000,05 €', '1000,05'],
  ['HUF', 'hu-HU', 1250, '12,50 Ft', '12,50'],
  ['JPY', 'en-US', 1000, '¥1,000', '1000'],
  ['LYD', 'en-US', 1000007, 'LYD 1,000.007', '1000.007'],
])('%s in %s writes %i as %s', (currency, locale, amount, shown, editable) => {
  const money = moneyNotation(currency, locale);
  expect([money.show(amount).replace(/\s/g, ' '), money.editable(amount)]).toEqual([shown, editable]);
});

test('scaling rounds as asked, and is exact past 2^53', () => {
  expect((['down', 'nearest', 'up'] as const).map((rounding) => scaled(10, 1, 3, rounding))).toEqual([3, 3, 4]);
  expect(scaled(5, 1, 2, 'nearest')).toBe(3);
  expect(scaled(Number.MAX_SAFE_INTEGER, 100, 100, 'up')).toBe(Number.MAX_SAFE_INTEGER);
});

test('shares of nothing are zero, and spare points go to the largest remainders', () => {
  expect([[], [0, 0], [7], [1, 1, 1], [2, 1, 0]].map(percentShares)).toEqual([
    [],
    [0, 0],
    [100],
    [34, 33, 33],
    [67, 33, 0],
  ]);
});

test('shares add up to 100, each within a point of the exact share', () => {
  const amounts = fc.array(fc.oneof(fc.nat(5), fc.integer({ min: 0, max: AMOUNT_CEILING })), {
    maxLength: 25,
    size: 'max',
  });
  fc.assert(
    fc.property(amounts, (parts) => {
      const total = sumOf(parts, Number);
      fc.pre(total > 0);
      const shares = percentShares(parts);
      expect(sumOf(shares, Number)).toBe(100);
      expect(parts.filter((part, at) => Math.abs(shares[at]! - (part * 100) / total) >= 1)).toEqual([]);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
