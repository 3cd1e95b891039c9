"""Days, weeks and months in Suriname time."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta, timezone

from kasklaar.domain.enums import Period

SURINAME_TIME_ZONE = timezone(timedelta(hours=-3))
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class DateRange:
    """Both dates are inclusive."""

    start_date: date
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def list_dates(self) -> list[date]:
        return [self.start_date + offset * ONE_DAY for offset in range(self.day_count)]


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime) -> date:
    return instant.astimezone(SURINAME_TIME_ZONE).date()


def get_current_date() -> date:
    return get_local_date(get_current_time())


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, SURINAME_TIME_ZONE)


def get_day_end(day: date) -> datetime:
    """Return the exclusive end of `day`."""
    return get_day_start(day + ONE_DAY)


def get_period_range(period: Period, day: date) -> DateRange:
    match period:
        case Period.DAY:
            return DateRange(day, day)
        case Period.WEEK:
            monday = day - day.weekday() * ONE_DAY
            return DateRange(monday, monday + 6 * ONE_DAY)
        case Period.MONTH:
            _, day_count = monthrange(day.year, day.month)
            return DateRange(day.replace(day=1), day.replace(day=day_count))


def get_previous_period_range(period: Period, day: date) -> DateRange:
    return get_period_range(period, get_period_range(period, day).start_date - ONE_DAY)
