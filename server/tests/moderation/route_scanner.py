"""Requests every GET route of the OpenAPI document, so that a new route is covered without being listed."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from itertools import product

from httpx import URL

from stoopsweep.app import build_openapi_document
from stoopsweep.stats.map_grid import MAX_GRID_ZOOM, find_cell
from tests.activity.steps import PARK_SLOPE_BOUNDS
from tests.geo.factories import PARK_SLOPE_POINT

PARK_SLOPE_CELL = find_cell(**PARK_SLOPE_POINT, zoom=MAX_GRID_ZOOM)
# A route is requested with each combination of the values of its parameters, and refuses those that
# belong to another route's parameter of the same name.
CONSTANT_PARAMETER_VALUES = {
    **{name: [value] for name, value in PARK_SLOPE_BOUNDS.items()},
    "zoom": [10, 17],
    "gridZoom": [MAX_GRID_ZOOM],
    "cells": [f"{PARK_SLOPE_CELL.y}_{PARK_SLOPE_CELL.x}"],
    "period": ["all", "24h", "week", "upcoming", "past"],
    "subject": ["individuals", "groups"],
    "kind": ["neighborhood"],
    "query": [""],
    "startDate": ["2027-01-01"],
    "endDate": ["2027-01-31"],
}


@cache
def get_parameter_names_by_route():
    return {
        route: [parameter["name"] for parameter in operations["get"].get("parameters", [])]
        for route, operations in build_openapi_document()["paths"].items()
        if "get" in operations
    }


@dataclass(frozen=True)
class RouteScanner:
    id_parameter_values: dict[str, list[object]]
    # Photos and share pages, which the OpenAPI document omits.
    undocumented_urls: list[str]

    def generate_requests(self) -> Iterator[tuple[str, str]]:
        values_by_name = CONSTANT_PARAMETER_VALUES | self.id_parameter_values
        for route, parameter_names in get_parameter_names_by_route().items():
            names = [name for name in parameter_names if name in values_by_name]
            for values in product(*(values_by_name[name] for name in names)):
                arguments = dict(zip(names, map(str, values), strict=True))
                query = {name: value for name, value in arguments.items() if f"{{{name}}}" not in route}
                yield route, str(URL(route.format(**arguments), params=query))
        for url in self.undocumented_urls:
            yield url, url

    async def fetch_bodies(self, client):
        """Map the route and URL of each successful request to its response body."""
        responses = {(route, url): await client.get(url) for route, url in self.generate_requests()}
        return {request: response.text for request, response in responses.items() if response.is_success}

    async def find_leaks(self, clients, values):
        """Map each of `values` that a successful request's URL or body contains to those routes."""
        leaks = {}
        for client in clients:
            for (route, url), body in (await self.fetch_bodies(client)).items():
                for value in values:
                    if value in url or value in body:
                        leaks.setdefault(value, set()).add(route)
        return leaks
