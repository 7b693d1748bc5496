import asyncio
import os

import pytest

from app.blobs.staging import iterate_once
from app.limits import PART_BYTES
from app.storage.factory import create_object_store
from app.storage.filesystem import FilesystemObjectStore
from app.storage.object_store import CHUNK_BYTES, ObjectNotFoundError, ObjectStoreError
from tests.support.minio import create_bucket_settings

pytestmark = pytest.mark.anyio

KEY = "account/2027-01-01/object"


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture(params=["filesystem", pytest.param("s3", marks=pytest.mark.s3)])
def create_store(request, tmp_path):
    def create(*, has_location=True):
        if request.param == "filesystem":
            return FilesystemObjectStore(tmp_path if has_location else tmp_path / "absent")
        settings = create_bucket_settings(request.getfixturevalue("minio_url"))
        if not has_location:
            settings.s3_bucket = "absent"
        return create_object_store(settings)

    return create


@pytest.fixture
def store(create_store):
    return create_store()


async def read_chunks(store, start, end):
    return [chunk async for chunk in store.read(KEY, start, end)]


async def test_reads_a_whole_part_in_bounded_chunks(store):
    content = os.urandom(PART_BYTES)
    await store.put(KEY, iterate_once(content))

    chunks = await read_chunks(store, 0, PART_BYTES)

    assert b"".join(chunks) == content
    assert max(map(len, chunks)) <= CHUNK_BYTES


async def test_reads_a_range(store):
    await store.put(KEY, iterate_once(b"0123456789"))

    assert await read_chunks(store, 2, 5) == [b"234"]


@pytest.mark.parametrize("content", [b"", b"01"])
async def test_read_ends_with_a_truncated_object(store, content):
    await store.put(KEY, iterate_once(content))

    assert b"".join(await read_chunks(store, 0, 10)) == content


async def test_reports_the_size(store):
    await store.put(KEY, iterate_once(b"123"))

    assert await store.get_size(KEY) == 3


async def test_absent_object_has_no_size(store):
    assert await store.get_size(KEY) is None


async def test_reading_an_absent_object_raises(store):
    with pytest.raises(ObjectNotFoundError):
        await read_chunks(store, 0, 1)


async def test_interrupted_put_leaves_no_object(store):
    async def iterate_and_fail():
        yield b"first chunk"
        raise EOFError

    with pytest.raises(EOFError):
        await store.put(KEY, iterate_and_fail())

    assert await store.list_keys("account/") == []


async def test_delete_ignores_absent_objects(store):
    await store.put(KEY, iterate_once(b"x"))

    await store.delete([*(f"account/absent/{index}" for index in range(1_001)), KEY])

    assert await store.get_size(KEY) is None


async def test_prefix_covers_only_its_own_objects(store):
    for key in ("a/1/x", "a/2/y", "ab/1/z"):
        await store.put(key, iterate_once(b"x"))
    assert sorted(await store.list_keys("a/")) == ["a/1/x", "a/2/y"]

    await store.delete_prefix("a/")

    assert (await store.list_keys("a/"), await store.list_keys("ab/")) == ([], ["ab/1/z"])


async def test_prefix_can_be_deleted_by_several_callers_at_once(store):
    for index in range(20):
        await store.put(f"a/{index}/x", iterate_once(b"x"))

    await asyncio.gather(*(store.delete_prefix("a/") for _ in range(4)))

    assert await store.list_keys("a/") == []


async def test_deleting_an_empty_prefix_succeeds(store):
    await store.delete_prefix("absent/")


async def test_absent_location_is_unavailable(create_store):
    with pytest.raises(ObjectStoreError):
        await create_store(has_location=False).check_availability()


async def test_put_does_not_create_an_absent_location(create_store):
    with pytest.raises(ObjectStoreError):
        await create_store(has_location=False).put(KEY, iterate_once(b"x"))
