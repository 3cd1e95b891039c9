from dataclasses import asdict
from datetime import timedelta
from decimal import Decimal

import pytest

from kasklaar.domain.shift_totals import (
    calculate_cash_totals,
    calculate_hours,
    calculate_labor_cost,
)
from tests.support.fixtures import load_fixture


@pytest.mark.parametrize("case", load_fixture("shift-totals.json"), ids=lambda case: case["name"])
def test_formulas_compute_the_shared_cases(case):
    amount_names = ["opening_float_srd", "balance_srd", "coins_srd", "tolerance_srd"]
    cash_totals = calculate_cash_totals(
        quantity_by_denomination={int(key): value for key, value in case["banknotes"].items()},
        **{name: Decimal(case[name]) for name in amount_names},
    )
    hours = calculate_hours(timedelta(seconds=case["duration_seconds"]))
    labor_cost_srd = calculate_labor_cost(hours, Decimal(case["wage_at_shift_srd"]))
    totals = asdict(cash_totals) | {"hours": hours, "labor_cost_srd": labor_cost_srd}
    assert {name: str(value) for name, value in totals.items()} == case["expected"]
