from uuid import UUID

from stoopsweep.core.schemas import ApiModel


class MediaRead(ApiModel):
    id: UUID
    url: str
    thumbnail_url: str
