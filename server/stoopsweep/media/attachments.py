"""Attaches uploads to items, and hides and deletes them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Text,
    and_,
    bindparam,
    func,
    or_,
    select,
    update,
)

from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import InvalidInputError, NotFoundError
from stoopsweep.media.models import IS_MEDIA_VISIBLE, Media, MediaPurpose
from stoopsweep.media.urls import get_photo_url

IS_ATTACHED = and_(Media.item_id == bindparam("item_id"), Media.purpose == bindparam("purpose"))
IS_ATTACHABLE = and_(
    Media.url.in_(bindparam("urls")), Media.user_id == bindparam("user_id"), Media.item_id.is_(None)
)
LOCK_CANDIDATES = (
    select(Media)
    .where(or_(IS_ATTACHED, IS_ATTACHABLE), Media.deleted_at.is_(None))
    .order_by(Media.id)
    .with_for_update()
)


async def attach_media(
    context: Context, *, user_id: UUID, item_id: UUID, purpose: MediaPurpose, urls: Sequence[str], field: str
) -> None:
    """Make `urls` the item's photos for `purpose`, in order, and delete its other visible photos.

    Each URL must be attached to this item already, or be an unattached upload of `user_id`.
    `field` names the request field in the error.
    """
    photo_urls = [get_photo_url(url) for url in urls]
    candidates = await context.session.scalars(
        LOCK_CANDIDATES, {"user_id": user_id, "item_id": item_id, "purpose": purpose, "urls": photo_urls}
    )
    media_by_url = {media.url: media for media in candidates}
    for sort_index, url in enumerate(dict.fromkeys(photo_urls)):
        media = media_by_url.pop(url, None)
        if media is None:
            raise InvalidInputError(
                f"{field}: {url} is not an unattached upload of this user",
                field=field,
                code=ErrorCode.PHOTO_NOT_FOUND,
            )
        media.item_id = item_id
        media.purpose = purpose
        media.sort_index = sort_index
    for media in media_by_url.values():
        # The author cannot list a hidden photo in `urls`, and an operator may still restore it.
        if not media.is_hidden:
            media.deleted_at = context.now


def select_photo_urls(
    item_id: SQLColumnExpression[UUID], purpose: MediaPurpose
) -> ColumnElement[Sequence[str]]:
    """Return a SQL array of the URLs of the visible photos of the item in the column `item_id`."""
    urls = (
        select(Media.url)
        .where(Media.item_id == item_id, Media.purpose == purpose, IS_MEDIA_VISIBLE)
        .order_by(Media.sort_index)
    )
    return func.array(urls.scalar_subquery(), type_=ARRAY(Text))


async def set_photo_hidden(context: Context, *, url: str, is_hidden: bool) -> Media:
    media = await context.session.scalar(select(Media).where(Media.url == get_photo_url(url)))
    if media is None:
        raise NotFoundError(f"Photo {url} does not exist")
    media.is_hidden = is_hidden
    return media


async def set_item_media_hidden(context: Context, *, user_id: UUID, item_id: UUID, is_hidden: bool) -> None:
    await context.session.execute(
        update(Media).where(_build_item_filter(user_id, item_id)).values(is_item_hidden=is_hidden)
    )


async def delete_item_media(context: Context, *, user_id: UUID, item_id: UUID) -> None:
    """Stop serving the item's photos. `purge_media` erases the files."""
    await context.session.execute(
        update(Media).where(_build_item_filter(user_id, item_id)).values(deleted_at=context.now)
    )


async def delete_user_media(context: Context, *, user_id: UUID) -> None:
    """Stop serving every upload of the user. `purge_media` erases the files."""
    await context.session.execute(
        update(Media).where(Media.user_id == user_id).values(deleted_at=context.now)
    )


def _build_item_filter(user_id: UUID, item_id: UUID) -> ColumnElement[bool]:
    """Clients choose item ids, so `item_id` alone can also match another user's item in another table."""
    return and_(Media.item_id == item_id, Media.user_id == user_id)
