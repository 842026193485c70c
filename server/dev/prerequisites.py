"""Exits with one line when PostgreSQL, PostGIS or Redis is missing."""

from asyncpg import PostgresError
from redis import RedisError
from sqlalchemy import make_url, text
from sqlalchemy.exc import DBAPIError

from dev.databases import connect_to_maintenance_database
from stoopsweep.core.runtime import create_redis_client
from stoopsweep.core.settings import Settings


async def check_prerequisites(settings: Settings) -> None:
    await _check_postgresql(str(settings.database_url))
    await _check_redis(settings)


async def _check_postgresql(database_url: str) -> None:
    try:
        async with connect_to_maintenance_database(database_url) as connection:
            has_postgis = await connection.scalar(
                text("SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'")
            )
    except (OSError, DBAPIError, PostgresError) as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL is not available at {make_url(database_url)}; start it or set DATABASE_URL ({cause})"
        ) from None
    if not has_postgis:
        raise SystemExit(f"PostGIS is not installed on the PostgreSQL server at {make_url(database_url)}")


async def _check_redis(settings: Settings) -> None:
    try:
        async with create_redis_client(settings) as redis:
            await redis.ping()
    except RedisError:
        address = f"{settings.redis_url.host}:{settings.redis_url.port}"
        raise SystemExit(f"Redis is not available at {address}; start it or set REDIS_URL") from None
