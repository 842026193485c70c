"""Fills a region directory from the Socrata API of NYC Open Data."""

import gzip
import json
import time
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from stoopsweep.core.errors import ServiceUnavailableError
from stoopsweep.geo.importing.datasets import PORTAL_DATASETS, Dataset

DEFAULT_DOWNLOAD_DIRECTORY = Path(__file__).parents[3] / "var" / "region"
DEFAULT_PORTAL_URL = "https://data.cityofnewyork.us"
PAGE_SIZE = 50_000
TIMEOUT_SECONDS = 120
RETRY_DELAYS_SECONDS = (1, 5, 15)


def download_region(*, directory: Path, portal_url: str, report_progress: Callable[[str], object]) -> None:
    """Download every dataset. `directory` is created or changed only after all downloads succeed."""
    directory.parent.mkdir(parents=True, exist_ok=True)
    with (
        httpx.Client(base_url=portal_url, timeout=TIMEOUT_SECONDS, follow_redirects=True) as client,
        TemporaryDirectory(dir=directory.parent, prefix=".download-") as temporary_directory,
    ):
        paths = [
            _download_dataset(client, dataset, Path(temporary_directory), report_progress)
            for dataset in PORTAL_DATASETS
        ]
        directory.mkdir(exist_ok=True)
        for path in paths:
            path.replace(directory / path.name)


def _download_dataset(
    client: httpx.Client, dataset: Dataset, output_directory: Path, report_progress: Callable[[str], object]
) -> Path:
    path = output_directory / f"{dataset.file_stem}.geojson.gz"
    feature_count = 0
    with gzip.open(path, "wt", encoding="utf-8", compresslevel=3) as file:
        file.write('{"type":"FeatureCollection","features":[\n')
        # A server may cap a page below PAGE_SIZE, so only an empty page marks the end.
        while features := _fetch_features(client, dataset, offset=feature_count):
            file.write((",\n" if feature_count else "") + ",\n".join(map(json.dumps, features)))
            feature_count += len(features)
            report_progress(f"Downloaded {feature_count:,} features of {dataset.file_stem}")
        file.write("\n]}\n")
    if feature_count == 0:
        raise _build_download_error(dataset, "the dataset has no features")
    return path


def _fetch_features(client: httpx.Client, dataset: Dataset, *, offset: int) -> list[object]:
    parameters = {"$order": ":id", "$limit": str(PAGE_SIZE), "$offset": str(offset)}
    if dataset.portal_columns:
        parameters["$select"] = dataset.portal_columns
    request = client.build_request("GET", f"/resource/{dataset.portal_id}.geojson", params=parameters)
    try:
        response = _send_with_retries(client, request)
    except httpx.HTTPError as error:
        raise _build_download_error(dataset, f"{type(error).__name__}: {error}") from error
    if not response.is_success:
        raise _build_download_error(dataset, f"HTTP status {response.status_code}")
    try:
        return list(response.json()["features"])
    except (ValueError, KeyError, TypeError) as error:
        raise _build_download_error(dataset, "the response is not a GeoJSON FeatureCollection") from error


def _send_with_retries(client: httpx.Client, request: httpx.Request) -> httpx.Response:
    for delay_seconds in RETRY_DELAYS_SECONDS:
        with suppress(httpx.TimeoutException, httpx.ReadError, httpx.RemoteProtocolError):
            response = client.send(request)
            if not response.is_server_error and response.status_code != httpx.codes.TOO_MANY_REQUESTS:
                return response
        time.sleep(delay_seconds)
    return client.send(request)


def _build_download_error(dataset: Dataset, cause: str) -> ServiceUnavailableError:
    return ServiceUnavailableError(
        f"Download of {dataset.file_stem} (dataset {dataset.portal_id}) failed: {cause}"
    )
