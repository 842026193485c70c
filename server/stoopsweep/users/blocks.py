from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, SQLColumnExpression, exists

from stoopsweep.users.models import UserBlock


def build_not_blocked_filter(
    author_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None],
    *,
    viewer_id: UUID | BindParameter[UUID],
) -> ColumnElement[bool]:
    """Return a SQL condition that is true unless the viewer has blocked the user in `author_id`."""
    return ~exists().where(UserBlock.blocker_id == viewer_id, UserBlock.blocked_id == author_id)
