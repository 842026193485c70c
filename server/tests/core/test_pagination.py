from uuid import uuid4

import pytest
from sqlalchemy import select

from stoopsweep.core.context import open_context
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.core.pagination import PageRequest, encode_cursor, fetch_page
from stoopsweep.users.models import User
from tests.users.factories import create_user


async def fetch_name_page(runtime, cursor=None):
    async with open_context(runtime) as context:
        rows, next_cursor = await fetch_page(
            context.session,
            select(User),
            page=PageRequest(cursor=cursor, limit=2),
            sort_columns=[User.created_at, User.display_name, User.id],
            descending=True,
        )
    return [row.User.display_name for row in rows], next_cursor


async def test_cursor_continues_after_previous_page(runtime):
    for display_name in "ABC":
        await create_user(runtime, display_name=display_name)

    first_names, cursor = await fetch_name_page(runtime)
    second_names, _ = await fetch_name_page(runtime, cursor)

    assert (first_names, second_names) == (["C", "B"], ["A"])


async def test_full_last_page_has_no_cursor(runtime):
    for display_name in "AB":
        await create_user(runtime, display_name=display_name)

    assert await fetch_name_page(runtime) == (["B", "A"], None)


async def test_malformed_cursor_is_refused(runtime):
    with pytest.raises(InvalidInputError, match="cursor"):
        await fetch_name_page(runtime, "not-a-cursor")


@pytest.mark.parametrize(
    "timestamp", ["0001-01-01T00:00+23:00", "9999-12-31T23:59-23:00", "2027-01-13T15:00"]
)
async def test_cursor_with_an_invalid_timestamp_is_refused(runtime, timestamp):
    with pytest.raises(InvalidInputError, match="cursor"):
        await fetch_name_page(runtime, encode_cursor([timestamp, "A", uuid4()]))
