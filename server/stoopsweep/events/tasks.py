from zoneinfo import ZoneInfo

from sqlalchemy import select

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.context import Context
from stoopsweep.events.models import Event
from stoopsweep.events.notifications import notify_event_created
from stoopsweep.events.visibility import IS_EVENT_NOT_HIDDEN, build_unfinished_filter
from stoopsweep.groups.models import Group


async def announce_new_events(context: Context) -> None:
    """Notify the members of each new event's group, which takes time in proportion to their number.

    The job also runs periodically, for the events that were locked and the jobs that the broker lost.
    """
    rows = await context.session.execute(
        select(Event, Group, Campaign.time_zone, IS_EVENT_NOT_HIDDEN & build_unfinished_filter(context.now))
        .join(Group, Group.id == Event.group_id)
        .join(Campaign, Campaign.id == Event.campaign_id)
        .where(Event.is_announcement_pending)
        .order_by(Event.created_at)
        .with_for_update(of=Event, key_share=True, skip_locked=True)
    )
    for event, group, time_zone_name, is_attendable in rows:
        if is_attendable:
            await notify_event_created(context, event=event, group=group, time_zone=ZoneInfo(time_zone_name))
        event.is_announcement_pending = False
