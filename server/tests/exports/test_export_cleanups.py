import csv
import json

import pytest

from stoopsweep.core.context import open_context
from stoopsweep.exports.service import export_cleanups
from tests.account_deletion.steps import delete_account
from tests.campaigns.factories import create_campaign
from tests.contributions.factories import get_contribution_path, hide_contribution, log_contribution
from tests.routes.factories import log_route
from tests.support.database import update_row


@pytest.fixture
def export_text(campaign, run_command, tmp_path):
    async def run_export(file_name):
        await run_command("export-cleanups", campaign.name, tmp_path / file_name)
        return (tmp_path / file_name).read_text("utf-8-sig")

    return run_export


def read_column(csv_text, name):
    return [row[name] for row in csv.DictReader(csv_text.splitlines())]


async def test_csv_has_only_anonymous_fields(client, campaign, areas, export_text):
    await log_contribution(client, campaign, pounds=12.4, note="Outside my door")

    assert (await export_text("cleanups.CSV")).splitlines() == [
        "date,kind,bags,pounds,distance_m,latitude,longitude,neighborhood,zip,borough,at_event,from_report",
        "2027-01-13,pin,3,12.4,,40.673,-73.983,Park Slope,11215,Brooklyn,False,False",
    ]


async def test_geojson_reduces_a_route_to_its_rounded_midpoint(client, campaign, export_text):
    await log_route(client, campaign)

    [feature] = json.loads(await export_text("cleanups.geojson"))["features"]

    assert feature["geometry"] == {"type": "Point", "coordinates": [-73.983, 40.675]}
    assert (feature["properties"]["kind"], feature["properties"]["distance_m"]) == ("route", 600)


async def test_empty_campaign_is_an_empty_collection(export_text):
    assert json.loads(await export_text("cleanups.geojson")) == {"type": "FeatureCollection", "features": []}


async def test_every_batch_is_written(client, campaign, export_text, monkeypatch):
    monkeypatch.setattr("stoopsweep.exports.rows.BATCH_SIZE", 2)
    for bags in [1, 2, 3]:
        await log_contribution(client, campaign, bags=bags)

    features = json.loads(await export_text("cleanups.geojson"))["features"]

    assert sorted(feature["properties"]["bags"] for feature in features) == [1, 2, 3]


async def test_rows_are_those_in_the_campaigns_totals(runtime, client, other_client, campaign, export_text):
    await hide_contribution(runtime, await log_contribution(client, campaign, bags=1))
    await client.delete(get_contribution_path(await log_contribution(client, campaign, bags=2)))
    await log_contribution(client, await create_campaign(runtime, name="Bronx Week"), bags=3)
    await log_contribution(other_client, campaign, bags=4)
    await delete_account(other_client)

    assert read_column(await export_text("cleanups.csv"), "bags") == ["4"]


async def test_area_name_stays_text_in_a_spreadsheet(runtime, client, campaign, areas, export_text):
    await log_contribution(client, campaign)
    await update_row(runtime, areas.park_slope, name="=1+1, Café")

    assert read_column(await export_text("cleanups.csv"), "neighborhood") == ["'=1+1, Café"]


async def test_failed_export_keeps_the_previous_file(runtime, client, campaign, tmp_path):
    await log_contribution(client, campaign)
    output_path = tmp_path / "cleanups.csv"
    output_path.write_text("previous export")

    def fail_after_first_batch(message):
        if message == "Exported 1":
            raise BrokenPipeError

    with pytest.raises(BrokenPipeError):
        async with open_context(runtime) as context:
            await export_cleanups(
                context.session,
                campaign_id=campaign.id,
                output_path=output_path,
                report_progress=fail_after_first_batch,
            )

    assert {path.name: path.read_text() for path in tmp_path.iterdir()} == {"cleanups.csv": "previous export"}


@pytest.mark.parametrize(
    ("file_name", "expected_message"),
    [("cleanups.xlsx", "must end in .csv or .geojson"), ("missing/cleanups.csv", "missing does not exist")],
)
async def test_invalid_path_names_the_cause(campaign, run_command, tmp_path, file_name, expected_message):
    result = await run_command("export-cleanups", campaign.name, tmp_path / file_name)

    assert expected_message in result.stderr
    assert list(tmp_path.iterdir()) == []
