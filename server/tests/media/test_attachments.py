import pytest

from stoopsweep.core.context import open_context
from stoopsweep.media.attachments import set_photo_hidden
from tests.contributions.factories import (
    get_contribution_path,
    hide_contribution,
    log_contribution,
    post_contribution,
    restore_contribution,
)
from tests.media.factories import upload_photo
from tests.stats.queries import fetch_balance
from tests.support.responses import get_status_and_code


@pytest.fixture
async def url(client):
    return await upload_photo(client)


@pytest.fixture
async def contribution(client, campaign, url):
    return await log_contribution(client, campaign, photoUrls=[url])


async def commit_photo_hidden(runtime, url, *, is_hidden):
    async with open_context(runtime) as context:
        await set_photo_hidden(context, url=url, is_hidden=is_hidden)


async def fetch_status_codes(client, contribution):
    return [
        (await client.get(url)).status_code
        for url in contribution["photoUrls"] + contribution["thumbnailUrls"]
    ]


async def test_photos_keep_the_order_of_the_request(client, campaign):
    urls = [await upload_photo(client) for _ in range(4)][::-1]

    assert (await log_contribution(client, campaign, photoUrls=urls))["photoUrls"] == urls


async def test_repeated_url_is_attached_once(client, campaign, url):
    assert (await log_contribution(client, campaign, photoUrls=[url, url]))["photoUrls"] == [url]


async def test_upload_of_another_user_is_refused_and_nothing_is_saved(other_client, campaign, url):
    response = await post_contribution(other_client, campaign, photoUrls=[url])

    assert get_status_and_code(response) == (422, "photo_not_found")
    assert await fetch_balance(other_client) == 0


async def test_photo_of_another_item_is_refused(client, campaign, contribution, url):
    assert (await post_contribution(client, campaign, photoUrls=[url])).json()["code"] == "photo_not_found"


async def test_edit_keeps_listed_photos_and_adds_new_ones(client, contribution, url):
    urls = [await upload_photo(client), url]

    response = await client.patch(get_contribution_path(contribution), json={"photoUrls": urls})

    assert response.json()["photoUrls"] == urls


async def test_photo_removed_by_an_edit_is_not_served(client, contribution):
    await client.patch(get_contribution_path(contribution), json={"photoUrls": []})

    assert await fetch_status_codes(client, contribution) == [404, 404]


async def test_photo_of_a_deleted_contribution_is_not_served(client, contribution):
    await client.delete(get_contribution_path(contribution))

    assert await fetch_status_codes(client, contribution) == [404, 404]


async def test_photo_of_a_hidden_contribution_is_not_served(runtime, client, contribution):
    await hide_contribution(runtime, contribution)

    assert await fetch_status_codes(client, contribution) == [404, 404]


async def test_photo_of_a_restored_contribution_is_served(runtime, client, contribution):
    await hide_contribution(runtime, contribution)

    await restore_contribution(runtime, contribution)

    assert await fetch_status_codes(client, contribution) == [200, 200]


async def test_hidden_photo_is_omitted_from_its_contribution(runtime, client, contribution, url):
    await commit_photo_hidden(runtime, url, is_hidden=True)

    assert (await client.get(get_contribution_path(contribution))).json()["photoUrls"] == []


async def test_hidden_photo_stays_hidden_when_its_contribution_is_restored(
    runtime, client, contribution, url
):
    await commit_photo_hidden(runtime, url, is_hidden=True)
    await hide_contribution(runtime, contribution)

    await restore_contribution(runtime, contribution)

    assert await fetch_status_codes(client, contribution) == [404, 404]


async def test_hidden_photo_can_be_restored_after_an_edit(runtime, client, contribution, url):
    await commit_photo_hidden(runtime, url, is_hidden=True)
    await client.patch(get_contribution_path(contribution), json={"photoUrls": []})

    await commit_photo_hidden(runtime, url, is_hidden=False)

    assert await fetch_status_codes(client, contribution) == [200, 200]
