"""Landing pages of share links. Chat apps make an https link tappable, but not the app's own scheme."""

from http import HTTPStatus
from pathlib import Path
from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

from stoopsweep.core.context import RequestContext
from stoopsweep.core.errors import NotFoundError
from stoopsweep.core.share_links import SHARE_PATH_PREFIX
from stoopsweep.public_pages.rendering import FONT_PATH, render_page
from stoopsweep.public_pages.share_previews import get_event_preview, get_group_preview

FONT_FILE = Path(__file__).parent / "fonts" / "Comfortaa-Bold.ttf"

router = APIRouter(include_in_schema=False)


@router.get(FONT_PATH)
async def get_heading_font() -> FileResponse:
    return FileResponse(
        FONT_FILE, media_type="font/ttf", headers={"Cache-Control": "public, max-age=31536000"}
    )


@router.get(SHARE_PATH_PREFIX + "/{collection}/{item_id}")
async def get_share_page(
    context: RequestContext, collection: Literal["events", "groups"], item_id: str
) -> HTMLResponse:
    get_preview = get_event_preview if collection == "events" else get_group_preview
    try:
        preview = await get_preview(context, _parse_item_id(item_id))
    except NotFoundError:
        return render_page(context.settings, "share_not_found.html", status_code=HTTPStatus.NOT_FOUND)
    return render_page(context.settings, "share.html", preview=preview)


def _parse_item_id(item_id: str) -> UUID:
    """A truncated link gets the HTML page, not the API's validation error."""
    try:
        return UUID(item_id)
    except ValueError as error:
        raise NotFoundError("item_id is not a UUID") from error
