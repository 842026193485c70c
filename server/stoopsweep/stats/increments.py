from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Row
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.core.database import Base

PrimaryKey = tuple[UUID | str | date | int, ...]


class RowIncrements:
    """Collects increments by primary key, for a table whose other columns are all counters."""

    def __init__(self, model: type[Base]) -> None:
        self._model = model
        counter_names = list_counter_names(model)
        self._amounts_by_key: dict[PrimaryKey, dict[str, int | Decimal]] = defaultdict(
            lambda: dict.fromkeys(counter_names, 0)
        )

    def add_amounts(self, key: PrimaryKey, **amounts: int | Decimal) -> None:
        for column_name, amount in amounts.items():
            self._amounts_by_key[key][column_name] += amount

    def get_amount(self, key: PrimaryKey, column_name: str) -> int | Decimal:
        return self._amounts_by_key[key][column_name]

    async def write_rows(self, session: AsyncSession) -> None:
        """Upsert the rows with a nonzero increment, in key order and in one round trip."""
        if parameters := self._build_parameters():
            await session.execute(build_increment_upsert(self._model), parameters)

    async def write_and_fetch_rows(self, session: AsyncSession) -> Sequence[Row[*tuple[Any, ...]]]:
        """Like `write_rows`, and return the new values of the written rows."""
        if parameters := self._build_parameters():
            return (await session.execute(_build_returning_upsert(self._model), parameters)).all()
        return []

    def _build_parameters(self) -> list[dict[str, object]]:
        key_names = list_key_names(self._model)
        return [
            {**dict(zip(key_names, key, strict=True)), **amounts}
            for key, amounts in sorted(self._amounts_by_key.items())
            if any(amounts.values())
        ]


def list_key_names(model: type[Base]) -> list[str]:
    return [column.name for column in model.__table__.primary_key]


def list_counter_names(model: type[Base]) -> list[str]:
    return [column.name for column in model.__table__.columns if not column.primary_key]


@cache
def build_increment_upsert(model: type[Base]) -> Insert:
    """Return an INSERT that adds its counters to those of an existing row."""
    table = Base.metadata.tables[model.__tablename__]
    statement = insert(table)
    return statement.on_conflict_do_update(
        index_elements=list_key_names(model),
        set_={name: table.columns[name] + statement.excluded[name] for name in list_counter_names(model)},
    )


@cache
def _build_returning_upsert(model: type[Base]) -> Executable:
    return build_increment_upsert(model).returning(model.__table__)
