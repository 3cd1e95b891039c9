"""The shift formulas. fixtures/shift-totals.json keeps them equal to the app's."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal

from kasklaar.domain.enums import ShiftStatus

ZERO = Decimal("0.00")
COINS_DENOMINATION = 0
MAX_SHIFT_DURATION = timedelta(hours=24)

MICROSECOND = timedelta(microseconds=1)
MICROSECONDS_PER_HOUR = 3_600_000_000


@dataclass(frozen=True)
class CashTotals:
    expected_cash_srd: Decimal
    counted_cash_srd: Decimal
    difference_srd: Decimal
    status: ShiftStatus


def round_to_hundredths(value: Decimal) -> Decimal:
    return value.quantize(Decimal("0.01"), ROUND_HALF_UP)


def calculate_hours(duration: timedelta) -> Decimal:
    return round_to_hundredths(Decimal(duration // MICROSECOND) / MICROSECONDS_PER_HOUR)


def calculate_labor_cost(hours: Decimal, hourly_wage_srd: Decimal) -> Decimal:
    return round_to_hundredths(hours * hourly_wage_srd)


def calculate_cash_totals(
    *,
    opening_float_srd: Decimal,
    balance_srd: Decimal,
    quantity_by_denomination: Mapping[int, int],
    coins_srd: Decimal,
    tolerance_srd: Decimal,
) -> CashTotals:
    expected_cash_srd = opening_float_srd + balance_srd
    counted_cash_srd = coins_srd + sum(
        denomination * quantity for denomination, quantity in quantity_by_denomination.items()
    )
    difference_srd = counted_cash_srd - expected_cash_srd
    status = ShiftStatus.FLAGGED if abs(difference_srd) > tolerance_srd else ShiftStatus.CLOSED
    return CashTotals(expected_cash_srd, counted_cash_srd, difference_srd, status)
