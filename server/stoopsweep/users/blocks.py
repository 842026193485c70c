from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, SQLColumnExpression, select

from stoopsweep.users.models import UserBlock


def build_not_blocked_filter(
    author_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None],
    *,
    viewer_id: UUID | BindParameter[UUID],
) -> ColumnElement[bool]:
    """Return a SQL condition that is true unless the viewer has blocked the user in `author_id`."""
    blocked_ids = select(UserBlock.blocked_id).where(UserBlock.blocker_id == viewer_id).correlate(None)
    # PostgreSQL hashes this subquery once, where NOT EXISTS can run once per row.
    return author_id.in_(blocked_ids).is_not(True)
