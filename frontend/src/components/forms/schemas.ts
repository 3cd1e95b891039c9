import { z } from 'zod';

import { parseAmount } from '../../domain/money';
import type { common } from '../../locales/en/common';
import { getCurrentLanguage, i18n } from '../../locales/i18n';

type ValidationCode = keyof typeof common.validation;

const MAX_NAME_LENGTH = 60;
const MIN_REASON_LENGTH = 5;
const MAX_TEXT_LENGTH = 1000;
/** NUL and unpaired surrogates. The server refuses them, and a queued note cannot be edited. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

function getValidationMessage(code: ValidationCode): string {
  return i18n.t(`common.validation.${code}`);
}

/** Returns zod's error option, translated when the validation runs. */
export function createValidationError(code: ValidationCode): { error(): string } {
  return { error: () => getValidationMessage(code) };
}

interface AmountRules {
  signed?: boolean;
  nonZero?: boolean;
  blankAsZero?: boolean;
}

function validateAmount(text: string, rules: AmountRules): number | ValidationCode {
  const result = parseAmount(text, getCurrentLanguage());
  if (!result.ok) {
    if (result.error !== 'required') return result.error;
    if (rules.blankAsZero) return 0;
    return rules.nonZero ? 'required' : 'amount_required';
  }
  if (result.cents < 0 && !rules.signed) return 'amount_negative';
  return result.cents === 0 && rules.nonZero ? 'nonzero_required' : result.cents;
}

/** Parses the text of an `AmountField` into cents, or into hundredths of an hour. */
export function createAmountSchema(rules: AmountRules = {}): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = validateAmount(text, rules);
    if (typeof result === 'number') return result;
    context.addIssue({ code: 'custom', message: getValidationMessage(result) });
    return z.NEVER;
  });
}

export const nameSchema = z
  .string()
  .trim()
  .min(1, createValidationError('required'))
  .max(MAX_NAME_LENGTH, createValidationError('name_too_long'));

export const reasonSchema = z
  .string()
  .trim()
  .min(MIN_REASON_LENGTH, createValidationError('reason_too_short'))
  .max(MAX_TEXT_LENGTH, createValidationError('text_too_long'));

/** A blank note becomes null. */
export const noteSchema = z
  .string()
  .overwrite((note) => note.replace(UNSTORABLE_CHARACTERS, ''))
  .trim()
  .max(MAX_TEXT_LENGTH, createValidationError('text_too_long'))
  .transform((note) => note || null);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(createValidationError('invalid_email')));

export const requiredChoiceSchema = z.string().min(1, createValidationError('choice_required'));
