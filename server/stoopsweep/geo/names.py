"""Normalizes and formats street names and house numbers, for both the import and the search."""

import re
import unicodedata

from stoopsweep.geo.vocabulary import CANONICAL_WORDS, DIRECTIONS, ORDINAL_VALUES, STREET_TYPES, TENS_VALUES

MAX_HOUSE_KEY_DIGITS = 9
ACRONYMS = {"fdr", "jfk", "ny", "rfk", "uss"}
LOWERCASE_WORDS = {"and", "of", "the"}


def get_ordinal_suffix(number: int) -> str:
    return "th" if 11 <= number % 100 <= 13 else {1: "st", 2: "nd", 3: "rd"}.get(number % 10, "th")


def get_canonical_word(word: str) -> str:
    return CANONICAL_WORDS.get(word, word)


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents and apostrophes, and with every dash as a hyphen."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return re.sub("[\u2010-\u2015\u2212]", "-", re.sub("[\u0300-\u036f'`\u2018\u2019]", "", decomposed_text))


def split_words(text: str) -> list[str]:
    """Split `text` into lower-case words, with ordinals as plain numbers: "W42nd St." is w, 42, st."""
    words: list[str] = []
    for digits, letters in re.findall(r"(?=[^\W_])([0-9]*)([^\W0-9_]*)", fold_text(text)):
        if digits:
            words.append(digits)
            letters = _remove_ordinal_suffix(letters, int(digits))
        if letters in ORDINAL_VALUES:
            tens_value = TENS_VALUES[words.pop()] if words and words[-1] in TENS_VALUES else 0
            words.append(str(tens_value + ORDINAL_VALUES[letters]))
        elif letters:
            words.append(letters)
    return words


def _remove_ordinal_suffix(letters: str, number: int) -> str:
    """Return the word that follows a number: none in "21st", "st" in "42st" and "ave" in "5thave"."""
    expected_suffix = get_ordinal_suffix(number)
    # Half typed, as in "42n", or in the older style, as in "42d".
    if letters in expected_suffix:
        return ""
    has_suffix = letters[:2] in (expected_suffix, "nd", "th")
    return letters[2:] if has_suffix and get_canonical_word(letters[2:]) in ("", *STREET_TYPES) else letters


def tokenize_name(name: str) -> tuple[str, ...]:
    return tuple(get_canonical_word(word) for word in split_words(name))


def format_street_name(source_name: str) -> str:
    """Return the label of a street: "WEST 40 STREET" and "W  40 ST" are both "W 40th St"."""
    words = re.sub(r"\b(ma?c) (?=[a-z]{3})", r"\1_", source_name.lower()).split()
    return " ".join(_format_word(words, index) for index in range(len(words))).replace("_", "")


def _format_word(words: list[str], index: int) -> str:
    word = words[index]
    tokens = [get_canonical_word(word) for word in words]
    token, following_tokens = tokens[index], tokens[index + 1 :]
    if word.isdecimal():
        is_ordinal = bool(following_tokens) and following_tokens[0] in (*STREET_TYPES, "walk")
        return word + get_ordinal_suffix(int(word)) if is_ordinal else word
    if word[0].isdecimal() or (word in LOWERCASE_WORDS and index > 0):
        return word
    if word in ACRONYMS:
        return word.upper()
    if token in STREET_TYPES:
        is_suffix = index > 0 and all(following in DIRECTIONS for following in following_tokens)
        if is_suffix:
            return STREET_TYPES[token][0].title()
        # Elsewhere "St" and "Dr" are the titles Saint and Doctor.
        return (word if word in ("st", "saint", "dr") else token).title()
    if token in DIRECTIONS:
        if following_tokens and following_tokens[0][0].isdecimal():
            return DIRECTIONS[token][0].upper()
        # A single letter is also an initial (Thomas S Boyland St) or an avenue's name (Avenue N).
        is_letter = index > 0 and (bool(following_tokens) or tokens[:index] == ["avenue"])
        return (word if is_letter else token).title()
    return token.title()


def parse_house_key(house_number: str) -> int | None:
    """Return the number without its hyphen and suffix, so that "40-11", "4011" and "40-11A" are equal."""
    match = re.match(r"\s*([0-9]+)(?:\s*-\s*([0-9]+))?", house_number)
    if match is None:
        return None
    digits = match[1] + (match[2].zfill(2) if match[2] else "")
    return int(digits) if len(digits) <= MAX_HOUSE_KEY_DIGITS else None
