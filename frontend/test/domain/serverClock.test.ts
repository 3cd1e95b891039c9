import {
  convertToDeviceTime,
  getServerTimeMs,
  updateClockOffset,
} from '../../src/domain/serverClock';
import { getOperationTime } from '../../src/services/sync/operationTime';
import type { Operation } from '../../src/services/sync/operations';
import { buildBankDeposit } from '../sync/fixtures';

const NOW_MS = Date.parse('2027-01-11T12:00:00Z');
const MINUTE_MS = 60_000;
const TWO_HOURS_MS = 120 * MINUTE_MS;

beforeEach(() => {
  jest.setSystemTime(NOW_MS);
  updateClockOffset(NOW_MS, NOW_MS);
});

it.each([TWO_HOURS_MS, -TWO_HOURS_MS])('follows a server clock that is %d ms ahead', (skewMs) => {
  updateClockOffset(NOW_MS, NOW_MS + skewMs);
  expect(getServerTimeMs()).toBe(NOW_MS + skewMs);
});

it('ignores a skew of 2 minutes', () => {
  updateClockOffset(NOW_MS, NOW_MS + 2 * MINUTE_MS);
  expect(getServerTimeMs()).toBe(NOW_MS);
});

it('does not take a slow request for a skew', () => {
  updateClockOffset(NOW_MS - 10 * MINUTE_MS, NOW_MS);
  expect(getServerTimeMs()).toBe(NOW_MS);
});

describe('with a device clock that is two hours slow', () => {
  beforeEach(() => updateClockOffset(NOW_MS, NOW_MS + TWO_HOURS_MS));

  it('keeps the offset when a later response differs by a second', () => {
    updateClockOffset(NOW_MS, NOW_MS + TWO_HOURS_MS + 1000);
    expect(getServerTimeMs()).toBe(NOW_MS + TWO_HOURS_MS);
  });

  it('drops the offset once the device clock is right', () => {
    updateClockOffset(NOW_MS, NOW_MS + 1000);
    expect(getServerTimeMs()).toBe(NOW_MS);
  });

  it('converts a server time for the device’s scheduler', () => {
    expect(convertToDeviceTime(new Date(NOW_MS + TWO_HOURS_MS))).toEqual(new Date(NOW_MS));
  });

  it('corrects the time of a queued tap', () => {
    expect(getOperationTime(buildBankDeposit() as Operation)).toBe('2027-01-11T14:00:00.000Z');
  });

  it('keeps a time that the user picked', () => {
    const pickedTime = '2027-01-11T10:00:00.000Z';
    const deposit = buildBankDeposit(null, pickedTime);
    const operation = { ...deposit, request: { ...deposit.request, is_time_entered: true } };
    expect(getOperationTime(operation as Operation)).toBe(pickedTime);
  });
});
