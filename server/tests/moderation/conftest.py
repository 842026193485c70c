import pytest

from tests.contributions.factories import log_contribution
from tests.media.factories import upload_photo


@pytest.fixture
async def cleanup(campaign, other_client):
    """Ben's 3 bags, with a note and a photo."""
    photo_urls = [await upload_photo(other_client)]
    return await log_contribution(other_client, campaign, note="Cheap watches", photoUrls=photo_urls)
