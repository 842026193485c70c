"""Endpoints with which the browser tests set up their data."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from dev.seed.campaigns import DemoCampaign, create_demo_campaign
from dev.seed.rewards import CAFE, COFFEE_OFFER, create_demo_offer, create_demo_partner
from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.auth.schemas import SignInCodeRequest, SignInResult
from stoopsweep.auth.sessions import issue_token
from stoopsweep.campaigns.models import Campaign
from stoopsweep.campaigns.schemas import CampaignRead, build_campaign_read
from stoopsweep.campaigns.service import get_campaign
from stoopsweep.core.context import RequestContext
from stoopsweep.events.models import Event
from stoopsweep.reports.models import Report
from stoopsweep.rewards.models import Redemption
from stoopsweep.users.identifiers import normalize_identifier
from stoopsweep.users.schemas import UserRead
from stoopsweep.users.service import get_or_create_user

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.post("/tokens")
async def sign_in_without_code(context: RequestContext, body: SignInCodeRequest) -> SignInResult:
    user = await get_or_create_user(context, identifier=normalize_identifier(body.identifier))
    return SignInResult(token=await issue_token(context, user=user), user=UserRead.model_validate(user))


@router.post("/campaigns")
async def create_campaign(context: RequestContext, body: DemoCampaign) -> CampaignRead:
    return build_campaign_read(await create_demo_campaign(context.session, body), context.now)


@router.post("/campaigns/{campaign_id}/end")
async def end_campaign(context: RequestContext, campaign_id: UUID) -> None:
    campaign = await get_campaign(context, campaign_id=campaign_id)
    campaign.ends_at = context.now


@router.post("/events/{event_id}/end")
async def end_event(context: RequestContext, event_id: UUID) -> None:
    event = await context.session.get_one(Event, event_id)
    event.ends_at = context.now


@router.post("/reports/{report_id}/backdate")
async def backdate_report(context: RequestContext, report_id: UUID, hours: int) -> None:
    """Move the report's times into the past, as if `hours` had elapsed."""
    report = await context.session.get_one(Report, report_id)
    elapsed_time = timedelta(hours=hours)
    report.created_at -= elapsed_time
    report.expires_at -= elapsed_time
    if report.claim_expires_at is not None:
        report.claim_expires_at -= elapsed_time


@router.post("/offers")
async def create_offer(context: RequestContext, user: CurrentUser, stock: int) -> UUID:
    """Create a partner in the user's campaign, with the user as staff, and return the id of its offer."""
    campaign = await context.session.get_one(Campaign, user.active_campaign_id)
    partner = await create_demo_partner(context, campaign=campaign, definition=CAFE, staff_id=user.id)
    return await create_demo_offer(context, partner=partner, definition=replace(COFFEE_OFFER, stock=stock))


@router.post("/redemptions/{redemption_id}/expire")
async def expire_redemption(context: RequestContext, redemption_id: UUID) -> None:
    redemption = await context.session.get_one(Redemption, redemption_id)
    redemption.expires_at = context.now
