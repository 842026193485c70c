"""Reads GeoJSON files, plain or gzipped, with or without a byte order mark."""

import codecs
import gzip
import json
import re
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import lru_cache
from io import BufferedReader
from pathlib import Path
from typing import Any

import ijson

from stoopsweep.core.errors import InvalidInputError
from stoopsweep.core.schemas import collapse_whitespace
from stoopsweep.geo.spatial import WGS84_SRID


class InvalidFileError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__(message, field="file")


# A million addresses repeat a few thousand values. The cache also stores each of them only once.
@lru_cache(maxsize=100_000)
def _clean_text(text: str) -> str | None:
    return collapse_whitespace(text.replace("\0", "")) or None


@dataclass(slots=True)
class Feature:
    file_name: str
    # One-based position in the file, for error messages.
    number: int
    properties: dict[str, Any]
    geometry: dict[str, Any] | None

    def get_value(self, attribute: str) -> object:
        """Return an attribute, whose name may be in any case."""
        if attribute in self.properties:
            return self.properties[attribute]
        values = {name.strip().casefold(): value for name, value in self.properties.items()}
        return values.get(attribute.strip().casefold())

    def get_text(self, attribute: str) -> str | None:
        """Return an attribute as one line of text, or None when it is empty."""
        value = self.get_value(attribute)
        if isinstance(value, float) and value.is_integer():
            value = int(value)
        return None if value is None else _clean_text(str(value))

    def get_required_text(self, attribute: str) -> str:
        text = self.get_text(attribute)
        if text is None:
            names = ", ".join(self.properties) or "none"
            raise self.build_error(f"attribute '{attribute}' is missing or empty (attributes: {names})")
        return text

    def build_error(self, cause: str) -> InvalidFileError:
        return InvalidFileError(f"{self.file_name}, feature {self.number}: {cause}")


@dataclass(frozen=True)
class FeatureFile:
    name: str
    features: list[Feature]
    srid: int = WGS84_SRID


def read_feature_file(path: Path, *, crs: str | None = None) -> FeatureFile:
    """Read a whole FeatureCollection, Feature or geometry. `crs` overrides the file's `crs` member."""
    with _open_file(path) as file:
        document = json.load(file)
    match document:
        case {"features": [{"attributes": _}, *_]} | {"type": "Topology"}:
            raise InvalidFileError(f"{path.name} is Esri JSON or TopoJSON; export it as GeoJSON")
        case {"features": list(members)}:
            pass
        case {"geometry": _}:
            members = [document]
        case {"coordinates": _} | {"geometries": _}:
            members = [{"geometry": document}]
        case _:
            raise InvalidFileError(f"{path.name} is not a GeoJSON FeatureCollection, Feature or geometry")
    crs_text = crs or json.dumps(document.get("crs") or "CRS84")
    return FeatureFile(path.name, list(_build_features(path, iter(members))), _parse_srid(path, crs_text))


def stream_features(path: Path) -> Iterator[Feature]:
    """Yield the features of a FeatureCollection in constant memory. The `crs` member is not read."""
    with _open_file(path) as file:
        if file.peek().startswith(codecs.BOM_UTF8):
            file.read(len(codecs.BOM_UTF8))
        yield from _build_features(path, ijson.items(file, "features.item", use_float=True))


def _build_features(path: Path, members: Iterator[object]) -> Iterator[Feature]:
    file_name = path.name
    number = 0
    for number, member in enumerate(members, start=1):
        if isinstance(member, dict):
            properties, geometry = member.get("properties") or {}, member.get("geometry") or {}
            if isinstance(properties, dict) and isinstance(geometry, dict):
                yield Feature(file_name, number, properties, geometry or None)
                continue
        raise InvalidFileError(f"{file_name}, feature {number}: not a GeoJSON Feature")
    if number == 0:
        raise InvalidFileError(f"{file_name} contains no features")


def _parse_srid(path: Path, crs_text: str) -> int:
    if re.search(r"CRS:?84|^\s*WGS ?84\s*$", crs_text, re.IGNORECASE):
        return WGS84_SRID
    # The code is the last number in "EPSG:2263", "urn:ogc:def:crs:EPSG:6.6:2263" and {"code": 2263}.
    codes = re.findall(r"\b[0-9]{4,6}\b", crs_text)
    if not codes:
        raise InvalidFileError(f"{path.name}: coordinate system {crs_text} has no EPSG code")
    return int(codes[-1])


@contextmanager
def _open_file(path: Path) -> Iterator["BufferedReader[Any]"]:
    """Open `path`, and convert the decoding errors of the block to InvalidFileError."""
    try:
        with BufferedReader(gzip.open(path)) if path.suffix.lower() == ".gz" else path.open("rb") as file:
            yield file
    except UnicodeError as error:
        raise InvalidFileError(f"{path.name} is not UTF-8 text; save it as GeoJSON in UTF-8") from error
    except (json.JSONDecodeError, ijson.JSONError, RecursionError) as error:
        raise InvalidFileError(f"{path.name} is not valid JSON: {str(error).splitlines()[0]}") from error
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise InvalidFileError(f"{path.name} is not a complete gzip file: {error}") from error
