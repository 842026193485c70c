import secrets

from sqlalchemy import text

from dev.databases import get_database_url
from stoopsweep.core.context import open_context
from stoopsweep.core.database import load_metadata

DELETE_STATEMENTS = " ".join(
    f'DELETE FROM "{table.name}";' for table in reversed(load_metadata().sorted_tables)
)


def build_test_database_url():
    return get_database_url(f"_test_{secrets.token_hex(4)}")


async def delete_all_rows(engine):
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {DELETE_STATEMENTS} END $$"))


async def insert_row(runtime, row):
    async with open_context(runtime) as context:
        context.session.add(row)
    return row


async def update_row(runtime, row, **values):
    async with open_context(runtime) as context:
        context.session.add(row)
        for name, value in values.items():
            setattr(row, name, value)


async def fetch_scalars(runtime, statement):
    async with open_context(runtime) as context:
        return list(await context.session.scalars(statement))
