from datetime import UTC, datetime

import pytest

from stoopsweep.campaigns.administration import parse_time_zone
from stoopsweep.commands.arguments import parse_bounds, parse_date_time, parse_location, parse_whole_number
from stoopsweep.core.errors import InvalidInputError

# May 31, 22:00 in New York.
NOW = datetime(2027, 6, 1, 2, 0, tzinfo=UTC)


def parse_to_utc_text(text, *, is_end=False):
    value = parse_date_time(text, option="--at", time_zone="America/New_York", now=NOW, is_end=is_end)
    return f"{value:%Y-%m-%d %H:%M}"


@pytest.mark.parametrize(
    "text",
    [
        "2027-06-01",
        " 2027/6/1 ",
        "20270601",
        "June 1st, 2027",
        "1 JUN 2027",
        "01-Jun-27",
        "Tue, Jun 1 2027",
        "Tomorrow",
    ],
)
def test_parse_date_time_reads_date_as_local_midnight(text):
    assert parse_to_utc_text(text) == "2027-06-01 04:00"


@pytest.mark.parametrize(
    "text",
    [
        "2027-06-15T12:00",
        "6/15/27 12pm",
        "15.06.2027 12:00",
        "June 15 2027 at noon",
        "6/15/2027 12:00\u202fPM EDT",
        "2027-06-15T16:00Z",
        "2027-06-15 11:00 UTC-5",
    ],
)
def test_parse_date_time_reads_time_and_offset(text):
    assert parse_to_utc_text(text, is_end=True) == "2027-06-15 16:00"


def test_parse_date_time_extends_end_date_across_daylight_saving_change():
    assert parse_to_utc_text("2027-03-14", is_end=True) == "2027-03-15 04:00"


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("01/02/2027", "has an ambiguous order of day and month"),
        ("27-06-15", "has an ambiguous order of day and year"),
        ("June 1 2027 9am-5pm", "has a range of times"),
        ("2027-06-01 09:00-17:00", "has a range of times"),
        ("June 1", "lacks a year, month or day"),
        ("2027-02-30", "is not a date"),
        ("2027-13-01", "is not a date"),
        ("soon", "is not a date"),
        ("", "is not a date"),
        ("2027-06-01 9:00 PST", "has the time zone PST"),
    ],
)
def test_parse_date_time_names_cause_of_refusal(text, expected_cause):
    with pytest.raises(InvalidInputError, match=expected_cause):
        parse_to_utc_text(text)


@pytest.mark.parametrize(
    "text", ["-88,41.5,-87.5,42", "[-88, 41.5, -87.5, 42]", "\u221288 41.5; -87.5 42\r\n"]
)
def test_parse_bounds_accepts_common_separators(text):
    assert parse_bounds(text).model_dump() == {"west": -88, "south": 41.5, "east": -87.5, "north": 42}


@pytest.mark.parametrize("text", ["", "1,2,3", "-87,41,-88,42", "0,0,1,91", "0,0,nan,1"])
def test_parse_bounds_refuses_invalid_box(text):
    with pytest.raises(InvalidInputError, match="WEST,SOUTH,EAST,NORTH"):
        parse_bounds(text)


@pytest.mark.parametrize("text", ["america/los_angeles", " Los Angeles"])
def test_parse_time_zone_returns_iana_name(text):
    assert parse_time_zone(text) == "America/Los_Angeles"


@pytest.mark.parametrize("text", ["EST", "Boston", ""])
def test_parse_time_zone_refuses_other_names(text):
    with pytest.raises(InvalidInputError, match="must be an IANA name"):
        parse_time_zone(text)


@pytest.mark.parametrize(
    "text", ["40.6727, -73.9833\r\n", "40.6727, \u201373.9833", "40.6727°\u00a0N, 73.9833°\u00a0W"]
)
def test_parse_location_accepts_pasted_text(text):
    assert parse_location(text) == (40.6727, -73.9833)


@pytest.mark.parametrize("text", ["2,500\r\n", "2\u00a0500", "2\u202f500"])
def test_parse_whole_number_accepts_pasted_text(text):
    assert parse_whole_number(text, name="threshold") == 2500
