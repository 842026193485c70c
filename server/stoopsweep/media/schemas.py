from typing import Annotated
from uuid import UUID

from pydantic import Field

from stoopsweep.core.schemas import ApiModel

PhotoUrl = Annotated[str, Field(max_length=200)]


class MediaRead(ApiModel):
    id: UUID
    url: str
    thumbnail_url: str


class AvatarUpdate(ApiModel):
    photo_url: PhotoUrl
