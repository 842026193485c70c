import pytest

from stoopsweep.milestones.models import Milestone
from tests.milestones.steps import fetch_ladders
from tests.support.database import insert_row


async def fetch_bag_milestones(client, campaign):
    ladder = (await fetch_ladders(client, campaign))["bags"]
    return [(milestone["threshold"], milestone["label"]) for milestone in ladder["milestones"]]


async def create_bag_milestone(runtime, campaign, threshold):
    await insert_row(
        runtime, Milestone(campaign_id=campaign.id, metric="bags", threshold=threshold, label="Pro")
    )


async def test_new_campaign_has_the_default_ladders(run_command):
    await run_command("create-campaign", "Chicago", "--bounds=-87.9,41.6,-87.5,42", "--time-zone", "Chicago")

    result = await run_command("list-milestones", "chicago")

    assert "2,500  Local Legend" in result.stdout


@pytest.mark.parametrize("threshold", ["2500", "2,500", " 2 500 "])
async def test_set_milestone_accepts_input_as_typed(run_command, client, campaign, threshold):
    await run_command("set-milestone", "clean nyc", "Bags", threshold, "  Bag   Boss ")

    assert await fetch_bag_milestones(client, campaign) == [(2500, "Bag Boss")]


async def test_set_milestone_renames_an_existing_threshold(runtime, run_command, client, campaign):
    await create_bag_milestone(runtime, campaign, 10)

    await run_command("set-milestone", "Clean NYC", "bags", 10, "Bag Boss")

    assert await fetch_bag_milestones(client, campaign) == [(10, "Bag Boss")]


@pytest.mark.parametrize(
    ("threshold", "label", "expected"),
    [
        ("0", "Pro", "threshold must be between 1 and 10,000,000"),
        ("99999999999", "Pro", "threshold must be between 1 and 10,000,000"),
        ("12,5", "Pro", "threshold '12,5' must be a whole number, such as 50 or 2,500"),
        ("2.500", "Pro", "threshold '2.500' must be a whole number, such as 50 or 2,500"),
        ("10", " ", "label must have 1 to 40 characters"),
    ],
)
async def test_set_milestone_names_the_invalid_value(run_command, campaign, threshold, label, expected):
    result = await run_command("set-milestone", "Clean NYC", "bags", threshold, label)

    assert (result.exit_code, result.stderr) == (1, f"Error: {expected}\n")


async def test_ladder_holds_at_most_20_milestones(runtime, run_command, campaign):
    for threshold in range(1, 21):
        await create_bag_milestone(runtime, campaign, threshold)

    result = await run_command("set-milestone", "Clean NYC", "bags", 21, "Pro")

    assert result.stderr == "Error: The bags ladder already has the maximum of 20 milestones\n"


async def test_removing_the_last_milestone_omits_the_ladder(runtime, run_command, client, campaign):
    await create_bag_milestone(runtime, campaign, 10)

    await run_command("remove-milestone", "Clean NYC", "bags", 10)

    assert await fetch_ladders(client, campaign) == {}


async def test_removing_an_unknown_threshold_lists_the_existing_ones(runtime, run_command, campaign):
    await create_bag_milestone(runtime, campaign, 10)

    result = await run_command("remove-milestone", "Clean NYC", "bags", 11)

    assert result.stderr == "Error: No bags milestone has threshold 11 (thresholds: [10])\n"


async def test_reset_restores_the_default_ladders(runtime, run_command, client, campaign):
    await create_bag_milestone(runtime, campaign, 7)

    await run_command("reset-milestones", "Clean NYC")

    thresholds = [threshold for threshold, _ in await fetch_bag_milestones(client, campaign)]
    assert thresholds == [5, 20, 50, 100, 250, 500]
