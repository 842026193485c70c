"""Selects the region data of the development server."""

import hashlib
import os
from pathlib import Path

from dev.environment import PROJECT_DIRECTORY
from stoopsweep.geo.importing.download import DEFAULT_DOWNLOAD_DIRECTORY

SIBLING_REGION_DIRECTORY = PROJECT_DIRECTORY.parent / "shared" / "nyc"


def find_region_directory() -> Path | None:
    """Return the first region directory that exists, or None for the bundled boundaries."""
    candidates = [DEFAULT_DOWNLOAD_DIRECTORY, SIBLING_REGION_DIRECTORY]
    if configured_directory := os.environ.get("REGION_DATA_DIR"):
        candidates.insert(0, PROJECT_DIRECTORY / configured_directory)
    return next((directory for directory in candidates if directory.is_dir()), None)


def compute_region_fingerprint(directory: Path | None) -> str:
    """Return a digest that changes when a file of `directory` is added, removed or resized."""
    file_sizes = [(path.name, path.stat().st_size) for path in directory.iterdir()] if directory else []
    return hashlib.sha256(repr(sorted(file_sizes)).encode()).hexdigest()
