from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey


class MediaPurpose(StrEnum):
    CONTRIBUTION = auto()
    REPORT = auto()
    BEFORE_CLEANUP = auto()
    AVATAR = auto()


class Media(Base):
    """An uploaded photo, attached to at most one item."""

    __tablename__ = "media"
    __table_args__ = (
        CheckConstraint("(item_id IS NULL) = (purpose IS NULL)", name="item_has_purpose"),
        Index(
            "ix_media_purgeable",
            "uploaded_at",
            postgresql_where=text("item_id IS NULL OR deleted_at IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    url: Mapped[str] = mapped_column(unique=True)
    # The id of a contribution, a report or, for an avatar, a user.
    item_id: Mapped[UUID | None] = mapped_column(index=True)
    purpose: Mapped[MediaPurpose | None]
    sort_index: Mapped[int] = mapped_column(default=0)
    uploaded_at: Mapped[datetime]
    # False until both files are written. Until then no response contains `url`.
    has_files: Mapped[bool] = mapped_column(server_default="true")
    # Separate from `is_item_hidden`, so that restoring an item does not restore a photo hidden on its own.
    is_hidden: Mapped[bool] = mapped_column(default=False)
    is_item_hidden: Mapped[bool] = mapped_column(default=False)
    deleted_at: Mapped[datetime | None]


IS_MEDIA_VISIBLE = and_(~Media.is_hidden, ~Media.is_item_hidden, Media.deleted_at.is_(None))
