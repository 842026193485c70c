from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.core.context import RequestContext
from stoopsweep.group_administration import service
from stoopsweep.groups.reads import get_group_read
from stoopsweep.groups.schemas import GroupRead, GroupUpdate

router = APIRouter(prefix="/groups/{group_id}", tags=["groups"])


@router.put("")
async def update_group(
    context: RequestContext, user: CurrentUser, group_id: UUID, body: GroupUpdate
) -> GroupRead:
    await service.update_group(context, organizer_id=user.id, group_id=group_id, body=body)
    return await get_group_read(context, viewer_id=user.id, group_id=group_id)


@router.post("/leave", status_code=HTTPStatus.NO_CONTENT)
async def leave_group(context: RequestContext, user: CurrentUser, group_id: UUID) -> None:
    await service.leave_group(context, user_id=user.id, group_id=group_id)


@router.post("/close", status_code=HTTPStatus.NO_CONTENT)
async def close_group(context: RequestContext, user: CurrentUser, group_id: UUID) -> None:
    await service.close_group(context, organizer_id=user.id, group_id=group_id)


@router.delete("/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_group_member(
    context: RequestContext, user: CurrentUser, group_id: UUID, user_id: UUID
) -> None:
    await service.remove_member(context, organizer_id=user.id, group_id=group_id, user_id=user_id)
