"""The status that each caller gets for a route's sample request. Callers run in field order."""

from typing import NamedTuple


class Statuses(NamedTuple):
    signed_out: int
    outsider: int
    member: int
    owner: int


def allow_anyone(status):
    return Statuses(status, status, status, status)


def allow_users(status):
    return Statuses(401, status, status, status)


def allow_members(status):
    return Statuses(401, 403, status, status)


def allow_owner(status):
    return Statuses(401, 403, 403, status)


ACCESS_TABLE = {
    "GET /areas": allow_users(200),
    "GET /areas/outlines": allow_users(200),
    "GET /areas/{area_id}": allow_users(200),
    "POST /auth/request": allow_anyone(204),
    "POST /auth/sign-out": allow_users(204),
    # No code was requested.
    "POST /auth/verify": allow_anyone(422),
    "GET /campaigns": allow_users(200),
    "GET /campaigns/{campaign_id}": allow_users(200),
    "POST /campaigns/{campaign_id}/join": allow_users(200),
    "GET /config": allow_anyone(200),
    "POST /contributions": allow_users(201),
    "DELETE /contributions/{contribution_id}": allow_owner(204),
    "GET /contributions/{contribution_id}": allow_users(200),
    "PATCH /contributions/{contribution_id}": allow_owner(200),
    "GET /contributions/{contribution_id}/route": allow_users(200),
    "GET /delete-account": allow_anyone(200),
    "POST /delete-account": allow_anyone(200),
    "GET /events": allow_users(200),
    "POST /events": allow_owner(201),
    "GET /events/{event_id}": allow_members(200),
    "PUT /events/{event_id}": allow_owner(200),
    "GET /events/{event_id}/attendance.csv": allow_owner(200),
    "GET /events/{event_id}/attendees": allow_members(200),
    "GET /events/{event_id}/calendar.ics": allow_members(200),
    "POST /events/{event_id}/cancel": allow_owner(200),
    # The owner is checked in.
    "POST /events/{event_id}/checkin": Statuses(401, 403, 200, 409),
    "GET /events/{event_id}/contributions": allow_members(200),
    "GET /events/{event_id}/photos": allow_members(200),
    "GET /events/{event_id}/recap": allow_members(200),
    "GET /events/{event_id}/roster": allow_owner(200),
    "DELETE /events/{event_id}/roster/{user_id}/checkin": allow_owner(204),
    "PUT /events/{event_id}/roster/{user_id}/checkin": allow_owner(204),
    # The owner is checked in.
    "DELETE /events/{event_id}/rsvp": Statuses(401, 403, 200, 409),
    "POST /events/{event_id}/rsvp": allow_members(200),
    "GET /feed": allow_users(200),
    "POST /flags": allow_users(204),
    "GET /fonts/Comfortaa-Bold.ttf": allow_anyone(200),
    "GET /geocode": allow_users(200),
    "POST /geocode/reverse": allow_users(200),
    "GET /groups": allow_users(200),
    "POST /groups": allow_users(201),
    "GET /groups/{group_id}": allow_users(200),
    "PUT /groups/{group_id}": allow_owner(200),
    "GET /groups/{group_id}/attendance.csv": allow_owner(200),
    # The group has another member.
    "POST /groups/{group_id}/close": allow_owner(409),
    "GET /groups/{group_id}/events": allow_members(200),
    "POST /groups/{group_id}/join": allow_users(200),
    "DELETE /groups/{group_id}/join-request": allow_users(204),
    "GET /groups/{group_id}/join-requests": allow_owner(200),
    "POST /groups/{group_id}/join-requests/{user_id}/approve": allow_owner(204),
    "POST /groups/{group_id}/join-requests/{user_id}/decline": allow_owner(204),
    # The owner is the last organizer.
    "POST /groups/{group_id}/leave": Statuses(401, 204, 204, 409),
    "GET /groups/{group_id}/members": allow_members(200),
    "DELETE /groups/{group_id}/members/{user_id}": allow_owner(204),
    "PATCH /groups/{group_id}/members/{user_id}": allow_owner(204),
    "GET /health": allow_anyone(204),
    "GET /leaderboard": allow_users(200),
    "GET /leaderboard/boroughs": allow_users(200),
    "GET /leaderboard/groups/{group_id}": allow_users(200),
    "GET /leaderboard/me": allow_users(200),
    "GET /map": allow_users(200),
    "GET /map/items": allow_users(200),
    "DELETE /me": allow_users(204),
    "GET /me": allow_users(200),
    "PATCH /me": allow_users(200),
    "DELETE /me/avatar": allow_users(200),
    "PUT /me/avatar": allow_users(200),
    "GET /me/blocks": allow_users(200),
    "DELETE /me/blocks/{user_id}": allow_users(204),
    # `user_id` is the member.
    "PUT /me/blocks/{user_id}": Statuses(401, 204, 422, 204),
    "GET /me/checkin": allow_users(200),
    "GET /me/claims": allow_users(200),
    "GET /me/contributions": allow_users(200),
    "GET /me/daily-points": allow_users(200),
    "GET /me/events": allow_users(200),
    "GET /me/groups": allow_users(200),
    "GET /me/points": allow_users(200),
    # Only the owner shares their location.
    "PUT /me/presence": allow_owner(204),
    "GET /me/reports": allow_users(200),
    "GET /me/rewards": allow_users(200),
    "GET /me/suggested-groups": allow_users(200),
    "POST /media": allow_users(201),
    "GET /media/{file_name}": allow_anyone(200),
    "GET /milestones": allow_users(200),
    "POST /milestones/celebrations": allow_users(200),
    "GET /notifications": allow_users(200),
    "GET /notifications/preferences": allow_users(200),
    "PATCH /notifications/preferences": allow_users(204),
    "POST /notifications/read": allow_users(204),
    "GET /notifications/unread": allow_users(200),
    "POST /notifications/{notification_id}/read": allow_users(204),
    "GET /offers": allow_users(200),
    "GET /openapi.json": allow_anyone(200),
    "GET /presences": allow_users(200),
    "GET /ready": allow_anyone(204),
    # Only the owner has points.
    "POST /redemptions": Statuses(401, 409, 409, 201),
    "GET /redemptions/{redemption_id}": Statuses(401, 404, 404, 200),
    "GET /reports": allow_users(200),
    "POST /reports": allow_users(201),
    "DELETE /reports/{report_id}": allow_owner(204),
    "GET /reports/{report_id}": allow_users(200),
    "DELETE /reports/{report_id}/claim": allow_users(200),
    # The first caller gets the claim.
    "POST /reports/{report_id}/claim": Statuses(401, 200, 409, 409),
    "POST /reports/{report_id}/cleanup": allow_users(201),
    "GET /share/{collection}/{item_id}": allow_anyone(200),
    "POST /staff/redemptions/lookup": allow_owner(200),
    "POST /staff/redemptions/{redemption_id}/use": allow_owner(200),
    "GET /stats": allow_users(200),
    "GET /stats/areas": allow_users(200),
}
