import re

import icalendar

from stoopsweep.core.context import Context
from stoopsweep.core.share_links import build_share_url
from stoopsweep.events.summaries import EventView


def build_calendar_file(context: Context, *, view: EventView) -> bytes:
    """Return the event as iCalendar. The UID is stable, so that a second import can update the first."""
    event = view.event
    url = build_share_url(context.settings, f"events/{event.id}")
    paragraphs = [event.description, f"Hosted by {view.group.name}", url]
    # Some calendars ignore STATUS.
    summary = f"Cancelled: {event.title}" if event.cancelled_at else event.title

    component = icalendar.Event()
    component.add("uid", str(event.id))
    component.add("sequence", event.revision)
    component.add("dtstamp", context.now)
    component.add("dtstart", event.starts_at)
    component.add("dtend", event.ends_at)
    component.add("summary", _sanitize_text(summary))
    component.add("description", _sanitize_text("\n\n".join(filter(None, paragraphs))))
    component.add("location", _sanitize_text(_format_location(view)))
    component.add("geo", (event.lat, event.lng))
    component.add("url", url)
    component.add("status", "CANCELLED" if event.cancelled_at else "CONFIRMED")

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Stoopsweep//Events//EN")
    calendar.add("version", "2.0")
    calendar.add_component(component)
    return bytes(calendar.to_ical())


def _format_location(view: EventView) -> str:
    event = view.event
    labels = dict.fromkeys(filter(None, [event.meeting_point, event.location_label]))
    return ", ".join(labels) or f"{event.lat:.5f}, {event.lng:.5f}"


def _sanitize_text(text: str) -> str:
    """Normalize line breaks, and remove the control characters that iCalendar text cannot contain."""
    text = re.sub(r"[\x00-\x08\x0b-\x1f\x7f]", "", "\n".join(text.splitlines()))
    # icalendar writes a backslash before "N" as a line break. An invisible word joiner separates the two.
    return text.replace("\\N", "\\\u2060N")
