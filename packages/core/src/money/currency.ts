import { data } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  /** ISO 4217 decimal places. `Intl` disagrees with ISO on several codes. */
  digits: number;
}

const MISSING_FROM_LIBRARY: Currency = { code: 'XCG', name: 'Caribbean Guilder', digits: 2 };

export const CURRENCIES: readonly Currency[] = [
  ...data.map(({ code, currency, digits }) => ({ code, name: currency, digits })),
  MISSING_FROM_LIBRARY,
].sort((a, b) => (a.code < b.code ? -1 : 1));

export function findCurrency(code: string): Currency | undefined {
  return CURRENCIES.find((currency) => currency.code === code);
}
