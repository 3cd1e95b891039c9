import { formatAxisTick } from '../../src/domain/axisTicks';

it.each([
  [0, 'en', '0'],
  [50_000, 'en', '500'],
  [250_000, 'en', '2.5k'],
  [250_000, 'nl', '2,5k'],
  [-100_000_000, 'en', '−1M'],
] as const)('formats %i cents in %s as %s', (cents, language, expected) => {
  expect(formatAxisTick(cents, language)).toBe(expected);
});
