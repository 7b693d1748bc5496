import asyncio
from uuid import UUID, uuid4

import pytest

from app.maintenance.runner import run_maintenance
from app.storage.object_keys import create_object_key
from tests.support.bodies import create_entry, create_reference, encode_entries
from tests.support.device import get_error


def write_orphan(server, account_id):
    path = server.storage_directory / create_object_key(account_id, server.clock.time)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(b"orphan")
    return path


def test_deleted_item_can_be_undeleted_for_30_days(server, device):
    photo = device.add_item(b"photo", kind="photo")
    device.change_trash("delete", photo)
    server.advance_clock(device, days=29, hours=23)

    device.change_trash("undelete", photo)
    server.advance_clock(device, days=60)

    assert device.download(photo) == b"photo"


def test_tombstone_shrinks_after_30_days(server, device):
    photo = device.add_item(kind="photo")
    device.change_trash("delete", photo)

    server.advance_clock(device, days=30)

    expected = {"id": photo["id"], "kind": "photo", "contentHash": photo["contentHash"]}
    assert device.read_feed()["purgedItems"] == [expected | {"revision": 3}]
    assert (device.get_used_bytes(), server.list_objects()) == (0, [])


def test_superseded_blob_is_kept_for_30_days(server, device):
    first_version = device.add_item(b"old", kind="contact")
    device.add_item(b"newer", kind="contact", id=first_version["id"], baseVersion=1)

    server.advance_clock(device, days=29)
    assert device.download(first_version) == b"old"

    server.advance_clock(device, days=1)
    assert device.get_used_bytes() == len(b"newer")


def test_superseded_blob_that_is_in_use_again_stays(server, device):
    file = device.add_item(b"old")
    device.add_item(b"new", id=file["id"], baseVersion=1)
    device.write_item(
        create_reference(id=file["id"], baseVersion=2, contentHash=file["contentHash"])
    )

    server.advance_clock(device, days=31)

    assert device.download(file) == b"old"


def test_simultaneous_runs_purge_each_row_once(server, device, caplog):
    folder = device.add_folder()
    for _ in range(3):
        device.add_item(bytes(70_000), parentFolderId=folder["id"])
    device.change_trash("delete", folder)
    server.execute("UPDATE items SET deleted_at = deleted_at - interval '30 days'")
    server.execute("UPDATE folders SET deleted_at = deleted_at - interval '30 days'")
    revision = device.read_feed()["revision"]

    async def run_three_times(context):
        await asyncio.gather(*(run_maintenance(context) for _ in range(3)))

    server.run(run_three_times)

    assert (device.read_feed()["revision"], caplog.messages) == (revision + 4, [])


def test_orphan_is_removed_after_a_day(server, device):
    photo = device.add_item(kind="photo")
    write_orphan(server, UUID(device.account_id))

    server.advance_clock(days=1)

    assert server.list_objects() == [server.get_object_path(photo)]


@pytest.mark.leaves_damage
def test_object_of_a_running_request_is_kept(server, device):
    server.advance_clock(hours=23)
    path = write_orphan(server, UUID(device.account_id))

    server.advance_clock(hours=1)

    assert path.exists()


@pytest.mark.leaves_damage
def test_objects_of_an_unknown_account_are_kept(server, device):
    path = write_orphan(server, uuid4())

    server.advance_clock(days=2)

    assert path.exists()


def test_request_that_outlasts_its_objects_commits_nothing(server, device, monkeypatch):
    put_object = server.context.object_store.put

    async def put_slowly(key, chunks):
        await put_object(key, chunks)
        server.clock.time = server.clock.time.replace(year=server.clock.time.year + 4)

    monkeypatch.setattr(server.context.object_store, "put", put_slowly)
    body = encode_entries([create_entry(kind="photo")])

    response = device.request_binary("POST", "/items/batch", body)

    assert get_error(response) == (503, "storage_unavailable")
