"""Check-ins and the contributions of a group that requires approval, which are anonymous to non-members."""

import pytest

from tests.attendance.steps import delete_roster_check_in, fetch_current_event, put_roster_check_in
from tests.contributions.factories import get_contribution_path, log_contribution
from tests.events.steps import post_cancellation, post_code_check_in
from tests.groups.factories import add_member
from tests.groups.steps import remove_member


@pytest.fixture
async def student(client, runtime, host_group, members_only_group):
    """A member of the school group and of the open group."""
    for group in (host_group, members_only_group):
        await add_member(runtime, group, client.user)
    return client


async def fetch_group_and_author(client, contribution):
    body = (await client.get(get_contribution_path(contribution))).json()
    return body["groupName"], body["author"]


async def test_roster_check_in_leaves_earlier_contribution_with_its_school(
    student, other_client, host_client, campaign, clock, members_only_group, live_event
):
    contribution = await log_contribution(student, campaign, groupId=members_only_group.id)
    clock.advance_time(minutes=10)

    (await put_roster_check_in(host_client, live_event.id, student.user)).raise_for_status()

    assert await fetch_group_and_author(other_client, contribution) == ("Eco Club", None)


async def test_roster_check_in_leaves_earlier_contribution_with_its_school_event(
    student, host_client, campaign, clock, members_only_event, live_event
):
    await post_code_check_in(student, members_only_event.id)
    contribution = await log_contribution(student, campaign)
    clock.advance_time(minutes=10)

    (await put_roster_check_in(host_client, live_event.id, student.user)).raise_for_status()

    response = await student.get(get_contribution_path(contribution))
    assert response.json()["eventTitle"] == "After-school litter walk"


async def test_roster_check_in_leaves_queued_contribution_with_its_school(
    student, other_client, host_client, campaign, clock, members_only_group, live_event
):
    saved_at = clock.now.isoformat()
    clock.advance_time(minutes=10)
    (await put_roster_check_in(host_client, live_event.id, student.user)).raise_for_status()

    contribution = await log_contribution(student, campaign, groupId=members_only_group.id, loggedAt=saved_at)

    assert await fetch_group_and_author(other_client, contribution) == ("Eco Club", None)


async def test_roster_check_in_attaches_earlier_contribution_to_event_of_the_same_school(
    student, host_client, campaign, clock, members_only_group, members_only_event
):
    contribution = await log_contribution(student, campaign, groupId=members_only_group.id)
    clock.advance_time(minutes=10)

    await put_roster_check_in(host_client, members_only_event.id, student.user)

    response = await student.get(get_contribution_path(contribution))
    assert response.json()["eventTitle"] == "After-school litter walk"


async def test_contribution_after_roster_check_in_counts_for_the_event(
    student, host_client, campaign, clock, members_only_group, live_event
):
    await put_roster_check_in(host_client, live_event.id, student.user)
    clock.advance_time(minutes=10)

    contribution = await log_contribution(student, campaign, groupId=members_only_group.id)

    assert contribution["eventTitle"] == "Washington Park sweep"


async def test_own_check_in_attaches_earlier_contribution_of_a_school(
    student, campaign, clock, members_only_group, live_event
):
    contribution = await log_contribution(student, campaign, groupId=members_only_group.id)
    clock.advance_time(minutes=10)

    await post_code_check_in(student, live_event.id)

    response = await student.get(get_contribution_path(contribution))
    assert response.json()["eventTitle"] == "Washington Park sweep"


async def test_undo_leaves_contribution_logged_at_school_event_with_the_school(
    student, other_client, host_client, campaign, host_group, members_only_event
):
    await post_code_check_in(student, members_only_event.id)
    contribution = await log_contribution(student, campaign, groupId=host_group.id)

    (await delete_roster_check_in(host_client, members_only_event.id, student.user)).raise_for_status()

    assert await fetch_group_and_author(other_client, contribution) == ("Eco Club", None)


async def test_undo_returns_contribution_logged_before_check_in_to_its_open_group(
    student, host_client, campaign, clock, host_group, members_only_event
):
    contribution = await log_contribution(student, campaign, groupId=host_group.id)
    clock.advance_time(minutes=10)
    (await put_roster_check_in(host_client, members_only_event.id, student.user)).raise_for_status()

    await delete_roster_check_in(host_client, members_only_event.id, student.user)

    response = await student.get(get_contribution_path(contribution))
    assert response.json()["groupName"] == "3rd Street Block Club"


async def test_cancellation_leaves_queued_contribution_with_the_school(
    student, other_client, host_client, campaign, clock, members_only_event
):
    await post_code_check_in(student, members_only_event.id)
    saved_at = clock.now.isoformat()
    clock.advance_time(minutes=30)
    (await post_cancellation(host_client, members_only_event.id)).raise_for_status()

    contribution = await log_contribution(student, campaign, loggedAt=saved_at)

    assert await fetch_group_and_author(other_client, contribution) == ("Eco Club", None)


async def test_new_contribution_of_removed_member_does_not_count_for_the_school_event(
    student, host_client, campaign, host_group, members_only_group, members_only_event
):
    await post_code_check_in(student, members_only_event.id)
    await remove_member(host_client, members_only_group, student.user)

    contribution = await log_contribution(student, campaign, groupId=host_group.id)

    assert (contribution["eventId"], contribution["groupName"]) == (None, "3rd Street Block Club")


async def test_roster_check_in_leaves_contribution_of_removed_member_with_its_school_event(
    student, host_client, campaign, clock, members_only_group, members_only_event, live_event
):
    await post_code_check_in(student, members_only_event.id)
    contribution = await log_contribution(student, campaign)
    await remove_member(host_client, members_only_group, student.user)
    clock.advance_time(minutes=10)

    (await put_roster_check_in(host_client, live_event.id, student.user)).raise_for_status()

    response = await student.get(get_contribution_path(contribution))
    assert response.json()["eventTitle"] == "After-school litter walk"


async def test_current_check_in_of_removed_member_is_the_earlier_open_event(
    student, host_client, campaign, clock, members_only_group, members_only_event, live_event
):
    await post_code_check_in(student, live_event.id)
    clock.advance_time(minutes=10)
    await post_code_check_in(student, members_only_event.id)

    await remove_member(host_client, members_only_group, student.user)

    assert (await fetch_current_event(student, campaign))["title"] == "Washington Park sweep"
