import asyncio

import pytest
from sqlalchemy import text

from stoopsweep.core.context import open_context
from stoopsweep.totals.checks import TABLE_CHECKS
from tests.contributions.factories import log_contribution
from tests.groups.factories import create_group
from tests.stats.queries import fetch_balance, fetch_scope_total
from tests.totals.queries import find_mismatched_tables

CORRUPTIONS = [
    ("UPDATE users SET points = points + 1", ["users"]),
    ("UPDATE users SET total_pounds = 0", ["users"]),
    ("DELETE FROM ledger_entries", ["ledger_entries", "users"]),
    ("UPDATE user_scores SET points = 1 WHERE period_key = '2027-W02'", ["user_scores", "user_score_counts"]),
    ("UPDATE user_score_counts SET score_count = 2", ["user_score_counts"]),
    ("DELETE FROM group_scores", ["group_scores"]),
    ("UPDATE scope_participants SET contribution_count = 0", ["scope_participants"]),
    ("UPDATE scope_weeks SET week_start = week_start - 7", ["scope_weeks"]),
    ("UPDATE scope_totals SET participant_count = 5, bags = 9", ["scope_totals"]),
    ("DELETE FROM map_cells", ["map_cells"]),
]


@pytest.fixture(autouse=True)
async def contribution(runtime, client, campaign, areas):
    group = await create_group(runtime, campaign, members=[client.user])
    return await log_contribution(client, campaign, bags=3, pounds=12.4, groupId=group.id)


async def execute_statement(runtime, statement):
    async with open_context(runtime) as context:
        await context.session.execute(text(statement))


async def corrupt_every_table(runtime):
    for statement, _ in CORRUPTIONS:
        await execute_statement(runtime, statement)


async def repair_every_table(runtime):
    for check in TABLE_CHECKS:
        async with open_context(runtime) as context:
            await check.repair_table(context.session, now=context.now)


async def test_command_succeeds_on_correct_totals(run_command):
    result = await run_command("check-totals")

    assert (result.exit_code, result.output.splitlines()[-1]) == (0, "Every total matches its source rows.")


@pytest.mark.parametrize(("statement", "expected_table_names"), CORRUPTIONS)
async def test_check_finds_the_corrupted_table(runtime, statement, expected_table_names):
    await execute_statement(runtime, statement)

    assert await find_mismatched_tables(runtime) == expected_table_names


async def test_command_reports_a_mismatch_and_changes_nothing(runtime, campaign, run_command):
    await execute_statement(runtime, "UPDATE scope_totals SET bags = 9")

    result = await run_command("check-totals")

    assert result.exit_code == 1
    assert "scope_totals: 4 mismatched" in result.output
    assert (await fetch_scope_total(runtime, campaign)).bags == 9


async def test_rebuild_corrects_every_table(runtime, client, campaign, run_command):
    await corrupt_every_table(runtime)

    result = await run_command("check-totals", "--rebuild")

    assert (result.exit_code, await find_mismatched_tables(runtime)) == (0, [])
    assert (await fetch_balance(client), (await fetch_scope_total(runtime, campaign)).bags) == (54, 3)


async def test_check_during_writes_finds_no_mismatch(runtime, client, campaign):
    async def log_contributions():
        for _ in range(10):
            await log_contribution(client, campaign)

    writer_task = asyncio.create_task(log_contributions())
    mismatched_tables = []
    while not writer_task.done():
        mismatched_tables += await find_mismatched_tables(runtime)
    await writer_task

    assert mismatched_tables == []


async def test_two_repairs_during_writes_lose_and_double_nothing(runtime, client, other_client, campaign):
    await corrupt_every_table(runtime)

    await asyncio.gather(
        repair_every_table(runtime),
        repair_every_table(runtime),
        *(log_contribution(author, campaign, bags=1) for author in [client, other_client] * 10),
    )

    assert await find_mismatched_tables(runtime) == []
    assert (await fetch_scope_total(runtime, campaign)).bags == 23
