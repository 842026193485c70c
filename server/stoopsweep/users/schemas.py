from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from stoopsweep.core.schemas import ApiModel, DecimalNumber, SingleLine
from stoopsweep.users.models import DEFAULT_DISPLAY_NAME, LocationShare

DisplayName = Annotated[str, Field(min_length=1, max_length=40), SingleLine]
PublicDisplayName = Annotated[str, BeforeValidator(lambda name: name or DEFAULT_DISPLAY_NAME)]


class UserSummary(ApiModel):
    """A user as other users see them."""

    id: UUID
    display_name: PublicDisplayName
    avatar_url: str | None


class UserRead(ApiModel):
    """The signed-in user's own account."""

    id: UUID
    identifier: str
    display_name: str | None
    avatar_url: str | None
    active_campaign_id: UUID | None
    points: int
    total_bags: int
    total_pounds: DecimalNumber
    location_share: LocationShare
    created_at: datetime


class UserUpdate(ApiModel):
    """Omitted and null fields keep their value."""

    display_name: DisplayName | None = None
    location_share: LocationShare | None = None
