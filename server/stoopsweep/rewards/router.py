from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.campaigns.dependencies import QueriedCampaign
from stoopsweep.core.context import RequestContext
from stoopsweep.core.pagination import PageQuery
from stoopsweep.rewards import history, reads, service, validation
from stoopsweep.rewards.expiry import settle_expired_redemptions
from stoopsweep.rewards.schemas import (
    CodeLookup,
    OfferPage,
    PointsEntryPage,
    RedemptionCreate,
    RedemptionRead,
    RedemptionUse,
    RewardsAccountRead,
)
from stoopsweep.users.models import User

router = APIRouter(tags=["rewards"])


async def get_settled_user(context: RequestContext, user: CurrentUser) -> User:
    """Refund the user's expired codes first, so that the response is correct without the worker."""
    await settle_expired_redemptions(context, user_id=user.id)
    return user


SettledUser = Annotated[User, Depends(get_settled_user)]


@router.get("/offers")
async def list_offers(context: RequestContext, campaign: QueriedCampaign) -> OfferPage:
    """List the unexpired offers by cost, unpaged, so that a device can sort them by distance."""
    return await reads.list_offers(context, campaign=campaign)


@router.get("/me/rewards")
async def get_rewards_account(context: RequestContext, user: SettledUser) -> RewardsAccountRead:
    return await reads.get_rewards_account(context, user=user)


@router.get("/me/points")
async def list_points_entries(context: RequestContext, user: SettledUser, page: PageQuery) -> PointsEntryPage:
    """List the changes of the balance, newest first."""
    return await history.list_points_entries(context, user_id=user.id, page=page)


@router.post("/redemptions", status_code=HTTPStatus.CREATED)
async def create_redemption(
    context: RequestContext, user: CurrentUser, body: RedemptionCreate
) -> RedemptionRead:
    """Exchange points for a one-time code. A replayed `id` returns the existing redemption."""
    await service.create_redemption(context, user_id=user.id, body=body)
    return await reads.get_redemption_read(context, user_id=user.id, redemption_id=body.id)


@router.get("/redemptions/{redemption_id}")
async def get_redemption(context: RequestContext, user: SettledUser, redemption_id: UUID) -> RedemptionRead:
    return await reads.get_redemption_read(context, user_id=user.id, redemption_id=redemption_id)


@router.post("/staff/redemptions/lookup")
async def look_up_redemption_code(
    context: RequestContext, user: CurrentUser, body: CodeLookup
) -> RedemptionRead:
    """Find a code of the user's partners, in any status. A POST keeps the code out of access logs."""
    return await validation.look_up_code(context, staff_id=user.id, code=body.code)


@router.post("/staff/redemptions/{redemption_id}/use")
async def mark_redemption_used(
    context: RequestContext, user: CurrentUser, redemption_id: UUID, body: RedemptionUse
) -> RedemptionRead:
    """A replayed `requestId` succeeds again; any other request for a used code is refused."""
    return await validation.mark_redemption_used(
        context, staff_id=user.id, redemption_id=redemption_id, request_id=body.request_id
    )
