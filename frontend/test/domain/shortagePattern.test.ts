import { getShortagePattern } from '../../src/domain/shortagePattern';

it('is steady when nearly every day is short', () => {
  expect(getShortagePattern([-2400, -2400, 0, -2400, -2400, -2400]).isSteady).toBe(true);
});

it('is not steady when shortages and overages alternate', () => {
  const differences = Array.from({ length: 20 }, (_, index) => (index % 2 ? -500 : 500));

  expect(getShortagePattern(differences).isSteady).toBe(false);
});

it('is not steady on too few days to tell', () => {
  expect(getShortagePattern([-2400, -2400]).isSteady).toBe(false);
});
