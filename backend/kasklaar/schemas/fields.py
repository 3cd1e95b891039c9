"""Field types that request and response bodies share."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    StringConstraints,
    WithJsonSchema,
)

from kasklaar.domain.shift_totals import ZERO
from kasklaar.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MIN_REASON_LENGTH

FIXED_DECIMAL_PATTERN = r"^-?[0-9]+\.[0-9]{2}$"
ENTERED_DECIMAL_PATTERN = r"^[+-]?[0-9]{1,8}(\.[0-9]{1,2})?$"


def parse_decimal(value: object) -> Decimal:
    if not isinstance(value, str) or not re.fullmatch(ENTERED_DECIMAL_PATTERN, value.strip()):
        raise ValueError(
            'expected a string such as "2510.00", with at most 8 digits and 2 decimals'
        )
    # The addition gives two decimals and turns -0 into 0.
    return Decimal(value) + ZERO


def reject_zero(value: Decimal) -> Decimal:
    if value == 0:
        raise ValueError("expected a value other than 0")
    return value


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def replace_blank_with_none(value: str | None) -> str | None:
    return value or None


# Amounts and hours are decimal strings in JSON, never numbers. The value brings its two decimals
# from its NUMERIC column, `parse_decimal` or `round_to_hundredths`, and a sum keeps them.
FixedDecimal = Annotated[
    Decimal, WithJsonSchema({"type": "string", "pattern": FIXED_DECIMAL_PATTERN})
]
_ENTERED_DECIMAL = BeforeValidator(parse_decimal)
_ENTERED_DECIMAL_SCHEMA = WithJsonSchema({"type": "string", "pattern": ENTERED_DECIMAL_PATTERN})
SignedAmount = Annotated[Decimal, _ENTERED_DECIMAL, _ENTERED_DECIMAL_SCHEMA]
NonNegativeAmount = Annotated[Decimal, Field(ge=0), _ENTERED_DECIMAL, _ENTERED_DECIMAL_SCHEMA]
PositiveAmount = Annotated[Decimal, Field(gt=0), _ENTERED_DECIMAL, _ENTERED_DECIMAL_SCHEMA]
NonZeroAmount = Annotated[SignedAmount, AfterValidator(reject_zero)]

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Name = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH, pattern=r"^[^\x00-\x1f\x7f]*$"),
    BeforeValidator(collapse_whitespace),
]
Text = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH, pattern=r"^[^\x00]*$")
]
Note = Annotated[Text | None, AfterValidator(replace_blank_with_none)]
AdjustmentReason = Annotated[Text, StringConstraints(min_length=MIN_REASON_LENGTH)]
Reason = Annotated[Text, StringConstraints(min_length=1)]

# The bounds keep date arithmetic from overflowing. A phone whose clock was reset reports 1970.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(convert_to_utc),
]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=date(3000, 1, 1))]
