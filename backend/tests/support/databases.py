import asyncpg


async def execute_sql(database_url, statement, *arguments):
    connection = await asyncpg.connect(database_url)
    try:
        return await connection.fetch(statement, *arguments)
    finally:
        await connection.close()
