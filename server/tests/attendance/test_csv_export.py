import csv
import io
from datetime import datetime, timedelta

import pytest

from tests.contributions.factories import log_contribution
from tests.events.factories import create_check_in, create_event
from tests.events.steps import post_cancellation, post_code_check_in, post_rsvp
from tests.groups.factories import add_member
from tests.support.database import update_row
from tests.support.responses import get_status_and_code

JANUARY = {"startDate": "2027-01-01", "endDate": "2027-01-31"}


async def export_event(client, event):
    return await client.get(f"/events/{event.id}/attendance.csv")


async def export_group(client, group, **params):
    return await client.get(f"/groups/{group.id}/attendance.csv", params=JANUARY | params)


def parse_rows(response):
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


def parse_column(response, title):
    return [row[title] for row in parse_rows(response)]


async def test_export_has_one_row_for_each_check_in(
    client, other_client, host_client, campaign, live_event, clock
):
    await post_rsvp(other_client, live_event.id)
    await post_rsvp(client, live_event.id, guest_count=2)
    clock.advance_time(minutes=45)
    await post_code_check_in(client, live_event.id)
    await log_contribution(client, campaign, bags=3)
    await log_contribution(client, campaign, bags=1, pounds=12.4)

    assert parse_rows(await export_event(host_client, live_event)) == [
        {
            "Date": "2027-01-13",
            "Event": "Washington Park sweep",
            "Start": "10:00",
            "End": "12:00",
            "Name": "Ada",
            "Volunteer hours": "2.0",
            "Checked in": "2027-01-13 10:45",
            "Check-in method": "Code",
            "Guests": "2",
            "Bags": "4",
            "Pounds": "12.4",
            "Volunteer ID": str(client.user.id),
        }
    ]


async def test_volunteer_hours_have_two_decimals(client, host_client, runtime, host_group, clock):
    event = await create_event(runtime, host_group, ends_at=clock.now + timedelta(minutes=100))
    await post_code_check_in(client, event.id)

    assert parse_column(await export_event(host_client, event), "Volunteer hours") == ["1.67"]


async def test_export_starts_with_byte_order_mark(host_client, live_event):
    assert (await export_event(host_client, live_event)).content.startswith(b'\xef\xbb\xbf"Date"')


@pytest.mark.parametrize(
    ("display_name", "expected_cell"),
    [
        ("Zoë Núñez 李", "Zoë Núñez 李"),
        ('Lee, "Mo"', 'Lee, "Mo"'),
        ("=SUM(A1:A9)", "'=SUM(A1:A9)"),
        ("+Max", "'+Max"),
        ("-Max-", "'-Max-"),
        ("@max", "'@max"),
        ("007", "'007"),
        ("1E5", "'1E5"),
        ("May 5", "'May 5"),
        ("June 5", "'June 5"),
        ("True", "'True"),
        ("May", "May"),
        ("E5", "E5"),
        ("5th Ave Ed", "5th Ave Ed"),
    ],
)
async def test_name_stays_text(create_client, host_client, live_event, display_name, expected_cell):
    await post_code_check_in(await create_client(display_name=display_name), live_event.id)

    assert parse_column(await export_event(host_client, live_event), "Name") == [expected_cell]


async def test_name_with_semicolon_is_quoted(create_client, host_client, live_event):
    await post_code_check_in(await create_client(display_name="Max;=1+1"), live_event.id)

    assert ',"Max;=1+1",' in (await export_event(host_client, live_event)).text


async def test_event_title_stays_text(client, host_client, runtime, host_group):
    event = await create_event(runtime, host_group, title="=1+1")
    await post_code_check_in(client, event.id)

    assert parse_column(await export_event(host_client, event), "Event") == ["'=1+1"]


async def test_deleted_account_is_anonymous(client, host_client, runtime, live_event, clock):
    await post_code_check_in(client, live_event.id)
    await update_row(runtime, client.user, display_name=None, deletion_requested_at=clock.now)

    (row,) = parse_rows(await export_event(host_client, live_event))

    assert (row["Name"], row["Volunteer ID"]) == ("Deleted account", "")


async def test_group_range_is_inclusive_in_campaign_time_zone(client, host_client, runtime, host_group):
    for local_start in ("2026-12-31T23:30", "2027-01-01T00:00", "2027-01-31T23:30", "2027-02-01T00:00"):
        event = await create_event(
            runtime, host_group, starts_at=datetime.fromisoformat(f"{local_start}-05:00")
        )
        await create_check_in(runtime, event, client.user)

    assert parse_column(await export_group(host_client, host_group), "Date") == ["2027-01-01", "2027-01-31"]


async def test_group_export_omits_cancelled_event(client, host_client, host_group, live_event):
    await post_code_check_in(client, live_event.id)
    await post_cancellation(host_client, live_event.id)

    assert parse_rows(await export_group(host_client, host_group)) == []


async def test_group_export_omits_other_group(host_client, host_group, members_only_event):
    await post_code_check_in(host_client, members_only_event.id)

    assert parse_rows(await export_group(host_client, host_group)) == []


@pytest.mark.parametrize("end_date", ["2026-12-31", "2030-01-01", "9999-12-31"])
async def test_group_export_names_invalid_end_date(host_client, host_group, end_date):
    response = await export_group(host_client, host_group, endDate=end_date)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["endDate"])


async def test_member_cannot_export_event(client, runtime, host_group, live_event):
    await add_member(runtime, host_group, client.user)

    assert get_status_and_code(await export_event(client, live_event)) == (403, "organizer_required")


async def test_member_cannot_export_group(client, runtime, host_group):
    await add_member(runtime, host_group, client.user)

    assert get_status_and_code(await export_group(client, host_group)) == (403, "organizer_required")
