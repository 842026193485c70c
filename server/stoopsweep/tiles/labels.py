"""Label text for the app's glyphs, which cover Latin-1 only."""

import re
import unicodedata

MAX_GLYPH_CODE_POINT = 255
PUNCTUATION_REPLACEMENTS = str.maketrans("\u2018\u2019\u201c\u201d\u2013\u2014", "''\"\"--")
PARENTHETICAL_PATTERN = re.compile(r"\s*\(.*?\)")


def format_label(name: str) -> str:
    """Return `name` without parentheticals and with Latin-1 characters only.

    MapLibre Native drops a whole tile when a label needs a glyph range that is not bundled.
    """
    text = PARENTHETICAL_PATTERN.sub("", unicodedata.normalize("NFC", name))
    characters = [_convert_character(character) for character in text.translate(PUNCTUATION_REPLACEMENTS)]
    return " ".join("".join(characters).split())


def _convert_character(character: str) -> str:
    if _has_glyph(character):
        return character
    return "".join(part for part in unicodedata.normalize("NFKD", character) if _has_glyph(part))


def _has_glyph(character: str) -> bool:
    # The style draws some labels in upper case, and the upper case of U+00FF is outside Latin-1.
    return ord(max(character + character.upper())) <= MAX_GLYPH_CODE_POINT
