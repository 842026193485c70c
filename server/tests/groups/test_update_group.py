from tests.groups.factories import add_member
from tests.groups.steps import (
    join_group,
    list_member_names,
    list_requester_names,
    remove_member,
    update_group,
)
from tests.support.responses import get_status_and_code


async def test_organizer_edits_the_group(client, open_group, areas):
    response = await update_group(
        client, open_group, name="Canal Keepers", description="Sundays", homeAreaId=str(areas.gowanus.id)
    )

    group = response.json()
    assert (group["name"], group["description"]) == ("Canal Keepers", "Sundays")
    assert group["homeArea"]["name"] == "Gowanus"


async def test_member_cannot_edit_the_group(other_client, open_group):
    await join_group(other_client, open_group)

    assert get_status_and_code(await update_group(other_client, open_group, name="Mine")) == (
        403,
        "organizer_required",
    )


async def test_group_cannot_take_the_name_of_another_in_its_area(client, open_group, school_group):
    assert get_status_and_code(await update_group(client, open_group, name="ECO club")) == (
        422,
        "group_name_taken",
    )


async def test_opening_a_group_approves_its_pending_requests(client, other_client, school_group):
    await join_group(other_client, school_group)

    await update_group(client, school_group, requiresApproval=False)

    assert await list_member_names(client, school_group) == ["Ada", "Ben"]


async def test_opening_a_group_does_not_approve_a_removed_member(client, other_client, runtime, school_group):
    await add_member(runtime, school_group, other_client.user)
    await remove_member(client, school_group, other_client.user)
    await join_group(other_client, school_group)

    await update_group(client, school_group, requiresApproval=False)

    assert await list_requester_names(client, school_group) == ["Ben"]
