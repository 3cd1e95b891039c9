import {
  addPeriods,
  combineDateAndTime,
  getIsoDate,
  getPeriodRange,
  getPresetRange,
  getTimeOfDay,
} from '../../src/domain/periods';

describe('periods', () => {
  it('starts a day at 03:00 UTC', () => {
    expect(['2027-02-01T02:59:59Z', '2027-02-01T03:00:00Z'].map(getIsoDate)).toEqual([
      '2027-01-31',
      '2027-02-01',
    ]);
  });

  it('returns a time that falls in the European daylight saving gap', () => {
    expect(getTimeOfDay('2027-03-28T05:30:00Z')).toBe('02:30');
  });

  it('combines a date and a time in UTC-3', () => {
    expect(combineDateAndTime('2027-01-31', '22:00').toISOString()).toBe(
      '2027-02-01T01:00:00.000Z',
    );
  });

  it('ends a week on Sunday', () => {
    expect(getPeriodRange('week', '2027-01-03')).toEqual({
      startDate: '2026-12-28',
      endDate: '2027-01-03',
    });
  });

  it('clamps to the last day of a shorter month', () => {
    expect(addPeriods('month', '2027-01-31', 1)).toBe('2027-02-28');
  });

  it('resolves last month across a year boundary', () => {
    expect(getPresetRange('lastMonth', '2027-01-11')).toEqual({
      startDate: '2026-12-01',
      endDate: '2026-12-31',
    });
  });
});
