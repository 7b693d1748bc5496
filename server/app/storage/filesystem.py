import os
import shutil
from collections.abc import AsyncIterable, AsyncIterator, Callable, Sequence
from pathlib import Path
from typing import BinaryIO, TypeVar, TypeVarTuple

from anyio import to_thread

from app.storage.object_store import CHUNK_BYTES, ObjectNotFoundError, ObjectStoreError

ResultT = TypeVar("ResultT")
ArgumentsT = TypeVarTuple("ArgumentsT")


async def run_file_operation(
    operation: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
) -> ResultT:
    try:
        return await to_thread.run_sync(operation, *arguments)
    except FileNotFoundError as error:
        raise ObjectNotFoundError(str(error)) from error
    except OSError as error:
        raise ObjectStoreError(str(error)) from error


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_chunk(file: BinaryIO, chunk: bytes) -> None:
    # An unbuffered write can be partial, as when the disk fills up.
    remainder = memoryview(chunk)
    while remainder:
        remainder = remainder[file.write(remainder) :]


def sync_file(file: BinaryIO, path: Path) -> None:
    os.fsync(file.fileno())
    sync_directory(path.parent)


def read_chunk(path: Path, offset: int, byte_count: int) -> bytes:
    with path.open("rb", buffering=0) as file:
        return os.pread(file.fileno(), byte_count, offset)


class FilesystemObjectStore:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory
        self._durable_directories = {root_directory}

    async def put(self, key: str, chunks: AsyncIterable[bytes]) -> None:
        # No temporary name is needed: nothing references the key before this call returns.
        path = self._root_directory / key
        file = await run_file_operation(self._create_file, path)
        try:
            with file:
                async for chunk in chunks:
                    await run_file_operation(write_chunk, file, chunk)
                await run_file_operation(sync_file, file, path)
        except Exception:
            await self.delete([key])
            raise

    async def read(self, key: str, start: int, end: int) -> AsyncIterator[bytes]:
        path = self._root_directory / key
        for offset in range(start, end, CHUNK_BYTES):
            yield await run_file_operation(read_chunk, path, offset, min(CHUNK_BYTES, end - offset))

    async def get_size(self, key: str) -> int | None:
        try:
            return (await run_file_operation((self._root_directory / key).stat)).st_size
        except ObjectNotFoundError:
            return None

    async def list_keys(self, prefix: str) -> list[str]:
        def list_files() -> list[str]:
            paths = (self._root_directory / prefix).rglob("*")
            return [
                path.relative_to(self._root_directory).as_posix()
                for path in paths
                if path.is_file()
            ]

        return await run_file_operation(list_files)

    async def delete(self, keys: Sequence[str]) -> None:
        def delete_files() -> None:
            for key in keys:
                (self._root_directory / key).unlink(missing_ok=True)

        await run_file_operation(delete_files)

    async def delete_prefix(self, prefix: str) -> None:
        def delete_directory(directory: Path) -> None:
            # Another instance can be deleting the same files, so only the outcome counts.
            shutil.rmtree(directory, ignore_errors=True)
            if directory.exists():
                raise OSError(f"{directory} could not be removed")

        await run_file_operation(delete_directory, self._root_directory / prefix)

    async def check_availability(self) -> None:
        if not await run_file_operation(os.access, self._root_directory, os.W_OK | os.X_OK):
            raise ObjectStoreError(f"{self._root_directory} is not a writable directory")

    def _create_file(self, path: Path) -> BinaryIO:
        self._create_directory(path.parent)
        return path.open("xb", buffering=0)

    def _create_directory(self, directory: Path) -> None:
        if directory in self._durable_directories and directory.exists():
            return
        if directory == self._root_directory:
            raise NotADirectoryError(f"{directory} does not exist")
        self._create_directory(directory.parent)
        directory.mkdir(exist_ok=True)
        sync_directory(directory.parent)
        self._durable_directories.add(directory)
