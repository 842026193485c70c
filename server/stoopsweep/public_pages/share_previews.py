"""What a share link tells someone who is not signed in. It never names a person."""

from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from stoopsweep.campaigns.service import get_campaign
from stoopsweep.core.context import Context
from stoopsweep.core.errors import NotFoundError
from stoopsweep.events.models import Event, EventStatus
from stoopsweep.events.notifications import format_event_time
from stoopsweep.geo.areas import get_area
from stoopsweep.groups.access import get_group

APP_URL_PREFIX = "stoopsweep://"

EVENT_STATUS_LABELS = {
    EventStatus.SCHEDULED: "You're invited to a cleanup",
    EventStatus.LIVE: "Happening now",
    EventStatus.ENDED: "This cleanup has ended",
    EventStatus.CANCELLED: "This cleanup was cancelled",
}


@dataclass(frozen=True)
class SharePreview:
    label: str
    title: str
    details: list[str]
    app_url: str


async def get_group_preview(context: Context, group_id: UUID, /) -> SharePreview:
    group = await get_group(context, group_id=group_id)
    campaign = await get_campaign(context, campaign_id=group.campaign_id)
    if group.is_closed:
        raise NotFoundError(f"Group {group_id} is closed")
    if group.requires_approval:
        detail = "Ask to join in the app, and an organizer will let you in."
    else:
        home_area = await get_area(context, campaign_id=campaign.id, area_id=group.home_area_id)
        detail = f"Cleaning up {home_area.name}, and open to everyone."
    return SharePreview(
        label="You're invited to join",
        title=group.name,
        details=[detail],
        app_url=f"{APP_URL_PREFIX}groups/{group_id}",
    )


async def get_event_preview(context: Context, event_id: UUID, /) -> SharePreview:
    event = await context.session.get(Event, event_id)
    if event is None or event.hidden_at is not None:
        raise NotFoundError(f"Event {event_id} does not exist")
    group = await get_group(context, group_id=event.group_id)
    campaign = await get_campaign(context, campaign_id=event.campaign_id)
    app_url = f"{APP_URL_PREFIX}events/{event_id}"
    if group.requires_approval:
        return SharePreview(
            label="Members only",
            title="A group cleanup",
            details=["Members of the group can see the details in the app."],
            app_url=app_url,
        )
    return SharePreview(
        label=EVENT_STATUS_LABELS[event.get_status(context.now)],
        title=event.title,
        details=[format_event_time(event, ZoneInfo(campaign.time_zone)), f"Hosted by {group.name}"],
        app_url=app_url,
    )
