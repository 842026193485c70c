"""Sends the requests that Schemathesis generates from openapi.json, signed in and on real resources.

A random id ends at a 404 and a random position at a 422. So each generated request is sent with the
ids of the route's sample request, and then one field at a time inside that sample request.
"""

import json
from pathlib import Path
from unittest.mock import AsyncMock, patch

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode
from sqlalchemy.ext.asyncio import AsyncSession

from tests.api.sample_requests import build_sample_request

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
SEED = 1
CASE_COUNTS = {GenerationMode.POSITIVE: 8, GenerationMode.NEGATIVE: 5}


@pytest.fixture(scope="module")
def api_schema():
    return schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def generate_cases(operation, mode):
    """Collect the cases first, because Hypothesis cannot await the application."""
    cases = []

    @seed(SEED)
    @settings(
        max_examples=CASE_COUNTS[mode],
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    if mode is GenerationMode.POSITIVE or operation.path_parameters or operation.query or operation.body:
        collect_case()
    return cases


def list_variants(sample, generated):
    if not isinstance(generated, dict):
        return [generated]
    real_ids = {name: sample[name] for name in generated if name in sample and name.endswith("Id")}
    return [generated | real_ids, *(sample | {name: value} for name, value in generated.items())]


def list_requests(sample_request, cases):
    requests = [sample_request]
    for case in cases:
        arguments = case.as_transport_kwargs(base_url="http://api")
        for name in ("url", "params", "json", "files"):
            if arguments.get(name) is not None:
                variants = list_variants(sample_request[name], arguments[name])
                requests += [sample_request | {name: variant} for variant in variants]
    return list({repr(request): request for request in requests}.values())


async def send_without_commit(client, request):
    """The transaction rolls back, so that every request finds the scenario unchanged."""
    try:
        with patch.object(AsyncSession, "commit", AsyncSession.flush):
            return await client.request(**request)
    except Exception as error:
        error.add_note(f"Request: {request!r}")
        raise


@pytest.mark.parametrize("method", ["DELETE", "GET", "PATCH", "POST", "PUT"])
async def test_generated_requests_cause_no_server_error(api_schema, scenario, runtime, monkeypatch, method):
    # A rate limit would refuse most requests before they reach their service.
    monkeypatch.setattr(runtime.rate_limiter, "hit", AsyncMock(return_value=True))
    paths = [path for path, operations in OPENAPI_DOCUMENT["paths"].items() if method.lower() in operations]

    server_errors = []
    for path in paths:
        cases = [case for mode in CASE_COUNTS for case in generate_cases(api_schema[path][method], mode)]
        # The owner is already checked in.
        client = scenario.member if path == "/events/{event_id}/checkin" else scenario.owner
        sample_request = await build_sample_request(scenario, f"{method} {path}", client)
        for request in list_requests(sample_request, cases):
            response = await send_without_commit(client, request)
            if response.is_server_error:
                server_errors.append((request, response.text))

    assert server_errors == []
