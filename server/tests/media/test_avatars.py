from tests.media.factories import put_avatar, upload_photo
from tests.support.responses import get_status_and_code


async def test_avatar_is_the_thumbnail_of_the_upload(client):
    photo_url = await upload_photo(client)

    await put_avatar(client, photo_url)

    assert (await client.get("/me")).json()["avatarUrl"] == photo_url.replace(".jpg", "-thumbnail.jpg")


async def test_resending_the_avatar_url_keeps_the_photo(client):
    avatar_url = (await put_avatar(client, await upload_photo(client))).json()["avatarUrl"]

    response = await put_avatar(client, avatar_url)

    assert (await client.get(response.json()["avatarUrl"])).status_code == 200


async def test_replaced_avatar_is_no_longer_served(client):
    photo_url = await upload_photo(client)
    await put_avatar(client, photo_url)

    await put_avatar(client, await upload_photo(client))

    assert (await client.get(photo_url)).status_code == 404


async def test_removed_avatar_is_no_longer_served(client):
    photo_url = await upload_photo(client)
    await put_avatar(client, photo_url)

    response = await client.delete("/me/avatar")

    assert (response.json()["avatarUrl"], (await client.get(photo_url)).status_code) == (None, 404)


async def test_another_users_upload_is_refused(client, other_client):
    response = await put_avatar(client, await upload_photo(other_client))

    assert get_status_and_code(response) == (422, "photo_not_found")
