from datetime import datetime
from uuid import UUID

from pydantic import Field

from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import ApiModel
from stoopsweep.media.schemas import PhotoUrl
from stoopsweep.moderation.models import FlagReason, TargetKind
from stoopsweep.users.schemas import UserSummary


class FlagCreate(ApiModel):
    target_kind: TargetKind
    target_id: UUID | None = Field(default=None, description="Required unless `photoUrl` is set.")
    photo_url: PhotoUrl | None = Field(default=None, description="Identifies a target of kind `photo`.")
    reason: FlagReason
    note: str | None = Field(default=None, max_length=280)


class BlockRead(ApiModel):
    user: UserSummary
    created_at: datetime


class BlockPage(Page[BlockRead]):
    pass
