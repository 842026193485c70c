"""A valid request for each route, on the resources of a `Scenario`. A route is "METHOD /path"."""

from uuid import uuid4

from tests.events.factories import JOIN_CODE, build_event_fields
from tests.geo.factories import PARK_SLOPE_POINT
from tests.media.factories import build_image_bytes, upload_photo

CAMPAIGN = {"campaignId": "{campaign_id}"}
POSITION = {**CAMPAIGN, **PARK_SLOPE_POINT}
GROUP_FIELDS = {"name": "Canal Keepers", "type": "org", "homeAreaId": "{area_id}", "requiresApproval": True}
CLEANUP_FIELDS = {"bags": 2, "photoUrls": ["{photo_url}"], "groupId": "{group_id}"}

# Sent to every route, which ignores the parameters that it does not declare.
COMMON_QUERY = {
    **CAMPAIGN,
    "areaId": "{area_id}",
    "boroughId": "{area_id}",
    "west": -74.0,
    "south": 40.66,
    "east": -73.97,
    "north": 40.68,
}
SAMPLE_QUERIES = {
    "GET /areas/outlines": {"kind": "zip"},
    "GET /geocode": {"query": "park slope"},
    "GET /groups/{group_id}/attendance.csv": {"startDate": "2027-01-01", "endDate": "2027-01-31"},
    "GET /groups/{group_id}/events": {"period": "upcoming"},
    "GET /map": {"zoom": 15},
    "GET /map/items": {"gridZoom": 9, "cells": "650_-888"},
    "GET /stats/areas": {"kind": "zip"},
}
SAMPLE_BODIES = {
    "PATCH /contributions/{contribution_id}": {**PARK_SLOPE_POINT, **CLEANUP_FIELDS},
    "PATCH /groups/{group_id}/members/{user_id}": {"role": "organizer"},
    "PATCH /me": {"displayName": "Ada"},
    "PATCH /notifications/preferences": {"kinds": ["event_created"], "isMuted": True},
    "POST /auth/request": {"identifier": "ada@example.org"},
    "POST /auth/verify": {"identifier": "ada@example.org", "code": "000000"},
    "POST /contributions": {"id": "{new_id}", "kind": "pin", "route": None, **POSITION, **CLEANUP_FIELDS},
    "POST /events": {"id": "{new_id}", "groupId": "{group_id}", **build_event_fields()},
    "POST /events/{event_id}/cancel": {},
    "POST /events/{event_id}/checkin": {"method": "code", "code": JOIN_CODE},
    "POST /events/{event_id}/rsvp": {},
    "POST /flags": {"targetKind": "report", "targetId": "{report_id}", "reason": "spam"},
    "POST /geocode/reverse": POSITION,
    "POST /groups": {"id": "{new_id}", **CAMPAIGN, **GROUP_FIELDS, "name": "Group {new_id}"},
    "POST /notifications/read": {"maxSequenceNumber": 1},
    "POST /redemptions": {"id": "{new_id}", "offerId": "{offer_id}", "costPoints": 1},
    "POST /reports": {"id": "{new_id}", **POSITION, "photoUrl": "{photo_url}", "size": "small"},
    "POST /reports/{report_id}/cleanup": {"id": "{new_id}", "beforePhotoUrl": None, **CLEANUP_FIELDS},
    "POST /staff/redemptions/lookup": {"code": "{redemption_code}"},
    "POST /staff/redemptions/{redemption_id}/use": {"requestId": "{new_id}"},
    "PUT /events/{event_id}": build_event_fields(),
    "PUT /groups/{group_id}": GROUP_FIELDS,
    "PUT /me/avatar": {"photoUrl": "{photo_url}"},
    "PUT /me/presence": POSITION,
}
SAMPLE_FORMS = {
    "POST /delete-account": {"action": "send_code", "identifier": "ada@example.org"},
    "POST /media": {"id": "{new_id}"},
}
# Path segments whose placeholder needs another resource than the one of the same name.
PATH_REPLACEMENTS = {
    "{contribution_id}/route": "{route_id}/route",
    "join-requests/{user_id}": "join-requests/{requester_id}",
}


def fill_placeholders(template, values):
    match template:
        case str():
            return template.format_map(values)
        case list():
            return [fill_placeholders(item, values) for item in template]
        case dict():
            return {name: fill_placeholders(item, values) for name, item in template.items()}
    return template


async def build_sample_request(scenario, route, client):
    """Return the keyword arguments of `client.request`."""
    method, path = route.split()
    for segment, replacement in PATH_REPLACEMENTS.items():
        path = path.replace(segment, replacement)
    template = {
        "method": method,
        "url": path,
        "params": COMMON_QUERY | SAMPLE_QUERIES.get(route, {}),
        "json": SAMPLE_BODIES.get(route),
        "data": SAMPLE_FORMS.get(route),
        "files": {"file": build_image_bytes()} if route == "POST /media" else None,
    }
    needs_photo = client.user is not None and "{photo_url}" in str(template["json"])
    photo_url = await upload_photo(client) if needs_photo else "/media/unknown.jpg"
    return fill_placeholders(template, scenario.values | {"new_id": uuid4(), "photo_url": photo_url})


async def send_sample_request(scenario, route, client):
    return await client.request(**await build_sample_request(scenario, route, client))
