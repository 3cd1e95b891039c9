"""What the workbook and the timesheet share."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from sqlalchemy import Row

from kasklaar.domain.periods import SURINAME_TIME_ZONE
from kasklaar.exports.labels import get_label
from kasklaar.models import Adjustment
from kasklaar.schemas.export import ExportQuery
from kasklaar.services.scope import Caller

AnyRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class Document:
    """One requested export. It is passed to a worker process, so it holds only plain values."""

    caller: Caller
    query: ExportQuery
    business_name: str
    shop_name: str | None
    generated_at: datetime

    def translate(self, key: str) -> str:
        return get_label(key, self.query.language)

    def describe_period(self) -> str:
        return f"{format_date(self.query.start_date)} – {format_date(self.query.end_date)}"

    def describe_shops(self) -> str:
        return self.shop_name or self.translate("all_shops")

    def describe_generation(self) -> str:
        local_time = convert_to_local_time(self.generated_at)
        return (
            f"{self.translate('generated_at')} {format_date(local_time)} {local_time:%H:%M} "
            f"({self.translate('time_zone')})"
        )

    def describe_adjustment_reason(self, adjustment: Adjustment | AnyRow) -> str:
        cause = adjustment.reconciliation_cause
        return self.translate(cause) if cause else adjustment.reason


def format_date(day: date) -> str:
    return f"{day:%d-%m-%Y}"


def convert_to_local_time(instant: datetime) -> datetime:
    return instant.astimezone(SURINAME_TIME_ZONE)
