async def post_flag(client, kind, target_id=None, **values):
    body = {"targetKind": kind, "targetId": target_id and str(target_id), "reason": "spam"}
    return await client.post("/flags", json=body | values)


async def flag_target(client, kind, target_id=None, **values):
    (await post_flag(client, kind, target_id, **values)).raise_for_status()


async def put_block(client, user):
    return await client.put(f"/me/blocks/{user.id}")


async def delete_block(client, user):
    return await client.delete(f"/me/blocks/{user.id}")
