import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { AMOUNT_CEILING, CURRENCIES, isProblem, moneyNotation, readTypedAmount } from '..';

const LOCALES = (
  'en-US en-GB en-IN en-ZA en-ZM de-DE de-AT de-CH fr-FR fr-CA fr-CH fr-SN es-ES es-MX es-PA es-PE es-VE pt-BR it-IT ' +
  'nl-NL sv-SE da-DK nb-NO fi-FI pl-PL cs-CZ hu-HU ro-RO bg-BG ru-RU uk-UA sr-RS mk-MK tr-TR he-IL ar-EG ar-AE ar-KW ' +
  'ar-MA fa-IR hi-IN mr-IN bn-BD ne-NP my-MM th-TH vi-VN id-ID ja-JP ko-KR zh-CN'
).split(' ');

function read(text: string, locale = 'en-US', currency = 'USD') {
  const { amount, problem } = readTypedAmount(text, moneyNotation(currency, locale));
  return problem ?? amount;
}

describe('in any locale', () => {
  test.each([
    ['14,99', 1499],
    ['14.99', 1499],
    ['19.99', 1999],
    ['1,234.56', 123456],
    ['1.234,56', 123456],
    ['1 234,56', 123456],
    ['1\u202f234\u00a0567,8', 123456780],
    ['1’234.50', 123450],
    ['12,34,567.89', 123456789],
    ['1,234,567', 123456700],
    ['1.234.567', 123456700],
    ['$12', 1200],
    ['$.50', 50],
    ['.5', 50],
    [',5', 50],
    [' 12 ', 1200],
    ['12\n', 1200],
    ['12.', 1200],
    ['007', 700],
    ['12,-', 1200],
    ['Fr. 12.–', 1200],
    ['12,50 €', 1250],
    ['US$ 12', 1200],
    ['12 $ US', 1200],
    ['$12.00 USD', 1200],
    ['R$ 1.234,56', 123456],
    ['Rs.50', 5000],
    ['120 Kč', 12000],
    ['120kč', 12000],
    ['１２．５０', 1250],
    ['١٢٫٥', 1250],
    ['१२.५', 1250],
    ['\u200f12.50\u200e', 1250],
    ['12.5000', 1250],
    ['+12', 1200],
    ['-12', -1200],
    ['−$12', -1200],
    ['(12.50)', -1250],
    ['0', 0],
    ['-0', 0],
    ['99999999999.99', AMOUNT_CEILING - 1],
  ])('%j is %i', (text, amount) => {
    for (const locale of ['en-US', 'de-DE', 'fr-FR', 'ar-EG']) expect(read(text, locale)).toBe(amount);
  });

  test.each([
    ['amountMissing', ['', '  ']],
    ['amountDecimals', ['1.2345', '0.001', '0,500', '1,234.567']],
    ['amountTooLarge', ['100000000000', '9'.repeat(40), '9'.repeat(400)]],
    ['amountMalformed', ['abc', '$', '.', '-', '1e3', '0x10', 'NaN', '1.2.3', '1,23,4', '12 34', '1..2', '--5', '10%']],
    ['amountMalformed', ['12+3', '12-15', '1/2', '(12', '()12', '12.-5', '1,-2', '12\t345', '12\n345']],
    ['amountMalformed', ['12k', '$12k', '12k€', '12 k$', '1.5M€', '2 Md€', '3 mil$', '5万', '50¢', '50p']],
    ['amountMalformed', ['12½', '12²', '$12⁹⁹', '1①', 'USD.50', 'R.50']],
  ])('%s: %j', (problem, texts) => {
    for (const locale of ['en-US', 'de-DE'])
      expect(texts.map((text) => [text, read(text, locale)])).toEqual(texts.map((text) => [text, problem]));
  });
});

test.each([
  ['1,234', 'en-US', 'USD', 123400],
  ['1.234', 'de-DE', 'EUR', 123400],
  ['1.234', 'en-US', 'USD', 'amountDecimals'],
  ['1,000', 'de-DE', 'EUR', 'amountDecimals'],
  ['1.234', 'en-US', 'LYD', 1234],
  ['1,234', 'en-US', 'LYD', 1234000],
  ['1,234', 'de-DE', 'LYD', 1234],
  ['1,234', 'ja-JP', 'JPY', 1234],
  ['1.000', 'ja-JP', 'JPY', 'amountWhole'],
])('a lone separator before three digits: %s in %s and %s is %s', (text, locale, currency, expected) => {
  expect(read(text, locale, currency)).toBe(expected);
});

test('a currency without decimals takes whole amounts only', () => {
  expect(['1200円', '12.00', '12.5'].map((text) => read(text, 'ja-JP', 'JPY'))).toEqual([1200, 12, 'amountWhole']);
});

test('where the symbol is K, it is a symbol before the figure and thousands after it', () => {
  expect(['K12', '12k'].map((text) => read(text, 'en-ZM', 'ZMW'))).toEqual([1200, 'amountMalformed']);
});

test.each(LOCALES)('what %s shows, and offers for editing, reads back the same in every currency', (locale) => {
  const ceiling = AMOUNT_CEILING - 1;
  const amounts = [5, 1234, -1234000, ceiling];
  amounts.push(...fc.sample(fc.integer({ min: -ceiling, max: ceiling }), { seed: 1, numRuns: 1 }));
  const misread = CURRENCIES.flatMap(({ code }) => {
    const money = moneyNotation(code, locale);
    return amounts.flatMap((amount) =>
      [money.show(amount), money.editable(amount)].filter((text) => readTypedAmount(text, money).amount !== amount),
    );
  });
  expect(misread).toEqual([]);
});

describe('fuzz', () => {
  const notation = fc.constantFrom(
    ...['en-US', 'de-DE', 'ar-EG'].flatMap((locale) =>
      ['USD', 'JPY', 'LYD'].map((code) => moneyNotation(code, locale)),
    ),
  );

  test('any text gives an amount in range or a named problem', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.nat(), notation, (noise, number, money) => {
        for (const text of [noise, noise + number, number + noise]) {
          const { amount, problem } = readTypedAmount(text, money);
          expect(problem ? isProblem(problem) : Number.isInteger(amount) && Math.abs(amount) < AMOUNT_CEILING).toBe(
            true,
          );
        }
      }),
      { seed: 2, numRuns: 3000 },
    );
  });

  test('an accepted amount is the typed digits, with the point only where one was typed', () => {
    const keys = fc.constantFrom(..."0001234567899..,, '-$€k²¢()\t");
    let accepted = 0;
    fc.assert(
      fc.property(fc.string({ unit: keys, maxLength: 9 }), notation, (text, money) => {
        const { amount } = readTypedAmount(text, money);
        if (amount === undefined) return;
        accepted += 1;
        expect(text).not.toMatch(/[k²¢]/);
        const figure = /[.,]?\d(.*\d)?/.exec(text)?.[0] ?? '';
        // Whatever stands between digits is one mark, and it groups thousands unless it is the last.
        expect(figure).toMatch(/^\d*([.,' ]\d{2,3})*([.,]\d+)?$/);
        const tail = /[.,](\d+)$/.exec(figure)?.[1]?.length ?? 0;
        const digits = Number(figure.replace(/\D/g, '')) * 10 ** money.digits;
        expect(tail === 3 ? [digits, digits / 1000] : [digits / 10 ** tail]).toContain(Math.abs(amount));
        expect(amount < 0 && !/[-(]/.test(text)).toBe(false);
      }),
      { seed: 3, numRuns: 40_000 },
    );
    expect(accepted).toBeGreaterThan(3000);
  });
});
