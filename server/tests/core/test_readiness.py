import socket

import pytest
from sqlalchemy import text

from stoopsweep.app import create_app
from stoopsweep.core.migrations import has_pending_migrations
from tests.support.clients import ApiClient


@pytest.fixture
def refusing_port():
    """A port that is bound without listening, so that connections to it are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


async def fetch_with_settings(runtime, path, **values):
    app = create_app(runtime.settings.model_copy(update=values), runtime.adapters)
    try:
        return await ApiClient(app).get(path)
    finally:
        await app.state.runtime.close_connections()


async def test_ready_when_every_service_answers(anonymous_client):
    assert (await anonymous_client.get("/ready")).status_code == 204


async def test_not_ready_names_every_failed_check(runtime, refusing_port, tmp_path):
    response = await fetch_with_settings(
        runtime,
        "/ready",
        database_url=f"postgresql://127.0.0.1:{refusing_port}/stoopsweep",
        redis_url=f"redis://127.0.0.1:{refusing_port}",
        media_directory=tmp_path / "unmounted",
    )

    assert (response.status_code, response.json()["message"]) == (
        503,
        "PostgreSQL is unreachable; Redis is unreachable; MEDIA_DIRECTORY is missing or read-only",
    )


async def test_health_does_not_depend_on_the_database(runtime, refusing_port):
    database_url = f"postgresql://127.0.0.1:{refusing_port}/stoopsweep"

    assert (await fetch_with_settings(runtime, "/health", database_url=database_url)).status_code == 204


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        ("DELETE FROM alembic_version", True),
        ("UPDATE alembic_version SET version_num = '0001'", True),
        ("UPDATE alembic_version SET version_num = 'later'", False),
    ],
)
async def test_only_an_older_schema_has_pending_migrations(runtime, statement, expected):
    async with runtime.engine.connect() as connection:
        await connection.execute(text(statement))

        assert await connection.run_sync(has_pending_migrations) is expected
