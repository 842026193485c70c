from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from geoalchemy2 import alembic_helpers

from stoopsweep.core.database import load_metadata


def list_schema_differences(connection):
    context = MigrationContext.configure(connection, opts={"include_object": alembic_helpers.include_object})
    return compare_metadata(context, load_metadata())


async def test_migrated_schema_matches_models(runtime):
    async with runtime.engine.connect() as connection:
        assert await connection.run_sync(list_schema_differences) == []
