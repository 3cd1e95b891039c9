import asyncpg
import pytest

from kasklaar.models import Base
from tests.support.databases import execute_sql

SIGN_IN_TABLES = {"auth_sessions", "rate_limit_counters", "sign_in_codes", "sign_in_lockouts"}
BUSINESS_TABLES = sorted(set(Base.metadata.tables) - SIGN_IN_TABLES)


async def assert_rejected(database_url, statement, *arguments):
    with pytest.raises(asyncpg.IntegrityConstraintViolationError, match="rejected by trigger"):
        await execute_sql(database_url, statement, *arguments)


@pytest.mark.parametrize("table", BUSINESS_TABLES)
@pytest.mark.parametrize("statement", ["DELETE FROM {}", "TRUNCATE {} CASCADE"])
async def test_database_rejects_deletion_of_business_records(database_url, statement, table):
    await assert_rejected(database_url, statement.format(table))


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE adjustments SET amount_srd = 1",
        "UPDATE banknote_counts SET quantity = 1",
        "UPDATE audit_entries SET at = now()",
        "UPDATE photos SET created_at = now()",
    ],
)
async def test_database_rejects_update_of_append_only_table(database_url, statement):
    await assert_rejected(database_url, statement)


async def test_database_rejects_overwriting_each_figure_of_closed_shift(database_url, owner):
    shift = await owner.work_shift("100.00")
    amount_columns = [
        "opening_float_srd",
        "commission_srd",
        "balance_srd",
        "counted_cash_srd",
        "expected_cash_srd",
        "difference_srd",
        "tolerance_srd",
        "wage_at_shift_srd",
        "labor_cost_srd",
        "hours",
    ]
    assignments = [
        *(f"{column} = {column} + 1" for column in amount_columns),
        "clock_in_at = clock_in_at - interval '1 hour'",
        "clock_out_at = clock_out_at + interval '1 hour'",
        "clock_out_at = NULL, status = 'open'",
        "counted_at = NULL",
        "sheet_photo_id = NULL",
        "slip_number = NULL",
        "note = 'changed'",
    ]

    for assignment in assignments:
        statement = f"UPDATE shifts SET {assignment} WHERE id = $1"
        await assert_rejected(database_url, statement, shift["id"])


async def test_database_rejects_changing_amount_of_cash_movement(database_url, owner):
    movement = await owner.create_movement("cash_in", "50.00")

    statement = "UPDATE cash_movements SET amount_srd = 5 WHERE id = $1"
    await assert_rejected(database_url, statement, movement["id"])


async def test_database_rejects_undoing_void_of_expense(database_url, owner):
    expense = await owner.create_expense()
    await owner.submit(f"/expenses/{expense['id']}/void", reason="Booked twice")

    statement = "UPDATE expenses SET voided = false WHERE id = $1"
    await assert_rejected(database_url, statement, expense["id"])


async def test_no_route_accepts_delete(app):
    methods = {method for path in app.openapi()["paths"].values() for method in path}

    assert "delete" not in methods
