"""The searchable objects of a campaign, and the names by which each is found."""

import re
from dataclasses import dataclass
from math import cos, hypot, radians
from typing import NamedTuple

from stoopsweep.geo.schemas import GeocodeKind

METERS_PER_DEGREE = 111_195

# Names in common use that the city's datasets lack.
ALTERNATE_NAMES = {
    "Adam Clayton Powell Jr Blvd": ["7th Ave", "ACP Blvd"],
    "Avenue of the Americas": ["6th Ave"],
    "Brooklyn Queens Expy": ["BQE"],
    "Cathedral Pkwy": ["W 110th St"],
    "Central Park North": ["W 110th St"],
    "Central Park West": ["CPW"],
    "Franklin D Roosevelt Dr": ["FDR Dr"],
    "Frederick Douglass Blvd": ["8th Ave"],
    "Joe Dimaggio Hwy": ["West Side Hwy"],
    "Lenox Ave": ["Malcolm X Blvd"],
    "Long Island Expy": ["LIE"],
    "Prospect Park West": ["PPW"],
    "W 125th St": ["Martin Luther King Jr Blvd"],
    "Bronx": ["BX"],
    "Brooklyn": ["BK", "Bklyn"],
    "Manhattan": ["MN"],
    "Queens": ["QN", "Qns"],
    "Staten Island": ["SI", "S I"],
    "Bedford-Stuyvesant": ["Bed Stuy"],
    "Financial District": ["FiDi"],
    "John F. Kennedy International Airport": ["JFK Airport"],
    "Long Island City": ["LIC"],
    "Lower East Side": ["LES"],
    "Upper East Side": ["UES"],
    "Upper West Side": ["UWS"],
}


class Point(NamedTuple):
    lat: float
    lng: float

    def get_distance_m(self, other: "Point") -> float:
        return METERS_PER_DEGREE * hypot(
            self.lat - other.lat, (self.lng - other.lng) * cos(radians(self.lat))
        )


@dataclass(frozen=True, slots=True, eq=False)
class Entry:
    kind: GeocodeKind
    name: str
    point: Point
    borough_name: str | None
    # Orders entries that match equally well. A street's weight is its number of segments and addresses.
    weight: float
    street_id: int = 0
    cross_street_ids: tuple[int, ...] = ()
    station_routes: str | None = None
    postal_codes: tuple[str, ...] = ()

    def list_alternate_names(self) -> list[str]:
        names = [self.name, *self.postal_codes]
        if self.kind is GeocodeKind.STREET:
            if match := re.fullmatch(r"([EW]) ([0-9].*)", self.name):
                names.append(f"{match[2]} {match[1]}")
        else:
            # "Astoria (North)-Ditmars-Steinway" is also found by each of its three parts.
            plain_name = re.sub(r" \(.*?\)", "", self.name)
            names += [plain_name, *plain_name.split("-")]
        names += [alternate_name for name in names for alternate_name in ALTERNATE_NAMES.get(name, [])]
        return list(dict.fromkeys(names))[1:]
