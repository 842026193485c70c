from functools import partial
from typing import Annotated

import typer

from stoopsweep.adapters.system_clock import SystemClock
from stoopsweep.commands.execution import exit_with_error, run_with_session
from stoopsweep.totals.checks import TABLE_CHECKS

app = typer.Typer()


@app.command("check-totals")
def check_totals(
    rebuild: Annotated[bool, typer.Option("--rebuild", help="Correct the rows that differ.")] = False,
) -> None:
    """Compare every rollup and balance with its source rows. The API can keep running."""
    mismatched_table_names = []
    for check in TABLE_CHECKS:
        mismatch_count = run_with_session(check.count_mismatches)
        typer.echo(f"{check.table_name}: {f'{mismatch_count:,} mismatched' if mismatch_count else 'ok'}")
        if mismatch_count and rebuild:
            run_with_session(partial(check.repair_table, now=SystemClock().get_current_time()))
            mismatch_count = run_with_session(check.count_mismatches)
            typer.echo(f"{check.table_name}: {mismatch_count:,} mismatched after the rebuild")
        if mismatch_count:
            mismatched_table_names.append(check.table_name)
    if mismatched_table_names:
        exit_with_error(
            f"Totals differ from their source rows in {', '.join(mismatched_table_names)}; "
            "run `stoopsweep check-totals --rebuild`"
        )
    typer.echo("Every total matches its source rows.")
