import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from pathlib import PurePosixPath
from threading import Thread
from urllib.parse import parse_qs, urlsplit

import pytest

from tests.geo.geojson_files import (
    build_boundary_datasets,
    build_collection,
    build_search_datasets,
    build_streets,
)

FILE_STEMS = {
    "gthc-hcne": "boroughs",
    "9nt8-h7nd": "nta2020",
    "pri4-ifjk": "modzcta",
    "enfh-gkve": "parks",
    "5mad-ntua": "streets",
    "uf93-f8nk": "address_points",
}
MOCK_PAGE_SIZE = 4


class PortalHandler(BaseHTTPRequestHandler):
    """Serves the server's queued `failures` of a dataset first, and then its pages."""

    def do_GET(self):
        url = urlsplit(self.path)
        file_stem = FILE_STEMS[PurePosixPath(url.path).stem]
        offset = int(parse_qs(url.query)["$offset"][0])
        features = self.server.datasets[file_stem][offset : offset + MOCK_PAGE_SIZE]
        failures = self.server.failures.get(file_stem)
        status, body = failures.pop() if failures else (200, json.dumps(build_collection(features)))
        self.send_response_only(status)
        self.end_headers()
        self.wfile.write(body.encode())


@pytest.fixture
def portal(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    monkeypatch.setattr("stoopsweep.geo.importing.download.RETRY_DELAYS_SECONDS", (0, 0))
    with HTTPServer(("127.0.0.1", 0), PortalHandler) as server:
        server.datasets = build_boundary_datasets() | build_search_datasets() | {"streets": build_streets()}
        server.failures = {}
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def download_region(run_command, portal, tmp_path):
    portal_url = f"http://127.0.0.1:{portal.server_port}"
    return lambda: run_command("download-region", tmp_path / "region", "--portal-url", portal_url)


async def test_download_region_joins_pages_into_importable_files(download_region, run_command, tmp_path):
    await download_region()

    result = await run_command("import-region", tmp_path / "region")

    assert "Loaded street segments: 9\nLoaded addresses: 11\n" in result.stdout


async def test_download_region_retries_temporary_errors(download_region, portal):
    portal.failures["streets"] = [(503, ""), (429, "")]

    assert (await download_region()).exit_code == 0


@pytest.mark.parametrize(
    ("failure", "expected_cause"),
    [
        ((404, ""), "HTTP status 404"),
        ((500, ""), "HTTP status 500"),
        ((200, "<html>"), "the response is not a GeoJSON FeatureCollection"),
        ((200, '{"features": []}'), "the dataset has no features"),
    ],
)
async def test_download_region_names_dataset_and_cause(download_region, portal, failure, expected_cause):
    portal.failures["streets"] = [failure] * 3

    result = await download_region()

    assert result.stderr == f"Error: Download of streets (dataset 5mad-ntua) failed: {expected_cause}\n"


async def test_failed_download_leaves_no_files(download_region, portal, tmp_path):
    portal.failures["address_points"] = [(404, "")]

    await download_region()

    assert list(tmp_path.iterdir()) == []
