import pytest
from sqlalchemy import select

from stoopsweep.campaigns.models import Campaign
from tests.campaigns.factories import create_campaign
from tests.contributions.factories import build_contribution_payload
from tests.geo.geojson_files import BROOKLYN_BOX, build_box_feature, write_features, write_region
from tests.geo.steps import list_area_names, reverse_geocode
from tests.support.database import fetch_scalars

CHICAGO_OPTIONS = ["--bounds", "-87.94,41.64,-87.52,42.02", "--time-zone", "chicago"]


async def fetch_campaign(runtime, name):
    [campaign] = await fetch_scalars(runtime, select(Campaign).where(Campaign.name == name))
    return campaign


async def test_create_campaign_publishes_given_values(client, run_command):
    dates = ["--starts-at", "Jan 2 2027 9am", "--ends-at", "2027-06-30"]

    await run_command(
        "create-campaign",
        " Clean  Chicago",
        *CHICAGO_OPTIONS,
        *dates,
        "--description",
        "Lakefront",
        "--rewards",
    )

    item = (await client.get("/campaigns")).json()["items"][0]
    assert item == {
        "id": item["id"],
        "name": "Clean Chicago",
        "description": "Lakefront",
        "region": {"west": -87.94, "south": 41.64, "east": -87.52, "north": 42.02},
        "timeZone": "America/Chicago",
        "startsAt": "2027-01-02T15:00:00Z",
        "endsAt": "2027-07-01T05:00:00Z",
        "rewardsEnabled": True,
        "status": "active",
    }


async def test_create_campaign_copies_areas_of_borough(client, runtime, run_command, tmp_path):
    await run_command("import-region", write_region(tmp_path))

    await run_command("create-campaign", "Queens Days", "--borough", "queens")

    campaign = await fetch_campaign(runtime, "Queens Days")
    assert await list_area_names(client, campaign) == ["11103", "Astoria (Central)", "Queens"]


@pytest.mark.parametrize(("lat", "is_inside"), [(40.6925, True), (40.693, False)], ids=["278m", "334m"])
async def test_create_campaign_buffers_region_file_by_300_m(
    client, runtime, run_command, tmp_path, lat, is_inside
):
    path = write_features(tmp_path / "city.geojson", [build_box_feature(BROOKLYN_BOX)])

    await run_command("create-campaign", "City", "--region-file", path, "--time-zone", "UTC")

    result = await reverse_geocode(client, await fetch_campaign(runtime, "City"), lat=lat, lng=-73.98)
    assert result["isInsideRegion"] is is_inside


@pytest.mark.parametrize(
    ("arguments", "expected_cause"),
    [
        (["New"], "Exactly one of --nyc, --borough, --bounds and --region-file is required"),
        (["New", "--nyc", *CHICAGO_OPTIONS], "Exactly one of"),
        (["New", "--bounds", "0,0,1,1"], "--time-zone is required"),
        (["New", "--nyc"], "Run import-region first"),
        (["clean nyc", *CHICAGO_OPTIONS], "Campaign 'Clean NYC' already exists"),
        ([" ", *CHICAGO_OPTIONS], "name must have 1 to 60 characters"),
        (
            ["New", *CHICAGO_OPTIONS, "--starts-at", "2027-06-02", "--ends-at", "2027-06-01"],
            "end must be after its start",
        ),
    ],
)
async def test_create_campaign_refuses_invalid_arguments(
    runtime, campaign, run_command, arguments, expected_cause
):
    result = await run_command("create-campaign", *arguments)

    assert expected_cause in result.stderr
    assert await fetch_scalars(runtime, select(Campaign.name)) == ["Clean NYC"]


async def test_create_campaign_lists_boroughs_for_unknown_borough(run_command, tmp_path):
    await run_command("import-region", write_region(tmp_path))

    result = await run_command("create-campaign", "New", "--borough", "Hoboken")

    assert result.stderr == "Error: Borough 'Hoboken' is not in the region: Brooklyn, Manhattan, Queens\n"


async def test_edit_campaign_changes_only_given_values(client, campaign, run_command):
    previous_body = (await client.get(f"/campaigns/{campaign.id}")).json()

    await run_command("edit-campaign", "clean nyc", "--name", "Cleaner NYC", "--no-rewards")

    body = (await client.get(f"/campaigns/{campaign.id}")).json()
    assert body == previous_body | {"name": "Cleaner NYC", "rewardsEnabled": False}


async def test_edit_campaign_replaces_region(campaign, run_command):
    result = await run_command("edit-campaign", campaign.id, "--bounds", "-74.1,40.5,-73.7,40.9")

    assert "longitude -74.1000 to -73.7000, latitude 40.5000 to 40.9000" in result.stdout


async def test_edit_campaign_refuses_name_of_other_campaign(runtime, campaign, run_command):
    await create_campaign(runtime, name="Other")

    result = await run_command("edit-campaign", "Other", "--name", "Clean NYC")

    assert result.stderr == "Error: Campaign 'Clean NYC' already exists\n"


async def test_edit_campaign_refuses_new_time_zone_after_first_contribution(client, campaign, run_command):
    await client.post("/contributions", json=build_contribution_payload(campaign))

    result = await run_command("edit-campaign", "Clean NYC", "--time-zone", "UTC")

    assert "--time-zone cannot change" in result.stderr


async def test_end_campaign_sets_ended_status(campaign, run_command):
    await run_command("end-campaign", "Clean NYC")

    assert "status:      ended" in (await run_command("list-campaigns")).stdout


async def test_end_campaign_refuses_ended_campaign(campaign, run_command):
    await run_command("end-campaign", "Clean NYC")

    assert "its status is ended" in (await run_command("end-campaign", "Clean NYC")).stderr


async def test_edit_campaign_reopens_ended_campaign(campaign, run_command):
    await run_command("end-campaign", "Clean NYC")

    assert (
        "status:      active" in (await run_command("edit-campaign", "Clean NYC", "--ends-at", "None")).stdout
    )


async def test_end_campaign_lists_campaigns_for_unknown_name(campaign, run_command):
    result = await run_command("end-campaign", "Clean LA")

    assert result.stderr == "Error: Campaign 'Clean LA' does not exist (campaigns: Clean NYC)\n"


async def test_list_campaigns_includes_draft(run_command):
    await run_command("create-campaign", "Spring", *CHICAGO_OPTIONS, "--draft")

    assert "status:      draft" in (await run_command("list-campaigns")).stdout
