"""Who is out cleaning: users who chose "Show me on nearby activity"."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from stoopsweep.activity.models import Presence
from stoopsweep.activity.schemas import PresenceQuery, PresenceRead, PresenceReport
from stoopsweep.campaigns.service import get_active_campaign, get_campaign
from stoopsweep.core.context import Context
from stoopsweep.core.errors import ForbiddenError
from stoopsweep.core.live_messages import LiveMessage, LiveMessageKind, publish_live_message
from stoopsweep.geo.locations import find_location
from stoopsweep.geo.models import Area
from stoopsweep.users.blocks import build_not_blocked_filter
from stoopsweep.users.models import LocationShare, User, UserBlock
from stoopsweep.users.summaries import USER_SUMMARY_COLUMNS, build_user_summary

PRESENCE_DURATION = timedelta(minutes=60)
MAX_PRESENCE_COUNT = 20


async def report_presence(context: Context, *, user: User, report: PresenceReport) -> None:
    """Store the neighborhood of the reported position. A position in none ends the user's presence."""
    if user.location_share is not LocationShare.NEARBY:
        raise ForbiddenError(f"locationShare must be nearby, but is {user.location_share}")
    campaign = await get_active_campaign(context, campaign_id=report.campaign_id)
    location = await find_location(context, campaign_id=campaign.id, lat=report.lat, lng=report.lng)
    if location is None or location.neighborhood_id is None:
        await delete_user_presence(context, user_id=user.id)
        return
    values = {
        "campaign_id": campaign.id,
        "neighborhood_id": location.neighborhood_id,
        "reported_at": context.now,
    }
    await context.session.execute(
        insert(Presence)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[Presence.user_id], set_=values)
    )
    publish_live_message(context, topic_id=campaign.id, message=LiveMessage(kind=LiveMessageKind.PRESENCE))


async def delete_user_presence(context: Context, *, user_id: UUID) -> None:
    await context.session.execute(delete(Presence).where(Presence.user_id == user_id))


async def list_presences(context: Context, *, viewer_id: UUID, query: PresenceQuery) -> list[PresenceRead]:
    """List those whose neighborhood overlaps the bounds first, then the most recent."""
    campaign = await get_campaign(context, campaign_id=query.campaign_id)
    overlaps_bounds = and_(
        Area.west <= query.east, Area.east >= query.west, Area.south <= query.north, Area.north >= query.south
    )
    rows = await context.session.execute(
        select(*USER_SUMMARY_COLUMNS, Area.name)
        .join_from(Presence, User)
        .join(Area, Area.id == Presence.neighborhood_id)
        .where(
            Presence.campaign_id == campaign.id,
            Presence.reported_at > context.now - PRESENCE_DURATION,
            User.location_share == LocationShare.NEARBY,
            User.suspended_at.is_(None),
            User.deletion_requested_at.is_(None),
            build_not_blocked_filter(User.id, viewer_id=viewer_id),
            # A user's whereabouts are also kept from those whom that user has blocked.
            ~exists().where(UserBlock.blocker_id == User.id, UserBlock.blocked_id == viewer_id),
        )
        .order_by(overlaps_bounds.desc(), Presence.reported_at.desc())
        .limit(MAX_PRESENCE_COUNT)
    )
    return [PresenceRead(user=build_user_summary(row), neighborhood_name=row.name) for row in rows]
