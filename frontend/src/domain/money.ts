import type { Language } from './language';

// Amounts are integer cents and hours are integer hundredths, so both share these functions.

export const MAX_AMOUNT_CENTS = 9_999_999_999;
export const MINUS_SIGN = '\u2212';

const SEPARATORS = {
  nl: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
} as const;

const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;

export type AmountError = 'required' | 'invalid_amount' | 'too_many_decimals' | 'amount_too_large';
export type AmountResult = { ok: true; cents: number } | { ok: false; error: AmountError };

export interface AmountFormatOptions {
  /** Prefixes a positive amount with "+". */
  signed?: boolean;
  /** Prefixes the amount with "SRD". */
  currency?: boolean;
}

/** Removes the currency code, redundant whitespace and the Dutch ",-" suffix. */
function normalizeAmountInput(input: string): string {
  return input
    .replace(/srd/i, '')
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,+-]) ?/g, '$1')
    .replace(/([.,])-$/, '$1')
    .trim();
}

/**
 * Returns the index of the decimal separator in `digits`, or -1 for a whole number.
 * Only a single separator before three digits ("2.510") is ambiguous; `language` decides it.
 */
function findDecimalIndex(digits: string, language: Language): number {
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const separator = digits.charAt(lastIndex);
  const isGroupSeparator =
    separator === SEPARATORS[language].group || digits.indexOf(separator) !== lastIndex;
  return isGroupSeparator && GROUPED_INTEGER.test(digits) ? -1 : lastIndex;
}

/** Parses an amount as a user types it, with either decimal separator, into signed cents. */
export function parseAmount(input: string, language: Language): AmountResult {
  const text = normalizeAmountInput(input);
  const digits = text.replace(/^[+-]/, '');
  if (digits === '') return { ok: false, error: 'required' };

  const decimalIndex = findDecimalIndex(digits, language);
  const integerPart = decimalIndex < 0 ? digits : digits.slice(0, decimalIndex);
  const fractionPart = decimalIndex < 0 ? '' : digits.slice(decimalIndex + 1);
  const isIntegerPartValid =
    /^\d*$/.test(integerPart) ||
    (GROUPED_INTEGER.test(integerPart) &&
      (decimalIndex < 0 || !integerPart.includes(digits.charAt(decimalIndex))));
  if (!isIntegerPartValid || !/^\d*$/.test(fractionPart) || !/\d/.test(digits)) {
    return { ok: false, error: 'invalid_amount' };
  }
  if (fractionPart.length > 2) return { ok: false, error: 'too_many_decimals' };

  const cents = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
  if (cents > MAX_AMOUNT_CENTS) return { ok: false, error: 'amount_too_large' };
  return { ok: true, cents: text.startsWith('-') && cents > 0 ? -cents : cents };
}

/** Converts an API decimal string ("2510.00") to cents, or hours to hundredths. */
export function parseDecimal(decimal: string): number {
  const match = /^(-?)(\d+)(?:\.(\d{1,2}))?$/.exec(decimal);
  if (!match) throw new Error(`decimal=${decimal} is not a number with at most 2 decimal places`);
  const [, sign, integerPart = '', fractionPart = ''] = match;
  const cents = Number(integerPart + fractionPart.padEnd(2, '0'));
  return sign && cents > 0 ? -cents : cents;
}

function splitCents(cents: number): { integerPart: string; fractionPart: string } {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return { integerPart: digits.slice(0, -2), fractionPart: digits.slice(-2) };
}

/** Converts cents, or hundredths of an hour, to an API decimal string ("2510.00"). */
export function serializeDecimal(cents: number): string {
  const { integerPart, fractionPart } = splitCents(cents);
  return `${cents < 0 ? '-' : ''}${integerPart}.${fractionPart}`;
}

/** Formats cents for display: "2.510,00" in Dutch and "2,510.00" in English. */
export function formatAmount(
  cents: number,
  language: Language,
  { signed = false, currency = false }: AmountFormatOptions = {},
): string {
  const { group, decimal } = SEPARATORS[language];
  const { integerPart, fractionPart } = splitCents(cents);
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, group);
  const positiveSign = signed && cents > 0 ? '+' : '';
  const sign = cents < 0 ? MINUS_SIGN : positiveSign;
  return `${currency ? 'SRD ' : ''}${sign}${groupedPart}${decimal}${fractionPart}`;
}

/** Inverts the sign of a partly typed amount. */
export function toggleAmountSign(input: string): string {
  const text = input.trim();
  const digits = text.replace(/^[+\u2212-]/, '');
  return /^[\u2212-]/.test(text) ? digits : `${MINUS_SIGN}${digits}`;
}
