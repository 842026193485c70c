"""SQL expressions for matching names regardless of case, accents, spaces and punctuation."""

from sqlalchemy import ColumnElement, Computed, SQLColumnExpression, and_, func, literal_column, select, true
from sqlalchemy.orm import MappedColumn, mapped_column

# Combining accents, the typographic apostrophe and dash, and ASCII from the space to the slash.
IGNORED_CHARACTER_PATTERN = "[\u0300-\u036f’– -/]"
# Letters whose diacritic Unicode does not decompose, and their base letters.
STROKED_LETTERS = "øłđ"
BASE_LETTERS = "old"


def build_search_key(text: SQLColumnExpression[str | None] | str) -> ColumnElement[str]:
    # A generated column cannot call unaccent(), which is not immutable.
    decomposed_text = func.lower(func.normalize(text, literal_column("NFKD")))
    return func.regexp_replace(
        func.translate(decomposed_text, STROKED_LETTERS, BASE_LETTERS), IGNORED_CHARACTER_PATTERN, "", "g"
    )


def build_search_key_column(text: SQLColumnExpression[str | None]) -> MappedColumn[str]:
    """Return a generated column, which saves a search from computing the key of every row."""
    return mapped_column(Computed(build_search_key(text), persisted=True), deferred=True)


def build_substring_filter(search_key: SQLColumnExpression[str], text: str) -> ColumnElement[bool]:
    # The subquery makes PostgreSQL compute the key of `text` once, not once a row.
    return func.strpos(search_key, select(build_search_key(text)).scalar_subquery()) > 0


def build_all_words_filter(search_key: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    return and_(true(), *(build_substring_filter(search_key, word) for word in query.split()))
