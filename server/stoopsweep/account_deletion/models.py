from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base


class PendingErasure(Base):
    """A deleted account for which `finish_account_erasure` has not run yet."""

    __tablename__ = "pending_erasures"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    due_at: Mapped[datetime]
