"""One writer per export format. Each consumes its rows as they arrive."""

import csv
import json
from collections.abc import AsyncIterator
from typing import TextIO

from stoopsweep.attendance.csv_export import escape_formula
from stoopsweep.exports.rows import CleanupRow

# Excel reads a CSV file without it in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"


async def write_csv(file: TextIO, rows: AsyncIterator[CleanupRow]) -> None:
    file.write(BYTE_ORDER_MARK)
    writer = csv.writer(file)
    writer.writerow(CleanupRow._fields)
    async for row in rows:
        writer.writerow([escape_formula(value) if isinstance(value, str) else value for value in row])


async def write_geojson(file: TextIO, rows: AsyncIterator[CleanupRow]) -> None:
    file.write('{"type": "FeatureCollection", "features": [')
    separator = "\n"
    async for row in rows:
        properties = row._asdict()
        geometry = {"type": "Point", "coordinates": [properties.pop("longitude"), properties.pop("latitude")]}
        feature = {"type": "Feature", "geometry": geometry, "properties": properties}
        file.write(separator + json.dumps(feature))
        separator = ",\n"
    file.write("\n]}\n")
