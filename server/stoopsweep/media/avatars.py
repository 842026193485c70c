from stoopsweep.core.context import Context
from stoopsweep.media.attachments import attach_media
from stoopsweep.media.models import MediaPurpose
from stoopsweep.media.urls import get_photo_url, get_thumbnail_url
from stoopsweep.users.models import User


async def set_avatar(context: Context, *, user: User, photo_url: str | None) -> None:
    """Replace the avatar of a locked `user` and delete the previous photo. None removes the avatar."""
    await attach_media(
        context,
        user_id=user.id,
        item_id=user.id,
        purpose=MediaPurpose.AVATAR,
        urls=[] if photo_url is None else [photo_url],
        field="photoUrl",
    )
    user.avatar_url = None if photo_url is None else get_thumbnail_url(get_photo_url(photo_url))
