import asyncio
from pathlib import Path

import asyncpg
import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from geoalchemy2 import alembic_helpers

from dev.databases import create_database, drop_database
from stoopsweep.core.database import load_metadata
from stoopsweep.core.migrations import build_alembic_config, upgrade_database
from stoopsweep.core.settings import DatabaseSettings
from tests.support.database import build_test_database_url

REVISION_0001_ROWS = (Path(__file__).parent / "revision_0001_rows.sql").read_text()


@pytest.fixture
def upgrade_settings():
    return DatabaseSettings(database_url=build_test_database_url())


@pytest.fixture
async def upgraded_connection(upgrade_settings):
    """A connection to a database that was filled at revision 0001 and then upgraded."""
    database_url = str(upgrade_settings.database_url)
    await create_database(database_url)
    connection = await asyncpg.connect(database_url)
    try:
        await asyncio.to_thread(command.upgrade, build_alembic_config(upgrade_settings), "0001")
        await connection.execute(REVISION_0001_ROWS)
        await asyncio.to_thread(upgrade_database, upgrade_settings)
        yield connection
    finally:
        await connection.close()
        await drop_database(database_url)


def list_schema_differences(connection):
    context = MigrationContext.configure(connection, opts={"include_object": alembic_helpers.include_object})
    return compare_metadata(context, load_metadata())


async def test_migrated_schema_matches_models(runtime):
    async with runtime.engine.connect() as connection:
        assert await connection.run_sync(list_schema_differences) == []


async def test_upgrade_copies_search_keys_to_existing_memberships(upgraded_connection):
    rows = await upgraded_connection.fetch("SELECT role, user_search_key FROM memberships")

    assert dict(rows) == {"organizer": "zoenunez", "member": "volunteer"}


async def test_downgrade_to_first_revision_keeps_memberships(upgraded_connection, upgrade_settings):
    await asyncio.to_thread(command.downgrade, build_alembic_config(upgrade_settings), "0001")

    assert await upgraded_connection.fetchval("SELECT count(*) FROM memberships") == 2
