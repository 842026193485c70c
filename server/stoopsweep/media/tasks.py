from datetime import timedelta

from sqlalchemy import and_, or_, select

from stoopsweep.core.context import Context
from stoopsweep.media.models import Media
from stoopsweep.media.urls import get_file_name, get_thumbnail_url

UNATTACHED_RETENTION = timedelta(days=7)
PURGE_BATCH_SIZE = 500


async def purge_media(context: Context) -> None:
    """Erase the files and rows of deleted photos and of uploads that stayed unattached for 7 days."""
    is_expired = and_(Media.item_id.is_(None), Media.uploaded_at < context.now - UNATTACHED_RETENTION)
    result = await context.session.scalars(
        select(Media)
        .where(or_(is_expired, Media.deleted_at.is_not(None)))
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    batch = result.all()
    for media in batch:
        for url in (media.url, get_thumbnail_url(media.url)):
            await context.adapters.media_storage.delete_file(get_file_name(url))
        await context.session.delete(media)
    if len(batch) == PURGE_BATCH_SIZE:
        context.enqueue_job(purge_media)
