"""A uniform view of everything that can be flagged."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import select

from stoopsweep.contributions.models import Contribution, ContributionStatus
from stoopsweep.core.context import Context
from stoopsweep.core.database import Base
from stoopsweep.core.errors import NotFoundError
from stoopsweep.events.models import Event
from stoopsweep.groups.models import Group
from stoopsweep.media.models import Media
from stoopsweep.media.urls import get_photo_url
from stoopsweep.moderation.models import TargetKind
from stoopsweep.reports.models import Report
from stoopsweep.users.models import User

MODEL_BY_KIND: dict[TargetKind, type[Base]] = {
    TargetKind.CLEANUP: Contribution,
    TargetKind.REPORT: Report,
    TargetKind.PHOTO: Media,
    TargetKind.GROUP: Group,
    TargetKind.EVENT: Event,
    TargetKind.USER: User,
}


@dataclass(frozen=True)
class Target:
    kind: TargetKind
    id: UUID

    def __str__(self) -> str:
        return f"{self.kind} {self.id}"


class TargetStatus(StrEnum):
    VISIBLE = auto()
    HIDDEN = auto()
    SUSPENDED = auto()
    DELETED = auto()


@dataclass(frozen=True)
class TargetDetails:
    status: TargetStatus
    author_id: UUID | None = None
    texts: Sequence[str | None] = ()


async def find_photo_target(context: Context, *, url: str) -> Target:
    media_id = await context.session.scalar(select(Media.id).where(Media.url == get_photo_url(url)))
    if media_id is None:
        raise NotFoundError(f"Photo {url} does not exist")
    return Target(TargetKind.PHOTO, media_id)


async def get_target_details(context: Context, *, target: Target) -> TargetDetails:
    """A target without a row, such as an erased photo, has the status `deleted`."""
    match await context.session.get(MODEL_BY_KIND[target.kind], target.id):
        case Contribution() as cleanup:
            status = _get_status(
                is_hidden=cleanup.status is ContributionStatus.HIDDEN,
                is_deleted=cleanup.status is ContributionStatus.DELETED,
            )
            amounts = f"{cleanup.bags} bags, {cleanup.pounds} lb, {cleanup.points} points"
            return TargetDetails(status, cleanup.user_id, [amounts, cleanup.location_label, cleanup.note])
        case Report() as report:
            status = _get_status(is_hidden=bool(report.hidden_at), is_deleted=bool(report.deleted_at))
            return TargetDetails(status, report.reporter_id, [f"{report.size} pile", report.location_label])
        case Media() as media:
            status = _get_status(
                is_hidden=media.is_hidden or media.is_item_hidden, is_deleted=bool(media.deleted_at)
            )
            return TargetDetails(status, media.user_id)
        case Group() as group:
            status = _get_status(is_hidden=bool(group.hidden_at))
            return TargetDetails(status, group.creator_id, [group.name, group.description])
        case Event() as event:
            status = _get_status(is_hidden=bool(event.hidden_at))
            texts = [event.title, event.meeting_point, event.description]
            return TargetDetails(status, event.creator_id, texts)
        case User() as user if user.deletion_requested_at is None:
            status = TargetStatus.SUSPENDED if user.suspended_at else TargetStatus.VISIBLE
            return TargetDetails(status, user.id)
        case _:
            return TargetDetails(TargetStatus.DELETED)


async def list_photo_urls(context: Context, *, target: Target, author_id: UUID) -> Sequence[str]:
    id_column = Media.id if target.kind is TargetKind.PHOTO else Media.item_id
    urls = await context.session.scalars(
        select(Media.url)
        .where(id_column == target.id, Media.user_id == author_id, Media.deleted_at.is_(None))
        .order_by(Media.purpose, Media.sort_index)
    )
    return urls.all()


async def list_hidden_targets(context: Context) -> list[Target]:
    """Return what an operator has hidden, and the suspended users."""
    statements = {
        TargetKind.CLEANUP: select(Contribution.id).where(Contribution.status == ContributionStatus.HIDDEN),
        TargetKind.REPORT: select(Report.id).where(Report.hidden_at.is_not(None)).filter_by(deleted_at=None),
        TargetKind.PHOTO: select(Media.id).where(Media.is_hidden, Media.deleted_at.is_(None)),
        TargetKind.GROUP: select(Group.id).where(Group.hidden_at.is_not(None)),
        TargetKind.EVENT: select(Event.id).where(Event.hidden_at.is_not(None)),
        TargetKind.USER: select(User.id).where(User.suspended_at.is_not(None), User.identifier.is_not(None)),
    }
    return [
        Target(kind, target_id)
        for kind, statement in statements.items()
        for target_id in await context.session.scalars(statement)
    ]


async def list_authored_targets(context: Context, *, user_id: UUID) -> list[Target]:
    """Return the user's visible cleanups and reports. Groups and events belong to their members."""
    cleanup_ids = await context.session.scalars(
        select(Contribution.id).filter_by(user_id=user_id, status=ContributionStatus.ACTIVE)
    )
    report_ids = await context.session.scalars(
        select(Report.id).filter_by(reporter_id=user_id, hidden_at=None)
    )
    return [
        *(Target(TargetKind.CLEANUP, cleanup_id) for cleanup_id in cleanup_ids),
        *(Target(TargetKind.REPORT, report_id) for report_id in report_ids),
    ]


async def list_series_targets(context: Context, *, target: Target) -> list[Target]:
    """Return every date of a repeating event, or `target` alone when it is not one."""
    event = await context.session.get(Event, target.id) if target.kind is TargetKind.EVENT else None
    if event is None or event.series_id is None:
        return [target]
    event_ids = await context.session.scalars(
        select(Event.id).where(Event.series_id == event.series_id).order_by(Event.series_index)
    )
    return [Target(TargetKind.EVENT, event_id) for event_id in event_ids]


def _get_status(*, is_hidden: bool, is_deleted: bool = False) -> TargetStatus:
    if is_deleted:
        return TargetStatus.DELETED
    return TargetStatus.HIDDEN if is_hidden else TargetStatus.VISIBLE
