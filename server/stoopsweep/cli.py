"""Operator CLI: `stoopsweep --help`."""

import typer

from stoopsweep.commands.campaigns import app as campaigns_app
from stoopsweep.commands.exports import app as exports_app
from stoopsweep.commands.flags import app as flags_app
from stoopsweep.commands.milestones import app as milestones_app
from stoopsweep.commands.moderation import app as moderation_app
from stoopsweep.commands.offers import app as offers_app
from stoopsweep.commands.partners import app as partners_app
from stoopsweep.commands.region import app as region_app
from stoopsweep.commands.schema import app as schema_app
from stoopsweep.commands.tiles import app as tiles_app
from stoopsweep.commands.totals import app as totals_app

app = typer.Typer(help="Operate a Stoopsweep server.", no_args_is_help=True, add_completion=False)
app.add_typer(schema_app)
app.add_typer(tiles_app)
app.add_typer(region_app)
app.add_typer(campaigns_app)
app.add_typer(milestones_app)
app.add_typer(partners_app)
app.add_typer(offers_app)
app.add_typer(totals_app)
app.add_typer(flags_app)
app.add_typer(moderation_app)
app.add_typer(exports_app)
