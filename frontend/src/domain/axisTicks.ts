import type { Language } from './language';
import { MINUS_SIGN } from './money';

const UNITS = [
  { cents: 100_000_000, suffix: 'M' },
  { cents: 100_000, suffix: 'k' },
];

/** Formats a round chart value briefly: "500", "2.5k" or "−1M". */
export function formatAxisTick(cents: number, language: Language): string {
  const unit = UNITS.find((candidate) => Math.abs(cents) >= candidate.cents);
  const digits = String(cents / (unit?.cents ?? 100)).replace('-', MINUS_SIGN);
  return (language === 'nl' ? digits.replace('.', ',') : digits) + (unit?.suffix ?? '');
}
