import type { Denomination } from '../domain/shiftTotals';

/** The tints only tell rows apart. They are the same in light and dark mode. */
export const BANKNOTE_TINTS: Record<Denomination, string> = {
  500: '#F0D9A6',
  200: '#BFD9F2',
  100: '#E1C6EA',
  50: '#F7CDAA',
  20: '#BCE0E6',
  10: '#C3E5BE',
  5: '#F5C2BE',
};

export const BANKNOTE_TEXT_COLOR = '#14212B';
