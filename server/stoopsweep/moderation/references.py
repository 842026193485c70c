"""Resolves what an operator pastes to a target."""

import re
from uuid import UUID

from sqlalchemy import select

from stoopsweep.core.context import Context
from stoopsweep.core.errors import InvalidInputError, NotFoundError
from stoopsweep.media.urls import URL_PREFIX
from stoopsweep.moderation.models import TargetKind
from stoopsweep.moderation.targets import Target, find_photo_target
from stoopsweep.users.identifiers import is_email, normalize_identifier
from stoopsweep.users.models import User

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
PHOTO_URL_PATTERN = re.compile(URL_PREFIX + r"[\w-]+\.jpg")


async def resolve_reference(context: Context, *, kind: TargetKind, reference: str) -> Target:
    """`reference` is an id, a link that contains one, a photo's URL or a user's sign-in identifier."""
    if kind is TargetKind.PHOTO and (url_match := PHOTO_URL_PATTERN.search(reference)):
        return await find_photo_target(context, url=url_match.group())
    if not is_email(reference) and (id_match := UUID_PATTERN.search(reference)):
        return Target(kind, UUID(id_match.group()))
    if kind is TargetKind.USER:
        return Target(kind, await _find_user_id(context, reference))
    raise InvalidInputError(f"'{reference}' is not the id or the link of a {kind}", field="reference")


async def _find_user_id(context: Context, reference: str) -> UUID:
    try:
        identifier = normalize_identifier(reference)
    except InvalidInputError as error:
        raise InvalidInputError(
            f"'{reference}' is not a user id, an e-mail address or a phone number", field="reference"
        ) from error
    user_id = await context.session.scalar(select(User.id).where(User.identifier == identifier))
    if user_id is None:
        raise NotFoundError(f"No account has the identifier {identifier}")
    return user_id
