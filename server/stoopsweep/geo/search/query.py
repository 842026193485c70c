"""Splits a query in each way that it can be read: as a name, an address or an intersection."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from stoopsweep.geo.names import fold_text, get_canonical_word, parse_house_key, split_words
from stoopsweep.geo.vocabulary import DIRECTIONS, STREET_TYPES

MAX_WORD_COUNT = 12
MAX_INTERSECTION_READINGS = 2
STREET_END_WORDS = {*STREET_TYPES, *DIRECTIONS}
CARDINAL_WORDS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"]

# "123", "40-11", "844/848" or "12 1/2", but not the ordinal in "5th Ave".
HOUSE_NUMBER_PATTERN = re.compile(
    r"""
    (?:no\b|\W)* (?P<first>[0-9]++) (?!(?:st|nd|rd|th)\b)
    (?: \s+ 1/2\b | \s* (?P<separator>[-/&.,\ ]) \s* (?P<second>[0-9]++) (?!(?:st|nd|rd|th)\b) )?
    """,
    re.VERBOSE,
)
# A business, unit or borough before the address, as in "Joe's Pizza, 7 Carmine St".
LEADING_QUALIFIER_PATTERN = re.compile(
    r"([^0-9,]+|(?:apt|suite|unit)\b[^,]*),\s*(?=[0-9-]+[a-z]?\s+\w)(?![0-9]{5}\b)"
)
CONNECTOR_PATTERN = re.compile(r"[&@/+]|\b(?:and|at|between|btwn?|near)\b")


@dataclass(frozen=True)
class Phrase:
    """Words that start with a name and may continue with a unit, neighborhood, borough or ZIP code."""

    words: tuple[str, ...]
    # The name cannot extend beyond this many words, because a comma follows them.
    max_name_length: int
    # The last of those words may be half typed.
    is_incomplete: bool

    @property
    def name_words(self) -> tuple[str, ...]:
        return self.words[: self.max_name_length]


@dataclass(frozen=True)
class AddressQuery:
    # Readings of the house number, most likely first: "40-11" is 4011 in Queens, and elsewhere 40.
    house_keys: tuple[int, ...]
    street: Phrase


def normalize_query(query: str) -> str:
    text = fold_text(query.replace("\u00bd", " ")).strip()
    text = re.sub(r"^(?:(?:at|on|near) )?(?:the )?(?:corner|intersection) of |^(?:at|near) ", "", text)
    match = LEADING_QUALIFIER_PATTERN.match(text)
    return f"{text[match.end() :]}, {match[1]}" if match else text


def parse_phrase(text: str) -> Phrase:
    text = text.lstrip(" ,.-")
    words = tuple(split_words(text)[:MAX_WORD_COUNT])
    name_text = re.split(r"[,;#\n]", text, maxsplit=1)[0]
    ends_with_ordinal = re.search(r"[0-9](?:st?|nd?|rd?|th?)$", text) is not None
    return Phrase(
        words=words,
        max_name_length=min(len(split_words(name_text)), len(words)),
        is_incomplete=name_text == text and not ends_with_ordinal,
    )


def parse_addresses(text: str) -> list[AddressQuery]:
    first_word, _, remainder = text.partition(" ")
    if first_word in CARDINAL_WORDS:
        text = f"{CARDINAL_WORDS.index(first_word) + 1} {remainder}"
    match = HOUSE_NUMBER_PATTERN.match(text)
    if match is None:
        return []
    queries = []
    for house_numbers, street_text in _list_address_readings(match):
        house_keys = tuple(key for key in map(parse_house_key, house_numbers) if key is not None)
        street = parse_phrase(street_text)
        if house_keys and street.words:
            queries.append(AddressQuery(house_keys, street))
    return queries


def _list_address_readings(match: re.Match[str]) -> Iterator[tuple[list[str], str]]:
    """Yield the possible house numbers with the text that follows them."""
    first, separator, second = match.groups()
    # A second number may belong to the street, as in "4420 13 Ave".
    yield [first], match.string[match.end("first" if second else 0) :]
    if second is None:
        return
    remainder = match.string[match.end() :]
    if first == second:
        yield [first], remainder
    if separator in "-/&":
        range_ends = [first, second] if len(second) >= len(first) else [first]
        yield [f"{first}-{second}", *range_ends], remainder
        # Forms with a separate field for the number repeat it, as in "203-205 205 Cypress Ave".
        if repetition := re.match(rf"\s+(?:{first}-{second}|{first}|{second})\s", remainder):
            yield [repetition[0]], remainder[repetition.end() :]
    elif len(second) == 2:
        yield [f"{first}-{second}"], remainder


def parse_intersections(text: str) -> list[tuple[Phrase, Phrase]]:
    first_text, *other_texts = CONNECTOR_PATTERN.split(text)
    if other_texts:
        return [(replace(parse_phrase(first_text), is_incomplete=False), parse_phrase(",".join(other_texts)))]
    # Without a connector, the first street is one word or ends with its type or direction: "5th ave 3rd st".
    phrase = parse_phrase(text)
    words = phrase.words
    split_indexes = [
        index for index in range(2, len(words)) if get_canonical_word(words[index - 1]) in STREET_END_WORDS
    ]
    if len(words) > 1 and not words[0].isdecimal():
        split_indexes.append(1)
    return [
        (Phrase(words[:index], index, False), Phrase(words[index:], len(words) - index, phrase.is_incomplete))
        for index in split_indexes[:MAX_INTERSECTION_READINGS]
    ]
