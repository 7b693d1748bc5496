from collections.abc import AsyncIterable, AsyncIterator, Callable, Sequence
from io import BytesIO
from typing import TYPE_CHECKING, TypeVar

from anyio import to_thread
from botocore.exceptions import BotoCoreError, ClientError

from app.storage.object_store import CHUNK_BYTES, ObjectNotFoundError, ObjectStoreError

if TYPE_CHECKING:
    from botocore.response import StreamingBody
    from mypy_boto3_s3 import S3Client

MAX_DELETE_KEY_COUNT = 1_000
# HeadObject has no response body, so its error code is the status.
NOT_FOUND_CODES = ("NoSuchKey", "404")
INVALID_RANGE_CODE = "InvalidRange"

ResultT = TypeVar("ResultT")


async def run_s3_operation(operation: Callable[[], ResultT]) -> ResultT:
    try:
        return await to_thread.run_sync(operation)
    except ClientError as error:
        if error.response["Error"]["Code"] in NOT_FOUND_CODES:
            raise ObjectNotFoundError(str(error)) from error
        raise ObjectStoreError(str(error)) from error
    except BotoCoreError as error:
        raise ObjectStoreError(str(error)) from error


class S3ObjectStore:
    def __init__(self, client: "S3Client", bucket: str) -> None:
        self._client = client
        self._bucket = bucket

    async def put(self, key: str, chunks: AsyncIterable[bytes]) -> None:
        # Signing and retrying need the whole body, which is at most one part.
        body = b"".join([chunk async for chunk in chunks])
        await run_s3_operation(
            lambda: self._client.put_object(Bucket=self._bucket, Key=key, Body=body)
        )

    async def read(self, key: str, start: int, end: int) -> AsyncIterator[bytes]:
        body = await run_s3_operation(lambda: self._open_range(key, start, end))
        try:
            while chunk := await run_s3_operation(lambda: body.read(CHUNK_BYTES)):
                yield chunk
        finally:
            body.close()

    async def get_size(self, key: str) -> int | None:
        try:
            response = await run_s3_operation(
                lambda: self._client.head_object(Bucket=self._bucket, Key=key)
            )
        except ObjectNotFoundError:
            return None
        return response["ContentLength"]

    async def list_keys(self, prefix: str) -> list[str]:
        paginator = self._client.get_paginator("list_objects_v2")
        pages = paginator.paginate(Bucket=self._bucket, Prefix=prefix)
        return await run_s3_operation(
            lambda: [entry["Key"] for page in pages for entry in page.get("Contents", [])]
        )

    async def delete(self, keys: Sequence[str]) -> None:
        for start in range(0, len(keys), MAX_DELETE_KEY_COUNT):
            await self._delete_batch(keys[start : start + MAX_DELETE_KEY_COUNT])

    async def delete_prefix(self, prefix: str) -> None:
        await self.delete(await self.list_keys(prefix))

    async def check_availability(self) -> None:
        await run_s3_operation(lambda: self._client.head_bucket(Bucket=self._bucket))

    def _open_range(self, key: str, start: int, end: int) -> "StreamingBody | BytesIO":
        byte_range = f"bytes={start}-{end - 1}"
        try:
            return self._client.get_object(Bucket=self._bucket, Key=key, Range=byte_range)["Body"]
        except ClientError as error:
            if error.response["Error"]["Code"] != INVALID_RANGE_CODE:
                raise
            # The object was truncated before `start`.
            return BytesIO()

    async def _delete_batch(self, keys: Sequence[str]) -> None:
        response = await run_s3_operation(
            lambda: self._client.delete_objects(
                Bucket=self._bucket,
                Delete={"Objects": [{"Key": key} for key in keys], "Quiet": True},
            )
        )
        if errors := response.get("Errors"):
            raise ObjectStoreError(f"{len(errors)} objects were not deleted: {errors[0]}")
