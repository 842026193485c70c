"""Loads one event for a viewer, and checks what that viewer may do with it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError, ForbiddenError, NotFoundError
from stoopsweep.events.models import Event
from stoopsweep.events.summaries import EventView, find_event_view


async def get_event_view(context: Context, *, event_id: UUID, viewer_id: UUID) -> EventView:
    view = await find_event_view(context, event_id=event_id, viewer_id=viewer_id)
    if view is None:
        raise NotFoundError(f"Event {event_id} does not exist")
    if view.group.requires_approval and view.role is None:
        raise ForbiddenError(
            f"Event {event_id} is for the members of its group", code=ErrorCode.MEMBERSHIP_REQUIRED
        )
    return view


async def lock_events(context: Context, *conditions: ColumnElement[bool]) -> list[Event]:
    """Lock the matching events until the transaction ends. Every write to their RSVPs holds this lock."""
    statement = select(Event).where(*conditions).order_by(Event.id).with_for_update(key_share=True)
    return list(await context.session.scalars(statement.execution_options(populate_existing=True)))


async def lock_event_view(context: Context, *, event_id: UUID, viewer_id: UUID) -> EventView:
    await lock_events(context, Event.id == event_id)
    return await get_event_view(context, event_id=event_id, viewer_id=viewer_id)


def require_event_organizer(view: EventView) -> None:
    if not view.is_organizer:
        raise ForbiddenError(
            f"User is not an organizer of event {view.event.id}", code=ErrorCode.ORGANIZER_REQUIRED
        )


def require_not_cancelled(event: Event) -> None:
    if event.cancelled_at is not None:
        raise ConflictError(f"Event {event.id} is cancelled", code=ErrorCode.EVENT_CANCELLED)


def require_unfinished(event: Event, now: datetime) -> None:
    require_not_cancelled(event)
    if now > event.ends_at:
        raise ConflictError(f"Event {event.id} has ended", code=ErrorCode.EVENT_ENDED)


def require_not_checked_in(view: EventView) -> None:
    if view.is_checked_in:
        raise ConflictError(
            f"User is already checked in to event {view.event.id}", code=ErrorCode.ALREADY_CHECKED_IN
        )
