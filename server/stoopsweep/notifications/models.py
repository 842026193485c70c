from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey


class NotificationKind(StrEnum):
    # The target is an event.
    EVENT_CREATED = auto()
    EVENT_CHANGED = auto()
    EVENT_CANCELLED = auto()
    WAITLIST_PROMOTED = auto()
    # The target is a group.
    JOIN_REQUESTED = auto()
    JOIN_APPROVED = auto()
    JOIN_DECLINED = auto()
    ORGANIZER_ASSIGNED = auto()
    # The target is a report.
    REPORT_CLEANED = auto()
    CLAIM_EXPIRING = auto()
    # The target is a redemption.
    REDEMPTION_REFUNDED = auto()


class Notification(Base):
    """One inbox entry. The rows with `is_delivery_pending` are the outbox of the delivery job."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "sequence_number"),
        Index(
            "ix_notifications_unread", "user_id", "sequence_number", postgresql_where=text("read_at IS NULL")
        ),
        Index("ix_notifications_outbox", "sequence_number", postgresql_where=text("is_delivery_pending")),
        Index(None, "message_due_at", postgresql_where=text("message_due_at IS NOT NULL")),
        Index(None, "mentioned_user_id", postgresql_where=text("mentioned_user_id IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    target_id: Mapped[UUID] = mapped_column(index=True)
    # The user whose name appears in `title` or `body`.
    mentioned_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The recipient had muted `kind` at creation, so the notification appears in the inbox only.
    is_muted: Mapped[bool]
    is_delivery_pending: Mapped[bool]
    # When to enqueue the e-mail or SMS next. Null when there is none to send.
    message_due_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]


class MutedNotificationKind(Base):
    __tablename__ = "muted_notification_kinds"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
