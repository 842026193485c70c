"""The options that define a campaign's region."""

from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

import typer
from geoalchemy2 import WKBElement
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.commands.arguments import parse_bounds
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.geo.importing.area_files import build_file_region
from stoopsweep.geo.importing.campaign_areas import (
    DEFAULT_REGION_BUFFER_M,
    build_borough_region,
    build_box_region,
)

PANEL = "Region"

NycOption = Annotated[
    bool,
    typer.Option(
        "--nyc", rich_help_panel=PANEL, help="All five boroughs, with their areas. Needs import-region."
    ),
]
BoroughsOption = Annotated[
    list[str] | None,
    typer.Option(
        "--borough", rich_help_panel=PANEL, help="One New York borough, with its areas. Repeatable."
    ),
]
BoundsOption = Annotated[
    str | None,
    typer.Option("--bounds", rich_help_panel=PANEL, help="A box in degrees: WEST,SOUTH,EAST,NORTH."),
]
RegionFileOption = Annotated[
    Path | None,
    typer.Option(
        "--region-file",
        exists=True,
        dir_okay=False,
        rich_help_panel=PANEL,
        help="All polygons of a GeoJSON file.",
    ),
]
BufferOption = Annotated[
    int | None,
    typer.Option(
        "--buffer-m",
        min=0,
        max=10_000,
        rich_help_panel=PANEL,
        show_default=str(DEFAULT_REGION_BUFFER_M),
        help="Margin around the boroughs or polygons, in meters.",
    ),
]
CrsOption = Annotated[
    str | None,
    typer.Option(
        "--crs",
        help="Coordinate system of the file, such as EPSG:2263.",
        show_default="its crs member, else WGS84",
    ),
]


@dataclass(frozen=True)
class RegionOptions:
    is_citywide: bool
    borough_names: list[str] | None
    bounds_text: str | None
    path: Path | None
    buffer_m: int | None
    crs: str | None

    @property
    def is_new_york(self) -> bool:
        return self.is_citywide or bool(self.borough_names)

    @property
    def is_empty(self) -> bool:
        return not self.is_new_york and all(
            value is None for value in (self.bounds_text, self.path, self.buffer_m, self.crs)
        )

    async def build_region(self, session: AsyncSession) -> WKBElement:
        if [self.is_new_york, self.bounds_text is not None, self.path is not None].count(True) != 1:
            raise InvalidInputError(
                "Exactly one of --nyc, --borough, --bounds and --region-file is required", field="region"
            )
        if self.bounds_text is not None:
            return await build_box_region(session, bounds=parse_bounds(self.bounds_text))
        typer.echo("Building the region")
        buffer_m = DEFAULT_REGION_BUFFER_M if self.buffer_m is None else self.buffer_m
        if self.path is not None:
            return await build_file_region(session, path=self.path, crs=self.crs, buffer_m=buffer_m)
        return await build_borough_region(session, borough_names=self.borough_names, buffer_m=buffer_m)
