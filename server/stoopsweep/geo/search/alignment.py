"""Word-level edit distance between a query and a name. Lower costs are better; 0 is an exact match."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from math import inf

from stoopsweep.geo.names import get_canonical_word
from stoopsweep.geo.vocabulary import DIRECTIONS, STREET_TYPES

FILLER_WORDS = {"and", "at", "jr", "of", "the"}
# Appended to the name of each station, and free to omit.
STATION_WORDS = ("subway", "station")
GENERIC_WORDS = {*STREET_TYPES, *DIRECTIONS, *FILLER_WORDS, *STATION_WORDS}

# "Mac Dougal" against "MacDougal", in either direction.
SPACING_COST = 0.05


@dataclass(frozen=True, slots=True)
class QueryWord:
    # Cost of reading the word as each token of the index.
    token_costs: Mapping[str, float]
    # The word joined to the previous one.
    joined_text: str | None
    surplus_cost: float


def get_surplus_cost(word: str) -> float:
    """Return the cost of a query word that the name lacks."""
    token = get_canonical_word(word)
    if token in FILLER_WORDS:
        return 0.1
    if token in GENERIC_WORDS:
        return 1.0
    if token.isdecimal():
        return 2.5
    return 0.3 if len(token) == 1 else 2.0


def list_omission_costs(tokens: Sequence[str]) -> tuple[float, ...]:
    """Return, for each token of a name, the cost of a query that lacks it."""
    costs = []
    for index, token in enumerate(tokens):
        is_initial = len(token) == 1 and not token.isdecimal() and 0 < index < len(tokens) - 1
        if token in STATION_WORDS and index > 0:
            costs.append(0.0)
        elif token in FILLER_WORDS or is_initial:
            costs.append(0.1)
        elif token in STREET_TYPES and index > 0:
            costs.append(0.2)
        elif token in DIRECTIONS:
            costs.append(0.5)
        else:
            # A query more often stops early than it starts in the middle of a name.
            costs.append((1.0 if index == 0 else 0.5) + (0.4 if token.isdecimal() else 0.0))
    return tuple(costs)


def align_words(
    words: Sequence[QueryWord], tokens: Sequence[str], omission_costs: Sequence[float]
) -> list[float]:
    """Return, at each index n, the lowest cost of reading the first n words as the name `tokens`.

    A reading must match a token that is not generic, if the name has one. Otherwise its cost is infinite.
    """
    is_name_generic = GENERIC_WORDS.issuperset(tokens)
    first_row = [0.0]
    for word in words:
        first_row.append(first_row[-1] + word.surplus_cost)
    # Row i of `all_rows` has the costs for the first i tokens; `matched_rows` only of valid readings.
    all_rows, matched_rows = [first_row], [[inf] * len(first_row)]
    for token_index, (token, omission_cost) in enumerate(zip(tokens, omission_costs, strict=True)):
        joined_token = tokens[token_index - 1] + token if token_index else ""
        source_rows = all_rows if is_name_generic or token not in GENERIC_WORDS else matched_rows
        all_row = [cost + omission_cost for cost in all_rows[-1]]
        matched_row = [cost + omission_cost for cost in matched_rows[-1]]
        for index, word in enumerate(words):
            token_cost = word.token_costs.get(token, inf)
            matched_cost = source_rows[-1][index] + token_cost
            if joined_token in word.token_costs:
                matched_cost = min(
                    matched_cost, all_rows[-2][index] + word.token_costs[joined_token] + SPACING_COST
                )
            if word.joined_text == token:
                matched_cost = min(matched_cost, all_rows[-1][index - 1] + SPACING_COST)
            matched_row[index + 1] = min(
                matched_row[index + 1], matched_row[index] + word.surplus_cost, matched_cost
            )
            all_row[index + 1] = min(
                all_row[index + 1],
                all_row[index] + word.surplus_cost,
                all_rows[-1][index] + token_cost,
                matched_cost,
            )
        all_rows.append(all_row)
        matched_rows.append(matched_row)
    return matched_rows[-1]
