from dataclasses import dataclass
from uuid import uuid4

import pytest

from stoopsweep.media.urls import get_thumbnail_url
from tests.contributions.factories import log_contribution
from tests.events.steps import post_code_check_in, post_event, post_rsvp
from tests.groups.steps import join_group
from tests.media.factories import put_avatar, upload_photo
from tests.milestones.steps import create_default_milestones
from tests.moderation.route_scanner import RouteScanner, get_parameter_names_by_route
from tests.moderation.steps import put_block
from tests.reports.factories import claim_report, submit_report
from tests.routes.factories import log_route
from tests.totals.queries import find_mismatched_tables

ITEM_NAMES = ["pin", "route", "report", "photo", "avatar", "group", "live_event", "scheduled_event"]


@dataclass(frozen=True)
class Item:
    kind: str
    # The item's reference, then each other value by which a response would expose it.
    values: list[str]


@dataclass(frozen=True)
class Scenario:
    items: dict[str, Item]
    scanner: RouteScanner


async def upload_photo_urls(client):
    url = await upload_photo(client)
    return [url, get_thumbnail_url(url)]


@pytest.fixture
async def scenario(runtime, campaign, areas, client, host_client, host_group, live_event):
    """Maya is the author of every item. Ada is in her group, attends her events and claimed her report."""
    await create_default_milestones(runtime, campaign)
    await join_group(client, host_group)
    scheduled_event = (await post_event(host_client, host_group, title="Tree pit tidy-up")).json()
    await post_rsvp(client, scheduled_event["id"])
    await post_code_check_in(client, live_event.id)
    await post_code_check_in(host_client, live_event.id)
    pin_urls, route_urls, report_urls, avatar_urls = [await upload_photo_urls(host_client) for _ in range(4)]
    await put_avatar(host_client, avatar_urls[0])
    pin = await log_contribution(host_client, campaign, note="Pin note", photoUrls=pin_urls[:1])
    route = await log_route(host_client, campaign, note="Route note", photoUrls=route_urls[:1])
    report = await submit_report(host_client, campaign, photoUrl=report_urls[0])
    await claim_report(client, report)

    live_values = [str(live_event.id), "Washington Park sweep"]
    scheduled_values = [scheduled_event["id"], "Tree pit tidy-up"]
    items = {
        "pin": Item("cleanup", [pin["id"], "Pin note", *pin_urls]),
        "route": Item("cleanup", [route["id"], "Route note", *route_urls]),
        "report": Item("report", [report["id"], *report_urls]),
        "photo": Item("photo", pin_urls),
        "avatar": Item("photo", avatar_urls),
        "group": Item("group", [str(host_group.id), host_group.name, *live_values, *scheduled_values]),
        "live_event": Item("event", live_values),
        "scheduled_event": Item("event", scheduled_values),
    }
    event_ids = [live_event.id, scheduled_event["id"]]
    id_parameter_values = {
        "campaignId": [campaign.id],
        "campaign_id": [campaign.id],
        "area_id": [areas.park_slope.id],
        "group_id": [host_group.id],
        "event_id": event_ids,
        "contribution_id": [pin["id"], route["id"]],
        "report_id": [report["id"]],
        "redemption_id": [uuid4()],
    }
    share_urls = [f"/share/groups/{host_group.id}", *(f"/share/events/{event_id}" for event_id in event_ids)]
    photo_urls = [*pin_urls, *route_urls, *report_urls, *avatar_urls]
    return Scenario(items, RouteScanner(id_parameter_values, [*share_urls, *photo_urls]))


async def fetch_comparable_bodies(scenario, client):
    """Omit the points history, which gains a row for each correction."""
    bodies = await scenario.scanner.fetch_bodies(client)
    return {url: body for (route, url), body in bodies.items() if route != "/me/points"}


async def test_scanner_reaches_every_route_that_can_show_content(scenario, host_client):
    reached_routes = {route for route, _ in await scenario.scanner.fetch_bodies(host_client)}

    assert get_parameter_names_by_route().keys() - reached_routes == {"/redemptions/{redemption_id}"}


async def test_scanner_finds_a_visible_cleanup(scenario, host_client):
    pin_id = scenario.items["pin"].values[0]

    assert await scenario.scanner.find_leaks([host_client], [pin_id]) == {
        pin_id: {
            "/contributions/{contribution_id}",
            "/events/{event_id}/contributions",
            "/events/{event_id}/photos",
            "/feed",
            "/map/items",
            "/me/contributions",
            "/me/daily-points",
            "/me/points",
        }
    }


@pytest.mark.parametrize("item_name", ITEM_NAMES)
async def test_hidden_item_leaves_every_route(scenario, client, host_client, run_command, item_name):
    item = scenario.items[item_name]
    assert (await scenario.scanner.find_leaks([client], item.values)).keys() == set(item.values)

    await run_command("hide", item.kind, item.values[0])

    assert await scenario.scanner.find_leaks([client], item.values) == {}
    # The author's points history keeps the entry that explains the deduction.
    expected = {item.values[0]: {"/me/points"}} if item.kind == "cleanup" else {}
    assert await scenario.scanner.find_leaks([host_client], item.values) == expected


async def test_hidden_cleanup_leaves_every_total(runtime, scenario, campaign, host_client, run_command):
    expected_bodies = await fetch_comparable_bodies(scenario, host_client)
    cleanup = await log_contribution(host_client, campaign, bags=20, pounds=12.4)

    await run_command("hide", "cleanup", cleanup["id"])

    assert await fetch_comparable_bodies(scenario, host_client) == expected_bodies
    assert await find_mismatched_tables(runtime) == []


async def test_restoring_every_item_restores_every_response(scenario, client, host_client, run_command):
    await client.delete(f"/reports/{scenario.items['report'].values[0]}/claim")
    expected_bodies = await fetch_comparable_bodies(scenario, host_client)

    for command in ["hide", "restore"]:
        for item in scenario.items.values():
            assert (await run_command(command, item.kind, item.values[0])).exit_code == 0

    assert await fetch_comparable_bodies(scenario, host_client) == expected_bodies


async def test_blocked_user_appears_only_in_the_list_of_blocks(scenario, client, host_client):
    item_ids = [scenario.items[name].values[0] for name in ["pin", "route", "report"]]

    await put_block(client, host_client.user)

    assert await scenario.scanner.find_leaks([client], ["Maya", *item_ids]) == {"Maya": {"/me/blocks"}}
