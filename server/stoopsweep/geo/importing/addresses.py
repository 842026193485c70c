"""Reads address points and groups them by street."""

from collections import defaultdict
from functools import cache
from pathlib import Path
from typing import NamedTuple

from stoopsweep.geo.importing.geojson import InvalidFileError, stream_features
from stoopsweep.geo.importing.geometries import read_positions, require_wgs84
from stoopsweep.geo.names import parse_house_key, tokenize_name

# A street's normalized name and its borough code.
StreetKey = tuple[str, str]


class StreetAddresses(NamedTuple):
    source_name: str
    house_keys: tuple[int, ...] = ()
    house_numbers: tuple[str, ...] = ()
    house_lats: tuple[float, ...] = ()
    house_lngs: tuple[float, ...] = ()


@cache
def build_street_key(source_name: str, borough_code: str) -> StreetKey:
    """Return the same key for each spelling of a street, such as "MC DONALD AVENUE" and "MCDONALD AVE"."""
    return "".join(tokenize_name(source_name)), borough_code


def read_addresses(path: Path) -> dict[StreetKey, StreetAddresses]:
    """Return each street's addresses, sorted by house key. Points without a number or street are omitted."""
    rows_by_street: dict[StreetKey, list[tuple[int, str, float, float]]] = defaultdict(list)
    source_names: dict[StreetKey, str] = {}
    get_house_key = cache(parse_house_key)
    for feature in stream_features(path):
        house_number, source_name = feature.get_text("house_number"), feature.get_text("full_street_name")
        if house_number is None or source_name is None or (house_key := get_house_key(house_number)) is None:
            continue
        street_key = build_street_key(source_name, feature.get_required_text("boroughcode"))
        source_names[street_key] = source_name
        for position in read_positions(feature):
            require_wgs84(feature, position)
            rows_by_street[street_key].append((house_key, house_number, position[1], position[0]))
    if not rows_by_street:
        raise InvalidFileError(
            f"{path.name} has no point with the attributes house_number and full_street_name"
        )
    return {
        street_key: StreetAddresses(source_names[street_key], *zip(*sorted(rows), strict=True))
        for street_key, rows in rows_by_street.items()
    }
