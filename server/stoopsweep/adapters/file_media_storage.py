import asyncio
from pathlib import Path


class FileMediaStorage:
    """Stores files under `root_directory`, in subdirectories named by their first two characters."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def write_file(self, file_name: str, content: bytes) -> None:
        path = self._get_path(file_name)
        await asyncio.to_thread(path.parent.mkdir, parents=True, exist_ok=True)
        await asyncio.to_thread(path.write_bytes, content)

    async def read_file(self, file_name: str) -> bytes:
        return await asyncio.to_thread(self._get_path(file_name).read_bytes)

    async def delete_file(self, file_name: str) -> None:
        await asyncio.to_thread(self._get_path(file_name).unlink, missing_ok=True)

    def _get_path(self, file_name: str) -> Path:
        return self._root_directory / file_name[:2] / file_name
