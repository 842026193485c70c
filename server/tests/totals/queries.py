from stoopsweep.core.context import open_context
from stoopsweep.totals.checks import TABLE_CHECKS


async def find_mismatched_tables(runtime):
    async with open_context(runtime) as context:
        return [check.table_name for check in TABLE_CHECKS if await check.count_mismatches(context.session)]
