"""Monthly bills and small purchases. A few are edited or voided afterwards."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from dev.server.demo.business import (
    BLAUWGROND,
    CENTRUM,
    DEMO_SHOPS,
    LELYDORP,
    MANAGER,
    OWNER,
    DemoShop,
)
from dev.server.demo.photos import draw_receipt
from dev.server.demo.simulation import DAY_COUNT, Simulation
from kasklaar.domain.enums import ExpenseCategory
from kasklaar.domain.periods import get_current_date, get_current_time
from kasklaar.schemas.expense import ExpenseCreate, ExpenseUpdate
from kasklaar.services import expenses

RENT_DAY_OF_MONTH = 25
UTILITIES_DAY_OF_MONTH = 8
PURCHASE_PROBABILITY = 0.25
CORRECTION_DELAY = timedelta(hours=2)
SUPPLIES, TRANSPORT = ExpenseCategory.SUPPLIES, ExpenseCategory.TRANSPORT
PURCHASES = (
    (SUPPLIES, "Bonrollen"),
    (SUPPLIES, "Schoonmaakmiddelen"),
    (SUPPLIES, "Pennen en enveloppen"),
    (TRANSPORT, "Taxi naar de bank"),
    (TRANSPORT, "Brandstof"),
    (ExpenseCategory.OTHER, "Kleine reparatie"),
)


@dataclass(frozen=True)
class ExpensePlan:
    shop: DemoShop
    category: ExpenseCategory
    note: str
    amount_srd: int
    paid_from_till: bool = False
    edited_amount_srd: int | None = None
    void_reason: str | None = None


CORRECTED_EXPENSES_BY_DAYS_AGO = {
    33: ExpensePlan(LELYDORP, TRANSPORT, "Brandstof", 450, void_reason="Privé-uitgave"),
    18: ExpensePlan(BLAUWGROND, SUPPLIES, "Printerinkt", 890, edited_amount_srd=980),
    3: ExpensePlan(CENTRUM, SUPPLIES, "Bonrollen", 300, void_reason="Dubbel geboekt"),
    1: ExpensePlan(CENTRUM, TRANSPORT, "Koerier", 1200, edited_amount_srd=120),
}


def schedule_expenses(simulation: Simulation) -> None:
    for days_ago in range(DAY_COUNT, 0, -1):
        day_of_month = simulation.get_time(days_ago, 0).day
        plans = [plan for shop in DEMO_SHOPS for plan in plan_day(simulation, shop, day_of_month)]
        if days_ago in CORRECTED_EXPENSES_BY_DAYS_AGO:
            plans.append(CORRECTED_EXPENSES_BY_DAYS_AGO[days_ago])
        for plan in plans:
            entry_time = simulation.get_time(days_ago, 11, simulation.random.randint(0, 59))
            simulation.schedule_action(entry_time, create_expense, plan)
    todays_plan = ExpensePlan(CENTRUM, SUPPLIES, "Bonrollen", 85, paid_from_till=True)
    simulation.schedule_action(simulation.end_time, create_expense, todays_plan)


def plan_day(simulation: Simulation, shop: DemoShop, day_of_month: int) -> list[ExpensePlan]:
    random = simulation.random
    plans = []
    if day_of_month == RENT_DAY_OF_MONTH:
        plans.append(ExpensePlan(shop, ExpenseCategory.RENT, "Maandhuur", shop.monthly_rent_srd))
    if day_of_month == UTILITIES_DAY_OF_MONTH:
        amount_srd = random.randint(900, 1600)
        plans.append(ExpensePlan(shop, ExpenseCategory.UTILITIES, "Stroom en water", amount_srd))
    if random.random() < PURCHASE_PROBABILITY:
        category, note = random.choice(PURCHASES)
        amount_srd = random.randrange(60, 450, 5)
        plans.append(ExpensePlan(shop, category, note, amount_srd, random.choice([True, False])))
    return plans


async def create_expense(simulation: Simulation, plan: ExpensePlan) -> None:
    member = MANAGER if plan.shop in MANAGER.shops and not plan.paid_from_till else OWNER
    photo_id = None
    if plan.category != ExpenseCategory.RENT:
        paid_srd = Decimal(plan.edited_amount_srd or plan.amount_srd)
        receipt = draw_receipt(plan.note, get_current_time(), paid_srd)
        photo_id = await simulation.upload_photo(member, receipt)
    request = ExpenseCreate(
        client_id=uuid4(),
        shop_id=simulation.shop_ids[plan.shop],
        date=get_current_date(),
        category=plan.category,
        amount_srd=str(plan.amount_srd),
        note=plan.note,
        receipt_photo_id=photo_id,
        paid_from_till=plan.paid_from_till,
    )
    caller = simulation.get_caller(member)
    async with simulation.open_session() as session:
        expense = await expenses.create_expense(session, caller, simulation.clock, request)

    correction_time = get_current_time() + CORRECTION_DELAY
    if plan.edited_amount_srd:
        simulation.schedule_action(correction_time, edit_amount, expense.id, plan.edited_amount_srd)
    if plan.void_reason:
        simulation.schedule_action(correction_time, void_expense, expense.id, plan.void_reason)


async def edit_amount(simulation: Simulation, expense_id: UUID, amount_srd: int) -> None:
    request = ExpenseUpdate(amount_srd=str(amount_srd))
    async with simulation.open_session() as session:
        await expenses.update_expense(
            session, simulation.get_caller(OWNER), simulation.clock, expense_id, request
        )


async def void_expense(simulation: Simulation, expense_id: UUID, reason: str) -> None:
    async with simulation.open_session() as session:
        await expenses.void_expense(session, simulation.get_caller(OWNER), expense_id, reason)
