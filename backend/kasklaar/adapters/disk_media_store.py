import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from anyio import to_thread

from kasklaar.errors import ErrorCode, ServiceUnavailableError


class DiskMediaStore:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def write_file(self, key: str, content: bytes) -> None:
        """Write under a temporary name and rename, so that a crash leaves no partial photo."""
        path = self._root_directory / key
        temporary_path = path.with_name(f"{uuid4()}.tmp")
        with _translate_os_errors():
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            try:
                async with aiofiles.open(temporary_path, "wb") as file:
                    await file.write(content)
                await to_thread.run_sync(_flush_to_disk, temporary_path)
                await aiofiles.os.replace(temporary_path, path)
            finally:
                with suppress(FileNotFoundError):
                    await aiofiles.os.remove(temporary_path)
            await to_thread.run_sync(_flush_to_disk, path.parent, self._root_directory)

    async def read_file(self, key: str) -> bytes:
        with _translate_os_errors():
            async with aiofiles.open(self._root_directory / key, "rb") as file:
                return await file.read()


def _flush_to_disk(*paths: Path) -> None:
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


@contextmanager
def _translate_os_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise ServiceUnavailableError(
            ErrorCode.MEDIA_UNAVAILABLE, f"media directory failed: {error.strerror}"
        ) from error
