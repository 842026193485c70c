def get_status_and_code(response):
    return response.status_code, response.json()["code"]


async def list_all_items(client, path, **params):
    """Follow `nextCursor` through pages of two items, or of `limit`."""
    page = (await client.get(path, params={"limit": 2, **params})).raise_for_status().json()
    if page["nextCursor"] is None:
        return page["items"]
    return page["items"] + await list_all_items(client, path, **params | {"cursor": page["nextCursor"]})
