"""Produces the demo data through the server's services, so that it obeys every business rule."""

from sqlalchemy import exists, select

from dev.server.demo.cash_movements import schedule_cash_movements
from dev.server.demo.expenses import schedule_expenses
from dev.server.demo.shifts import schedule_shifts
from dev.server.demo.simulation import DAY_COUNT, Simulation
from dev.server.demo.staff import schedule_staff
from kasklaar.adapters.media_store import MediaStore
from kasklaar.database import create_engine
from kasklaar.models import Account


async def seed_if_empty(database_url: str, media_store: MediaStore) -> None:
    engine = create_engine(database_url)
    async with engine.begin() as connection:
        if not await connection.scalar(select(exists().select_from(Account))):
            print(f"Creating {DAY_COUNT} days of demo data...", flush=True)
            simulation = Simulation(connection, media_store)
            schedule_staff(simulation)
            schedule_cash_movements(simulation)
            schedule_shifts(simulation)
            schedule_expenses(simulation)
            await simulation.run_actions()
    await engine.dispose()
