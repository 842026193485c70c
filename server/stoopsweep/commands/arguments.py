"""Arguments that several commands share, and parsers for values as operators type them."""

import re
from datetime import UTC, datetime, timedelta, timezone, tzinfo
from typing import Annotated
from zoneinfo import ZoneInfo

import typer
from dateutil import parser as date_parser

from stoopsweep.commands.execution import exit_with_error
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.core.schemas import Bounds
from stoopsweep.core.typed_text import normalize_typed_text

CampaignArgument = Annotated[str, typer.Argument(metavar="CAMPAIGN", help="Name or id of the campaign.")]
PartnerArgument = Annotated[str, typer.Argument(metavar="PARTNER", help="Name or id of the partner.")]

WHOLE_NUMBER_PATTERN = re.compile(r"\d{1,12}|\d{1,3}([, _]\d{3}){1,3}")
LOCATION_PATTERN = re.compile(r"([+-]?\d+(?:\.\d+)?)°? ?([NS]?)[\s,;]+([+-]?\d+(?:\.\d+)?)°? ?([EW]?)")
DAY_OFFSETS = {"yesterday": -1, "today": 0, "tomorrow": 1}
# They differ in year, month, day and hour, so parsing with both reveals the fields that a text omits.
PARSER_DEFAULTS = [datetime.fromisoformat("2000-01-01T00:00"), datetime.fromisoformat("2004-03-02T01:00")]


def parse_date_time(
    text: str, *, option: str, time_zone: str, now: datetime, is_end: bool = False
) -> datetime:
    """Parse a date with an optional time, in `time_zone` unless it has an offset.

    A date alone is the start of that day or, with `is_end`, the end of it.
    """
    try:
        return _parse_date_time(
            normalize_typed_text(text), now.astimezone(ZoneInfo(time_zone)), is_end
        ).astimezone(UTC)
    except (ValueError, OverflowError) as error:
        cause = "is not a date" if isinstance(error, date_parser.ParserError | OverflowError) else str(error)
        raise InvalidInputError(
            f"{option} '{text}' {cause}; write it as 2027-06-01 or 'June 1 2027 9am'", field=option
        ) from error


def _parse_date_time(text: str, local_now: datetime, is_end: bool) -> datetime:
    if text.casefold() == "now":
        return local_now
    for word, day_offset in DAY_OFFSETS.items():
        text = re.sub(word, str(local_now.date() + timedelta(day_offset)), text, flags=re.IGNORECASE)
    text = re.sub(r"\b(12 )?noon\b", "12pm", text, flags=re.IGNORECASE)
    _reject_ambiguous_date_time(text)
    # dateutil reads "UTC-5" as POSIX does, as five hours ahead.
    text = re.sub(r"(UTC|GMT) ?(?=[+-])", "", text, flags=re.IGNORECASE)

    def find_zone(name: str | None, offset_seconds: int | None) -> tzinfo | None:
        if offset_seconds is not None:
            return timezone(timedelta(seconds=offset_seconds))
        if name and name not in [local_now.replace(month=month, day=1).tzname() for month in (1, 7)]:
            raise ValueError(f"has the time zone {name}, which is not the campaign's")
        return local_now.tzinfo

    value, other_value = (
        date_parser.parse(text, default=default, tzinfos=find_zone) for default in PARSER_DEFAULTS
    )
    if value.date() != other_value.date():
        raise ValueError("lacks a year, month or day")
    has_time = value.hour == other_value.hour
    return value + timedelta(days=1) if is_end and not has_time else value


def _reject_ambiguous_date_time(text: str) -> None:
    match = re.search(r"(?<![\w/.-])(\d\d?)([/. -])(\d\d?)\2\d", text)
    if match and int(match[1]) != int(match[3]) and max(int(match[1]), int(match[3])) <= 12:
        raise ValueError("has an ambiguous order of day and month")
    if re.search(r"(?<![\w/.-])(1[3-9]|[23]\d)([/.-])\d\d?\2\d\d?(?!\d)", text):
        raise ValueError("has an ambiguous order of day and year")
    # dateutil reads the end of a range as a UTC offset. No time zone is 13 or more hours behind UTC.
    if re.search(r"- ?\d\d?(:\d\d)? ?[ap]\.?m|:\d\d ?- ?(1[3-9]|2\d):", text, flags=re.IGNORECASE):
        raise ValueError("has a range of times")


def parse_bounds(text: str) -> Bounds:
    numbers = re.split(r"[\s,;]+", normalize_typed_text(text).strip(" []()"))
    error = InvalidInputError(
        f"--bounds '{text}' must be WEST,SOUTH,EAST,NORTH in degrees, such as -87.94,41.64,-87.52,42.02",
        field="bounds",
    )
    try:
        bounds = Bounds.model_validate(dict(zip(Bounds.model_fields, numbers, strict=True)))
    except ValueError as cause:
        raise error from cause
    if bounds.west >= bounds.east or bounds.south >= bounds.north:
        raise error
    return bounds


def parse_location(text: str) -> tuple[float, float]:
    """Parse a latitude and a longitude as map applications copy them, signed or with compass letters."""
    match = LOCATION_PATTERN.fullmatch(normalize_typed_text(text).strip(" []()").upper())
    if match is None:
        raise InvalidInputError(
            f"--location '{text}' must be LAT,LNG in decimal degrees, such as 40.6727,-73.9833",
            field="location",
        )
    lat, lng = float(match[1]), float(match[3])
    return -abs(lat) if match[2] == "S" else lat, -abs(lng) if match[4] == "W" else lng


def parse_whole_number(text: str, *, name: str) -> int:
    text = normalize_typed_text(text)
    if not WHOLE_NUMBER_PATTERN.fullmatch(text):
        exit_with_error(f"{name} '{text}' must be a whole number, such as 50 or 2,500")
    return int(re.sub(r"\D", "", text))
