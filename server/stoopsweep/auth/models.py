from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey


class SignInCode(Base):
    """The current code of an identifier. A new code replaces the row."""

    __tablename__ = "sign_in_codes"

    identifier: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its bearer token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_at: Mapped[datetime]
