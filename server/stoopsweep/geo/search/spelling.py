"""Finds the tokens that a typed word may stand for: exactly, half typed or misspelled."""

from bisect import bisect_left
from collections.abc import Iterable
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from stoopsweep.geo.names import get_canonical_word
from stoopsweep.geo.vocabulary import CANONICAL_WORDS, ORDINAL_VALUES

HALF_TYPED_COST = 0.35
HALF_TYPED_NUMBER_COST = 0.9
ABBREVIATION_COST = 0.7
TYPO_COST = 0.6
MIN_ABBREVIATION_LENGTH = 3
MIN_LENGTH_FOR_ONE_TYPO = 3
MIN_LENGTH_FOR_TWO_TYPOS = 7
MIN_LENGTH_FOR_HALF_TYPED_TYPO = 5
MAX_WORD_LENGTH = 30


class SpellingIndex:
    def __init__(self, tokens: Iterable[str]) -> None:
        self._tokens_by_spelling = (
            {token: token for token in tokens}
            | {word: str(value) for word, value in ORDINAL_VALUES.items()}
            | {"saint": get_canonical_word("saint")}
        )
        self._spellings = sorted(self._tokens_by_spelling)
        self._get_prefixes = cache(self._list_prefixes)

    def find_token_costs(self, word: str, *, is_incomplete: bool) -> dict[str, float]:
        costs = {get_canonical_word(word): 0.0}
        if len(word) <= MAX_WORD_LENGTH:
            for spelling, cost in self._find_completions(word, is_incomplete) + self._find_corrections(
                word, is_incomplete
            ):
                token = self._tokens_by_spelling[spelling]
                costs[token] = min(cost, costs.get(token, cost))
        return costs

    def _find_completions(self, word: str, is_incomplete: bool) -> list[tuple[str, float]]:
        if is_incomplete:
            cost = HALF_TYPED_NUMBER_COST if word.isdecimal() else HALF_TYPED_COST
        elif len(word) >= MIN_ABBREVIATION_LENGTH and not word.isdecimal() and word not in CANONICAL_WORDS:
            cost = ABBREVIATION_COST
        else:
            return []
        start, end = bisect_left(self._spellings, word), bisect_left(self._spellings, word + "\uffff")
        return [(spelling, cost) for spelling in self._spellings[start:end]]

    def _find_corrections(self, word: str, is_incomplete: bool) -> list[tuple[str, float]]:
        if len(word) < MIN_LENGTH_FOR_ONE_TYPO or word.isdecimal() or word in CANONICAL_WORDS:
            return []
        max_typo_count = 2 if len(word) >= MIN_LENGTH_FOR_TWO_TYPOS else 1
        searches = [(self._spellings, max_typo_count, 0.0)]
        if is_incomplete and len(word) >= MIN_LENGTH_FOR_HALF_TYPED_TYPO:
            searches.append((self._get_prefixes(len(word)), 1, HALF_TYPED_COST))
        return [
            (self._spellings[index], base_cost + typo_count * TYPO_COST)
            for choices, cutoff, base_cost in searches
            for _, typo_count, index in process.extract(
                word, choices, scorer=OSA.distance, score_cutoff=cutoff, limit=None
            )
        ]

    def _list_prefixes(self, length: int) -> list[str]:
        return [spelling[:length] for spelling in self._spellings]
