from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import TextIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.core.errors import InvalidInputError
from stoopsweep.exports.rows import CleanupRow, count_cleanups, stream_cleanup_batches
from stoopsweep.exports.writers import write_csv, write_geojson

WRITERS_BY_SUFFIX = {".csv": write_csv, ".geojson": write_geojson, ".json": write_geojson}


async def export_cleanups(
    session: AsyncSession, *, campaign_id: UUID, output_path: Path, report_progress: Callable[[str], None]
) -> None:
    """Write the campaign's anonymized cleanups in the format of `output_path`'s suffix."""
    write_rows = WRITERS_BY_SUFFIX.get(output_path.suffix.lower())
    if write_rows is None:
        raise InvalidInputError(f"File {output_path} must end in .csv or .geojson", field="file")
    with _open_atomic_file(output_path) as file:
        await write_rows(file, _stream_rows(session, campaign_id, report_progress))


async def _stream_rows(
    session: AsyncSession, campaign_id: UUID, report_progress: Callable[[str], None]
) -> AsyncIterator[CleanupRow]:
    total_count = await count_cleanups(session, campaign_id=campaign_id)
    row_count = 0
    report_progress(f"Cleanups to export: {total_count:,}")
    async for rows in stream_cleanup_batches(session, campaign_id=campaign_id):
        for row in rows:
            yield row
        row_count += len(rows)
        report_progress(f"Exported {row_count:,}")


@contextmanager
def _open_atomic_file(path: Path) -> Iterator[TextIO]:
    """Open a temporary file that replaces `path` only if the block ends without an error."""
    if not path.parent.is_dir():
        raise InvalidInputError(f"Directory {path.parent} does not exist", field="file")
    with TemporaryDirectory(prefix=f".{path.name}.", dir=path.parent) as temporary_directory:
        temporary_path = Path(temporary_directory, path.name)
        with temporary_path.open("w", encoding="utf-8", newline="") as file:
            yield file
        temporary_path.replace(path)
