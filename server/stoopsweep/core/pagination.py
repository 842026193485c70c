"""Keyset pagination: the cost of a page does not depend on its position in the list."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import BigInteger, ColumnElement, Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from stoopsweep.core.errors import InvalidInputError
from stoopsweep.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")
# A cursor is client input, and the database driver raises an error for values beyond these ranges.
BOUNDED_CURSOR_TYPES: dict[type, object] = {
    int: Annotated[int, Field(ge=-(2**63), lt=2**63)],
    datetime: Annotated[
        AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9999, 1, 1, tzinfo=UTC))
    ],
}
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]


class Page(ApiModel, Generic[Item]):
    """Subclass per item type, so that the OpenAPI schema gets a readable name."""

    items: list[Item]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


PageQuery = Annotated[PageRequest, Depends(parse_page_request)]


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


@cache
def _get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    bounded_types = tuple(BOUNDED_CURSOR_TYPES.get(value_type, value_type) for value_type in value_types)
    tuple_type: Any = GenericAlias(tuple, bounded_types)
    return TypeAdapter(tuple_type)


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return _get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("cursor is not a nextCursor of this list", field="cursor") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    page: PageRequest,
    sort_columns: Sequence[SortColumn],
    descending: bool,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor.

    `sort_columns` must be non-null and unique together. Each row ends with their values.
    """
    if page.cursor:
        cursor_values = decode_cursor(page.cursor, tuple(column.type.python_type for column in sort_columns))
        # A value beyond the range of an INTEGER column still compares as a BIGINT.
        bind_types = [
            BigInteger() if column.type.python_type is int else column.type for column in sort_columns
        ]
        cursor_key = tuple_(*cursor_values, types=bind_types)
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)
    statement = (
        statement.add_columns(*(column.label(None) for column in sort_columns))
        .order_by(*(column.desc() if descending else column.asc() for column in sort_columns))
        .limit(page.limit + 1)
    )
    rows = (await session.execute(statement)).all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], encode_cursor(rows[page.limit - 1][-len(sort_columns) :])
