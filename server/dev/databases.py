"""Creates and drops the databases of the development server, the tests and the benchmarks."""

import getpass
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

DEFAULT_DATABASE_URL = f"postgresql://{getpass.getuser()}@127.0.0.1:5432/stoopsweep_dev"


def get_database_url(name_suffix: str = "") -> str:
    """Return DATABASE_URL or its local default, with `name_suffix` appended to the database name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


@asynccontextmanager
async def connect_to_maintenance_database(database_url: str) -> AsyncIterator[AsyncConnection]:
    url = make_url(database_url).set(drivername="postgresql+asyncpg", database="postgres")
    engine = create_async_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    async with engine.connect() as connection:
        yield connection


async def create_database(database_url: str, *, template_name: str = "template0") -> None:
    """Create the database as a copy of `template_name`, unless it exists."""
    name = get_database_name(database_url)
    async with connect_to_maintenance_database(database_url) as connection:
        if await connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            return
        quote = connection.dialect.identifier_preparer.quote
        await connection.execute(
            text(f"CREATE DATABASE {quote(name)} TEMPLATE {quote(template_name)} ENCODING 'UTF8'")
        )


async def drop_database(database_url: str) -> None:
    async with connect_to_maintenance_database(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(get_database_name(database_url))
        await connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
