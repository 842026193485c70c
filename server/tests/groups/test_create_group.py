import asyncio

import pytest

from tests.campaigns.factories import create_campaign
from tests.groups.factories import create_home_area
from tests.groups.steps import build_group_payload, list_group_names
from tests.support.responses import get_status_and_code


@pytest.fixture
def payload(campaign, areas):
    return build_group_payload(campaign, areas.park_slope)


async def test_creator_is_the_only_member_and_an_organizer(client, payload):
    group = (await client.post("/groups", json=payload)).json()

    assert (group["myRole"], group["memberCount"]) == ("organizer", 1)


async def test_group_names_its_home_area_and_borough(client, payload):
    home_area = (await client.post("/groups", json=payload)).json()["homeArea"]

    assert (home_area["name"], home_area["boroughName"]) == ("Park Slope", "Brooklyn")


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"type": "school"}, True),
        ({"type": "school", "requiresApproval": False}, False),
        ({"type": "block"}, False),
        ({"type": "block", "requiresApproval": True}, True),
    ],
)
async def test_only_a_school_requires_approval_by_default(client, payload, values, expected):
    response = await client.post("/groups", json=payload | values)

    assert response.json()["requiresApproval"] is expected


async def test_name_whitespace_is_collapsed(client, payload):
    response = await client.post("/groups", json=payload | {"name": "  Canal \n Keepers "})

    assert response.json()["name"] == "Canal Keepers"


@pytest.mark.parametrize(
    ("field", "value"), [("name", "   "), ("name", "x" * 61), ("description", "x" * 501)]
)
async def test_invalid_text_names_its_field(client, payload, field, value):
    response = await client.post("/groups", json=payload | {field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_concurrent_replays_create_one_group(client, payload):
    responses = await asyncio.gather(*(client.post("/groups", json=payload) for _ in range(4)))

    assert [response.status_code for response in responses] == [201, 201, 201, 201]
    assert await list_group_names(client, "/groups") == ["Canal Keepers"]


async def test_id_of_another_users_group_is_a_conflict(client, other_client, payload):
    await client.post("/groups", json=payload)

    assert get_status_and_code(await other_client.post("/groups", json=payload)) == (409, "id_conflict")


async def test_duplicate_name_in_one_area_is_refused(client, campaign, areas, payload):
    await client.post("/groups", json=payload)

    duplicate = build_group_payload(campaign, areas.park_slope, name="canal-keepers")

    assert get_status_and_code(await client.post("/groups", json=duplicate)) == (422, "group_name_taken")


async def test_same_name_in_another_area_is_accepted(client, campaign, areas, payload):
    await client.post("/groups", json=payload)

    response = await client.post("/groups", json=build_group_payload(campaign, areas.gowanus))

    assert response.status_code == 201


async def test_home_area_of_another_campaign_is_refused(client, runtime, campaign):
    area = await create_home_area(runtime, await create_campaign(runtime, name="Bronx River Days"))

    response = await client.post("/groups", json=build_group_payload(campaign, area))

    assert (response.status_code, list(response.json()["fields"])) == (422, ["homeAreaId"])


async def test_ended_campaign_accepts_no_group(client, runtime, clock):
    ended_campaign = await create_campaign(runtime, name="Autumn", ends_at=clock.now)
    area = await create_home_area(runtime, ended_campaign)

    response = await client.post("/groups", json=build_group_payload(ended_campaign, area))

    assert get_status_and_code(response) == (409, "campaign_ended")
