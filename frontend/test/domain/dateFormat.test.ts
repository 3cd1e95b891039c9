import { formatDate, formatDateRange, formatElapsedTime } from '../../src/domain/dateFormat';

describe('dateFormat', () => {
  it('abbreviates Dutch names without periods', () => {
    expect(formatDate('2027-01-11', 'short', 'nl')).toBe('ma 11 jan');
  });

  it('formats an instant as its day in Suriname', () => {
    expect(formatDate('2027-01-12T01:00:00Z', 'long', 'en')).toBe('Monday 11 January');
  });

  it.each([
    ['2027-01-11', '2027-01-11', '11 Jan 2027'],
    ['2027-01-01', '2027-01-31', 'January 2027'],
    ['2027-01-04', '2027-01-10', '4–10 Jan 2027'],
    ['2027-01-29', '2027-02-04', '29 Jan – 4 Feb 2027'],
    ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
  ])('formats the range %s to %s', (startDate, endDate, expected) => {
    expect(formatDateRange({ startDate, endDate }, 'en')).toBe(expected);
  });

  it('does not wrap elapsed time at 24 hours', () => {
    expect(formatElapsedTime((25 * 3600 + 62) * 1000)).toBe('25:01:02');
  });
});
