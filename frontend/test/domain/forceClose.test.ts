import { getSuggestedClockOut, resolveClockOut } from '../../src/domain/forceClose';

const CLOCK_IN_AT = '2026-03-02T20:00:30.123456-03:00';

beforeEach(() => jest.setSystemTime(new Date('2026-03-03T09:00:00-03:00')));

describe('getSuggestedClockOut', () => {
  it('is eight hours after the clock-in', () => {
    expect(getSuggestedClockOut('2026-03-02T08:00:00Z')).toEqual(new Date('2026-03-02T16:00:00Z'));
  });

  it('is never in the future', () => {
    expect(getSuggestedClockOut('2026-03-03T08:00:00-03:00')).toEqual(new Date());
  });
});

describe('resolveClockOut', () => {
  it('reads the date and time in Suriname time', () => {
    expect(resolveClockOut(CLOCK_IN_AT, '2026-03-03', '01:30')).toMatchObject({
      clockOutAt: '2026-03-03T04:30:00.000Z',
    });
  });

  it('returns the exact clock-in time for the minute of the clock-in', () => {
    expect(resolveClockOut(CLOCK_IN_AT, '2026-03-02', '20:00')).toEqual({
      ok: true,
      clockOutAt: CLOCK_IN_AT,
      durationMs: 0,
    });
  });

  it.each([
    ['2026-03-02', '19:59', 'beforeClockIn'],
    ['2026-03-03', '09:01', 'inFuture'],
  ])('rejects %s %s as %s', (date, time, error) => {
    expect(resolveClockOut(CLOCK_IN_AT, date, time)).toEqual({ ok: false, error });
  });
});
