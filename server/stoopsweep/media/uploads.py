"""Stores and reads the files of uploaded photos."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from stoopsweep.core.client_ids import build_id_conflict
from stoopsweep.core.context import Context
from stoopsweep.core.errors import NotFoundError
from stoopsweep.media.images import ProcessedPhoto
from stoopsweep.media.models import IS_MEDIA_VISIBLE, Media
from stoopsweep.media.urls import (
    URL_PREFIX,
    generate_photo_url,
    get_file_name,
    get_photo_url,
    get_thumbnail_url,
)


async def register_upload(context: Context, *, user_id: UUID, media_id: UUID) -> Media:
    """Insert or lock the row of an upload. A replayed `media_id` restarts its retention period."""
    media = await context.session.scalar(
        insert(Media)
        .values(
            id=media_id, user_id=user_id, url=generate_photo_url(), uploaded_at=context.now, has_files=False
        )
        .on_conflict_do_update(
            index_elements=[Media.id], set_={"uploaded_at": context.now}, where=Media.user_id == user_id
        )
        .returning(Media)
        .execution_options(populate_existing=True)
    )
    if media is None:
        raise build_id_conflict(Media, media_id)
    return media


async def store_photo(context: Context, *, user_id: UUID, media_id: UUID, photo: ProcessedPhoto) -> Media:
    """Store `photo`. A replayed `media_id` returns the first complete upload."""
    media = await register_upload(context, user_id=user_id, media_id=media_id)
    if not media.has_files:
        storage = context.adapters.media_storage
        await storage.write_file(get_file_name(media.url), photo.content)
        await storage.write_file(get_file_name(get_thumbnail_url(media.url)), photo.thumbnail_content)
        media.has_files = True
    return media


async def read_visible_file(context: Context, *, file_name: str) -> bytes:
    photo_url = get_photo_url(URL_PREFIX + file_name)
    if not await context.session.scalar(select(exists().where(Media.url == photo_url, IS_MEDIA_VISIBLE))):
        raise NotFoundError("Photo does not exist")
    try:
        return await context.adapters.media_storage.read_file(file_name)
    except FileNotFoundError as error:
        raise NotFoundError("Photo is missing from the media storage") from error
