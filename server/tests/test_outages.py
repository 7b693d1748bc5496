import errno
import os
from dataclasses import replace

import pytest
from sqlalchemy import event, text

from app.context import get_context
from app.database.connection import Database
from app.items import item_plan
from app.storage import filesystem
from tests.support.bodies import create_entry, encode_entries
from tests.support.device import get_error
from tests.support.processes import find_free_port

STORAGE_UNAVAILABLE = (503, "storage_unavailable")
DATABASE_UNAVAILABLE = (503, "database_unavailable")


def request_photo_write(device):
    return device.request_binary(
        "POST", "/items/batch", encode_entries([create_entry(kind="photo")])
    )


def raise_disk_full(*_arguments):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


def run_sql_before_storing_items(monkeypatch, statement):
    upsert_rows = item_plan.upsert_rows

    async def run_sql_first(session, *arguments):
        await (await session.connection()).exec_driver_sql(statement)
        await upsert_rows(session, *arguments)

    monkeypatch.setattr(item_plan, "upsert_rows", run_sql_first)


@pytest.mark.parametrize("failing_step", ["write_chunk", "sync_file"])
def test_full_disk_fails_a_batch_and_leaves_nothing(server, device, monkeypatch, failing_step):
    monkeypatch.setattr(filesystem, failing_step, raise_disk_full)

    assert get_error(request_photo_write(device)) == STORAGE_UNAVAILABLE
    assert (device.read_feed()["items"], server.list_objects()) == ([], [])


def test_full_disk_keeps_the_earlier_copy_of_a_part(server, device, monkeypatch):
    upload = device.upload_parts(b"old")
    monkeypatch.setattr(filesystem, "sync_file", raise_disk_full)

    assert get_error(device.put_part(upload, 0, b"new")) == STORAGE_UNAVAILABLE
    assert [path.read_bytes() for path in server.list_objects()] == [b"old"]


def test_object_is_synced_before_the_commit(server, device, monkeypatch):
    steps = []
    monkeypatch.setattr(filesystem, "sync_file", lambda *_: steps.append("sync"))
    event.listen(
        server.context.database.engine.sync_engine,
        "commit",
        lambda _connection: steps.append("commit"),
        once=True,
    )

    request_photo_write(device)

    assert steps == ["sync", "commit"]


def test_absent_storage_directory_marks_nothing_damaged(server, client, device, tmp_path):
    photo = device.add_item(kind="photo")
    server.storage_directory.rename(tmp_path / "unmounted")
    try:
        responses = [
            client.get("/ready"),
            device.request("POST", "/blobs/confirm", {"blobIds": [photo["blobId"]]}),
            device.request("GET", f"/items/{photo['id']}/content"),
            device.request(
                "POST",
                "/blobs/download",
                {"entries": [{"blobId": photo["blobId"], "variant": "content"}]},
            ),
            request_photo_write(device),
        ]
    finally:
        (tmp_path / "unmounted").rename(server.storage_directory)

    assert {get_error(response) for response in responses} == {STORAGE_UNAVAILABLE}


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT pg_terminate_backend(pg_backend_pid())",
        "DO $$ BEGIN RAISE EXCEPTION USING ERRCODE = 'disk_full'; END $$",
    ],
    ids=["lost connection", "full disk"],
)
def test_database_failure_in_a_write_rolls_it_back(server, device, monkeypatch, statement):
    with monkeypatch.context() as patch:
        run_sql_before_storing_items(patch, statement)
        response = request_photo_write(device)
    server.advance_clock(device, days=1)

    assert get_error(response) == DATABASE_UNAVAILABLE
    assert (device.get_used_bytes(), server.list_objects()) == (0, [])


def test_connection_that_was_closed_while_idle_is_replaced(server):
    async def query_around_termination(context):
        database = Database(context.settings.database_url, pool_size=1)
        async with database.connect() as session:
            first_pid = await session.scalar(text("SELECT pg_backend_pid()"))
        async with context.database.connect() as session:
            await session.execute(
                text("SELECT pg_terminate_backend(:pid, 5000)"), {"pid": first_pid}
            )
        async with database.connect() as session:
            second_pid = await session.scalar(text("SELECT pg_backend_pid()"))
        await database.engine.dispose()
        return first_pid, second_pid

    first_pid, second_pid = server.run(query_around_termination)

    assert first_pid != second_pid


def test_unreachable_database_fails_readiness_but_not_health(server, client, monkeypatch):
    database = Database(f"postgresql://127.0.0.1:{find_free_port()}/absent", pool_size=1)
    context = replace(server.context, database=database)
    monkeypatch.setitem(client.app.dependency_overrides, get_context, lambda: context)

    assert get_error(client.get("/ready")) == DATABASE_UNAVAILABLE
    assert client.get("/health").is_success


def test_programming_error_is_not_reported_as_an_outage(device, monkeypatch):
    run_sql_before_storing_items(monkeypatch, "SELECT absent_column")

    response = device.request_binary("POST", "/items/batch", encode_entries([create_entry()]))

    assert get_error(response) == (500, "internal_error")
