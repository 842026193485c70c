async def reverse_geocode(client, campaign, *, lat, lng):
    response = await client.post(
        "/geocode/reverse", json={"campaignId": str(campaign.id), "lat": lat, "lng": lng}
    )
    return response.raise_for_status().json()


async def list_areas(client, campaign, **parameters):
    response = await client.get("/areas", params={"campaignId": str(campaign.id), **parameters})
    return response.raise_for_status().json()["items"]


async def list_area_names(client, campaign, **parameters):
    return [area["name"] for area in await list_areas(client, campaign, **parameters)]


async def search_addresses(client, campaign, query):
    response = await client.get("/geocode", params={"campaignId": str(campaign.id), "query": query})
    return response.raise_for_status().json()["items"]
