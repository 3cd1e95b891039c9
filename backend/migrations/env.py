import asyncio

from alembic import context
from sqlalchemy import Connection

from kasklaar.database import create_engine
from kasklaar.models import Base
from kasklaar.settings import DatabaseSettings, load_settings


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_engine(str(load_settings(DatabaseSettings).database_url))
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
