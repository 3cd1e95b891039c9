"""Two shifts a day in each shop, and what the owner and the employees do about them afterwards."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

from dev.server.demo.business import (
    DEACTIVATED_EMPLOYEE,
    DEMO_SHOPS,
    OWNER,
    RELIEF_EMPLOYEE,
    REPLACEMENT_EMPLOYEE,
    ROSTER,
    SHORT_EMPLOYEE,
    DemoMember,
    DemoShop,
)
from dev.server.demo.cash_movements import get_till_amount, record_movement
from dev.server.demo.incidents import AFTERNOON, INCIDENTS, MORNING, Change, Incident
from dev.server.demo.photos import draw_commission_sheet
from dev.server.demo.simulation import DAY_COUNT, Simulation
from dev.server.demo.staff import REPLACEMENT_DAYS_AGO
from kasklaar.domain.enums import AdjustmentType
from kasklaar.schemas.adjustment import AdjustmentCreate, CorrectionRequestCreate
from kasklaar.schemas.shift import (
    BanknoteQuantity,
    ClockInRequest,
    CloseShiftRequest,
    ForceCloseRequest,
    ShiftResponse,
)
from kasklaar.services import (
    adjustments,
    correction_requests,
    force_close,
    shift_closing,
    shift_opening,
    shifts,
)

SHIFT_DURATION = timedelta(hours=6)
FOLLOW_UP_DELAY = timedelta(hours=11)
COMMISSION_RATE = Decimal("0.095")
ROUTINE_DIFFERENCES_SRD = (0, 0, 0, 0, 0, 0, 1, -1, 2, -2, 5, -5, 10, -10)
STEADY_SHORTAGES_SRD = (-25, -24, -24, -24, -23)
# The part of the remaining cash that each denomination takes.
DENOMINATION_SHARES = {500: 0.35, 200: 0.45, 100: 0.6, 50: 0.6, 20: 0.6, 10: 0.7, 5: 1}


@dataclass(frozen=True)
class ShiftPlan:
    member: DemoMember
    shop: DemoShop
    start_time: datetime
    end_time: datetime
    incident: Incident


def schedule_shifts(simulation: Simulation) -> None:
    for days_ago in range(DAY_COUNT, -1, -1):
        for shop in DEMO_SHOPS:
            times = choose_shift_times(simulation, days_ago)
            for index in (MORNING, AFTERNOON):
                member = choose_member(days_ago, shop, index)
                incident = INCIDENTS.get((days_ago, shop, index), Incident())
                plan = ShiftPlan(member, shop, times[index], times[index + 1], incident)
                simulation.schedule_action(plan.start_time, clock_in, plan)


def choose_shift_times(simulation: Simulation, days_ago: int) -> list[datetime]:
    """Return opening, handover and closing. Today's handover is in the past at any hour."""
    opening, handover, closing = (
        simulation.get_time(days_ago, hour) + timedelta(minutes=simulation.random.randint(-8, 12))
        for hour in (8, 14, 20)
    )
    if handover > simulation.end_time:
        midnight = simulation.get_time(days_ago, 0)
        handover = midnight + (simulation.end_time - midnight) * simulation.random.uniform(0.8, 0.9)
        opening = max(midnight, handover - SHIFT_DURATION)
        closing = handover + SHIFT_DURATION
    return [opening, handover, closing]


def choose_member(days_ago: int, shop: DemoShop, index: int) -> DemoMember:
    """Each employee has one day off in seven, which the relief employee works."""
    if days_ago % 7 == 1 + 2 * DEMO_SHOPS.index(shop) + index and (
        (days_ago, shop, index) not in INCIDENTS
    ):
        return RELIEF_EMPLOYEE
    member = ROSTER[shop][index]
    if member == DEACTIVATED_EMPLOYEE and days_ago <= REPLACEMENT_DAYS_AGO:
        return REPLACEMENT_EMPLOYEE
    return member


def choose_balance(random: Random, plan: ShiftPlan) -> Decimal:
    hours = (plan.end_time - plan.start_time) / timedelta(hours=1)
    return Decimal(round(plan.shop.hourly_sales_srd * hours * random.uniform(0.7, 1.35)))


def choose_difference(random: Random, plan: ShiftPlan) -> int:
    if plan.incident.difference_srd is not None:
        return plan.incident.difference_srd
    is_short = plan.member == SHORT_EMPLOYEE
    return random.choice(STEADY_SHORTAGES_SRD if is_short else ROUTINE_DIFFERENCES_SRD)


def split_into_banknotes(amount_srd: Decimal) -> tuple[list[BanknoteQuantity], Decimal]:
    """Return the banknotes and the amount in coins."""
    banknotes = []
    for denomination, share in DENOMINATION_SHARES.items():
        quantity = int(int(amount_srd) * share // denomination)
        banknotes.append(BanknoteQuantity(denomination=denomination, quantity=quantity))
        amount_srd -= denomination * quantity
    return banknotes, amount_srd


async def clock_in(simulation: Simulation, plan: ShiftPlan) -> None:
    request = ClockInRequest(client_id=uuid4(), shop_id=simulation.shop_ids[plan.shop])
    caller = simulation.get_caller(plan.member)
    async with simulation.open_session() as session:
        shift = await shift_opening.clock_in(session, caller, simulation.clock, request)

    incident = plan.incident
    follow_up_time = plan.end_time + FOLLOW_UP_DELAY
    if incident.is_force_closed:
        simulation.schedule_action(follow_up_time, force_close_shift, plan, shift)
    else:
        simulation.schedule_action(plan.end_time, close_shift, plan, shift)
    if incident.adjustment:
        simulation.schedule_action(follow_up_time, adjust_shift, shift, incident.adjustment)
    if incident.correction_request:
        change = incident.correction_request
        simulation.schedule_action(follow_up_time, request_correction, plan, shift, change)
    if incident.is_reviewed:
        simulation.schedule_action(follow_up_time + timedelta(minutes=2), review_shift, shift)


async def close_shift(simulation: Simulation, plan: ShiftPlan, shift: ShiftResponse) -> None:
    balance_srd = choose_balance(simulation.random, plan)
    commission_srd = round(balance_srd * COMMISSION_RATE, 1)
    expected_srd = await get_till_amount(simulation, plan.shop) + balance_srd
    counted_srd = max(expected_srd + choose_difference(simulation.random, plan), Decimal(0))
    banknotes, coins_srd = split_into_banknotes(counted_srd)
    sheet = draw_commission_sheet(plan.shop.name, plan.end_time, balance_srd, commission_srd)
    request = CloseShiftRequest(
        client_id=uuid4(),
        shift_client_id=shift.client_id,
        commission_srd=str(commission_srd),
        balance_srd=str(balance_srd),
        banknotes=banknotes,
        coins_srd=str(coins_srd),
        sheet_photo_id=await simulation.upload_photo(plan.member, sheet),
        note=plan.incident.note,
    )
    identity = simulation.identities[plan.member]
    async with simulation.open_session() as session:
        await shift_closing.close_shift(session, identity, simulation.clock, request)


async def force_close_shift(simulation: Simulation, plan: ShiftPlan, shift: ShiftResponse) -> None:
    request = ForceCloseRequest(clock_out_at=plan.end_time)
    async with simulation.open_session() as session:
        await force_close.force_close_shift(
            session, simulation.get_caller(OWNER), simulation.clock, shift.id, request
        )
    takings_srd = choose_balance(simulation.random, plan)
    note = "Omzet van de niet-getelde dienst"
    await record_movement(simulation, OWNER, plan.shop, "cash_in", takings_srd, note)


def build_request_body(change: Change) -> dict[str, object]:
    value_field = "hours" if change.adjustment_type == AdjustmentType.HOURS else "amount_srd"
    return {
        "client_id": uuid4(),
        "adjustment_type": change.adjustment_type,
        value_field: change.value,
        "reason": change.reason,
    }


async def adjust_shift(simulation: Simulation, shift: ShiftResponse, change: Change) -> None:
    request = AdjustmentCreate.model_validate(build_request_body(change))
    async with simulation.open_session() as session:
        await adjustments.create_adjustment(
            session, simulation.get_caller(OWNER), shift.id, request
        )


async def request_correction(
    simulation: Simulation, plan: ShiftPlan, shift: ShiftResponse, change: Change
) -> None:
    request = CorrectionRequestCreate.model_validate(build_request_body(change))
    async with simulation.open_session() as session:
        await correction_requests.create_correction_request(
            session, simulation.get_caller(plan.member), shift.id, request
        )


async def review_shift(simulation: Simulation, shift: ShiftResponse) -> None:
    async with simulation.open_session() as session:
        await shifts.review_shift(session, simulation.get_caller(OWNER), shift.id)
