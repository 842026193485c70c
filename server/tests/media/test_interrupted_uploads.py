from uuid import uuid4

import pytest

from tests.account_deletion.steps import delete_account
from tests.media.factories import count_photo_files, post_media


@pytest.fixture
async def interrupted_media_id(runtime, client, monkeypatch):
    """The id of an upload that failed after its first file was written."""
    storage = runtime.adapters.media_storage
    write_file = storage.write_file
    media_id = uuid4()

    async def write_file_and_fail(file_name, content):
        await write_file(file_name, content)
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(storage, "write_file", write_file_and_fail)
        assert (await post_media(client, media_id=media_id)).status_code == 503
    return media_id


async def test_retry_completes_an_interrupted_upload(client, interrupted_media_id, media_directory):
    media = (await post_media(client, media_id=interrupted_media_id)).json()

    assert ((await client.get(media["thumbnailUrl"])).status_code, count_photo_files(media_directory)) == (
        200,
        2,
    )


@pytest.mark.usefixtures("interrupted_media_id")
async def test_account_deletion_erases_the_file_of_an_interrupted_upload(client, media_directory):
    await delete_account(client)

    assert count_photo_files(media_directory) == 0
