from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.core.context import RequestContext
from stoopsweep.core.pagination import PageQuery
from stoopsweep.moderation import blocks, flags
from stoopsweep.moderation.schemas import BlockPage, FlagCreate

router = APIRouter(tags=["moderation"])


@router.post("/flags", status_code=HTTPStatus.NO_CONTENT)
async def create_flag(context: RequestContext, user: CurrentUser, body: FlagCreate) -> None:
    """Ask the operator to review a target. Repeating the request replaces the reason and the note."""
    await flags.create_flag(context, user_id=user.id, body=body)


@router.get("/me/blocks")
async def list_blocks(context: RequestContext, user: CurrentUser, page: PageQuery) -> BlockPage:
    return await blocks.list_blocks(context, blocker_id=user.id, page=page)


@router.put("/me/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def block_user(context: RequestContext, user: CurrentUser, user_id: UUID) -> None:
    await blocks.block_user(context, blocker_id=user.id, blocked_id=user_id)


@router.delete("/me/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(context: RequestContext, user: CurrentUser, user_id: UUID) -> None:
    await blocks.unblock_user(context, blocker_id=user.id, blocked_id=user_id)
