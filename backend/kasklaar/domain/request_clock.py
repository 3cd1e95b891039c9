"""Converts times from a phone's clock, which may be wrong, to server time."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple

from kasklaar.errors import ErrorCode, RuleViolationError

MAX_CLOCK_SKEW = timedelta(minutes=2)
MAX_OPERATION_AGE = timedelta(days=90)


class OperationTime(NamedTuple):
    value: datetime
    is_replaced: bool = False


@dataclass(frozen=True)
class RequestClock:
    received_at: datetime
    device_time: datetime | None = None

    def resolve_tap_time(
        self, tapped_at: datetime | None, *, not_before: datetime | None = None
    ) -> OperationTime:
        """Correct `tapped_at` for clock skew; replace an implausible time with `received_at`."""
        # Another replica stored `not_before`, and its clock may be ahead of this one.
        received_at = max(self.received_at, not_before or self.received_at)
        if tapped_at is None:
            return OperationTime(received_at)
        corrected_time = tapped_at + self._get_clock_correction()
        earliest_time = self.received_at - MAX_OPERATION_AGE
        if (
            corrected_time > self.received_at + MAX_CLOCK_SKEW
            or corrected_time < earliest_time
            or (not_before is not None and corrected_time < not_before)
        ):
            return OperationTime(received_at, is_replaced=True)
        return OperationTime(min(corrected_time, received_at))

    def resolve_entered_time(self, field_name: str, entered_time: datetime) -> datetime:
        """Accept a time that the user picked. It does not depend on the phone's clock."""
        if entered_time > self.received_at + MAX_CLOCK_SKEW:
            raise RuleViolationError(
                ErrorCode.TIME_OUT_OF_RANGE,
                f"{field_name}={entered_time.isoformat()} is after the server time "
                f"{self.received_at.isoformat()}",
            )
        return min(entered_time, self.received_at)

    def resolve_time(
        self, field_name: str, value: datetime | None, *, is_entered: bool
    ) -> OperationTime:
        if is_entered and value is not None:
            return OperationTime(self.resolve_entered_time(field_name, value))
        return self.resolve_tap_time(value)

    def _get_clock_correction(self) -> timedelta:
        if self.device_time is None:
            return timedelta()
        skew = self.received_at - self.device_time
        return skew if abs(skew) > MAX_CLOCK_SKEW else timedelta()
