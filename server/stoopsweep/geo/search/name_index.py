"""Matches a phrase against the names of entries."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise
from math import inf, log10

from stoopsweep.geo.names import get_canonical_word, tokenize_name
from stoopsweep.geo.schemas import GeocodeKind
from stoopsweep.geo.search.alignment import (
    GENERIC_WORDS,
    STATION_WORDS,
    QueryWord,
    align_words,
    get_surplus_cost,
    list_omission_costs,
)
from stoopsweep.geo.search.entries import Entry, Point
from stoopsweep.geo.search.localities import LocalityIndex, Qualifier
from stoopsweep.geo.search.query import Phrase
from stoopsweep.geo.search.spelling import SpellingIndex
from stoopsweep.geo.vocabulary import STREET_TYPES

MAX_COST = 3.0
# A match that costs this much more than the best cannot win on its house number or cross street.
MAX_COST_SPREAD = 1.8
ALTERNATE_NAME_COST = 0.12
# Cost of an entry with one tenth of the weight.
WEIGHT_COST = 0.04
MAX_WEIGHT = 10_000
ALIGNED_NAME_COUNT = 24
CACHED_WORD_COUNT = 256


@dataclass(frozen=True, slots=True)
class NameMatch:
    entry: Entry
    name_cost: float
    qualifier: Qualifier

    def get_cost(self, point: Point | None = None) -> float:
        return self.name_cost + self.qualifier.get_cost(self.entry.borough_name, point)


@dataclass(frozen=True, slots=True)
class IndexedName:
    tokens: tuple[str, ...]
    omission_costs: tuple[float, ...]
    entry_costs: dict[Entry, float]


class NameIndex:
    def __init__(self, entries: Iterable[Entry], localities: LocalityIndex) -> None:
        entry_costs: dict[tuple[str, ...], dict[Entry, float]] = defaultdict(dict)
        for entry in sorted(entries, key=lambda entry: -entry.weight):
            weight_cost = WEIGHT_COST * log10(MAX_WEIGHT / min(MAX_WEIGHT, 1 + entry.weight))
            suffix = STATION_WORDS if entry.kind is GeocodeKind.STATION else ()
            for name in [entry.name, *entry.list_alternate_names()]:
                cost = weight_cost + (0.0 if name == entry.name else ALTERNATE_NAME_COST)
                entry_costs[tokenize_name(name) + suffix].setdefault(entry, cost)
        # A name's id is its index in this list, so lower ids have greater weights.
        self._names = [
            IndexedName(tokens, list_omission_costs(tokens), costs) for tokens, costs in entry_costs.items()
        ]
        self._exact_name_ids = {name.tokens: name_id for name_id, name in enumerate(self._names)}
        self._name_ids_by_token: dict[str, list[int]] = defaultdict(list)
        self._name_ids_by_entry: dict[Entry, list[int]] = defaultdict(list)
        for name_id, indexed_name in enumerate(self._names):
            for token in {*indexed_name.tokens, *_list_joined_tokens(indexed_name.tokens)}:
                self._name_ids_by_token[token].append(name_id)
            for entry in indexed_name.entry_costs:
                self._name_ids_by_entry[entry].append(name_id)
        self._spellings = SpellingIndex(self._name_ids_by_token)
        self._localities = localities
        self._get_word_matches = lru_cache(CACHED_WORD_COUNT)(self._match_word)

    def match_phrase(
        self, phrase: Phrase, *, max_cost: float = MAX_COST, entries: Collection[Entry] | None = None
    ) -> list[NameMatch]:
        """Return the matches among `entries`, or among all entries, best first."""
        words, name_id_sets = [], []
        for index, word in enumerate(phrase.name_words):
            is_incomplete = phrase.is_incomplete and index == phrase.max_name_length - 1
            token_costs, name_ids = self._get_word_matches(word, is_incomplete)
            joined_text = phrase.words[index - 1] + word if index and word.isalpha() else None
            words.append(QueryWord(token_costs, joined_text, get_surplus_cost(word)))
            name_id_sets.append(name_ids)
        qualifiers: dict[int, Qualifier] = {}
        best_matches: dict[Entry, tuple[float, NameMatch]] = {}
        for name_id in self._select_name_ids(phrase, words, name_id_sets, entries):
            name = self._names[name_id]
            has_first_word = name_id in name_id_sets[0] or "".join(phrase.name_words[:2]) in name.tokens
            if not has_first_word and words[0].surplus_cost > max_cost:
                continue
            for word_count, alignment_cost in enumerate(align_words(words, name.tokens, name.omission_costs)):
                if alignment_cost > max_cost:
                    continue
                if word_count not in qualifiers:
                    qualifiers[word_count] = self._localities.parse_qualifier(phrase, start=word_count)
                for entry, entry_cost in name.entry_costs.items():
                    match = NameMatch(entry, alignment_cost + entry_cost, qualifiers[word_count])
                    cost = match.get_cost() if entries is None or entry in entries else inf
                    if cost < best_matches.get(entry, (max_cost,))[0]:
                        best_matches[entry] = cost, match
                        max_cost = min(max_cost, cost + MAX_COST_SPREAD)
        return [
            match
            for cost, match in sorted(best_matches.values(), key=lambda item: item[0])
            if cost <= max_cost
        ]

    def _match_word(self, word: str, is_incomplete: bool) -> tuple[dict[str, float], set[int]]:
        token_costs = self._spellings.find_token_costs(word, is_incomplete=is_incomplete)
        return token_costs, {
            name_id for token in token_costs for name_id in self._name_ids_by_token.get(token, ())
        }

    def _select_name_ids(
        self,
        phrase: Phrase,
        words: list[QueryWord],
        name_id_sets: list[set[int]],
        entries: Collection[Entry] | None,
    ) -> list[int]:
        """Return the few names that are worth aligning: those that share the most words with `phrase`."""
        scores: Counter[int] = Counter()
        generic_id_sets = []
        for text, word, name_ids in zip(phrase.name_words, words, name_id_sets, strict=True):
            token = get_canonical_word(text)
            exact_ids = self._name_ids_by_token.get(token, [])
            scores.update(self._name_ids_by_token.get(word.joined_text or "", []) * 4)
            if token in GENERIC_WORDS:
                generic_id_sets.append(name_ids)
            else:
                scores.update(name_ids)
                scores.update(exact_ids)
        if words and len(generic_id_sets) == len(words):
            scores.update(set.intersection(*generic_id_sets))
        for name_ids in generic_id_sets:
            scores.update(name_ids.intersection(scores))
        # Includes names of generic words alone, such as "West St" in "west st manhattan".
        tokens = tuple(map(get_canonical_word, phrase.name_words))
        for length in range(1, len(tokens) + 1):
            if (name_id := self._exact_name_ids.get(tokens[:length])) is not None:
                scores[name_id] += 2 * len(tokens)
        candidate_ids: Iterable[int] = scores
        if entries is not None:
            candidate_ids = {
                name_id for entry in entries for name_id in self._name_ids_by_entry[entry]
            } & scores.keys()
        return sorted(sorted(candidate_ids), key=scores.__getitem__, reverse=True)[:ALIGNED_NAME_COUNT]


def _list_joined_tokens(tokens: tuple[str, ...]) -> list[str]:
    """Return adjacent words as one, such as "laguardia" for "La Guardia Pl"."""
    return [
        first + second
        for first, second in pairwise(tokens)
        if (first + second).isalpha() and first not in STREET_TYPES and second not in GENERIC_WORDS
    ]
