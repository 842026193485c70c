import os
import secrets
import socket
from contextlib import AsyncExitStack

import pytest
from httpx import AsyncClient
from redis.asyncio import Redis

from dev.databases import create_database, drop_database, get_database_name, get_database_url
from dev.environment import get_redis_url
from tests.production.deployment import TIMEOUT_SECONDS, Deployment
from tests.production.manual import get_documented_settings, list_documented_commands
from tests.support.mailbox import serve_mailbox


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(directory, *, smtp_port):
    """Return the manual's settings, with the addresses of this test run's services."""
    database_url = get_database_url(f"_test_{secrets.token_hex(4)}")
    (directory / "media").mkdir()
    # On PYTHONPATH, these modules shadow the packages that production must not load.
    for package in ["dev", "tests", "benchmarks"]:
        (directory / f"{package}.py").write_text("raise SystemExit(f'{__name__} was imported')")
    return {
        **{name: value for name, value in os.environ.items() if name.startswith(("PG", "HOME", "PATH"))},
        **get_documented_settings(),
        "DATABASE_URL": database_url,
        "REDIS_URL": get_redis_url(),
        "REDIS_NAMESPACE": get_database_name(database_url),
        "SECRET_KEY": secrets.token_hex(32),
        "MEDIA_DIRECTORY": str(directory / "media"),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "PYTHONPATH": str(directory),
        "UVICORN_PORT": str(find_free_port()),
    }


async def delete_redis_keys(environment):
    async with Redis.from_url(environment["REDIS_URL"]) as redis:
        async for key in redis.scan_iter(f"{environment['REDIS_NAMESPACE']}:*", count=1000):
            await redis.delete(key)


@pytest.fixture(scope="module")
async def deployment(tmp_path_factory):
    """An empty database on which the commands of docs/deployment.md have run."""
    directory = tmp_path_factory.mktemp("deployment")
    async with AsyncExitStack() as exit_stack:
        mailbox = await exit_stack.enter_async_context(serve_mailbox())
        environment = build_environment(directory, smtp_port=mailbox.port)
        await create_database(environment["DATABASE_URL"])
        exit_stack.push_async_callback(drop_database, environment["DATABASE_URL"])
        exit_stack.push_async_callback(delete_redis_keys, environment)
        client = AsyncClient(
            base_url=f"http://127.0.0.1:{environment['UVICORN_PORT']}",
            # uvicorn closes a connection after a 500, which would race with its reuse.
            headers={"Connection": "close"},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )
        deployment = Deployment(directory, environment, mailbox, await exit_stack.enter_async_context(client))
        for command in list_documented_commands("stoopsweep"):
            await deployment.run_command(command)
        for command in [*list_documented_commands("uvicorn"), *list_documented_commands("celery")]:
            await exit_stack.enter_async_context(deployment.run_service(command))
        await deployment.wait_until_ready()
        yield deployment
