from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from stoopsweep.core.context import open_context
from stoopsweep.points.ledger import add_ledger_entry
from stoopsweep.points.models import LedgerEntryKind
from stoopsweep.stats.models import UserScore
from stoopsweep.users.service import lock_user
from tests.contributions.factories import get_contribution_path, log_contribution
from tests.stats.queries import fetch_balance, fetch_distinct_values, fetch_ledger


async def commit_ledger_entry(runtime, client, kind, amount, source_id=None):
    async with open_context(runtime) as context:
        user = await lock_user(context, user_id=client.user.id)
        add_ledger_entry(context, user=user, kind=kind, amount=amount, source_id=source_id or uuid4())


async def test_every_change_is_a_ledger_entry(runtime, client, campaign):
    path = get_contribution_path(await log_contribution(client, campaign, bags=3))
    await client.patch(path, json={"bags": 5})
    await client.delete(path)

    assert await fetch_ledger(runtime) == [("contribution", 30), ("correction", 20), ("correction", -50)]


async def test_redemption_lowers_the_balance_but_no_score(runtime, client, campaign):
    await log_contribution(client, campaign, bags=3)

    await commit_ledger_entry(runtime, client, LedgerEntryKind.REDEMPTION, -25)

    assert await fetch_balance(client) == 5
    assert await fetch_distinct_values(runtime, UserScore.points) == {30}


async def test_deleting_spent_points_makes_the_balance_negative(runtime, client, campaign):
    contribution = await log_contribution(client, campaign, bags=3)
    await commit_ledger_entry(runtime, client, LedgerEntryKind.REDEMPTION, -25)

    await client.delete(get_contribution_path(contribution))

    assert await fetch_balance(client) == -25


async def test_second_refund_of_a_redemption_violates_a_constraint(runtime, client):
    redemption_id = uuid4()
    await commit_ledger_entry(runtime, client, LedgerEntryKind.REFUND, 25, redemption_id)

    with pytest.raises(IntegrityError):
        await commit_ledger_entry(runtime, client, LedgerEntryKind.REFUND, 25, redemption_id)
