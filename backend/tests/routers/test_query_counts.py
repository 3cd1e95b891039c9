"""Each count includes the one query of authentication, and leaves out BEGIN and COMMIT."""

from contextlib import contextmanager

import pytest
from sqlalchemy import event

from kasklaar.domain.periods import get_current_date


@pytest.fixture
def record_queries(app):
    engine = app.state.resources.database.engine.sync_engine

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record


@pytest.fixture
async def path_values(owner, employee):
    """Create several records of each kind, so that a query per row would change a count."""
    for _ in range(3):
        shift = await employee.work_shift("500")
        await owner.create_movement("cash_in", "100.00")
        expense = await owner.create_expense()
        await owner.patch(f"/expenses/{expense['id']}", note="Paper")
    return {
        "shop_id": owner.shop_id,
        "shift_id": shift["id"],
        "photo_id": shift["sheet_photo_id"],
        "expense_id": expense["id"],
        "today": get_current_date(),
    }


async def test_authentication_takes_one_query(employee, record_queries):
    with record_queries() as statements:
        response = await employee.get("/dashboard")

    assert (response.status_code, len(statements)) == (403, 1)


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/me", 4),
        ("/me/hours", 2),
        ("/dashboard", 2),
        ("/review-queue", 2),
        ("/reports?period=month&date={today}", 4),
        ("/reports/staff?start_date={today}&end_date={today}", 2),
        ("/shifts", 2),
        ("/shifts/{shift_id}", 2),
        ("/expenses", 2),
        ("/expenses/{expense_id}", 3),
        ("/cash-movements", 2),
        ("/correction-requests", 2),
        ("/audit-entries", 2),
        ("/members", 2),
        ("/shops", 2),
        ("/shops/{shop_id}/opening-float", 3),
        ("/shops/{shop_id}/cash-book", 3),
        ("/media/{photo_id}", 2),
    ],
)
async def test_read_takes_fixed_number_of_queries(
    owner, path_values, record_queries, path, expected_count
):
    with record_queries() as statements:
        response = await owner.client.get(path.format(**path_values), headers=owner.headers)

    assert (response.status_code, len(statements)) == (200, expected_count)


async def test_clock_in_takes_six_queries(employee, record_queries):
    with record_queries() as statements:
        await employee.clock_in()

    assert len(statements) == 6


async def test_close_takes_eight_queries(employee, record_queries):
    body = await employee.build_close(await employee.clock_in(), "885.50")

    with record_queries() as statements:
        await employee.submit("/shifts/close", **body)

    assert len(statements) == 8


@pytest.mark.parametrize(("paid_from_till", "expected_count"), [(False, 5), (True, 8)])
async def test_expense_takes_fixed_number_of_queries(
    owner, record_queries, paid_from_till, expected_count
):
    with record_queries() as statements:
        await owner.create_expense(paid_from_till=paid_from_till)

    assert len(statements) == expected_count


async def test_cash_movement_takes_seven_queries(employee, record_queries):
    await employee.clock_in()

    with record_queries() as statements:
        await employee.create_movement("bank_deposit", "100.00")

    assert len(statements) == 7
