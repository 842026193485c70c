import asyncio
import os
from pathlib import Path


class FileMediaStorage:
    """Stores files under `root_directory`, in subdirectories named by their first two characters."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def write_file(self, file_name: str, content: bytes) -> None:
        await asyncio.to_thread(_write_durably, self._get_path(file_name), content)

    async def read_file(self, file_name: str) -> bytes:
        return await asyncio.to_thread(self._get_path(file_name).read_bytes)

    async def delete_file(self, file_name: str) -> None:
        await asyncio.to_thread(self._get_path(file_name).unlink, missing_ok=True)

    def _get_path(self, file_name: str) -> Path:
        return self._root_directory / file_name[:2] / file_name


def _write_durably(path: Path, content: bytes) -> None:
    """Flush to disk: the device deletes its copy once the upload is acknowledged."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
