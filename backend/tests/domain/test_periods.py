from datetime import date

import pytest

from kasklaar.domain.enums import Period
from kasklaar.domain.periods import DateRange, get_period_range, get_previous_period_range


@pytest.mark.parametrize(
    ("period", "day", "expected"),
    [
        (Period.WEEK, date(2025, 8, 31), DateRange(date(2025, 8, 25), date(2025, 8, 31))),
        (Period.WEEK, date(2025, 12, 29), DateRange(date(2025, 12, 29), date(2026, 1, 4))),
        (Period.MONTH, date(2024, 2, 10), DateRange(date(2024, 2, 1), date(2024, 2, 29))),
    ],
)
def test_period_range_contains_the_day(period, day, expected):
    assert get_period_range(period, day) == expected


def test_previous_month_of_the_31st_is_the_whole_shorter_month():
    expected = DateRange(date(2025, 2, 1), date(2025, 2, 28))
    assert get_previous_period_range(Period.MONTH, date(2025, 3, 31)) == expected
