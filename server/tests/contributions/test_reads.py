import pytest

from tests.campaigns.factories import create_campaign
from tests.contributions.factories import (
    check_in_user,
    get_contribution_path,
    hide_contribution,
    log_contribution,
)
from tests.events.factories import create_event
from tests.groups.factories import add_member, create_group
from tests.media.factories import upload_photo
from tests.support.database import update_row
from tests.users.factories import create_block

ANONYMOUS_FIELDS = {
    "userId": None,
    "author": None,
    "note": None,
    "photoUrls": [],
    "thumbnailUrls": [],
    "eventId": None,
    "eventTitle": None,
}


@pytest.fixture
async def group(runtime, campaign):
    return await create_group(runtime, campaign, name="Eco Club")


@pytest.fixture
async def event(runtime, group):
    return await create_event(runtime, group)


@pytest.fixture
async def path(runtime, client, campaign, event):
    """The path of Ada's contribution to `event`, with a note and a photo."""
    await check_in_user(runtime, event, client.user)
    photo_urls = [await upload_photo(client)]
    return get_contribution_path(
        await log_contribution(client, campaign, bags=50, note="Glass", photoUrls=photo_urls)
    )


async def test_other_user_sees_the_author_but_not_the_cap(client, other_client, path):
    contribution = (await other_client.get(path)).json()

    assert contribution["author"] == {"id": str(client.user.id), "displayName": "Ada", "avatarUrl": None}
    assert (contribution["isMine"], contribution["pointsCap"]) == (False, None)


async def test_read_requires_a_token(anonymous_client, path):
    assert (await anonymous_client.get(path)).status_code == 401


async def test_non_member_sees_a_private_groups_contribution_anonymized(runtime, other_client, group, path):
    open_contribution = (await other_client.get(path)).json()
    await update_row(runtime, group, requires_approval=True)

    contribution = (await other_client.get(path)).json()

    assert contribution == open_contribution | ANONYMOUS_FIELDS | {"anonymityReason": "private_group"}


async def test_member_sees_a_private_groups_contribution_in_full(runtime, other_client, group, path):
    await update_row(runtime, group, requires_approval=True)
    await add_member(runtime, group, other_client.user)

    assert (await other_client.get(path)).json()["note"] == "Glass"


async def test_author_outside_the_private_group_sees_their_contribution_in_full(runtime, client, group, path):
    await update_row(runtime, group, requires_approval=True)

    assert (await client.get(path)).json()["note"] == "Glass"


async def test_hiding_a_private_group_does_not_reveal_its_authors(runtime, other_client, clock, group, path):
    await update_row(runtime, group, requires_approval=True, hidden_at=clock.now)

    assert (await other_client.get(path)).json()["author"] is None


async def test_contribution_of_a_deleted_account_is_anonymized(runtime, client, other_client, clock, path):
    original_contribution = (await other_client.get(path)).json()
    await update_row(runtime, client.user, deletion_requested_at=clock.now)

    contribution = (await other_client.get(path)).json()

    assert contribution == original_contribution | ANONYMOUS_FIELDS | {"anonymityReason": "deleted_account"}


async def test_hidden_group_and_its_event_are_omitted(runtime, other_client, clock, group, path):
    await update_row(runtime, group, hidden_at=clock.now)

    contribution = (await other_client.get(path)).json()

    assert {contribution[field] for field in ("groupId", "groupName", "eventId", "eventTitle")} == {None}


async def test_hidden_event_is_omitted(runtime, other_client, clock, event, path):
    await update_row(runtime, event, hidden_at=clock.now)

    contribution = (await other_client.get(path)).json()

    assert (contribution["eventId"], contribution["eventTitle"]) == (None, None)


async def test_contribution_of_a_blocked_user_is_not_found(runtime, client, other_client, path):
    await create_block(runtime, blocker=other_client.user, blocked=client.user)

    assert (await other_client.get(path)).status_code == 404


async def test_history_is_ordered_by_logged_at_newest_first(client, campaign):
    for day in (11, 12, 10):
        await log_contribution(client, campaign, bags=day, loggedAt=f"2027-01-{day}T12:00:00Z")

    page = (await client.get("/me/contributions")).json()

    assert [item["bags"] for item in page["items"]] == [12, 11, 10]


async def test_history_pages_through_40_contributions_at_one_point_and_time(client, campaign):
    for _ in range(40):
        await log_contribution(client, campaign)

    first_page = (await client.get("/me/contributions")).json()
    last_page = (await client.get("/me/contributions", params={"cursor": first_page["nextCursor"]})).json()

    assert len({item["id"] for item in first_page["items"] + last_page["items"]}) == 40
    assert (len(last_page["items"]), last_page["nextCursor"]) == (10, None)


async def test_history_omits_deleted_hidden_and_other_users_contributions(
    runtime, client, other_client, campaign
):
    await client.delete(get_contribution_path(await log_contribution(client, campaign)))
    await hide_contribution(runtime, await log_contribution(client, campaign))
    await log_contribution(other_client, campaign)

    assert (await client.get("/me/contributions")).json()["items"] == []


async def test_history_filters_by_campaign(runtime, client, campaign):
    await log_contribution(client, campaign, bags=1)
    await log_contribution(client, await create_campaign(runtime, name="Shoreline"), bags=2)

    page = (await client.get("/me/contributions", params={"campaignId": str(campaign.id)})).json()

    assert [item["bags"] for item in page["items"]] == [1]
