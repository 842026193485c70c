from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.campaigns.dependencies import QueriedCampaign
from stoopsweep.core.context import RequestContext
from stoopsweep.core.pagination import PageQuery
from stoopsweep.groups import joining, member_reads, memberships, reads, service
from stoopsweep.groups.schemas import (
    GroupCreate,
    GroupPage,
    GroupRead,
    JoinRequestPage,
    MemberPage,
    MemberUpdate,
)

router = APIRouter(tags=["groups"])

SearchQuery = Annotated[str, Query(max_length=100)]


@router.get("/me/groups")
async def list_my_groups(context: RequestContext, user: CurrentUser, campaign: QueriedCampaign) -> GroupPage:
    """List, by name and unpaged, the groups that the user belongs to or has asked to join."""
    return await reads.list_my_groups(context, viewer_id=user.id, campaign_id=campaign.id)


@router.get("/groups")
async def search_groups(
    context: RequestContext,
    user: CurrentUser,
    campaign: QueriedCampaign,
    page: PageQuery,
    query: SearchQuery = "",
) -> GroupPage:
    """Find groups by the words of their name or by their home area, largest first."""
    return await reads.search_groups(
        context, viewer_id=user.id, campaign_id=campaign.id, query=query, page=page
    )


@router.get("/me/suggested-groups")
async def list_suggested_groups(
    context: RequestContext,
    user: CurrentUser,
    campaign: QueriedCampaign,
    page: PageQuery,
    area_id: Annotated[UUID | None, Query(alias="areaId")] = None,
) -> GroupPage:
    """List the groups that the user could join: nearest to `areaId` first, then largest first."""
    return await reads.list_suggested_groups(
        context, viewer_id=user.id, campaign_id=campaign.id, area_id=area_id, page=page
    )


@router.post("/groups", status_code=HTTPStatus.CREATED)
async def create_group(context: RequestContext, user: CurrentUser, body: GroupCreate) -> GroupRead:
    group = await service.create_group(context, user_id=user.id, body=body)
    return await reads.get_group_read(context, viewer_id=user.id, group_id=group.id)


@router.get("/groups/{group_id}")
async def get_group(context: RequestContext, user: CurrentUser, group_id: UUID) -> GroupRead:
    return await reads.get_group_read(context, viewer_id=user.id, group_id=group_id)


@router.post("/groups/{group_id}/join")
async def join_group(context: RequestContext, user: CurrentUser, group_id: UUID) -> GroupRead:
    """Join, or ask to join when approval is needed. `myRole` and `hasPendingRequest` give the outcome."""
    await joining.join_group(context, user=user, group_id=group_id)
    return await reads.get_group_read(context, viewer_id=user.id, group_id=group_id)


@router.delete("/groups/{group_id}/join-request", status_code=HTTPStatus.NO_CONTENT)
async def withdraw_join_request(context: RequestContext, user: CurrentUser, group_id: UUID) -> None:
    await joining.withdraw_join_request(context, user_id=user.id, group_id=group_id)


@router.get("/groups/{group_id}/join-requests")
async def list_join_requests(
    context: RequestContext, user: CurrentUser, group_id: UUID, page: PageQuery
) -> JoinRequestPage:
    return await member_reads.list_join_requests(context, viewer_id=user.id, group_id=group_id, page=page)


@router.post("/groups/{group_id}/join-requests/{user_id}/approve", status_code=HTTPStatus.NO_CONTENT)
async def approve_join_request(
    context: RequestContext, user: CurrentUser, group_id: UUID, user_id: UUID
) -> None:
    await joining.approve_join_request(context, organizer_id=user.id, group_id=group_id, user_id=user_id)


@router.post("/groups/{group_id}/join-requests/{user_id}/decline", status_code=HTTPStatus.NO_CONTENT)
async def decline_join_request(
    context: RequestContext, user: CurrentUser, group_id: UUID, user_id: UUID
) -> None:
    await joining.decline_join_request(context, organizer_id=user.id, group_id=group_id, user_id=user_id)


@router.get("/groups/{group_id}/members")
async def list_group_members(
    context: RequestContext, user: CurrentUser, group_id: UUID, page: PageQuery, query: SearchQuery = ""
) -> MemberPage:
    return await member_reads.list_members(
        context, viewer_id=user.id, group_id=group_id, query=query, page=page
    )


@router.patch("/groups/{group_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def update_group_member(
    context: RequestContext, user: CurrentUser, group_id: UUID, user_id: UUID, body: MemberUpdate
) -> None:
    await memberships.set_member_role(
        context, organizer_id=user.id, group_id=group_id, user_id=user_id, role=body.role
    )
