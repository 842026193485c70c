"""Stores and reads the files of uploaded photos."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from stoopsweep.core.context import Context
from stoopsweep.core.errors import ConflictError, NotFoundError
from stoopsweep.media.images import ProcessedPhoto
from stoopsweep.media.models import IS_MEDIA_VISIBLE, Media
from stoopsweep.media.urls import (
    URL_PREFIX,
    generate_photo_url,
    get_file_name,
    get_photo_url,
    get_thumbnail_url,
)


async def store_photo(context: Context, *, user_id: UUID, media_id: UUID, photo: ProcessedPhoto) -> Media:
    """Store `photo`. A replayed `media_id` returns the first upload and restarts its retention period."""
    new_url = generate_photo_url()
    media = await context.session.scalar(
        insert(Media)
        .values(id=media_id, user_id=user_id, url=new_url, uploaded_at=context.now)
        .on_conflict_do_update(
            index_elements=[Media.id], set_={"uploaded_at": context.now}, where=Media.user_id == user_id
        )
        .returning(Media)
    )
    if media is None:
        raise ConflictError(f"Media id {media_id} belongs to another user")
    if media.url == new_url:
        # The files are written before the commit, so that a committed row always has them.
        storage = context.adapters.media_storage
        await storage.write_file(get_file_name(new_url), photo.content)
        await storage.write_file(get_file_name(get_thumbnail_url(new_url)), photo.thumbnail_content)
    return media


async def read_visible_file(context: Context, *, file_name: str) -> bytes:
    photo_url = get_photo_url(URL_PREFIX + file_name)
    if not await context.session.scalar(select(exists().where(Media.url == photo_url, IS_MEDIA_VISIBLE))):
        raise NotFoundError("Photo does not exist")
    try:
        return await context.adapters.media_storage.read_file(file_name)
    except FileNotFoundError as error:
        raise NotFoundError("Photo is missing from the media storage") from error
