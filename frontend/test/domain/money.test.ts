import * as fc from 'fast-check';

import amountCases from '../../../fixtures/amount-input.json';
import { LANGUAGES, type Language } from '../../src/domain/language';
import {
  formatAmount,
  MAX_AMOUNT_CENTS,
  parseAmount,
  parseDecimal,
  serializeDecimal,
  toggleAmountSign,
} from '../../src/domain/money';

const anyCents = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });
const fixtureCases = amountCases.flatMap((amountCase) =>
  amountCase.languages.map((language) => ({ ...amountCase, language: language as Language })),
);

describe('parseAmount', () => {
  it.each(fixtureCases)('parses "$input" in $language', (amountCase) => {
    const expected = amountCase.expected_error
      ? { ok: false, error: amountCase.expected_error }
      : { ok: true, cents: amountCase.expected_cents };
    expect(parseAmount(amountCase.input, amountCase.language)).toEqual(expected);
  });

  it.each(['12 50', '1.234.5', '--5', ','])('rejects the ambiguous input "%s"', (input) => {
    expect(parseAmount(input, 'nl')).toEqual({ ok: false, error: 'invalid_amount' });
  });

  it.each(LANGUAGES)('parses every formatted amount in %s', (language) => {
    fc.assert(
      fc.property(anyCents, (cents) => {
        const text = formatAmount(cents, language, { signed: true, currency: true });
        expect(parseAmount(text, language)).toEqual({ ok: true, cents });
      }),
    );
  });
});

describe('formatAmount', () => {
  it('uses the separators of the language', () => {
    expect(LANGUAGES.map((language) => formatAmount(123456705, language))).toEqual([
      '1.234.567,05',
      '1,234,567.05',
    ]);
  });

  it('puts the minus sign after the currency code', () => {
    expect(formatAmount(-10000, 'en', { currency: true })).toBe('SRD \u2212100.00');
  });

  it('gives zero no sign', () => {
    expect(formatAmount(0, 'en', { signed: true })).toBe('0.00');
  });
});

describe('API decimals', () => {
  it('parses every serialized amount', () => {
    fc.assert(
      fc.property(anyCents, (cents) => {
        expect(parseDecimal(serializeDecimal(cents))).toBe(cents);
      }),
    );
  });

  it('throws on an exponent', () => {
    expect(() => parseDecimal('1E+3')).toThrow('decimal=1E+3');
  });
});

describe('toggleAmountSign', () => {
  it.each([
    ['', '\u2212'],
    ['+12,5', '\u221212,5'],
    ['-12,5', '12,5'],
  ])('turns "%s" into "%s"', (input, expected) => {
    expect(toggleAmountSign(input)).toBe(expected);
  });
});
