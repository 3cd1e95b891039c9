import { getDurationLevel } from '../../src/domain/shiftDuration';

const CLOCK_IN_AT = '2027-01-11T08:00:00Z';

it.each([
  ['2027-01-12T00:00:00Z', 'normal'],
  ['2027-01-12T00:00:01Z', 'long'],
  ['2027-01-12T08:00:00Z', 'long'],
  ['2027-01-12T08:00:01Z', 'overdue'],
])('rates a clock-out at %s as %s', (clockOutAt, expectedLevel) => {
  expect(getDurationLevel(CLOCK_IN_AT, Date.parse(clockOutAt))).toBe(expectedLevel);
});
