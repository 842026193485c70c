import asyncio
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.core.body_limit import BYTES_PER_MEGABYTE, MAX_UPLOAD_BYTES
from stoopsweep.core.context import RequestContext
from stoopsweep.core.errors import PayloadTooLargeError
from stoopsweep.media.images import process_photo
from stoopsweep.media.schemas import MediaRead
from stoopsweep.media.uploads import read_visible_file, store_photo
from stoopsweep.media.urls import get_thumbnail_url

PHOTO_HEADERS = {
    # `private` keeps a shared cache from serving a photo after it is hidden or deleted.
    "Cache-Control": "private, max-age=604800, immutable",
    "X-Content-Type-Options": "nosniff",
}

# The worker count bounds the number of decoded images in memory.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=HTTPStatus.CREATED)
async def upload_media(
    context: RequestContext, user: CurrentUser, media_id: Annotated[UUID, Form(alias="id")], file: UploadFile
) -> MediaRead:
    """Store a photo. A replayed `id` returns the first upload."""
    if file.size is not None and file.size > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(f"file exceeds the limit of {MAX_UPLOAD_BYTES // BYTES_PER_MEGABYTE} MB")
    # Ending the authentication's transaction returns its connection to the pool while the image is processed.
    await context.session.commit()
    photo = await asyncio.wrap_future(image_executor.submit(lambda: process_photo(file.file.read())))
    media = await store_photo(context, user_id=user.id, media_id=media_id, photo=photo)
    return MediaRead(id=media.id, url=media.url, thumbnail_url=get_thumbnail_url(media.url))


# Image views load these URLs directly and without a token, so the generated client omits the route.
@router.get("/{file_name}", include_in_schema=False)
async def get_media_file(context: RequestContext, file_name: str) -> Response:
    content = await read_visible_file(context, file_name=file_name)
    return Response(content, media_type="image/jpeg", headers=PHOTO_HEADERS)
