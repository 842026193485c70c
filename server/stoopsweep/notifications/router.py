from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.core.context import RequestContext
from stoopsweep.core.pagination import PageQuery
from stoopsweep.notifications import inbox, preferences
from stoopsweep.notifications.schemas import (
    MarkAllReadRequest,
    NotificationPage,
    NotificationPreferences,
    NotificationPreferencesUpdate,
    UnreadNotifications,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(context: RequestContext, user: CurrentUser, page: PageQuery) -> NotificationPage:
    return await inbox.list_notifications(context, user_id=user.id, page=page)


@router.get("/unread")
async def get_unread_notifications(context: RequestContext, user: CurrentUser) -> UnreadNotifications:
    return await inbox.get_unread_notifications(context, user_id=user.id)


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(
    context: RequestContext, user: CurrentUser, body: MarkAllReadRequest
) -> None:
    await inbox.mark_all_notifications_read(
        context, user_id=user.id, max_sequence_number=body.max_sequence_number
    )


@router.post("/{notification_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notification_read(context: RequestContext, user: CurrentUser, notification_id: UUID) -> None:
    await inbox.mark_notification_read(context, user_id=user.id, notification_id=notification_id)


@router.get("/preferences")
async def get_notification_preferences(context: RequestContext, user: CurrentUser) -> NotificationPreferences:
    return await preferences.get_preferences(context, user_id=user.id)


@router.patch("/preferences", status_code=HTTPStatus.NO_CONTENT)
async def update_notification_preferences(
    context: RequestContext, user: CurrentUser, body: NotificationPreferencesUpdate
) -> None:
    await preferences.update_preferences(context, user_id=user.id, body=body)
