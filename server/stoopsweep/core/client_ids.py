"""Rows whose id the client generates, so that it can repeat a request without creating a second row."""

from uuid import UUID

from asyncpg import UniqueViolationError
from sqlalchemy.exc import IntegrityError

from stoopsweep.core.context import Context
from stoopsweep.core.database import Base
from stoopsweep.core.errors import ConflictError


def build_id_conflict(model: type[Base], row_id: UUID) -> ConflictError:
    return ConflictError(f"{model.__name__} id {row_id} belongs to another user")


async def insert_with_client_id(context: Context, *, row: Base, row_id: UUID) -> None:
    """Insert `row`, or raise ConflictError when a concurrent request of another user took `row_id`."""
    context.session.add(row)
    try:
        await context.session.flush()
    except IntegrityError as error:
        cause = error.driver_exception
        if isinstance(cause, UniqueViolationError) and cause.constraint_name == f"pk_{row.__tablename__}":
            raise build_id_conflict(type(row), row_id) from error
        raise
