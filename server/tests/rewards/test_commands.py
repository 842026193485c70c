import pytest
from sqlalchemy import select

from stoopsweep.rewards.models import Offer, Partner, StaffRole
from stoopsweep.users.models import User
from tests.rewards.factories import create_offer
from tests.rewards.steps import fetch_stored_stock, list_offers, post_lookup, post_use
from tests.support.database import fetch_scalars, update_row

PARTNER_ARGUMENTS = ["clean nyc", "corner  cafe"]
OFFER_ARGUMENTS = [*PARTNER_ARGUMENTS, "any small coffee"]
OFFER_OPTIONS = ["--cost", "1,500", "--stock", "20", "--expires-at", "June 30 2099"]


@pytest.mark.parametrize(
    "location",
    ["40.6727,-73.9833", " (40.6727, \u221273.9833) ", "40.6727° N, 73.9833° W", "40.6727 -73.9833"],
)
async def test_create_partner_accepts_a_location_as_copied(runtime, run_command, campaign, location):
    await run_command(
        "create-partner", "Clean NYC", " Corner  Café", "--location", location, "--category", "Cafe"
    )

    [partner] = await fetch_scalars(runtime, select(Partner))
    assert (partner.name, partner.category, partner.lat, partner.lng) == (
        "Corner Café",
        "cafe",
        40.6727,
        -73.9833,
    )


@pytest.mark.parametrize(
    ("name", "location", "expected_message"),
    [
        ("Deli", "-73.9833,40.6727", "the latitude comes first"),
        ("Deli", "5th Ave", "--location '5th Ave' must be LAT,LNG"),
        (" ", "40.67,-73.98", "name must not be empty"),
        ("D" * 61, "40.67,-73.98", "name must have at most 60 characters"),
        ("CORNER CAFE", "40.67,-73.98", "Partner 'Corner Café' already exists"),
    ],
)
async def test_invalid_partner_is_refused(runtime, run_command, partner, name, location, expected_message):
    result = await run_command("create-partner", "Clean NYC", name, f"--location={location}")

    assert expected_message in result.stderr
    assert await fetch_scalars(runtime, select(Partner.name)) == ["Corner Café"]


async def test_edit_partner_keeps_the_other_values(run_command, client, campaign, offer):
    [previous_offer] = await list_offers(client, campaign)

    await run_command("edit-partner", *PARTNER_ARGUMENTS, "--address", "250 5th Ave")

    [current_offer] = await list_offers(client, campaign)
    assert current_offer["partner"] == previous_offer["partner"] | {"address": "250 5th Ave"}


async def test_unknown_partner_error_lists_the_partners(run_command, partner):
    result = await run_command("add-staff", "Clean NYC", "Deli", "theo@example.org")

    assert result.stderr == "Error: Partner 'Deli' does not exist (partners: Corner Café)\n"


async def test_add_staff_creates_a_missing_account_once(runtime, run_command, partner):
    await run_command("add-staff", *PARTNER_ARGUMENTS, "(718) 555-0142")
    await run_command("add-staff", *PARTNER_ARGUMENTS, "718-555-0142")

    assert await fetch_scalars(runtime, select(User.identifier).join(StaffRole)) == ["+17185550142"]
    assert "staff:       +17185550142" in (await run_command("list-partners", "Clean NYC")).stdout


async def test_add_staff_authorizes_an_existing_account(run_command, create_client, redemption):
    staff_client = await create_client(identifier="theo@example.org")

    await run_command("add-staff", *PARTNER_ARGUMENTS, " Theo@Example.org")

    assert (await post_lookup(staff_client, redemption["code"])).status_code == 200


async def test_remove_staff_revokes_access(run_command, staff_client, redemption):
    await run_command("remove-staff", *PARTNER_ARGUMENTS, staff_client.user.identifier)

    assert (await post_lookup(staff_client, redemption["code"])).status_code == 403


async def test_remove_staff_reports_a_user_without_the_role(run_command, partner):
    result = await run_command("remove-staff", *PARTNER_ARGUMENTS, "theo@example.org")

    assert result.stderr == "Error: theo@example.org is not staff of partner 'Corner Café'\n"


async def test_create_offer_publishes_it_through_the_expiry_date(run_command, client, campaign, partner):
    await run_command("create-offer", *PARTNER_ARGUMENTS, "Lunch", *OFFER_OPTIONS)

    [offer] = await list_offers(client, campaign)
    assert (offer["costPoints"], offer["stock"], offer["expiresAt"]) == (1500, 20, "2099-07-01T04:00:00Z")


async def test_create_offer_reports_disabled_rewards(runtime, run_command, campaign, partner):
    await update_row(runtime, campaign, rewards_enabled=False)

    result = await run_command("create-offer", *PARTNER_ARGUMENTS, "Lunch", *OFFER_OPTIONS)

    assert "hidden until edit-campaign --rewards is run" in result.stdout


@pytest.mark.parametrize(
    ("option", "expected_message"),
    [
        ("--cost=0", "cost must be 1 to 1,000,000 points"),
        ("--cost=1.5", "--cost '1.5' must be a whole number"),
        ("--stock=-1", "--stock '-1' must be a whole number"),
        ("--stock=99999999999", "stock must be at most 1,000,000"),
        ("--expires-at=yesterday", "--expires-at 'yesterday' is not in the future"),
    ],
)
async def test_invalid_offer_is_refused(runtime, run_command, partner, option, expected_message):
    result = await run_command("create-offer", *PARTNER_ARGUMENTS, "Lunch", *OFFER_OPTIONS, option)

    assert expected_message in result.stderr
    assert await fetch_scalars(runtime, select(Offer)) == []


@pytest.mark.parametrize(("option", "expected_stock"), [("--stock", 10), ("--add-stock", 15)])
async def test_edit_offer_changes_the_stock(runtime, run_command, offer, option, expected_stock):
    await run_command("edit-offer", *OFFER_ARGUMENTS, option, "10")

    assert await fetch_stored_stock(runtime, offer) == expected_stock


async def test_edit_offer_refuses_a_duplicate_title(runtime, run_command, partner, offer):
    await create_offer(runtime, partner, title="Lunch")

    result = await run_command("edit-offer", *OFFER_ARGUMENTS, "--title", "Lunch")

    assert "Offer 'Lunch' already exists" in result.stderr


async def test_end_offer_keeps_open_codes_valid(run_command, staff_client, redemption):
    result = await run_command("end-offer", *OFFER_ARGUMENTS)

    assert "status:      expired" in result.stdout
    assert (await post_use(staff_client, redemption)).status_code == 200


async def test_list_offers_counts_used_codes(run_command, staff_client, redemption):
    await post_use(staff_client, redemption)

    assert "codes:       0 open, 1 used" in (await run_command("list-offers", "Clean NYC")).stdout
