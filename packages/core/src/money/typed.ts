import type { Problem } from '../refusal';
import { AMOUNT_CEILING, type Minor } from './minor';
import type { MoneyNotation } from './notation';

export type TypedAmount = { amount: Minor; problem?: undefined } | { amount?: undefined; problem: Problem };

const LONGEST_TEXT = 60;
const MALFORMED: TypedAmount = { problem: 'amountMalformed' };
const CURRENCY_WORDS = /^(kr|zł|kč|ft|lei|fr|r|rs|rp|rm|руб|円|元|원)$/u;
/** Thousands in threes, or the Indian lakh and crore. `_` stands for the one grouping mark in use. */
const GROUPED = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;
/** Raised digits, fractions, cents and a second cell or line would each be read as another amount. */
const MISLEADING = /[\p{No}¢￠\t\n\r]/u;
/** "12k" is thousands, even where K is the currency's symbol. */
const MAGNITUDE = /^[km](?!\p{L})/u;
/** "Ksh.50" is fifty, and "USD.50" a half. */
const UNCLEAR_DOT = /\p{L}\.\d/u;

/** Unicode keeps each script's digits in a run from zero to nine. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
}

function plainCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/(?!\d)\p{Nd}/gu, digitValue)
    .replace(/٫/g, '.')
    .replace(/[’‘`٬]/g, "'")
    .replace(/[−–—]/g, '-')
    .toLowerCase()
    .trim();
}

/** Takes out the dots that are no decimal mark: in the symbol, closing an abbreviation, and in ",-" for no cents. */
function withoutStrayDots(text: string, symbol: string): string {
  return (symbol.includes('.') ? text.split(symbol).join('¤') : text)
    .replace(/\b(rs|rp|kr|fr)\./g, '$1 ')
    .replace(/(\p{L})\.(?!\d)/gu, '$1 ')
    .replace(/(\d)[.,]-+(?=\D*$)/, '$1');
}

/** Other letters are refused: dropping the M of "1.5M€" would store the wrong amount. */
function isCurrencyLabel(affixes: string, currency: string, symbol: string): boolean {
  const code = currency.toLowerCase();
  const country = `us|${code.slice(0, 2)}|${code}`;
  const sign = new RegExp(`^(${country}|nt|[acrs])?\\p{Sc}(${country})?$`, 'u');
  const isLabel = (word: string): boolean =>
    word === code || word === symbol.replace(/\./g, '') || sign.test(word) || CURRENCY_WORDS.test(word);
  const words = affixes.split(/[\s()+-]+/).filter(Boolean);
  return words.every(isLabel) || isLabel(words.join(''));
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
  if (MISLEADING.test(text.trim())) return MALFORMED;

  const symbol = plainCharacters(notation.symbol);
  const cleaned = withoutStrayDots(plainCharacters(text), symbol);
  const parts = /^(\D*?)([.,]?\d(?:[\d\s'.,]*\d)?[.,]?)(\D*)$/.exec(cleaned);
  if (!parts || UNCLEAR_DOT.test(cleaned)) return MALFORMED;
  const [, before = '', figure = '', after = ''] = parts;
  const affixes = `${before} ${after}`;
  const signs = affixes.replace(/[^()+-]/g, '');
  const bracketed = signs === '()' && before.includes('(') && after.includes(')');
  if (!bracketed && !['', '+', '-'].includes(signs)) return MALFORMED;
  if (MAGNITUDE.test(after) || !isCurrencyLabel(affixes, notation.currency, symbol)) return MALFORMED;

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
  return { amount: signs === '-' || bracketed ? 0 - size : size };
}
