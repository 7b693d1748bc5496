"""The work of a hot request must not grow with the account, even when statistics are stale.

Work is the number of table and index blocks that PostgreSQL touches, which no load can change.
"""

from contextlib import AsyncExitStack
from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import text

from tests.support.bodies import create_entry, create_hash, create_reference, get_update_fields
from tests.support.link import create_link

# The rows that the tests insert have no content.
pytestmark = pytest.mark.leaves_damage

TINY_ITEM_COUNT = 5
SMALL_ITEM_COUNT = 500
LARGE_ITEM_COUNT = 10_000
# A larger index is one level deeper.
MAX_GROWTH_FACTOR = 2
# PostgreSQL can switch a prepared statement to a generic plan after five executions.
WARM_UP_COUNT = 6

# Each new item also adds an entry to the account's link, with the blob of its first entry.
INSERT_ITEMS = """
    WITH account AS (
        UPDATE accounts SET revision = revision + :item_count WHERE id = :account_id
        RETURNING id, revision
    ), mark AS (
        INSERT INTO revision_marks (account_id, last_revision, mark)
        SELECT id, revision, gen_random_uuid() FROM account
    ), new_rows AS MATERIALIZED (
        SELECT account.id AS account_id, gen_random_uuid() AS id, revision,
            encode(sha256(int8send(revision)), 'hex') AS content_hash
        FROM (SELECT id, generate_series(revision - :item_count + 1, revision) FROM account)
            AS account (id, revision)
    ), new_blobs AS (
        INSERT INTO blobs (id, account_id, status, kind, content_hash, wrapped_key, enc_size,
            thumbnail_size, preview_size)
        SELECT id, account_id, 'ready', 'photo', content_hash, 'AAAA', 100, 0, 0 FROM new_rows
    ), new_entries AS (
        INSERT INTO share_entries (share_id, account_id, position, item_id, blob_id,
            enc_entry_cipher)
        SELECT share_id, account_id, revision, new_rows.id, blob_id, 'AAAA'
        FROM new_rows JOIN share_entries USING (account_id) WHERE position = 0
    )
    INSERT INTO items (id, account_id, kind, device_id, version, revision, content_hash, blob_id,
        enc_name_cipher, enc_metadata_cipher, updated_at)
    SELECT id, account_id, 'photo', :device_id, 1, revision, content_hash, id, 'AAAA', 'AAAA', now()
    FROM new_rows"""

SELECT_BLOCK_COUNT = """
    SELECT sum(heap_blks_read + heap_blks_hit + idx_blks_read + idx_blks_hit)
    FROM pg_statio_user_tables WHERE relname IN ('items', 'blobs', 'share_entries')"""


def read_feed(device, item):
    device.read_feed(limit=5)


def check_hashes(device, item):
    device.check_hashes(item["contentHash"], create_hash())


def write_batch(device, item):
    new_item = device.add_item()
    entries = [
        create_entry(kind="photo"),
        create_reference(contentHash=item["contentHash"]),
        create_entry(**get_update_fields(new_item) | {"contentHash": create_hash()}),
    ]
    assert [result["error"] for result in device.write_entries(entries)] == [None] * 3


def download_from_link(link, grant, item):
    assert link.request_batch(grant, item).is_success


def insert_items(server, device, item_count):
    ids = {"account_id": UUID(device.account_id), "device_id": UUID(device.id)}
    server.execute(INSERT_ITEMS, item_count=item_count, **ids)


async def flush_statistics(context):
    """Each connection of the pool publishes the counters that it holds back."""
    engine = context.database.engine
    async with AsyncExitStack() as stack:
        for _ in range(engine.pool.checkedin()):
            connection = await stack.enter_async_context(engine.connect())
            await connection.execute(text("SELECT pg_stat_force_next_flush()"))


def read_block_count(server):
    server.run(flush_statistics)
    return server.execute(SELECT_BLOCK_COUNT)[0][0]


def measure_block_count(server, send_request):
    for _ in range(WARM_UP_COUNT):
        send_request()
    start_count = read_block_count(server)
    send_request()
    return read_block_count(server) - start_count


@pytest.mark.parametrize(
    "analyzed_item_count", [None, TINY_ITEM_COUNT, SMALL_ITEM_COUNT, LARGE_ITEM_COUNT]
)
def test_work_does_not_grow_with_the_account(server, device, analyzed_item_count):
    # Earlier tests leave dead rows, and connections that would each need their own warm-up.
    server.execute("TRUNCATE items, blobs CASCADE")
    server.run(lambda context: context.database.engine.dispose())
    item = device.add_item()
    link = create_link(device, item)
    senders = [
        *(partial(send, device, item) for send in (read_feed, check_hashes, write_batch)),
        partial(download_from_link, link, link.get_grant(), item),
    ]

    def measure_after_insert(item_count):
        insert_items(server, device, item_count)
        if item_count == analyzed_item_count:
            server.execute("ANALYZE items, blobs, share_entries")
        return {send.func.__name__: measure_block_count(server, send) for send in senders}

    # The plans are cached at this size.
    measure_after_insert(TINY_ITEM_COUNT)
    small_counts = measure_after_insert(SMALL_ITEM_COUNT)
    large_counts = measure_after_insert(LARGE_ITEM_COUNT)

    for name, block_count in large_counts.items():
        assert 0 < block_count <= MAX_GROWTH_FACTOR * small_counts[name], name
