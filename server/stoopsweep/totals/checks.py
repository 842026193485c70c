"""Compares each stored total with its recomputation, and repairs it, while the API keeps running.

A comparison is one statement, so it reads one snapshot and takes no row lock. A repair adds the
difference found in its snapshot, which stays correct because a concurrent write changes the source
rows and the total by the same amount. Each repair needs a transaction of its own: holding the rows
of several tables could deadlock with writers.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from functools import partial

from sqlalchemy import column, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.core.database import Base
from stoopsweep.stats.increments import build_increment_upsert, list_counter_names, list_key_names
from stoopsweep.stats.map_cells import count_map_cell_mismatches, rebuild_map_cells
from stoopsweep.totals.differences import (
    EXPECTED_ROLLUP_ROWS,
    LEDGER_DIFFERENCES,
    USER_DIFFERENCES,
    build_rollup_differences,
)


@dataclass(frozen=True)
class TableCheck:
    table_name: str
    count_mismatches: Callable[[AsyncSession], Awaitable[int]]
    write_corrections: Callable[[AsyncSession, datetime], Awaitable[None]]

    async def repair_table(self, session: AsyncSession, *, now: datetime) -> None:
        # Two concurrent repairs would add the same difference twice.
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("repair_totals"))))
        await self.write_corrections(session, now)


async def _count_rows(query: str, session: AsyncSession) -> int:
    result = await session.execute(text(f"SELECT count(*) FROM ({query}) AS differences"))
    return int(result.scalar_one())


async def _correct_ledger(session: AsyncSession, now: datetime) -> None:
    statement = text(f"""
        INSERT INTO ledger_entries (user_id, source_id, amount, kind, created_at)
        SELECT user_id, source_id, amount, 'correction', :now FROM ({LEDGER_DIFFERENCES}) AS differences
    """)
    await session.execute(statement, {"now": now})


async def _correct_users(session: AsyncSession, _: datetime) -> None:
    statement = text(f"""
        UPDATE users SET
            points = users.points + differences.points,
            total_bags = total_bags + differences.bags,
            total_pounds = total_pounds + differences.pounds
        FROM ({USER_DIFFERENCES}) AS differences
        WHERE users.id = differences.user_id
    """)
    await session.execute(statement)


async def _correct_rollup(model: type[Base], session: AsyncSession, _: datetime) -> None:
    column_names = list_key_names(model) + list_counter_names(model)
    differences = text(build_rollup_differences(model)).columns(*map(column, column_names))
    await session.execute(build_increment_upsert(model).from_select(column_names, differences))


async def _correct_map_cells(session: AsyncSession, _: datetime) -> None:
    # This table is replaced as a whole, so writers wait and then apply their change to the new rows.
    await session.execute(text("LOCK TABLE map_cells IN EXCLUSIVE MODE"))
    await rebuild_map_cells(session)


# In repair order: balances are recomputed from the ledger.
TABLE_CHECKS = [
    TableCheck("ledger_entries", partial(_count_rows, LEDGER_DIFFERENCES), _correct_ledger),
    TableCheck("users", partial(_count_rows, USER_DIFFERENCES), _correct_users),
    *(
        TableCheck(
            model.__tablename__,
            partial(_count_rows, build_rollup_differences(model)),
            partial(_correct_rollup, model),
        )
        for model in EXPECTED_ROLLUP_ROWS
    ),
    TableCheck("map_cells", count_map_cell_mismatches, _correct_map_cells),
]
