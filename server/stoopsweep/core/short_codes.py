"""Codes that people read aloud and type: event join codes and redemption codes."""

import re
import secrets

from stoopsweep.core.typed_text import normalize_typed_text

# Omits the look-alike characters 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_short_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_short_code(code: str) -> str:
    """Remove whitespace, hyphens and dashes, and convert to upper case."""
    return re.sub(r"[ -]", "", normalize_typed_text(code)).upper()
