"""Times for tests that use the `clock` fixture. 1 September 2025 is a Monday."""

from datetime import datetime

CURRENT_TIME = datetime.fromisoformat("2025-09-17T20:00-03:00")


def get_time(time_of_day, day=CURRENT_TIME.day):
    """Return a timestamp in Suriname time in September 2025."""
    return f"2025-09-{day:02d}T{time_of_day}-03:00"


def parse_time(timestamp):
    return datetime.fromisoformat(timestamp)
