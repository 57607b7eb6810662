import type { Problem } from '../refusal';
import { AMOUNT_CEILING, type Minor } from './minor';
import type { MoneyNotation } from './notation';

export type TypedAmount = { amount: Minor; problem?: undefined } | { amount?: undefined; problem: Problem };

const LONGEST_TEXT = 60;
const MALFORMED: TypedAmount = { problem: 'amountMalformed' };
const CURRENCY_WORDS = /^([a-z]{0,3}\p{Sc}[a-z]{0,3}|kr|zł|kč|ft|lei|fr|r|rs|rp|rm|руб|円|元|원)$/u;
/** Thousands in threes, or the Indian lakh and crore. `_` stands for the one grouping mark in use. */
const GROUPED = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;
/** Arabic, Persian, Devanagari, Bengali and Thai digits, and the code point of each zero. */
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯๐-๙]/g;
const ZEROS = [0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];

function plainCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(OTHER_DIGITS, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (ZEROS.find((zero) => zero <= code) ?? 0));
    })
    .replace(/٫/g, '.')
    .replace(/[’‘`٬]/g, "'")
    .replace(/[−–—]/g, '-')
    .toLowerCase()
    .trim();
}

/** Other letters are refused: dropping the k of "12k" would store the wrong amount. */
function isCurrencyLabel(affix: string, notation: MoneyNotation): boolean {
  const undotted = (text: string): string => text.toLowerCase().replace(/\./g, '');
  const own = [notation.currency, notation.symbol].map(undotted);
  return undotted(affix)
    .split(/[\s()+-]+/)
    .every((word) => word === '' || own.includes(word) || CURRENCY_WORDS.test(word));
}

function splitAtDecimalMark(figure: string, decimalMark: string): [whole: string, decimals: string] {
  const match = /^(.*)([.,])(\d*)$/.exec(figure);
  if (!match) return [figure, ''];
  const [, whole = '', mark = '', decimals = ''] = match;
  const repeats = whole.includes(mark);
  const groupsByLocale = decimals.length === 3 && mark !== decimalMark && /^[1-9]\d*$/.test(whole);
  return repeats || groupsByLocale ? [figure, ''] : [whole, decimals];
}

/** Reads an amount as a person typed or pasted it. Whether zero or a minus suits the field is for its schema to say. */
export function readTypedAmount(text: string, notation: MoneyNotation): TypedAmount {
  if (text.trim() === '') return { problem: 'amountMissing' };
  if (text.length > LONGEST_TEXT) return { problem: /^[\d\s.,]+$/.test(text) ? 'amountTooLarge' : 'amountMalformed' };

  // A dot after a letter closes an abbreviation, as in "Rs.50". ",-" means no cents.
  const cleaned = plainCharacters(text)
    .replace(/(\p{L})\./gu, '$1 ')
    .replace(/(\d)[.,]-+/, '$1');
  const parts = /^(\D*?)([.,]?\d(?:[\d\s'.,]*\d)?[.,]?)(\D*)$/.exec(cleaned);
  if (!parts) return MALFORMED;
  const [, before = '', figure = '', after = ''] = parts;
  const affixes = `${before} ${after}`;
  const signs = affixes.replace(/[^()+-]/g, '');
  if (!['', '+', '-', '()'].includes(signs) || /[.,]/.test(affixes) || !isCurrencyLabel(affixes, notation))
    return MALFORMED;

  const [grouped, decimals] = splitAtDecimalMark(figure, notation.decimalMark);
  const marks = new Set(grouped.match(/\D/g));
  if (marks.size > 1 || (marks.size === 1 && !GROUPED.test(grouped.replace(/\D/g, '_')))) return MALFORMED;

  // Spare zeros change nothing, except three of them, which may have been meant as thousands.
  const spare = decimals.slice(notation.digits);
  if (/[1-9]/.test(spare) || (spare && decimals.length === 3)) {
    return { problem: notation.digits ? 'amountDecimals' : 'amountWhole' };
  }
  const size = Number(grouped.replace(/\D/g, '') + decimals.slice(0, notation.digits).padEnd(notation.digits, '0'));
  if (size >= AMOUNT_CEILING) return { problem: 'amountTooLarge' };
  return { amount: signs === '-' || signs === '()' ? 0 - size : size };
}
