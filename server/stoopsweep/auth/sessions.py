"""Bearer tokens. A token names a session row, which expires when it has not been used for 90 days."""

from collections.abc import Set
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, Uuid, any_, delete, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from stoopsweep.auth.models import AuthSession
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ForbiddenError, UnauthorizedError
from stoopsweep.core.live_messages import publish_revocation
from stoopsweep.users.models import User

JWT_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_UPDATE_INTERVAL = timedelta(days=1)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


async def issue_token(context: Context, *, user: User) -> str:
    if user.suspended_at is not None:
        raise ForbiddenError(f"User {user.id} is suspended", code=ErrorCode.ACCOUNT_SUSPENDED)
    auth_session = AuthSession(user_id=user.id, last_used_at=context.now)
    context.session.add(auth_session)
    await context.session.flush()
    claims = {"sub": str(user.id), "sid": str(auth_session.id)}
    return jwt.encode(claims, _load_signing_key(context), JWT_ALGORITHM)


async def authenticate_token(context: Context, *, token: str) -> User:
    """Call it before any write: once a day it commits the renewal of the session."""
    claims = _decode_token(context, token)
    result = await context.session.execute(
        select(User, AuthSession.last_used_at)
        .join(AuthSession)
        # A sign-in that overlaps the account's deletion can commit its session after the revocation.
        .where(AuthSession.id == claims.session_id, User.deletion_requested_at.is_(None))
    )
    row = result.one_or_none()
    if row is None:
        await _reject_deleted_account(context, claims.user_id)
        raise UnauthorizedError("Bearer token is revoked")
    user, last_used_at = row
    idle_duration = context.now - last_used_at
    if idle_duration >= SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError("Bearer token is expired")
    if idle_duration >= LAST_USED_UPDATE_INTERVAL:
        await context.session.execute(
            update(AuthSession).where(AuthSession.id == claims.session_id).values(last_used_at=context.now)
        )
        # A revocation locks the user and then the session, so keeping this lock could deadlock.
        await context.session.commit()
    return user


def get_session_id(context: Context, *, token: str) -> UUID:
    return _decode_token(context, token).session_id


async def find_invalid_session_ids(context: Context, *, session_ids: Set[UUID]) -> Set[UUID]:
    """Return, in one query, those of `session_ids` whose token `authenticate_token` would reject."""
    valid_ids = await context.session.scalars(
        select(AuthSession.id)
        .join(User)
        .where(
            AuthSession.id == any_(literal(list(session_ids), ARRAY(Uuid))),
            AuthSession.last_used_at > context.now - SESSION_IDLE_TIMEOUT,
            User.deletion_requested_at.is_(None),
        )
    )
    return session_ids - set(valid_ids)


async def revoke_token(context: Context, *, token: str) -> None:
    await _revoke_sessions(context, AuthSession.id == get_session_id(context, token=token))


async def revoke_user_tokens(context: Context, *, user_id: UUID) -> None:
    await _revoke_sessions(context, AuthSession.user_id == user_id)


async def _revoke_sessions(context: Context, condition: ColumnElement[bool]) -> None:
    session_ids = await context.session.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.id)
    )
    for session_id in session_ids:
        publish_revocation(context, session_id=session_id)


async def _reject_deleted_account(context: Context, user_id: UUID) -> None:
    """`account_deleted` makes the app erase unsent items, so a missing `users` row must not raise it."""
    deletion_time = await context.session.scalar(select(User.deletion_requested_at).where(User.id == user_id))
    if deletion_time is not None:
        raise UnauthorizedError(f"User {user_id} is deleted", code=ErrorCode.ACCOUNT_DELETED)


def _load_signing_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def _decode_token(context: Context, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(context),
            [JWT_ALGORITHM],
            options={"require": ["sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("Bearer token is invalid") from error
    return TokenClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))
