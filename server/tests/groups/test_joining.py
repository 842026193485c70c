import asyncio

import pytest

from stoopsweep.groups import memberships
from tests.groups.factories import add_member
from tests.groups.steps import answer_request, get_group, join_group, list_requester_names
from tests.notifications.steps import list_notification_titles
from tests.support.database import update_row
from tests.support.responses import get_status_and_code


@pytest.fixture
async def requester(other_client, school_group):
    await join_group(other_client, school_group)
    return other_client


async def test_joining_an_open_group_adds_a_member(other_client, open_group):
    group = (await join_group(other_client, open_group)).json()

    assert (group["myRole"], group["memberCount"]) == ("member", 2)


async def test_concurrent_and_repeated_joins_count_each_user_once(client, create_client, open_group):
    joining_clients = [await create_client() for _ in range(10)]

    await asyncio.gather(*(join_group(joining_client, open_group) for joining_client in joining_clients * 2))

    assert (await get_group(client, open_group))["memberCount"] == 11


async def test_joining_an_approval_group_creates_a_request(requester, school_group):
    group = await get_group(requester, school_group)

    assert (group["myRole"], group["hasPendingRequest"], group["memberCount"]) == (None, True, 1)


async def test_repeated_request_notifies_the_organizer_once(client, requester, school_group):
    await join_group(requester, school_group)

    assert await list_notification_titles(client) == ["Ben asked to join"]


async def test_request_does_not_notify_ordinary_members(other_client, create_client, runtime, school_group):
    member = await create_client()
    await add_member(runtime, school_group, member.user)

    await join_group(other_client, school_group)

    assert await list_notification_titles(member) == []


async def test_requests_are_listed_oldest_first(client, requester, create_client, clock, school_group):
    clock.advance_time(minutes=1)
    await join_group(await create_client(display_name="Abe"), school_group)

    assert await list_requester_names(client, school_group) == ["Ben", "Abe"]


async def test_only_organizers_see_the_request_count(client, requester, school_group):
    counts = [
        (await get_group(viewer, school_group))["pendingRequestCount"] for viewer in (client, requester)
    ]

    assert counts == [1, None]


async def test_withdrawal_deletes_the_request_and_its_notification(client, requester, school_group):
    await requester.delete(f"/groups/{school_group.id}/join-request")

    assert await list_requester_names(client, school_group) == []
    assert await list_notification_titles(client) == []


async def test_approval_adds_the_member(client, requester, school_group):
    await answer_request(client, school_group, requester.user, "approve")

    group = await get_group(requester, school_group)
    assert (group["myRole"], group["hasPendingRequest"], group["memberCount"]) == ("member", False, 2)


async def test_decline_deletes_the_request(client, requester, school_group):
    await answer_request(client, school_group, requester.user, "decline")

    group = await get_group(requester, school_group)
    assert (group["myRole"], group["hasPendingRequest"]) == (None, False)


@pytest.mark.parametrize(
    ("answer", "expected_title"),
    [("approve", "Welcome to Eco Club"), ("decline", "Your request wasn't approved")],
)
async def test_repeated_answer_notifies_the_requester_once(
    client, requester, school_group, answer, expected_title
):
    await answer_request(client, school_group, requester.user, answer)
    response = await answer_request(client, school_group, requester.user, answer)

    assert response.status_code == 204
    assert await list_notification_titles(requester) == [expected_title]


async def test_user_without_a_request_cannot_be_approved(client, other_client, school_group):
    response = await answer_request(client, school_group, other_client.user, "approve")

    assert get_status_and_code(response) == (404, "join_request_not_found")


async def test_approved_request_cannot_be_declined(client, requester, school_group):
    await answer_request(client, school_group, requester.user, "approve")

    response = await answer_request(client, school_group, requester.user, "decline")

    assert get_status_and_code(response) == (404, "join_request_not_found")


@pytest.mark.parametrize("answer", ["approve", "decline"])
async def test_member_cannot_answer_a_request(requester, create_client, runtime, school_group, answer):
    member = await create_client()
    await add_member(runtime, school_group, member.user)

    response = await answer_request(member, school_group, requester.user, answer)

    assert get_status_and_code(response) == (403, "organizer_required")


async def test_member_cannot_list_requests(other_client, runtime, school_group):
    await add_member(runtime, school_group, other_client.user)

    response = await other_client.get(f"/groups/{school_group.id}/join-requests")

    assert get_status_and_code(response) == (403, "organizer_required")


async def test_pending_request_counts_against_the_group_limit(requester, open_group, monkeypatch):
    monkeypatch.setattr(memberships, "MAX_GROUPS_PER_USER", 1)

    assert get_status_and_code(await join_group(requester, open_group)) == (409, "group_limit_reached")


async def test_21st_request_in_an_hour_is_rate_limited(other_client, school_group):
    for _ in range(20):
        await join_group(other_client, school_group)
        await other_client.delete(f"/groups/{school_group.id}/join-request")

    assert get_status_and_code(await join_group(other_client, school_group)) == (429, "rate_limited")


async def test_group_of_an_ended_campaign_cannot_be_joined(
    other_client, runtime, campaign, clock, open_group
):
    await update_row(runtime, campaign, ends_at=clock.now)

    assert get_status_and_code(await join_group(other_client, open_group)) == (409, "campaign_ended")
