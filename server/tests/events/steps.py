from tests.events.factories import JOIN_CODE, build_event_fields, build_event_payload


async def post_event(client, group, **values):
    return await client.post("/events", json=build_event_payload(group, **values))


async def put_event(client, event_id, **values):
    return await client.put(f"/events/{event_id}", json=build_event_fields(**values))


async def post_cancellation(client, event_id, **values):
    return await client.post(f"/events/{event_id}/cancel", json=values)


async def post_rsvp(client, event_id, guest_count=0):
    return await client.post(f"/events/{event_id}/rsvp", json={"guestCount": guest_count})


async def delete_rsvp(client, event_id):
    return await client.delete(f"/events/{event_id}/rsvp")


async def post_code_check_in(client, event_id, code=JOIN_CODE):
    return await client.post(f"/events/{event_id}/checkin", json={"method": "code", "code": code})


async def fetch_event(client, event_id):
    return (await client.get(f"/events/{event_id}")).json()


async def fetch_rsvp_status(client, event_id):
    return (await fetch_event(client, event_id))["rsvpStatus"]


async def list_field(client, path, field, **params):
    response = await client.get(path, params=params)
    return [item[field] for item in response.json()["items"]]


async def list_group_field(client, group, field, period="upcoming"):
    return await list_field(client, f"/groups/{group.id}/events", field, period=period)


async def list_display_names(client, path, **params):
    return [user["displayName"] for user in await list_field(client, path, "user", **params)]
