import pytest


@pytest.mark.parametrize("path", ["/me", "/media/missing.jpg"])
async def test_response_without_its_own_header_is_not_stored(client, path):
    assert (await client.get(path)).headers["cache-control"] == "no-store"
