from uuid import UUID

from pydantic import Field

from kasklaar.domain.enums import Language
from kasklaar.schemas.report import DateRangeQuery


class ExportQuery(DateRangeQuery):
    language: Language = Language.NL


class TimesheetQuery(ExportQuery):
    member_id: UUID | None = Field(default=None, description="Defaults to the caller.")
