from datetime import timedelta
from uuid import uuid4

from stoopsweep.events.models import CheckInMethod, Event, Rsvp, RsvpStatus
from tests.support.database import insert_row

EVENT_POSITION = {"lat": 40.6727, "lng": -73.9833}
JOIN_CODE = "K7M4QX"


async def create_event(runtime, group, **values):
    """Insert a two-hour event. By default it starts now."""
    now = runtime.adapters.clock.get_current_time()
    defaults = {
        "campaign_id": group.campaign_id,
        "group_id": group.id,
        "title": "Washington Park sweep",
        **EVENT_POSITION,
        "radius_m": 150,
        "starts_at": now,
        "ends_at": values.get("starts_at", now) + timedelta(hours=2),
        "join_code": JOIN_CODE,
        "created_at": now,
    }
    return await insert_row(runtime, Event(**defaults | values))


async def create_rsvp(runtime, event, user, **values):
    """Insert the row only: the event's counts keep their values."""
    defaults = {"status": RsvpStatus.GOING, "responded_at": runtime.adapters.clock.get_current_time()}
    return await insert_row(runtime, Rsvp(event_id=event.id, user_id=user.id, **defaults | values))


async def create_check_in(runtime, event, user, **values):
    now = runtime.adapters.clock.get_current_time()
    defaults = {"checked_in_at": now, "check_in_method": CheckInMethod.CODE}
    return await create_rsvp(runtime, event, user, **defaults | values)


def build_event_fields(**values):
    """Return the editable fields of an event on the Saturday after the test clock's start."""
    defaults = {
        "title": "Washington Park sweep",
        **EVENT_POSITION,
        "startDate": "2027-01-16",
        "startTime": "10:00",
        "endTime": "12:00",
    }
    return defaults | values


def build_event_payload(group, **values):
    return {"id": str(uuid4()), "groupId": str(group.id), **build_event_fields(**values)}
