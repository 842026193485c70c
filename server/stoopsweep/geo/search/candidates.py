"""Finds the candidates for each reading of a query."""

from dataclasses import dataclass

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.geo.schemas import GeocodeKind
from stoopsweep.geo.search.entries import Entry, Point
from stoopsweep.geo.search.house_numbers import locate_houses
from stoopsweep.geo.search.index import SearchIndex
from stoopsweep.geo.search.name_index import NameMatch
from stoopsweep.geo.search.query import CONNECTOR_PATTERN, parse_addresses, parse_intersections, parse_phrase

MAX_MATCH_COUNT = 12
SECONDARY_HOUSE_KEY_COST = 0.25
MISSING_CONNECTOR_COST = 0.15
# Ranks "5th Ave" below its intersections for the query "5th ave & u".
IGNORED_CONNECTOR_COST = 0.5

# Two streets can meet several times. Each pair yields one point per square kilometer or so.
SELECT_INTERSECTIONS = text("""
    SELECT DISTINCT ON (index, round(lat * 100), round(lng * 100)) index - 1, lat, lng
    FROM unnest(CAST(:street_ids AS integer[]), CAST(:cross_street_ids AS integer[]))
        WITH ORDINALITY AS lookup (street_id, cross_street_id, index)
    JOIN intersections USING (street_id, cross_street_id)
    ORDER BY index, round(lat * 100), round(lng * 100), lat, lng
""")


@dataclass(frozen=True, slots=True)
class Candidate:
    cost: float
    kind: GeocodeKind
    label: str
    point: Point
    entry: Entry


def find_name_candidates(index: SearchIndex, query: str, *, max_cost: float) -> list[Candidate]:
    phrase = parse_phrase(query)
    street_cost = IGNORED_CONNECTOR_COST if CONNECTOR_PATTERN.search(query) else 0.0
    candidates = []
    for names, base_cost in [(index.other_names, 0.0), (index.street_names, street_cost)]:
        for match in names.match_phrase(phrase, max_cost=max_cost)[:MAX_MATCH_COUNT]:
            entry = match.entry
            candidates.append(
                Candidate(base_cost + match.get_cost(entry.point), entry.kind, entry.name, entry.point, entry)
            )
    return candidates


async def find_address_candidates(session: AsyncSession, index: SearchIndex, query: str) -> list[Candidate]:
    lookups = [
        (match, house_key, key_index * SECONDARY_HOUSE_KEY_COST)
        for address in parse_addresses(query)
        for match in index.street_names.match_phrase(address.street)[:MAX_MATCH_COUNT]
        for key_index, house_key in enumerate(address.house_keys)
    ]
    if not lookups:
        return []
    houses = await locate_houses(
        session,
        street_ids=[match.entry.street_id for match, _, _ in lookups],
        house_keys=[house_key for _, house_key, _ in lookups],
    )
    candidates: dict[Entry, Candidate] = {}
    for (match, _, key_cost), house in zip(lookups, houses, strict=True):
        if house is None:
            continue
        street, cost = match.entry, match.get_cost(house.point) + key_cost + house.cost
        if street not in candidates or cost < candidates[street].cost:
            candidates[street] = Candidate(
                cost, GeocodeKind.ADDRESS, f"{house.number} {street.name}", house.point, street
            )
    return list(candidates.values())


async def find_intersection_candidates(
    session: AsyncSession, index: SearchIndex, query: str, *, max_cost: float
) -> list[Candidate]:
    pairs = _match_street_pairs(index, query, max_cost)
    if not pairs:
        return []
    parameters = {
        "street_ids": [first.entry.street_id for first, _ in pairs],
        "cross_street_ids": [second.entry.street_id for _, second in pairs],
    }
    connector_cost = 0.0 if CONNECTOR_PATTERN.search(query) else MISSING_CONNECTOR_COST
    candidates = []
    for pair_index, lat, lng in await session.execute(SELECT_INTERSECTIONS, parameters):
        (first, second), point = pairs[pair_index], Point(lat, lng)
        cost = first.get_cost(point) + second.get_cost(point) + connector_cost
        label = f"{first.entry.name} & {second.entry.name}"
        candidates.append(Candidate(cost, GeocodeKind.INTERSECTION, label, point, first.entry))
    return candidates


def _match_street_pairs(index: SearchIndex, query: str, max_cost: float) -> list[tuple[NameMatch, NameMatch]]:
    pairs = []
    for first_phrase, second_phrase in parse_intersections(query):
        first_matches = index.street_names.match_phrase(first_phrase, max_cost=max_cost)
        cross_streets = {
            index.streets_by_id[street_id]
            for match in first_matches
            for street_id in match.entry.cross_street_ids
            if street_id in index.streets_by_id
        }
        if cross_streets:
            pairs += [
                (first, second)
                for second in index.street_names.match_phrase(
                    second_phrase, max_cost=max_cost, entries=cross_streets
                )
                for first in first_matches
                if second.entry.street_id in first.entry.cross_street_ids
            ]
    return sorted(pairs, key=lambda pair: pair[0].get_cost() + pair[1].get_cost())[:MAX_MATCH_COUNT]
