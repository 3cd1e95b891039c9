"""Delivers generated weeks in random order and compares the result with a model of the till."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from functools import partial

import pytest
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st

from tests.support.api_user import ApiUser, assert_fields, create_client_id
from tests.support.times import get_time, parse_time

pytestmark = pytest.mark.usefixtures("clock")

START_TIME = parse_time(get_time("08:00", day=1))
# Few distinct times over 16 days, so that movements often coincide with a count.
TIME_STEP = timedelta(hours=32)
WAGE_CENTS = 5250
TOLERANCE_CENTS = 2500


@dataclass(frozen=True)
class Count:
    time_index: int
    shop_index: int
    quarter_hours: int
    commission_cents: int
    balance_cents: int
    counted_cents: int


@dataclass(frozen=True)
class Movement:
    time_index: int
    shop_index: int
    movement_type: str
    amount_cents: int
    is_voided: bool


time_and_shop = {"time_index": st.integers(1, 12), "shop_index": st.integers(0, 1)}
cents = st.integers(1, 500_000)
count_lists = st.lists(
    st.builds(
        Count,
        **time_and_shop,
        quarter_hours=st.integers(1, 48),
        commission_cents=cents,
        balance_cents=st.integers(-100_000, 500_000),
        counted_cents=cents,
    ),
    min_size=5,
    max_size=12,
    unique_by=lambda count: (count.time_index, count.shop_index),
)
movement_lists = st.lists(
    st.builds(
        Movement,
        **time_and_shop,
        movement_type=st.sampled_from(["cash_in", "cash_out", "bank_deposit", "expense"]),
        amount_cents=cents,
        is_voided=st.booleans(),
    ),
    min_size=5,
    max_size=12,
)


def format_hundredths(value):
    return f"{Decimal(value) / 100:.2f}"


def simulate_differences(counts, movements):
    """Walk through the events in the order in which they happened."""
    cash_by_shop = [0, 0]
    difference_by_count = {}
    for event in sorted([*movements, *counts], key=lambda event: event.time_index):
        if isinstance(event, Count):
            expected_cents = cash_by_shop[event.shop_index] + event.balance_cents
            difference_by_count[event] = event.counted_cents - expected_cents
            cash_by_shop[event.shop_index] = event.counted_cents
        elif not event.is_voided:
            sign = 1 if event.movement_type == "cash_in" else -1
            cash_by_shop[event.shop_index] += sign * event.amount_cents
    return difference_by_count


def simulate_totals(counts, movements):
    differences = simulate_differences(counts, movements).values()
    commission = sum(count.commission_cents for count in counts)
    labor_cost = sum((count.quarter_hours * WAGE_CENTS + 2) // 4 for count in counts)
    expenses = sum(
        row.amount_cents
        for row in movements
        if row.movement_type == "expense" and not row.is_voided
    )
    totals = {
        "commission_srd": commission,
        "adjusted_difference_srd": sum(differences),
        "shortage_srd": sum(value for value in differences if value < 0),
        "overage_srd": sum(value for value in differences if value > 0),
        "hours": sum(count.quarter_hours * 25 for count in counts),
        "labor_cost_srd": labor_cost,
        "expenses_srd": expenses,
        "net_result_srd": commission - labor_cost - expenses,
    }
    return {name: format_hundredths(value) for name, value in totals.items()}


class Delivery:
    """Sends events to the API. Sending one again repeats its client ids."""

    def __init__(self, owner, shop_ids, photo_id):
        self.owner = owner
        self.shop_ids = shop_ids
        self.photo_id = photo_id
        self.shift_by_count = {}

    async def send_count(self, count, client_id):
        counted_at = START_TIME + count.time_index * TIME_STEP
        await self.owner.clock_in(
            client_id=client_id,
            shop_id=self.shop_ids[count.shop_index],
            clock_in_at=(counted_at - count.quarter_hours * timedelta(minutes=15)).isoformat(),
        )
        self.shift_by_count[count] = await self.owner.submit(
            "/shifts/close",
            client_id=client_id,
            shift_client_id=client_id,
            clock_out_at=counted_at.isoformat(),
            commission_srd=format_hundredths(count.commission_cents),
            balance_srd=format_hundredths(count.balance_cents),
            banknotes=[],
            coins_srd=format_hundredths(count.counted_cents),
            sheet_photo_id=self.photo_id,
        )

    async def send_movement(self, movement, client_id):
        """Return the path of the stored record."""
        occurred_at = (START_TIME + movement.time_index * TIME_STEP).isoformat()
        amount_srd = format_hundredths(movement.amount_cents)
        fields = {"client_id": client_id, "shop_id": self.shop_ids[movement.shop_index]}
        if movement.movement_type == "expense":
            expense = await self.owner.create_expense(
                amount_srd, paid_from_till=True, paid_at=occurred_at, **fields
            )
            return f"/expenses/{expense['id']}"
        stored = await self.owner.create_movement(
            movement.movement_type, amount_srd, occurred_at=occurred_at, **fields
        )
        return f"/cash-movements/{stored['id']}"

    async def send_void(self, movement, client_id):
        path = await self.send_movement(movement, client_id)
        response = await self.owner.post(f"{path}/void", reason="Entered twice")
        assert response.status_code in (200, 409)

    async def send_all(self, counts, movements, random):
        operations = [partial(self.send_count, count, create_client_id()) for count in counts]
        for movement in movements:
            client_id = create_client_id()
            operations.append(partial(self.send_movement, movement, client_id))
            if movement.is_voided:
                operations.append(partial(self.send_void, movement, client_id))
        operations += random.sample(operations, len(operations) // 3)
        random.shuffle(operations)
        for send_operation in operations:
            await send_operation()


async def check_against_model(client, mailer, counts, movements, random):
    owner = await (await ApiUser.sign_in(client, mailer)).create_business()
    await owner.update_member(owner, hourly_wage_srd=format_hundredths(WAGE_CENTS))
    shop_ids = [owner.shop_id, (await owner.submit("/shops", name="Noord"))["id"]]
    delivery = Delivery(owner, shop_ids, await owner.upload_photo())
    await delivery.send_all(counts, movements, random)

    stored_shifts = {shift["id"]: shift for shift in await owner.list_items("/shifts")}
    assert len(stored_shifts) == len(counts)
    for count, difference in simulate_differences(counts, movements).items():
        assert_fields(
            stored_shifts[delivery.shift_by_count[count]["id"]],
            adjusted_difference_srd=format_hundredths(difference),
            has_discrepancy=abs(difference) > TOLERANCE_CENTS,
        )
    assert_fields(await owner.get_month_totals(), **simulate_totals(counts, movements))


async def test_any_arrival_order_matches_the_model(client, mailer):
    loop = asyncio.get_running_loop()

    # No shrinking: each attempt replays a whole example, which would take minutes.
    @seed(20250901)
    @settings(
        max_examples=20,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(count_lists, movement_lists, st.randoms(use_true_random=True))
    def check_example(counts, movements, random):
        check = check_against_model(client, mailer, counts, movements, random)
        asyncio.run_coroutine_threadsafe(check, loop).result()

    # Hypothesis is synchronous, and the application's connections belong to this event loop.
    await asyncio.to_thread(check_example)
