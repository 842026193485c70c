import pytest
from fastapi.routing import iter_route_contexts

from tests.api.access_table import ACCESS_TABLE, Statuses
from tests.api.sample_requests import send_sample_request
from tests.api.scenario import EVENT_TITLE, NOTE, OWNER_IDENTIFIER
from tests.events.factories import JOIN_CODE

READ_ROUTES = [route for route in ACCESS_TABLE if route.startswith("GET ")]
# The reads share one scenario, and each write has its own.
ROUTE_BATCHES = [
    pytest.param(READ_ROUTES, id="GET"),
    *(pytest.param([route], id=route) for route in ACCESS_TABLE if route not in READ_ROUTES),
]


async def fetch_statuses(scenario, route, anonymous_client):
    clients = [anonymous_client, scenario.outsider, scenario.member, scenario.owner]
    responses = [await send_sample_request(scenario, route, client) for client in clients]
    return Statuses(*(response.status_code for response in responses))


async def list_readable_secrets(scenario, client):
    """Return the names of the restricted values that occur in the response of any GET route."""
    secrets = {
        "event_id": str(scenario.values["event_id"]),
        "event_title": EVENT_TITLE,
        "identifier": OWNER_IDENTIFIER,
        "join_code": JOIN_CODE,
        "note": NOTE,
        "photo": scenario.values["file_name"].removesuffix(".jpg"),
        "redemption_code": scenario.values["redemption_code"],
    }
    responses = [await send_sample_request(scenario, route, client) for route in READ_ROUTES]
    return [
        name
        for name, value in secrets.items()
        if any(value in response.text and value not in response.url.path for response in responses)
    ]


def test_table_lists_every_http_route(app):
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ()
        if method != "HEAD"
    }

    assert set(ACCESS_TABLE) == routes


@pytest.mark.parametrize("routes", ROUTE_BATCHES)
async def test_route_admits_only_its_callers(scenario, anonymous_client, routes):
    statuses = {route: await fetch_statuses(scenario, route, anonymous_client) for route in routes}

    assert statuses == {route: ACCESS_TABLE[route] for route in routes}


async def test_signed_out_caller_reads_no_secret(scenario, anonymous_client):
    assert await list_readable_secrets(scenario, anonymous_client) == []


@pytest.mark.parametrize(
    ("caller", "expected_names"),
    [
        ("outsider", []),
        ("member", ["event_id", "event_title", "note", "photo"]),
        ("owner", ["event_id", "event_title", "identifier", "join_code", "note", "photo", "redemption_code"]),
    ],
)
async def test_user_reads_only_the_secrets_of_their_role(scenario, caller, expected_names):
    assert await list_readable_secrets(scenario, getattr(scenario, caller)) == expected_names
