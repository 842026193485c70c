import asyncio

import pytest

from tests.contributions.factories import log_contribution
from tests.groups.steps import answer_request, get_group, join_group, leave_group, remove_member, set_role
from tests.notifications.steps import list_notification_titles
from tests.support.database import update_row
from tests.support.responses import get_status_and_code


@pytest.fixture
async def member(other_client, open_group):
    await join_group(other_client, open_group)
    return other_client


@pytest.fixture
async def second_organizer(client, member, open_group):
    await set_role(client, open_group, member.user, "organizer")
    return member


async def test_leaving_twice_lowers_the_member_count_once(member, open_group):
    await leave_group(member, open_group)
    await leave_group(member, open_group)

    group = await get_group(member, open_group)
    assert (group["myRole"], group["memberCount"]) == (None, 1)


async def test_leaving_keeps_the_group_totals(member, campaign, open_group):
    await log_contribution(member, campaign, bags=3, groupId=open_group.id)

    (await leave_group(member, open_group)).raise_for_status()

    assert (await get_group(member, open_group))["totalBags"] == 3


async def test_member_who_left_rejoins_without_approval(member, open_group):
    await leave_group(member, open_group)

    assert (await join_group(member, open_group)).json()["myRole"] == "member"


async def test_removed_member_needs_approval_to_rejoin_an_open_group(client, member, open_group):
    await remove_member(client, open_group, member.user)

    group = (await join_group(member, open_group)).json()

    assert (group["myRole"], group["hasPendingRequest"], group["joinRequiresApproval"]) == (None, True, True)


async def test_approval_clears_an_earlier_removal(client, member, open_group):
    await remove_member(client, open_group, member.user)
    await join_group(member, open_group)
    await answer_request(client, open_group, member.user, "approve")
    await leave_group(member, open_group)

    assert (await join_group(member, open_group)).json()["myRole"] == "member"


async def test_last_organizer_cannot_leave(client, member, open_group):
    assert get_status_and_code(await leave_group(client, open_group)) == (409, "last_organizer")


async def test_last_organizer_cannot_step_down(client, member, open_group):
    assert get_status_and_code(await set_role(client, open_group, client.user, "member")) == (
        409,
        "last_organizer",
    )


async def test_last_organizer_cannot_remove_themselves(client, member, open_group):
    assert get_status_and_code(await remove_member(client, open_group, client.user)) == (
        409,
        "last_organizer",
    )


async def test_organizer_cannot_leave_the_group_to_a_suspended_organizer(
    client, second_organizer, runtime, clock, open_group
):
    await update_row(runtime, second_organizer.user, suspended_at=clock.now)

    assert get_status_and_code(await leave_group(client, open_group)) == (409, "last_organizer")


async def test_organizer_leaves_after_promoting_a_member(client, second_organizer, open_group):
    assert (await leave_group(client, open_group)).status_code == 204


async def test_organizer_steps_down_after_promoting_a_member(client, second_organizer, open_group):
    await set_role(client, open_group, client.user, "member")

    assert (await get_group(client, open_group))["myRole"] == "member"


async def test_one_of_two_concurrently_leaving_organizers_stays(client, second_organizer, open_group):
    responses = await asyncio.gather(
        leave_group(client, open_group), leave_group(second_organizer, open_group)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_repeated_promotion_notifies_once(client, second_organizer, open_group):
    await set_role(client, open_group, second_organizer.user, "organizer")

    assert await list_notification_titles(second_organizer) == ["You're now an organizer"]


async def test_creator_can_undo_a_promotion(client, second_organizer, open_group):
    await set_role(client, open_group, second_organizer.user, "member")

    assert (await get_group(second_organizer, open_group))["myRole"] == "member"


async def test_other_organizer_cannot_demote_the_creator(client, second_organizer, open_group):
    response = await set_role(second_organizer, open_group, client.user, "member")

    assert get_status_and_code(response) == (403, "group_creator_protected")


async def test_other_organizer_cannot_remove_the_creator(client, second_organizer, open_group):
    response = await remove_member(second_organizer, open_group, client.user)

    assert get_status_and_code(response) == (403, "group_creator_protected")


async def test_member_cannot_promote(member, open_group):
    response = await set_role(member, open_group, member.user, "organizer")

    assert get_status_and_code(response) == (403, "organizer_required")


async def test_member_cannot_remove(client, member, open_group):
    assert get_status_and_code(await remove_member(member, open_group, client.user)) == (
        403,
        "organizer_required",
    )


async def test_non_member_cannot_be_promoted(client, other_client, open_group):
    response = await set_role(client, open_group, other_client.user, "organizer")

    assert get_status_and_code(response) == (404, "member_not_found")


async def test_only_the_sole_organizer_is_reported_as_last(client, member, open_group):
    groups = [await get_group(viewer, open_group) for viewer in (client, member)]

    assert [group["isLastOrganizer"] for group in groups] == [True, False]


async def test_one_of_two_organizers_is_not_reported_as_last(second_organizer, open_group):
    assert (await get_group(second_organizer, open_group))["isLastOrganizer"] is False


async def test_organizer_is_reported_as_last_while_the_other_is_suspended(
    client, second_organizer, runtime, clock, open_group
):
    await update_row(runtime, second_organizer.user, suspended_at=clock.now)

    assert (await get_group(client, open_group))["isLastOrganizer"] is True
