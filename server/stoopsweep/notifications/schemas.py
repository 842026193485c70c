from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema

from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import ApiModel
from stoopsweep.notifications.models import NotificationKind

MAX_SAFE_JSON_INTEGER = 2**53 - 1

# Responses declare a plain string, so that an installed app accepts the kinds of a newer server.
ExtensibleNotificationKind = Annotated[NotificationKind, WithJsonSchema({"type": "string"})]


class NotificationRead(ApiModel):
    id: UUID
    sequence_number: int
    kind: ExtensibleNotificationKind = Field(description="A NotificationKind. Later releases can add kinds.")
    title: str
    body: str
    target_id: UUID = Field(description="An event, group, report or redemption, depending on `kind`.")
    is_muted: bool = Field(description="A muted notification appears in the inbox only.")
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationRead]):
    pass


class UnreadNotifications(ApiModel):
    count: int
    latest: list[NotificationRead] = Field(description="The newest unread notifications, newest first.")


class MarkAllReadRequest(ApiModel):
    max_sequence_number: int = Field(
        ge=0,
        le=MAX_SAFE_JSON_INTEGER,
        description="The newest notification on screen. Later ones stay unread.",
    )


class NotificationPreferences(ApiModel):
    muted_kinds: list[ExtensibleNotificationKind]


class NotificationPreferencesUpdate(ApiModel):
    kinds: list[NotificationKind] = Field(min_length=1, max_length=len(NotificationKind))
    is_muted: bool
