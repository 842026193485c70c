"""What an event achieved: its totals, contributions and photos."""

from uuid import UUID

from sqlalchemy import Select, func, select

from stoopsweep.attendance.schemas import EventPhoto, EventPhotoPage, EventRecap
from stoopsweep.contributions.models import Contribution, ContributionStatus
from stoopsweep.contributions.reads import (
    build_visibility_filter,
    fetch_contribution_page,
    select_visible_contributions,
)
from stoopsweep.contributions.schemas import ContributionPage
from stoopsweep.core.context import Context
from stoopsweep.core.pagination import PageRequest, fetch_page
from stoopsweep.events.models import Event
from stoopsweep.media.models import IS_MEDIA_VISIBLE, Media, MediaPurpose
from stoopsweep.media.urls import get_thumbnail_url


async def get_recap(context: Context, *, event: Event, viewer_id: UUID) -> EventRecap:
    """The amounts are the same for every viewer. `photo_count` omits the photos of blocked users."""
    photos = _select_photos(event=event, viewer_id=viewer_id).subquery()
    totals = await context.session.execute(
        select(
            func.coalesce(func.sum(Contribution.bags), 0),
            func.coalesce(func.sum(Contribution.pounds), 0),
            func.coalesce(func.sum(Contribution.points), 0),
            func.count(),
            select(func.count()).select_from(photos).scalar_subquery(),
        ).where(Contribution.event_id == event.id, Contribution.status == ContributionStatus.ACTIVE)
    )
    bags, pounds, points, contribution_count, photo_count = totals.one()
    return EventRecap(
        bags=bags,
        pounds=pounds,
        points=points,
        contribution_count=contribution_count,
        attendee_count=event.attendee_count,
        volunteer_hours=0 if event.cancelled_at else round(event.attendee_count * event.duration_hours, 2),
        photo_count=photo_count,
    )


async def list_contributions(
    context: Context, *, event: Event, viewer_id: UUID, page: PageRequest
) -> ContributionPage:
    statement = select_visible_contributions(viewer_id).where(Contribution.event_id == event.id)
    return await fetch_contribution_page(context, statement, page=page)


async def list_photos(
    context: Context, *, event: Event, viewer_id: UUID, page: PageRequest
) -> EventPhotoPage:
    rows, next_cursor = await fetch_page(
        context.session,
        _select_photos(event=event, viewer_id=viewer_id),
        page=page,
        sort_columns=[Contribution.logged_at, Contribution.id, Media.sort_index],
        descending=False,
    )
    photos = [
        EventPhoto(contribution_id=row.id, url=row.url, thumbnail_url=get_thumbnail_url(row.url))
        for row in rows
    ]
    return EventPhotoPage(items=photos, next_cursor=next_cursor)


def _select_photos(*, event: Event, viewer_id: UUID) -> Select[UUID, str]:
    return (
        select(Contribution.id, Media.url)
        .join(Media, Media.item_id == Contribution.id)
        .where(
            Contribution.event_id == event.id,
            build_visibility_filter(viewer_id),
            Media.purpose == MediaPurpose.CONTRIBUTION,
            IS_MEDIA_VISIBLE,
        )
    )
