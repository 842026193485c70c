import pytest

from tests.contributions.factories import hide_contribution, log_contribution
from tests.events.steps import list_field, post_code_check_in
from tests.media.factories import upload_photo
from tests.support.responses import get_status_and_code
from tests.users.factories import create_block


@pytest.fixture
async def attended_event(client, other_client, live_event):
    await post_code_check_in(client, live_event.id)
    await post_code_check_in(other_client, live_event.id)
    return live_event


async def fetch_recap(client, event):
    return (await client.get(f"/events/{event.id}/recap")).json()


async def test_recap_totals_contributions_of_attendees(client, other_client, campaign, attended_event):
    await log_contribution(client, campaign, bags=3, photoUrls=[await upload_photo(client)])
    await log_contribution(other_client, campaign, bags=1, pounds=12.4)

    assert await fetch_recap(client, attended_event) == {
        "bags": 4,
        "pounds": 12.4,
        "points": 64,
        "contributionCount": 2,
        "attendeeCount": 2,
        "volunteerHours": 4,
        "photoCount": 1,
    }


async def test_recap_omits_user_who_did_not_check_in(host_client, campaign, attended_event):
    await log_contribution(host_client, campaign)

    assert (await fetch_recap(host_client, attended_event))["bags"] == 0


async def test_recap_lists_only_contributions_in_window(client, campaign, attended_event, clock):
    await log_contribution(client, campaign, bags=2)
    clock.advance_time(minutes=121)
    await log_contribution(client, campaign, bags=5)

    assert await list_field(client, f"/events/{attended_event.id}/contributions", "bags") == [2]


async def test_recap_omits_hidden_contribution(client, runtime, campaign, attended_event):
    contribution = await log_contribution(client, campaign, photoUrls=[await upload_photo(client)])
    await hide_contribution(runtime, contribution)

    recap = await fetch_recap(client, attended_event)

    assert (recap["bags"], recap["photoCount"]) == (0, 0)


async def test_photos_continue_within_one_contribution(client, campaign, attended_event):
    photo_urls = [await upload_photo(client) for _ in range(3)]
    await log_contribution(client, campaign, photoUrls=photo_urls)
    path = f"/events/{attended_event.id}/photos"
    cursor = (await client.get(path, params={"limit": 1})).json()["nextCursor"]

    assert await list_field(client, path, "url", cursor=cursor) == photo_urls[1:]


async def test_photos_omit_blocked_user(client, other_client, runtime, campaign, attended_event):
    await log_contribution(other_client, campaign, photoUrls=[await upload_photo(other_client)])
    await create_block(runtime, blocker=client.user, blocked=other_client.user)

    assert await list_field(client, f"/events/{attended_event.id}/photos", "url") == []


@pytest.mark.parametrize("subpath", ["recap", "contributions", "photos"])
async def test_non_member_cannot_read_recap_of_members_only_event(client, members_only_event, subpath):
    response = await client.get(f"/events/{members_only_event.id}/{subpath}")

    assert get_status_and_code(response) == (403, "membership_required")
