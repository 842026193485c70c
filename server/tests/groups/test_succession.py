from stoopsweep.groups.models import MembershipRole
from tests.groups.factories import add_member
from tests.groups.steps import (
    close_group,
    delete_group_records,
    get_group,
    join_group,
    list_group_names,
    list_requester_names,
)
from tests.notifications.steps import list_notification_titles
from tests.support.responses import get_status_and_code
from tests.users.factories import create_user


async def test_longest_standing_member_succeeds_a_deleted_sole_organizer(
    client, other_client, create_client, runtime, clock, open_group
):
    await join_group(other_client, open_group)
    clock.advance_time(days=1)
    newer_member = await create_client()
    await join_group(newer_member, open_group)

    await delete_group_records(runtime, client.user)

    roles = [(await get_group(member, open_group))["myRole"] for member in (other_client, newer_member)]
    assert roles == ["organizer", "member"]


async def test_succession_skips_a_suspended_member(client, other_client, runtime, clock, open_group):
    await add_member(runtime, open_group, await create_user(runtime, suspended_at=clock.now))
    clock.advance_time(days=1)
    await join_group(other_client, open_group)

    await delete_group_records(runtime, client.user)

    assert await list_notification_titles(other_client) == ["You're now an organizer"]


async def test_nobody_is_promoted_while_another_organizer_remains(client, other_client, runtime, open_group):
    await join_group(other_client, open_group)
    await add_member(runtime, open_group, await create_user(runtime), role=MembershipRole.ORGANIZER)

    await delete_group_records(runtime, client.user)

    group = await get_group(other_client, open_group)
    assert (group["myRole"], group["memberCount"]) == ("member", 2)


async def test_member_succeeds_when_the_remaining_organizer_is_suspended(
    client, other_client, runtime, clock, open_group
):
    suspended_user = await create_user(runtime, suspended_at=clock.now)
    await add_member(runtime, open_group, suspended_user, role=MembershipRole.ORGANIZER)
    await join_group(other_client, open_group)

    await delete_group_records(runtime, client.user)

    assert (await get_group(other_client, open_group))["myRole"] == "organizer"


async def test_account_deletion_withdraws_join_requests(client, other_client, runtime, school_group):
    await join_group(other_client, school_group)

    await delete_group_records(runtime, other_client.user)

    assert await list_requester_names(client, school_group) == []


async def test_account_deletion_of_the_only_member_closes_the_group(
    client, other_client, runtime, open_group
):
    await delete_group_records(runtime, client.user)

    assert (await get_group(other_client, open_group))["isClosed"] is True


async def test_closed_group_cannot_be_found(client, open_group):
    await close_group(client, open_group)

    assert await list_group_names(client, "/groups") == []


async def test_closed_group_cannot_be_joined(client, other_client, open_group):
    await close_group(client, open_group)

    assert get_status_and_code(await join_group(other_client, open_group)) == (409, "group_closed")


async def test_closing_declines_pending_requests(client, other_client, school_group):
    await join_group(other_client, school_group)

    await close_group(client, school_group)

    assert await list_notification_titles(other_client) == ["Your request wasn't approved"]


async def test_group_with_other_members_cannot_be_closed(client, other_client, open_group):
    await join_group(other_client, open_group)

    assert get_status_and_code(await close_group(client, open_group)) == (409, "group_has_members")


async def test_non_organizer_cannot_close_a_group(other_client, open_group):
    assert get_status_and_code(await close_group(other_client, open_group)) == (403, "organizer_required")
