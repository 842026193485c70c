from sqlalchemy import select

from stoopsweep.points.models import LedgerEntry
from stoopsweep.stats.models import GroupScore, ScopeTotal
from stoopsweep.stats.periods import ALL_TIME_KEY
from tests.support.database import fetch_scalars


async def fetch_balance(client):
    return (await client.get("/me")).json()["points"]


async def fetch_ledger(runtime):
    entries = await fetch_scalars(runtime, select(LedgerEntry).order_by(LedgerEntry.id))
    return [(entry.kind, entry.amount) for entry in entries]


async def fetch_scope_total(runtime, scope):
    [total] = await fetch_scalars(runtime, select(ScopeTotal).where(ScopeTotal.scope_id == scope.id))
    return total


async def fetch_group_points(runtime, group):
    statement = select(GroupScore.points).filter_by(
        scope_id=group.campaign_id, period_key=ALL_TIME_KEY, group_id=group.id
    )
    return sum(await fetch_scalars(runtime, statement))


async def fetch_distinct_values(runtime, *columns):
    return {value for column in columns for value in await fetch_scalars(runtime, select(column))}
