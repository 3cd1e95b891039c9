from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import PurePosixPath

import boto3
from anyio import CapacityLimiter, to_thread
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from kasklaar.errors import ErrorCode, ServiceUnavailableError

CONNECT_TIMEOUT_SECONDS = 2
READ_TIMEOUT_SECONDS = 5
MAX_ATTEMPT_COUNT = 2
MAX_CONNECTION_COUNT = 20


class S3MediaStore:
    """boto3 reads the endpoint, region and credentials from the standard AWS variables."""

    def __init__(self, bucket: str, prefix: str) -> None:
        self._bucket = bucket
        self._prefix = PurePosixPath(prefix.strip("/"))
        # Threads of its own, so that a store that hangs does not delay sign-in.
        self._thread_limiter = CapacityLimiter(MAX_CONNECTION_COUNT)
        self._client = boto3.Session().client(
            "s3",
            config=Config(
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                read_timeout=READ_TIMEOUT_SECONDS,
                retries={"mode": "standard", "total_max_attempts": MAX_ATTEMPT_COUNT},
                max_pool_connections=MAX_CONNECTION_COUNT,
            ),
        )

    async def write_file(self, key: str, content: bytes) -> None:
        await to_thread.run_sync(self._put_object, key, content, limiter=self._thread_limiter)

    async def read_file(self, key: str) -> bytes:
        return await to_thread.run_sync(self._get_object, key, limiter=self._thread_limiter)

    def _put_object(self, key: str, content: bytes) -> None:
        with _translate_s3_errors():
            self._client.put_object(
                Bucket=self._bucket,
                Key=str(self._prefix / key),
                Body=content,
                ContentType="image/jpeg",
            )

    def _get_object(self, key: str) -> bytes:
        with _translate_s3_errors():
            response = self._client.get_object(Bucket=self._bucket, Key=str(self._prefix / key))
            content: bytes = response["Body"].read()
            return content


@contextmanager
def _translate_s3_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        cause = (
            error.response["Error"]["Code"]
            if isinstance(error, ClientError)
            else type(error).__name__
        )
        raise ServiceUnavailableError(
            ErrorCode.MEDIA_UNAVAILABLE, f"S3 request failed with {cause}"
        ) from error
