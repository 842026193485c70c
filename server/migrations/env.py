import asyncio

from alembic import context
from geoalchemy2 import alembic_helpers
from sqlalchemy import Connection

from stoopsweep.core.database import create_database_engine, load_metadata
from stoopsweep.core.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=load_metadata(),
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
        # The previous release keeps running, so a migration must not hold the table locks of an earlier one.
        transaction_per_migration=True,
    )
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(settings: DatabaseSettings) -> None:
    engine = create_database_engine(settings)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database(context.config.attributes.get("settings") or load_settings(DatabaseSettings)))
