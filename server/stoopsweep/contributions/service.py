"""Creates, edits, deletes, hides and restores contributions."""

import asyncio
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select

from stoopsweep.campaigns.service import clamp_save_time, get_active_campaign, get_campaign_for_queued_item
from stoopsweep.contributions.attribution import attribute_new_contribution, find_valid_group_id
from stoopsweep.contributions.changes import lock_contribution, record_changes, take_snapshot
from stoopsweep.contributions.models import Contribution, ContributionKind, ContributionStatus, RouteTrack
from stoopsweep.contributions.routes.schemas import RecordedRoute
from stoopsweep.contributions.routes.service import erase_route, measure_route
from stoopsweep.contributions.schemas import ContributionCreate, ContributionFields, ContributionUpdate
from stoopsweep.core.client_ids import build_id_conflict, insert_with_client_id
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import (
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
)
from stoopsweep.geo.locations import resolve_location
from stoopsweep.media.attachments import attach_media, delete_item_media, set_item_media_hidden
from stoopsweep.media.models import MediaPurpose
from stoopsweep.points.formula import compute_points
from stoopsweep.points.models import LedgerEntryKind
from stoopsweep.reports.changes import lock_report
from stoopsweep.reports.models import ReportStatus
from stoopsweep.reports.notifications import delete_cleaned_notification
from stoopsweep.reports.resolution import close_report, reopen_report
from stoopsweep.stats.periods import get_local_date
from stoopsweep.users.models import User
from stoopsweep.users.service import lock_author

# A contribution that arrives later than this counts against the cap of its arrival day.
MAX_CAP_BACKDATING = timedelta(hours=48)

SELECT_OTHER_POINTS_OF_DAY = select(func.sum(Contribution.points)).where(
    Contribution.user_id == bindparam("user_id"),
    Contribution.cap_date == bindparam("cap_date"),
    Contribution.status == ContributionStatus.ACTIVE,
    Contribution.id != bindparam("id"),
)


async def create_contribution(context: Context, *, user: User, body: ContributionCreate) -> Contribution:
    """Create the contribution. A replayed `body.id` returns the existing row, whatever its status."""
    user = await lock_author(context, user_id=user.id)
    replayed_contribution = await find_replayed_contribution(context, user=user, contribution_id=body.id)
    if replayed_contribution is not None:
        return replayed_contribution
    contribution = await build_contribution(
        context, user=user, contribution_id=body.id, campaign_id=body.campaign_id, logged_at=body.logged_at
    )
    if body.route is not None:
        await _save_new_route(context, user, contribution, body, body.route)
    elif body.lat is not None and body.lng is not None:
        await _move_pin(context, contribution, lat=body.lat, lng=body.lng)
        await save_new_contribution(context, user=user, contribution=contribution, fields=body)
    else:
        raise InvalidInputError("lat and lng are required when kind is 'pin'", field="lat")
    return contribution


async def _save_new_route(
    context: Context, user: User, contribution: Contribution, fields: ContributionFields, route: RecordedRoute
) -> None:
    require_photo(fields.photo_urls)
    measured_route = await asyncio.to_thread(measure_route, route)
    contribution.kind = ContributionKind.ROUTE
    contribution.distance_m = measured_route.distance_m
    contribution.map_line = measured_route.map_line
    await _move_pin(context, contribution, lat=measured_route.midpoint.lat, lng=measured_route.midpoint.lng)
    await save_new_contribution(context, user=user, contribution=contribution, fields=fields)
    context.session.add(RouteTrack(contribution_id=contribution.id, segments=measured_route.track_segments))


def require_photo(photo_urls: list[str] | None) -> None:
    if not photo_urls:
        raise InvalidInputError(
            "photoUrls must not be empty for a route or a report cleanup",
            field="photoUrls",
            code=ErrorCode.PHOTO_REQUIRED,
        )


async def find_replayed_contribution(
    context: Context, *, user: User, contribution_id: UUID
) -> Contribution | None:
    """`user` must be locked, so that a concurrent request with the same id has committed."""
    contribution = await context.session.get(Contribution, contribution_id)
    if contribution is not None and contribution.user_id != user.id:
        raise build_id_conflict(Contribution, contribution_id)
    return contribution


async def build_contribution(
    context: Context, *, user: User, contribution_id: UUID, campaign_id: UUID, logged_at: datetime | None
) -> Contribution:
    """Return an unsaved, empty pin. The caller sets its location and calls `save_new_contribution`."""
    logged_at = clamp_save_time(context, user=user, saved_at=logged_at)
    campaign = await get_campaign_for_queued_item(context, campaign_id=campaign_id, saved_at=logged_at)
    cap_instant = logged_at if context.now - logged_at <= MAX_CAP_BACKDATING else context.now
    return Contribution(
        id=contribution_id,
        campaign_id=campaign.id,
        user_id=user.id,
        kind=ContributionKind.PIN,
        status=ContributionStatus.ACTIVE,
        bags=0,
        pounds=Decimal(0),
        logged_at=logged_at,
        logged_date=get_local_date(logged_at, campaign.time_zone),
        cap_date=get_local_date(cap_instant, campaign.time_zone),
        created_at=context.now,
    )


async def save_new_contribution(
    context: Context, *, user: User, contribution: Contribution, fields: ContributionFields
) -> None:
    """Apply `fields`, attribute the contribution, award its points and update every total."""
    await _apply_fields(context, contribution, fields)
    await attribute_new_contribution(context, contribution=contribution)
    await _award_points(context, contribution)
    await insert_with_client_id(context, row=contribution, row_id=contribution.id)
    if fields.photo_urls:
        await _attach_photos(context, contribution, fields.photo_urls)
    await record_changes(
        context, user=user, old_snapshots={contribution: None}, ledger_kind=LedgerEntryKind.CONTRIBUTION
    )


async def update_contribution(
    context: Context, *, user: User, contribution_id: UUID, body: ContributionUpdate
) -> Contribution:
    """Change the fields that `body` sets, and re-apply both caps to this contribution only."""
    user = await lock_author(context, user_id=user.id)
    contribution = await _get_own_contribution(context, user, contribution_id)
    if contribution.status is not ContributionStatus.ACTIVE:
        raise NotFoundError(f"Contribution {contribution_id} is {contribution.status}")
    await get_active_campaign(context, campaign_id=contribution.campaign_id)
    if contribution.kind is ContributionKind.ROUTE or contribution.report_id is not None:
        _check_position_and_photo_kept(contribution, body)

    old_snapshot = take_snapshot(contribution)
    if body.lat is not None and body.lng is not None:
        await _move_pin(context, contribution, lat=body.lat, lng=body.lng)
    await _apply_fields(context, contribution, body)
    if contribution.event_id is None:
        contribution.group_id = contribution.chosen_group_id
    await _award_points(context, contribution)
    if "photo_urls" in body.model_fields_set:
        await _attach_photos(context, contribution, body.photo_urls or [])
    await record_changes(context, user=user, old_snapshots={contribution: old_snapshot})
    return contribution


async def delete_contribution(context: Context, *, user: User, contribution_id: UUID) -> None:
    user = await lock_author(context, user_id=user.id)
    contribution = await _get_own_contribution(context, user, contribution_id)
    if contribution.status is ContributionStatus.DELETED:
        return
    contribution.note = None
    if contribution.kind is ContributionKind.ROUTE:
        await erase_route(context, contribution_id=contribution.id)
    if contribution.status is ContributionStatus.ACTIVE:
        await _reopen_linked_report(context, contribution)
    await delete_item_media(context, user_id=user.id, item_id=contribution.id)
    await _change_status(context, user, contribution, ContributionStatus.DELETED)


async def hide_contribution(context: Context, *, contribution_id: UUID) -> Contribution:
    """Remove an active contribution from every read and total. Any other status is left as it is."""
    user, contribution = await lock_contribution(context, contribution_id=contribution_id)
    if contribution.status is ContributionStatus.ACTIVE:
        await _reopen_linked_report(context, contribution)
        await set_item_media_hidden(context, user_id=user.id, item_id=contribution.id, is_hidden=True)
        await _change_status(context, user, contribution, ContributionStatus.HIDDEN)
    return contribution


async def restore_contribution(context: Context, *, contribution_id: UUID) -> Contribution:
    """Make a hidden contribution active again. Any other status is left as it is."""
    user, contribution = await lock_contribution(context, contribution_id=contribution_id)
    if contribution.status is ContributionStatus.HIDDEN:
        await _close_or_unlink_report(context, contribution)
        await set_item_media_hidden(context, user_id=user.id, item_id=contribution.id, is_hidden=False)
        await _change_status(context, user, contribution, ContributionStatus.ACTIVE)
    return contribution


async def _change_status(
    context: Context, user: User, contribution: Contribution, status: ContributionStatus
) -> None:
    old_snapshot = take_snapshot(contribution)
    if status is ContributionStatus.ACTIVE:
        # Other contributions may have used the day's cap in the meantime.
        await _award_points(context, contribution)
    contribution.status = status
    await record_changes(context, user=user, old_snapshots={contribution: old_snapshot})


async def _reopen_linked_report(context: Context, contribution: Contribution) -> None:
    if contribution.report_id is not None:
        report = await lock_report(context, report_id=contribution.report_id)
        reopen_report(context, report=report)
        await delete_cleaned_notification(context, report=report)


async def _close_or_unlink_report(context: Context, contribution: Contribution) -> None:
    """A restored cleanup becomes an ordinary one when its report was claimed or cleaned in the meantime."""
    if contribution.report_id is None:
        return
    report = await lock_report(context, report_id=contribution.report_id)
    if report.cleaned_at is None and report.get_status(context.now) is not ReportStatus.CLAIMED:
        close_report(context, report=report)
    else:
        contribution.report_id = None


def _check_position_and_photo_kept(contribution: Contribution, body: ContributionUpdate) -> None:
    if body.lat is not None and (body.lat, body.lng) != (contribution.lat, contribution.lng):
        raise InvalidInputError("lat and lng of a route or a report cleanup cannot change", field="lat")
    if "photo_urls" in body.model_fields_set:
        require_photo(body.photo_urls)


async def _get_own_contribution(context: Context, user: User, contribution_id: UUID) -> Contribution:
    contribution = await context.session.get(Contribution, contribution_id, populate_existing=True)
    if contribution is None:
        raise NotFoundError(f"Contribution {contribution_id} does not exist")
    if contribution.user_id != user.id:
        raise ForbiddenError(f"Contribution {contribution_id} belongs to another user")
    return contribution


async def _move_pin(context: Context, contribution: Contribution, *, lat: float, lng: float) -> None:
    # An unchanged position is not checked again: the region may have changed since it was saved.
    if (lat, lng) != (contribution.lat, contribution.lng):
        contribution.set_location(
            await resolve_location(context, campaign_id=contribution.campaign_id, lat=lat, lng=lng)
        )


async def _apply_fields(context: Context, contribution: Contribution, fields: ContributionFields) -> None:
    if "bags" in fields.model_fields_set:
        contribution.bags = fields.bags or 0
    if "pounds" in fields.model_fields_set:
        contribution.pounds = fields.pounds or Decimal(0)
    if contribution.kind is ContributionKind.PIN and not contribution.bags and not contribution.pounds:
        raise InvalidInputError(
            "bags or pounds must be greater than 0", field="bags", code=ErrorCode.AMOUNT_REQUIRED
        )
    if "note" in fields.model_fields_set:
        contribution.note = fields.note or None
    # Resending the current group changes nothing, even after the author has left that group.
    if "group_id" in fields.model_fields_set and fields.group_id != contribution.group_id:
        contribution.chosen_group_id = await find_valid_group_id(
            context,
            user_id=contribution.user_id,
            campaign_id=contribution.campaign_id,
            group_id=fields.group_id,
        )


async def _award_points(context: Context, contribution: Contribution) -> None:
    points_earned_today = await context.session.scalar(
        SELECT_OTHER_POINTS_OF_DAY,
        {"user_id": contribution.user_id, "cap_date": contribution.cap_date, "id": contribution.id},
    )
    award = compute_points(
        bags=contribution.bags,
        pounds=contribution.pounds,
        distance_m=contribution.distance_m or 0,
        is_report_cleanup=contribution.report_id is not None,
        points_earned_today=points_earned_today or 0,
    )
    contribution.points = award.points
    contribution.bonus_points = award.bonus_points
    contribution.points_cap = award.cap


async def _attach_photos(context: Context, contribution: Contribution, photo_urls: list[str]) -> None:
    await attach_media(
        context,
        user_id=contribution.user_id,
        item_id=contribution.id,
        purpose=MediaPurpose.CONTRIBUTION,
        urls=photo_urls,
        field="photoUrls",
    )
