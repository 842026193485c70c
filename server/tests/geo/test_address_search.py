from concurrent.futures import ThreadPoolExecutor

import pytest

from stoopsweep.geo.search.preloading import preload_search_index
from tests.campaigns.factories import build_rectangle, create_campaign
from tests.geo.geojson_files import (
    build_addresses,
    build_search_datasets,
    import_campaign_region,
    write_region,
)
from tests.geo.steps import search_addresses


@pytest.fixture(autouse=True)
async def imported_region(runtime, campaign, tmp_path, monkeypatch):
    # Starting a process would take most of each test's time. test_import_region.py uses the real one.
    monkeypatch.setattr(
        "stoopsweep.geo.importing.region.ProcessPoolExecutor", lambda *_: ThreadPoolExecutor()
    )
    await import_campaign_region(runtime, campaign, write_region(tmp_path, **build_search_datasets()))


@pytest.fixture
def find_first_labels(client, campaign):
    """Return a function that gives the distinct first results of several queries."""

    async def search_queries(*queries):
        return {(await search_addresses(client, campaign, query))[0]["label"] for query in queries}

    return search_queries


async def test_search_returns_position_and_locality_of_address(client, campaign):
    results = await search_addresses(client, campaign, "300 5th Ave, Brooklyn, NY")

    assert results == [
        {
            "kind": "address",
            "label": "300 5th Ave",
            "detail": "Park Slope, Brooklyn",
            "lat": 40.674,
            "lng": -73.983,
        }
    ]


@pytest.mark.parametrize(
    ("queries", "expected_label"),
    [
        pytest.param(
            [
                "200 WEST 42ND STREET",
                " 200  w. 42 st. ",
                "200 W42",
                "200 west forty-second",
                "200 42nd st west",
            ],
            "200 W 42nd St",
            id="case and abbreviations",
        ),
        pytest.param(
            ["40-11 30th Ave", "4011 30 av", "40 11 30th ave", "40–11 30 Ave"],
            "40-11 30th Ave",
            id="Queens hyphen",
        ),
        pytest.param(
            ["2574 stienway", "2574 Stinwey Street", "2574 steinway stret"],
            "25-74 Steinway St",
            id="misspelled",
        ),
        pytest.param(
            ["2574 ste", "2574 stienw", "2574 steinway st que"], "25-74 Steinway St", id="half typed"
        ),
        pytest.param(
            ["124 mac dougal", "124 Macdougal", "124 McDougal St"], "124 MacDougal St", id="spacing"
        ),
        pytest.param(
            ["124B MacDougal St", "124 macdougal st apt 4b", "124 MacDougal #2", "124 1/2 MacDougal St"],
            "124 MacDougal St",
            id="unit",
        ),
        pytest.param(
            ["124-126 MacDougal St", "124/126 MacDougal", "124 124 MacDougal"], "124 MacDougal St", id="range"
        ),
        pytest.param(
            ["7 Saint Mark's Place", "seven st marks", "Joe's Pizza, 7 St. Marks Pl"],
            "7 St Marks Pl",
            id="words",
        ),
        pytest.param(
            ["1221 6th Ave", "1221 avenue of americas"], "1221 Avenue of the Americas", id="alternate name"
        ),
        pytest.param(
            [
                "5th Ave & 3rd St",
                "fifth and third",
                "5 av/3 st",
                "5th ave 3rd st",
                "5th ave, 3rd st",
                "corner of 5th at 3rd",
            ],
            "5th Ave & 3rd St",
            id="intersection",
        ),
        pytest.param(["5th ave & u", "5th ave and unoin"], "5th Ave & Union St", id="inexact cross street"),
        pytest.param(["avenue x & 5th ave"], "Avenue X & 5th Ave", id="lettered avenue"),
        pytest.param(["prospect park", "PROSP", "prospcet pk"], "Prospect Park", id="park"),
        pytest.param(["barclays center", "atlantic ave station"], "Atlantic Av-Barclays Ctr", id="station"),
        pytest.param(["times sq", "midtown"], "Midtown-Times Square", id="neighborhood"),
        pytest.param(["10001", "1000", "10118"], "10001", id="ZIP code"),
        pytest.param(["union", "union street brooklyn"], "Union St", id="street"),
    ],
)
async def test_search_finds_same_result_for_each_spelling(find_first_labels, queries, expected_label):
    assert await find_first_labels(*queries) == {expected_label}


@pytest.mark.parametrize(
    ("localities", "expected_lat"),
    [
        ([", Brooklyn", " bklyn ny", " 11215", ", park slope"], 40.672),
        ([", Manhattan", " manhatan", ", New York, NY 10118-0110"], 40.748),
    ],
)
async def test_search_selects_borough_from_locality(client, campaign, localities, expected_lat):
    results = [await search_addresses(client, campaign, f"350 5th Ave{locality}") for locality in localities]

    assert {items[0]["lat"] for items in results} == {expected_lat}


async def test_search_lists_ambiguous_address_in_each_borough(client, campaign):
    results = await search_addresses(client, campaign, "350 5th Ave")

    assert [result["detail"] for result in results] == [
        "Park Slope, Brooklyn",
        "Midtown-Times Square, Manhattan",
    ]


async def test_search_prefers_street_name_to_street_and_neighborhood(
    runtime, campaign, tmp_path, find_first_labels
):
    address_points = [
        *build_addresses("GRAND AVE", "4", {"10": [-73.93, 40.76]}),
        *build_addresses("GRAND ASTORIA", "4", {"14": [-73.91, 40.77]}),
    ]
    await import_campaign_region(runtime, campaign, write_region(tmp_path, address_points=address_points))

    assert await find_first_labels("10 grand astoria") == {"10 Grand Astoria"}


async def test_search_interpolates_unknown_house_number(client, campaign):
    [result] = await search_addresses(client, campaign, "310 5th Ave, Brooklyn")

    assert (result["label"], result["lat"]) == ("310 5th Ave", 40.6736)


async def test_search_names_nearest_known_address_for_number_beyond_street(find_first_labels):
    assert await find_first_labels("9000 5th Ave, Brooklyn") == {"350 5th Ave"}


async def test_search_omits_results_outside_campaign_region(client, runtime):
    region = build_rectangle(west=-74.0, south=40.66, east=-73.96, north=40.69)
    brooklyn_campaign = await create_campaign(runtime, name="Brooklyn", region=region)

    results = await search_addresses(client, brooklyn_campaign, "350 5th Ave")

    assert [result["lat"] for result in results] == [40.672]


async def test_search_returns_nothing_for_unmatched_text(client, campaign):
    queries = [
        "",
        " , ",
        "&",
        "zzzz street",
        "12 zzzz street brooklyn",
        "%' OR 1=1 --\x00zz zz",
        "9" * 200,
        "東京 🗽",
    ]

    assert [item for query in queries for item in await search_addresses(client, campaign, query)] == []


async def test_search_refuses_query_over_200_characters(client, campaign):
    response = await client.get("/geocode", params={"campaignId": str(campaign.id), "query": "a" * 201})

    assert response.json()["fields"] == {"query": "String should have at most 200 characters"}


async def test_search_finds_new_street_after_import(runtime, campaign, tmp_path, find_first_labels):
    await find_first_labels("union st")
    address_points = build_addresses("GARFIELD PL", "3", {"12": [-73.982, 40.675]})

    await import_campaign_region(runtime, campaign, write_region(tmp_path, address_points=address_points))

    assert await find_first_labels("12 garfield") == {"12 Garfield Pl"}


async def test_first_search_uses_the_preloaded_index(runtime, find_first_labels, monkeypatch):
    await preload_search_index(runtime)
    monkeypatch.delattr("stoopsweep.geo.search.index.SearchIndex")

    assert await find_first_labels("300 5th ave") == {"300 5th Ave"}
