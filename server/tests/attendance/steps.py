from tests.events.factories import EVENT_POSITION

METERS_PER_DEGREE_OF_LATITUDE = 111_195


async def post_gps_check_in(client, event_id, *, distance_m=0, accuracy_m=10):
    """Check in from `distance_m` north of the event."""
    lat = EVENT_POSITION["lat"] + distance_m / METERS_PER_DEGREE_OF_LATITUDE
    payload = {"method": "gps", "lat": lat, "lng": EVENT_POSITION["lng"], "accuracyM": accuracy_m}
    return await client.post(f"/events/{event_id}/checkin", json=payload)


async def put_roster_check_in(client, event_id, user):
    return await client.put(f"/events/{event_id}/roster/{user.id}/checkin")


async def delete_roster_check_in(client, event_id, user):
    return await client.delete(f"/events/{event_id}/roster/{user.id}/checkin")


async def fetch_current_event(client, campaign):
    return (await client.get("/me/checkin", params={"campaignId": str(campaign.id)})).json()["event"]
