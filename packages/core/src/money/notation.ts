import { findCurrency } from './currency';
import type { Minor } from './minor';

/** How one currency is written in one locale. */
export interface MoneyNotation {
  currency: string;
  digits: number;
  symbol: string;
  decimalMark: '.' | ',';
  /** With symbol and grouping, for reading. */
  show(amount: Minor): string;
  /** Bare digits, for an input field. */
  editable(amount: Minor): string;
}

export function moneyNotation(currency: string, locale: string): MoneyNotation {
  const digits = findCurrency(currency)?.digits ?? 2;
  const unit = 10 ** digits;
  const withSymbol = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  const fraction = new Intl.NumberFormat(locale, { minimumIntegerDigits: digits || 1, useGrouping: false });
  const zeros = fraction.format(0);
  // Some locales, such as Swiss French, mark decimals in money otherwise than in plain numbers.
  const sample = digits ? withSymbol.format(1) : new Intl.NumberFormat(locale).format(1.5);
  const decimalMark = /\p{Nd},\p{Nd}/u.test(sample) ? ',' : '.';
  const split = (amount: Minor): [whole: number, part: number] => {
    const size = Math.abs(amount);
    return [(size - (size % unit)) / unit, size % unit];
  };

  return {
    currency,
    digits,
    decimalMark,
    symbol: withSymbol.format(0).replace(/\p{Nd}([.,٫]\p{Nd}+)?|[\s\p{Cf}]/gu, ''),
    show(amount) {
      // The two parts are formatted apart, since a float would round the largest totals.
      const [whole, part] = split(amount);
      const text = withSymbol.format(whole);
      const at = text.lastIndexOf(zeros);
      const exact = digits ? text.slice(0, at) + fraction.format(part) + text.slice(at + zeros.length) : text;
      return amount < 0 ? `−${exact}` : exact;
    },
    editable(amount) {
      const [whole, part] = split(amount);
      const decimals = digits ? decimalMark + String(part).padStart(digits, '0') : '';
      return `${amount < 0 ? '-' : ''}${whole}${decimals}`;
    },
  };
}
