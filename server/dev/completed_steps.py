"""Records finished preparation steps in the database itself, in a schema that migrations ignore."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession


async def read_step_state(session: AsyncSession, step_name: str) -> str | None:
    await session.execute(text("CREATE SCHEMA IF NOT EXISTS dev"))
    await session.execute(text("CREATE TABLE IF NOT EXISTS dev.steps (name text PRIMARY KEY, state text)"))
    state: str | None = await session.scalar(
        text("SELECT state FROM dev.steps WHERE name = :name"), {"name": step_name}
    )
    return state


async def write_step_state(session: AsyncSession, step_name: str, state: str) -> None:
    await session.execute(
        text("INSERT INTO dev.steps VALUES (:name, :state) ON CONFLICT (name) DO UPDATE SET state = :state"),
        {"name": step_name, "state": state},
    )
