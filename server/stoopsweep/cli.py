"""Operator CLI: `stoopsweep --help`."""

import typer

from stoopsweep.commands.schema import app as schema_app

app = typer.Typer(help="Operate a Stoopsweep server.", no_args_is_help=True, add_completion=False)
app.add_typer(schema_app)
