import json
from pathlib import Path

import asyncpg

from dev.server.databases import create_temporary_database, migrate_database
from tests.support.databases import execute_sql

# Rows by table, in an order that satisfies the foreign keys. They stay in the first schema's form.
FIRST_SCHEMA_RECORDS = json.loads(Path(__file__).with_name("first_schema_records.json").read_text())


async def insert_records(database_url):
    connection = await asyncpg.connect(database_url)
    for table, rows in FIRST_SCHEMA_RECORDS.items():
        columns = ", ".join(f'"{column}"' for column in rows[0])
        await connection.execute(
            f"INSERT INTO {table} ({columns}) "
            f"SELECT {columns} FROM json_populate_recordset(NULL::{table}, $1)",
            json.dumps(rows),
        )
    await connection.close()


async def read_records(database_url):
    """Read the columns of the first schema, whichever columns were added since."""
    return {
        table: await execute_sql(
            database_url, f"SELECT t.{', t.'.join(rows[0])} FROM {table} t ORDER BY 1, 2"
        )
        for table, rows in FIRST_SCHEMA_RECORDS.items()
    }


async def test_migration_from_first_to_newest_schema_keeps_records():
    async with create_temporary_database() as database_url:
        migrate_database(database_url, "0001")
        await insert_records(database_url)
        expected_records = await read_records(database_url)

        migrate_database(database_url)

        assert all(expected_records.values())
        assert await read_records(database_url) == expected_records
