"""Starting cash, a daily bank deposit, and one employee's movement that awaits confirmation."""

from decimal import Decimal
from uuid import uuid4

from dev.server.demo.business import BLAUWGROND, DEMO_SHOPS, OWNER, ROSTER, DemoMember, DemoShop
from dev.server.demo.incidents import AFTERNOON
from dev.server.demo.simulation import DAY_COUNT, Simulation
from kasklaar.domain.periods import get_current_time
from kasklaar.schemas.cash_movement import CashMovementCreate
from kasklaar.services.cash_movements import create_cash_movement
from kasklaar.services.opening_float import calculate_opening_float

STARTING_CASH_SRD = Decimal(1500)
DEPOSIT_UNIT_SRD = 500


def schedule_cash_movements(simulation: Simulation) -> None:
    for shop in DEMO_SHOPS:
        start_time = simulation.get_time(DAY_COUNT, 7)
        simulation.schedule_action(
            start_time, record_movement, OWNER, shop, "cash_in", STARTING_CASH_SRD, "Startgeld"
        )
        for days_ago in range(DAY_COUNT, -1, -1):
            deposit_time = simulation.get_time(days_ago, 20, simulation.random.randint(20, 55))
            simulation.schedule_action(deposit_time, deposit_takings, shop)

    simulation.schedule_action(
        simulation.get_time(1, 17, 20),
        record_movement,
        ROSTER[BLAUWGROND][AFTERNOON],
        BLAUWGROND,
        "cash_out",
        Decimal(250),
        "Drinkwater voor de winkel",
    )


async def get_till_amount(simulation: Simulation, shop: DemoShop) -> Decimal:
    async with simulation.open_session() as session:
        till = await calculate_opening_float(session, simulation.shop_ids[shop], get_current_time())
    return till.opening_float_srd


async def deposit_takings(simulation: Simulation, shop: DemoShop) -> None:
    takings_srd = await get_till_amount(simulation, shop) - STARTING_CASH_SRD
    amount_srd = takings_srd // DEPOSIT_UNIT_SRD * DEPOSIT_UNIT_SRD
    if amount_srd > 0:
        await record_movement(simulation, OWNER, shop, "bank_deposit", amount_srd, "Nachtkluis")


async def record_movement(
    simulation: Simulation,
    member: DemoMember,
    shop: DemoShop,
    movement_type: str,
    amount_srd: Decimal,
    note: str,
) -> None:
    request = CashMovementCreate(
        client_id=uuid4(),
        shop_id=simulation.shop_ids[shop],
        movement_type=movement_type,
        amount_srd=str(amount_srd),
        note=note,
    )
    caller = simulation.get_caller(member)
    async with simulation.open_session() as session:
        await create_cash_movement(session, caller, simulation.clock, request)
