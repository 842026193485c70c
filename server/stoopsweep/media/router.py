import asyncio
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.core.body_sizes import MAX_UPLOAD_BYTES, UPLOAD_PATH, build_size_error
from stoopsweep.core.context import RequestContext
from stoopsweep.media.images import process_photo
from stoopsweep.media.schemas import MediaRead
from stoopsweep.media.uploads import read_visible_file, register_upload, store_photo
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
        raise build_size_error(UPLOAD_PATH)
    await register_upload(context, user_id=user.id, media_id=media_id)
    # With its row committed first, a file that an interrupted request wrote can be found and erased.
    # The commit also returns the connection to the pool while the image is processed.
    await context.session.commit()
    photo = await asyncio.wrap_future(image_executor.submit(lambda: process_photo(file.file.read())))
    media = await store_photo(context, user_id=user.id, media_id=media_id, photo=photo)
    return MediaRead(id=media.id, url=media.url, thumbnail_url=get_thumbnail_url(media.url))


# Image views load these URLs directly and without a token, so the generated client omits the route.
@router.get("/{file_name}", include_in_schema=False)
async def get_media_file(context: RequestContext, file_name: str) -> Response:
    content = await read_visible_file(context, file_name=file_name)
    return Response(content, media_type="image/jpeg", headers=PHOTO_HEADERS)
