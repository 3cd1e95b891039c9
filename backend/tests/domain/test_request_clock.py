from datetime import timedelta

import pytest

from kasklaar.domain.request_clock import OperationTime, RequestClock
from tests.support.times import CURRENT_TIME

HOUR = timedelta(hours=1)


@pytest.mark.parametrize(
    ("device_offset_seconds", "expected_correction_seconds"),
    [(120, 0), (-120, 0), (121, -121), (-7200, 7200)],
)
def test_skew_above_two_minutes_is_corrected(device_offset_seconds, expected_correction_seconds):
    clock = RequestClock(CURRENT_TIME, CURRENT_TIME + timedelta(seconds=device_offset_seconds))
    tapped_at = CURRENT_TIME - 5 * HOUR
    expected_time = tapped_at + timedelta(seconds=expected_correction_seconds)
    assert clock.resolve_tap_time(tapped_at) == OperationTime(expected_time)


def test_time_up_to_two_minutes_ahead_becomes_the_time_of_receipt_unmarked():
    result = RequestClock(CURRENT_TIME).resolve_tap_time(CURRENT_TIME + timedelta(minutes=2))
    assert result == OperationTime(CURRENT_TIME, is_replaced=False)


@pytest.mark.parametrize("offset", [timedelta(seconds=121), -timedelta(days=90, seconds=1)])
def test_implausible_time_is_replaced(offset):
    result = RequestClock(CURRENT_TIME).resolve_tap_time(CURRENT_TIME + offset)
    assert result == OperationTime(CURRENT_TIME, is_replaced=True)


def test_time_of_exactly_90_days_ago_is_kept():
    tapped_at = CURRENT_TIME - timedelta(days=90)
    assert RequestClock(CURRENT_TIME).resolve_tap_time(tapped_at) == OperationTime(tapped_at)


def test_phone_that_was_reset_to_1970_gets_the_right_time():
    device_time = CURRENT_TIME.replace(year=1970)
    result = RequestClock(CURRENT_TIME, device_time).resolve_tap_time(device_time - HOUR)
    assert result == OperationTime(CURRENT_TIME - HOUR)
