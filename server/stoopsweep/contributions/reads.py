"""Decides which contributions a viewer sees, and which of their fields. Every response is built here."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Row, Select, and_, bindparam, false, select, true

from stoopsweep.contributions.models import Contribution, ContributionStatus
from stoopsweep.contributions.schemas import AnonymityReason, ContributionPage, ContributionRead
from stoopsweep.core.context import Context
from stoopsweep.core.errors import NotFoundError
from stoopsweep.core.pagination import PageRequest, fetch_page
from stoopsweep.core.parameters import VIEWER_ID
from stoopsweep.events.models import Event
from stoopsweep.geo.areas import select_area_name
from stoopsweep.geo.schemas import AreaNames, build_area_ids
from stoopsweep.geo.spatial import inline_constant
from stoopsweep.groups.access import build_restricted_group_filter
from stoopsweep.groups.models import Group
from stoopsweep.media.attachments import select_photo_urls
from stoopsweep.media.models import MediaPurpose
from stoopsweep.media.urls import get_thumbnail_url
from stoopsweep.users.blocks import build_not_blocked_filter
from stoopsweep.users.models import User
from stoopsweep.users.schemas import UserSummary

ContributionSelect = Select[*tuple[Any, ...]]
ContributionRow = Row[*tuple[Any, ...]]

# With a bound parameter, a prepared statement's generic plan could not use the partial indexes on status.
IS_CONTRIBUTION_ACTIVE = Contribution.status == inline_constant(ContributionStatus.ACTIVE)


def build_visibility_filter(viewer_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """A block does not hide an anonymous contribution, whose absence would reveal its author."""
    is_not_blocked = build_not_blocked_filter(Contribution.user_id, viewer_id=viewer_id)
    is_anonymous = build_restricted_group_filter(Contribution.group_id, viewer_id=viewer_id)
    return and_(IS_CONTRIBUTION_ACTIVE, is_not_blocked | is_anonymous)


def select_visible_contributions(viewer_id: UUID) -> ContributionSelect:
    """Return a statement for `build_contribution_read`, to which callers add conditions on `Contribution`."""
    return _get_visible_statement().params(viewer_id=viewer_id)


async def fetch_contribution_page(
    context: Context, statement: ContributionSelect, *, page: PageRequest
) -> ContributionPage:
    """Return one page of `statement`, newest first."""
    rows, next_cursor = await fetch_page(
        context.session,
        statement,
        page=page,
        sort_columns=[Contribution.logged_at, Contribution.id],
        descending=True,
    )
    return ContributionPage(items=[build_contribution_read(row) for row in rows], next_cursor=next_cursor)


async def get_contribution_read(
    context: Context, *, viewer_id: UUID, contribution_id: UUID
) -> ContributionRead:
    statement = select_visible_contributions(viewer_id).where(Contribution.id == contribution_id)
    row = (await context.session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"Contribution {contribution_id} does not exist")
    return build_contribution_read(row)


async def get_author_read(context: Context, *, contribution: Contribution) -> ContributionRead:
    """Return the response to the author's write. After a replay the status can be hidden or deleted."""
    result = await context.session.execute(_select_own_contribution(), {"contribution_id": contribution.id})
    return build_contribution_read(result.one())


def build_contribution_read(row: ContributionRow) -> ContributionRead:
    contribution: Contribution = row.Contribution
    location = contribution.get_location()
    anonymity_reason = _get_anonymity_reason(row)
    has_author_fields = anonymity_reason is None and contribution.status is ContributionStatus.ACTIVE
    return ContributionRead(
        id=contribution.id,
        campaign_id=contribution.campaign_id,
        kind=contribution.kind,
        status=contribution.status,
        lat=location.lat,
        lng=location.lng,
        location_label=location.label,
        area_ids=build_area_ids(location),
        area_names=AreaNames(neighborhood=row.neighborhood_name, zip=row.zip_name, borough=row.borough_name),
        is_area_pending=not location.area_ids,
        bags=contribution.bags,
        pounds=contribution.pounds,
        distance_m=contribution.distance_m,
        route_outline=row.map_line,
        points=contribution.points,
        bonus_points=contribution.bonus_points,
        points_cap=contribution.points_cap if row.is_mine else None,
        group_id=row.visible_group_id,
        group_name=row.group_name,
        is_mine=row.is_mine,
        logged_at=contribution.logged_at,
        created_at=contribution.created_at,
        anonymity_reason=anonymity_reason,
        **(_build_author_fields(row) if has_author_fields else {}),
    )


def _get_anonymity_reason(row: ContributionRow) -> AnonymityReason | None:
    if row.is_group_restricted and not row.is_mine:
        return AnonymityReason.PRIVATE_GROUP
    return AnonymityReason.DELETED_ACCOUNT if row.is_author_deleted else None


def _build_author_fields(row: ContributionRow) -> dict[str, Any]:
    """Return the fields that could identify the author."""
    contribution: Contribution = row.Contribution
    return {
        "user_id": contribution.user_id,
        "author": UserSummary(
            id=contribution.user_id, display_name=row.display_name, avatar_url=row.avatar_url
        ),
        "note": contribution.note,
        "photo_urls": row.photo_urls,
        "thumbnail_urls": [get_thumbnail_url(url) for url in row.photo_urls],
        "event_id": row.visible_event_id,
        "event_title": row.event_title,
        "report_id": contribution.report_id,
    }


@cache
def _get_visible_statement() -> ContributionSelect:
    is_group_restricted = build_restricted_group_filter(Contribution.group_id, viewer_id=VIEWER_ID)
    return (
        _select_shared_columns()
        .add_columns(
            (Contribution.user_id == VIEWER_ID).label("is_mine"),
            is_group_restricted.label("is_group_restricted"),
        )
        .where(build_visibility_filter(VIEWER_ID))
    )


@cache
def _select_own_contribution() -> ContributionSelect:
    """Built once, because it runs while the campaign's rollup rows are locked."""
    return (
        _select_shared_columns()
        .add_columns(true().label("is_mine"), false().label("is_group_restricted"))
        .where(Contribution.id == bindparam("contribution_id"))
    )


def _select_shared_columns() -> ContributionSelect:
    """Return the part of the statement that is the same for every viewer."""
    return (
        select(
            Contribution,
            Contribution.map_line,
            User.display_name,
            User.avatar_url,
            User.deletion_requested_at.is_not(None).label("is_author_deleted"),
            Group.id.label("visible_group_id"),
            Group.name.label("group_name"),
            Event.id.label("visible_event_id"),
            Event.title.label("event_title"),
            select_area_name(Contribution.neighborhood_id).label("neighborhood_name"),
            select_area_name(Contribution.zip_id).label("zip_name"),
            select_area_name(Contribution.borough_id).label("borough_name"),
            select_photo_urls(Contribution.id, MediaPurpose.CONTRIBUTION).label("photo_urls"),
        )
        .join(User, User.id == Contribution.user_id)
        .outerjoin(Group, and_(Group.id == Contribution.group_id, Group.hidden_at.is_(None)))
        # The group is the event's host, so this also leaves out the events of a hidden group.
        .outerjoin(
            Event,
            and_(Event.id == Contribution.event_id, Group.id.is_not(None), Event.hidden_at.is_(None)),
        )
    )
