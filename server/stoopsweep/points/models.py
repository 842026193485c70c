from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base


class LedgerEntryKind(StrEnum):
    CONTRIBUTION = auto()
    # Negative when the bonus is reversed.
    REPORT_BONUS = auto()
    # A contribution was edited, deleted, hidden or restored.
    CORRECTION = auto()
    REDEMPTION = auto()
    REFUND = auto()


class LedgerEntry(Base):
    """One change of a user's balance. Entries are never updated."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        CheckConstraint("amount <> 0", name="nonzero_amount"),
        Index(None, "user_id", "created_at", "id"),
        Index(
            None, "source_id", "kind", unique=True, postgresql_where=text("kind IN ('redemption', 'refund')")
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[LedgerEntryKind]
    amount: Mapped[int]
    # The id of the contribution or the redemption, according to `kind`.
    source_id: Mapped[UUID]
    created_at: Mapped[datetime]
