"""Interprets the words after a name: a unit, neighborhood, borough, city, state or ZIP code."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from stoopsweep.geo.names import get_canonical_word, tokenize_name
from stoopsweep.geo.schemas import GeocodeKind
from stoopsweep.geo.search.alignment import GENERIC_WORDS, get_surplus_cost
from stoopsweep.geo.search.entries import Entry, Point
from stoopsweep.geo.search.query import Phrase
from stoopsweep.geo.vocabulary import STREET_TYPES

AREA_KINDS = (GeocodeKind.BOROUGH, GeocodeKind.NEIGHBORHOOD, GeocodeKind.ZIP)
UNSPECIFIC_LOCALITIES = ["ny", "n y", "nyc", "new york city", "us", "usa", "united states"]
UNIT_WORDS = {"apartment", "apt", "bsmt", "fl", "floor", "ground", "room", "ste", "store", "suite", "unit"}
MAX_LOCALITY_WORD_COUNT = 4
MIN_LENGTH_FOR_TYPO = 5

LOCALITY_COST = 0.05
INEXACT_LOCALITY_COST = 0.45
# "Grand Concourse" is that street rather than Grand Ave in the neighborhood Concourse.
UNSEPARATED_LOCALITY_COST = 0.7
# An unknown word after a comma or a unit word, after the street's type, and anywhere else.
UNIT_COST = 0.02
SUFFIX_COST = 0.5
MIN_SURPLUS_COST = 0.8
DISTANCE_COST_PER_M = 0.0001
MAX_DISTANCE_COST = 0.4


@dataclass(frozen=True, slots=True)
class Locality:
    borough_name: str | None
    other_borough_cost: float
    center: Point | None = None

    def get_cost(self, borough_name: str | None, point: Point | None) -> float:
        cost = 0.0 if borough_name == self.borough_name else self.other_borough_cost
        if self.center and point:
            cost += min(MAX_DISTANCE_COST, self.center.get_distance_m(point) * DISTANCE_COST_PER_M)
        return cost


@dataclass(frozen=True, slots=True)
class Qualifier:
    """The reading of the words after a name."""

    word_cost: float = 0.0
    # One list for each locality that is named, since several can share a name.
    locality_options: tuple[list[Locality], ...] = ()

    def get_cost(self, borough_name: str | None, point: Point | None = None) -> float:
        return self.word_cost + sum(
            min(locality.get_cost(borough_name, point) for locality in options)
            for options in self.locality_options
        )


class LocalityIndex:
    def __init__(self, entries: Iterable[Entry]) -> None:
        localities: dict[str, list[Locality]] = defaultdict(list)
        for name in UNSPECIFIC_LOCALITIES:
            localities["".join(tokenize_name(name))].append(Locality(None, 0.0))
        # The postal city of Manhattan, which people also write for the other boroughs.
        localities["newyork"].append(Locality("Manhattan", 0.25))
        # Boroughs come first, so that they win when a half-typed word is completed.
        areas = sorted(
            (entry for entry in entries if entry.kind in AREA_KINDS),
            key=lambda area: AREA_KINDS.index(area.kind),
        )
        for area in areas:
            is_borough = area.kind is GeocodeKind.BOROUGH
            locality = (
                Locality(area.name, 1.7) if is_borough else Locality(area.borough_name, 0.9, area.point)
            )
            for name in [area.name, *area.list_alternate_names()]:
                localities["".join(tokenize_name(name))].append(locality)
        self._localities = dict(localities)
        self._names = [name for name in localities if not name.isdecimal()]

    def parse_qualifier(self, phrase: Phrase, *, start: int) -> Qualifier:
        """Interpret the words of `phrase` from index `start`, which is at least 1."""
        tokens = [get_canonical_word(word) for word in phrase.words]
        cost, index, is_unit = 0.0, start, False
        follows_street_type = start > 1 and tokens[start - 1] in STREET_TYPES
        locality_options = []
        while index < len(tokens):
            is_unit = is_unit or index >= phrase.max_name_length or tokens[index] in UNIT_WORDS
            if match := self._match_locality(tokens[index:], "".join(phrase.words[index:])):
                name, word_count, match_cost = match
                locality_options.append(self._localities[name])
                cost += LOCALITY_COST if is_unit else match_cost
                if (
                    index == start
                    and not is_unit
                    and not follows_street_type
                    and self._localities[name][0].center
                ):
                    cost += UNSEPARATED_LOCALITY_COST
                index += word_count
                continue
            if is_unit:
                cost += SUFFIX_COST if tokens[index] in STREET_TYPES else UNIT_COST
            elif follows_street_type and tokens[index] not in GENERIC_WORDS:
                cost += SUFFIX_COST
            else:
                cost += max(MIN_SURPLUS_COST, get_surplus_cost(tokens[index]))
            index += 1
        return Qualifier(cost, tuple(locality_options))

    def _match_locality(self, tokens: list[str], typed_text: str) -> tuple[str, int, float] | None:
        """Return the locality with which `tokens` start, its number of words and the cost of the match."""
        for word_count in range(min(len(tokens), MAX_LOCALITY_WORD_COUNT), 0, -1):
            if (name := "".join(tokens[:word_count])) in self._localities:
                return name, word_count, LOCALITY_COST
        if tokens[0] in GENERIC_WORDS or tokens[0] in UNIT_WORDS or len(typed_text) < 2:
            return None
        if completion := next((name for name in self._names if name.startswith(typed_text)), None):
            return completion, len(tokens), INEXACT_LOCALITY_COST
        if len(tokens[0]) >= MIN_LENGTH_FOR_TYPO and (
            correction := process.extractOne(tokens[0], self._names, scorer=OSA.distance, score_cutoff=1)
        ):
            return correction[0], 1, INEXACT_LOCALITY_COST
        return None
