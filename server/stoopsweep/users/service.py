from uuid import UUID

from sqlalchemy import select

from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import InvalidInputError, UnauthorizedError
from stoopsweep.users.identifiers import contains_identifier
from stoopsweep.users.models import User
from stoopsweep.users.schemas import UserUpdate


async def get_or_create_user(context: Context, *, identifier: str) -> User:
    """Return the account of a normalized `identifier`, creating it on first use."""
    user = await context.session.scalar(select(User).where(User.identifier == identifier))
    if user is None:
        user = User(identifier=identifier, created_at=context.now)
        context.session.add(user)
        await context.session.flush()
    return user


async def lock_user(context: Context, *, user_id: UUID) -> User:
    """Lock the user's row until the transaction ends, and return its current values."""
    return await context.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_author(context: Context, *, user_id: UUID) -> User:
    """Like `lock_user`, for a request that creates or changes the user's content."""
    user = await lock_user(context, user_id=user_id)
    if user.deletion_requested_at is not None:
        raise UnauthorizedError(
            f"User {user_id} was deleted during the request", code=ErrorCode.ACCOUNT_DELETED
        )
    return user


def update_user(*, user: User, update: UserUpdate) -> None:
    if update.display_name is not None:
        if contains_identifier(update.display_name):
            raise InvalidInputError(
                "displayName must not contain an e-mail address or a phone number",
                field="displayName",
                code=ErrorCode.DISPLAY_NAME_IS_IDENTIFIER,
            )
        user.display_name = update.display_name
    if update.location_share is not None:
        user.location_share = update.location_share
