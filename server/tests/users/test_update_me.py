import pytest


async def test_display_name_whitespace_is_collapsed(client):
    await client.patch("/me", json={"displayName": "  Ada \n Lovelace "})

    assert (await client.get("/me")).json()["displayName"] == "Ada Lovelace"


@pytest.mark.parametrize("display_name", ["   ", "x" * 41])
async def test_display_name_of_invalid_length_is_refused(client, display_name):
    response = await client.patch("/me", json={"displayName": display_name})

    assert list(response.json()["fields"]) == ["displayName"]


@pytest.mark.parametrize("display_name", ["ada@example.org", "Ada (718) 555-0142"])
async def test_display_name_containing_identifier_is_refused(client, display_name):
    response = await client.patch("/me", json={"displayName": display_name})

    assert response.json()["code"] == "display_name_is_identifier"


async def test_location_share_defaults_to_logging(client):
    assert (await client.get("/me")).json()["locationShare"] == "logging"


async def test_update_keeps_omitted_fields(client):
    user = (await client.patch("/me", json={"locationShare": "off"})).json()

    assert (user["locationShare"], user["displayName"]) == ("off", "Ada")


async def test_name_of_separator_characters_is_refused(client):
    response = await client.patch("/me", json={"displayName": "\x1f"})

    assert response.status_code == 422
