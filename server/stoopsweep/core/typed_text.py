"""Normalizes values that people type or paste: identifiers, codes, numbers and dates."""

import re
import unicodedata

from stoopsweep.core.schemas import collapse_whitespace


def normalize_typed_text(text: str) -> str:
    """Convert full-width characters, dashes and apostrophes to ASCII, and remove invisible characters."""
    text = unicodedata.normalize("NFKC", text)
    text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    text = re.sub(r"[\u2010-\u2015\u2212]", "-", text)
    return collapse_whitespace(re.sub(r"[\u2018\u2019]", "'", text))
