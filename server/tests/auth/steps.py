import re

EMAIL = "ada@example.org"


def get_latest_code(sender):
    return re.search(r"\d{6}", sender.messages[-1].body).group()


async def request_code(client, sender, identifier=EMAIL):
    response = await client.post("/auth/request", json={"identifier": identifier})
    response.raise_for_status()
    return get_latest_code(sender)


async def verify_code(client, code, identifier=EMAIL):
    return await client.post("/auth/verify", json={"identifier": identifier, "code": code})


async def sign_in(client, sender, identifier=EMAIL):
    code = await request_code(client, sender, identifier)
    return (await verify_code(client, code, identifier)).json()
