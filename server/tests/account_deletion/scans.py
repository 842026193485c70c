"""Searches everything that the server stores, without a list of the tables or keys to expect."""

from sqlalchemy import exists, select, text

from stoopsweep.core.context import open_context
from stoopsweep.core.database import load_metadata

SELECT_TABLE_NAMES = text(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys'"
)
USER_REFERENCE_COLUMNS = [
    foreign_key.parent
    for table in load_metadata().sorted_tables
    for foreign_key in table.foreign_keys
    if foreign_key.target_fullname == "users.id"
]
READ_COMMANDS_BY_REDIS_TYPE = {
    b"string": ("GET",),
    b"list": ("LRANGE", 0, -1),
    b"set": ("SMEMBERS",),
    b"zset": ("ZRANGE", 0, -1),
    b"hash": ("HGETALL",),
}


async def dump_tables(runtime):
    async with open_context(runtime) as context:
        return {
            name: "\n".join(await context.session.scalars(text(f'SELECT item::text FROM "{name}" AS item')))
            for name in await context.session.scalars(SELECT_TABLE_NAMES)
        }


async def dump_redis_keys(runtime):
    contents = {}
    async for key in runtime.redis.scan_iter(f"{runtime.settings.redis_namespace}:*", count=1000):
        command, *arguments = READ_COMMANDS_BY_REDIS_TYPE[await runtime.redis.type(key)]
        contents[key.decode()] = repr((key, await runtime.redis.execute_command(command, key, *arguments)))
    return contents


async def find_stored_values(runtime, values):
    """Map each of `values` that is stored anywhere to the tables and Redis keys that contain it."""
    contents = await dump_tables(runtime) | await dump_redis_keys(runtime)
    locations_by_value = {
        value: sorted(name for name, content in contents.items() if value.casefold() in content.casefold())
        for value in values
    }
    return {value: locations for value, locations in locations_by_value.items() if locations}


async def find_referencing_columns(runtime, user):
    async with open_context(runtime) as context:
        return {
            str(column)
            for column in USER_REFERENCE_COLUMNS
            if await context.session.scalar(select(exists().where(column == user.id)))
        }


def list_file_names(media_directory):
    return {path.name for path in media_directory.rglob("*") if path.is_file()}
