from fastapi import APIRouter

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.core.context import RequestContext
from stoopsweep.media.avatars import set_avatar
from stoopsweep.media.schemas import AvatarUpdate
from stoopsweep.users.schemas import UserRead
from stoopsweep.users.service import lock_author

router = APIRouter(prefix="/me/avatar", tags=["account"])


@router.put("")
async def update_avatar(context: RequestContext, user: CurrentUser, body: AvatarUpdate) -> UserRead:
    await set_avatar(context, user=await lock_author(context, user_id=user.id), photo_url=body.photo_url)
    return UserRead.model_validate(user)


@router.delete("")
async def delete_avatar(context: RequestContext, user: CurrentUser) -> UserRead:
    await set_avatar(context, user=await lock_author(context, user_id=user.id), photo_url=None)
    return UserRead.model_validate(user)
