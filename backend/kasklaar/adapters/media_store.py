from typing import Protocol


class MediaStore(Protocol):
    """Both methods raise ServiceUnavailableError when the store is full or unreachable."""

    async def write_file(self, key: str, content: bytes) -> None:
        """Return only when the whole file is durable."""

    async def read_file(self, key: str) -> bytes: ...
