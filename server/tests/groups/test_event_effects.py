import pytest
from sqlalchemy import select

from stoopsweep.events.models import Event, Rsvp
from tests.events.factories import create_event, create_rsvp
from tests.groups.factories import add_member
from tests.groups.steps import (
    close_group,
    delete_group_records,
    join_group,
    leave_group,
    remove_member,
    update_group,
)
from tests.notifications.steps import list_notification_titles
from tests.support.database import fetch_scalars, update_row


@pytest.fixture
async def student(other_client, runtime, school_group):
    await add_member(runtime, school_group, other_client.user)
    await create_rsvp(runtime, await create_event(runtime, school_group), other_client.user)
    return other_client


@pytest.fixture
async def non_member(other_client, runtime, open_group):
    await create_rsvp(runtime, await create_event(runtime, open_group), other_client.user)
    return other_client


async def list_rsvp_statuses(runtime):
    return await fetch_scalars(runtime, select(Rsvp.status))


async def test_leaving_an_approval_group_cancels_the_rsvp(student, runtime, school_group):
    await leave_group(student, school_group)

    assert await list_rsvp_statuses(runtime) == ["cancelled"]


async def test_removal_from_an_approval_group_cancels_the_rsvp(client, student, runtime, school_group):
    await remove_member(client, school_group, student.user)

    assert await list_rsvp_statuses(runtime) == ["cancelled"]


async def test_leaving_an_open_group_keeps_the_rsvp(non_member, runtime, open_group):
    await join_group(non_member, open_group)

    await leave_group(non_member, open_group)

    assert await list_rsvp_statuses(runtime) == ["going"]


async def test_requiring_approval_cancels_the_rsvp_of_a_non_member(client, non_member, runtime, open_group):
    await update_group(client, open_group, requiresApproval=True)

    assert await list_rsvp_statuses(runtime) == ["cancelled"]


async def test_closing_a_group_cancels_its_events(client, non_member, open_group):
    await close_group(client, open_group)

    assert await list_notification_titles(non_member) == ["Cancelled: Washington Park sweep"]


async def test_account_deletion_of_the_only_member_cancels_the_events(client, non_member, runtime):
    await delete_group_records(runtime, client.user)

    assert await list_notification_titles(non_member) == ["Cancelled: Washington Park sweep"]


async def test_closing_a_group_cancels_its_hidden_event(client, runtime, clock, open_group):
    await create_event(runtime, open_group, hidden_at=clock.now)

    await close_group(client, open_group)

    assert await fetch_scalars(runtime, select(Event.cancelled_at)) == [clock.now]


async def test_account_deletion_of_the_only_member_cancels_the_events_of_a_hidden_group(
    client, runtime, clock, open_group
):
    await create_event(runtime, open_group)
    await update_row(runtime, open_group, hidden_at=clock.now)

    await delete_group_records(runtime, client.user)

    assert await fetch_scalars(runtime, select(Event.cancelled_at)) == [clock.now]
