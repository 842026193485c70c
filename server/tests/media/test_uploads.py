import asyncio
import re
from uuid import uuid4

import pytest

from stoopsweep.core.worker import run_job
from stoopsweep.media.tasks import purge_media
from tests.contributions.factories import get_contribution_path, log_contribution
from tests.media.factories import count_photo_files, post_media, upload_photo
from tests.support.responses import get_status_and_code


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
async def test_upload_is_served_without_a_token_and_with_cache_headers(client, anonymous_client, url_field):
    media = (await post_media(client)).json()

    response = await anonymous_client.get(media[url_field])

    assert response.headers["content-type"] == "image/jpeg"
    assert response.headers["cache-control"] == "private, max-age=604800, immutable"


async def test_url_is_relative_and_independent_of_the_id(client):
    media_id = uuid4()

    url = (await post_media(client, media_id=media_id)).json()["url"]

    assert re.fullmatch(r"/media/[0-9a-f]{32}\.jpg", url)
    assert media_id.hex not in url


async def test_upload_requires_a_token(anonymous_client):
    assert (await post_media(anonymous_client)).status_code == 401


async def test_concurrent_replays_store_one_photo(client, media_directory):
    media_id = uuid4()

    responses = await asyncio.gather(*(post_media(client, media_id=media_id) for _ in range(5)))

    assert len({response.json()["url"] for response in responses}) == 1
    assert count_photo_files(media_directory) == 2


async def test_id_of_another_user_is_a_conflict(client, other_client):
    media_id = uuid4()
    await post_media(client, media_id=media_id)

    response = await post_media(other_client, media_id=media_id)

    assert get_status_and_code(response) == (409, "id_conflict")


async def test_refusal_of_a_non_image_names_the_field(client):
    response = await post_media(client, b"plain text")

    assert response.status_code == 422
    assert response.json()["fields"] == {"file": "file is not a JPEG, PNG, WebP or HEIC image"}


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
async def test_file_over_8_megabytes_is_refused(client, excess_bytes):
    response = await post_media(client, bytes(8 * 1024 * 1024 + excess_bytes))

    assert (response.status_code, response.json()["message"]) == (413, "file exceeds the limit of 8 MB")


@pytest.mark.parametrize("file_name", ["unknown.jpg", "%2E%2E"])
async def test_unknown_file_name_is_not_found(anonymous_client, file_name):
    assert (await anonymous_client.get(f"/media/{file_name}")).status_code == 404


@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(168, 2), (169, 0)])
async def test_unattached_upload_is_kept_for_7_days(
    runtime, client, clock, media_directory, age_hours, expected_file_count
):
    await upload_photo(client)
    clock.advance_time(hours=age_hours)

    await run_job(runtime, purge_media, {})

    assert count_photo_files(media_directory) == expected_file_count


async def test_replay_restarts_the_retention_period(runtime, client, clock):
    media = (await post_media(client)).json()
    clock.advance_time(days=8)
    await post_media(client, media_id=media["id"])

    await run_job(runtime, purge_media, {})

    assert (await client.get(media["url"])).status_code == 200


async def test_purged_id_can_be_uploaded_again(runtime, client, clock):
    media_id = (await post_media(client)).json()["id"]
    clock.advance_time(days=8)
    await run_job(runtime, purge_media, {})

    url = (await post_media(client, media_id=media_id)).json()["url"]

    assert (await client.get(url)).status_code == 200


async def test_attached_photo_is_not_purged(runtime, client, campaign, clock):
    url = await upload_photo(client)
    await log_contribution(client, campaign, photoUrls=[url])
    clock.advance_time(days=30)

    await run_job(runtime, purge_media, {})

    assert (await client.get(url)).status_code == 200


async def test_files_of_a_deleted_contribution_are_purged(runtime, client, campaign, media_directory):
    contribution = await log_contribution(client, campaign, photoUrls=[await upload_photo(client)])
    await client.delete(get_contribution_path(contribution))

    await run_job(runtime, purge_media, {})

    assert count_photo_files(media_directory) == 0
