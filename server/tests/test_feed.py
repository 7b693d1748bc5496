from concurrent.futures import ThreadPoolExecutor

import pytest

from app.feed.schemas import FeedPage
from app.items.schemas import Item
from app.limits import MIB
from tests.support.bodies import (
    create_base64,
    create_cluster_write,
    create_entry,
    create_folder_write,
    create_hash,
    create_upload_request,
    encode_entries,
)
from tests.support.device import get_error

ARRAY_NAMES = ("items", "folders", "faceClusters", "purgedItems", "purgedFolders")


def list_rows(page):
    return [row for name in ARRAY_NAMES for row in page[name]]


def read_pages(device, **parameters):
    pages = [device.read_feed(**parameters)]
    while pages[-1]["hasMore"]:
        pages.append(device.read_feed(**parameters | {"since": pages[-1]["cursor"]}))
    return pages


def add_one_row_of_each_type(device):
    device.add_item()
    device.call("POST", "/face-clusters", {"entries": [create_cluster_write()]})
    device.change_trash("delete", device.add_folder())
    rows = [device.add_item(), device.add_folder()]
    device.change_trash("delete", *rows)
    device.change_trash("purge", *rows)


def test_cursor_of_an_empty_account_is_usable(device):
    cursor = device.read_feed()["cursor"]
    item = device.add_item()

    assert [row["id"] for row in device.read_feed(since=cursor)["items"]] == [item["id"]]


def test_page_matches_its_schema(device):
    add_one_row_of_each_type(device)

    page = FeedPage.model_validate_json(device.request("GET", "/items").content, strict=True)

    assert len(list_rows(page.model_dump(by_alias=True))) == 5


def test_page_holds_the_same_item_as_the_write_result(device):
    folder = device.add_folder()
    entry = create_entry(parentFolderId=folder["id"]).add_renditions(b"thumbnail", b"preview")

    item = device.write_item(entry)

    assert Item.model_validate(device.find_row(item)) == Item.model_validate(item)


@pytest.mark.parametrize("character", ['"', "\\", "\n"])
def test_text_that_json_must_escape_is_never_stored(device, character):
    text = f"AAAA{character}"
    entries = [
        create_entry(encNameCipher=text),
        create_entry(encMetadataCipher=text),
        create_entry(contentHash=create_hash() + character),
        create_entry(),
    ]
    entries[-1].manifest["blob"]["wrappedKey"] = text

    responses = [
        *(device.request_binary("POST", "/items/batch", encode_entries([e])) for e in entries),
        device.request("POST", "/uploads", create_upload_request(100, wrappedKey=text)),
        device.request("POST", "/folders", {"entries": [create_folder_write(encNameCipher=text)]}),
        device.request(
            "POST", "/face-clusters", {"entries": [create_cluster_write(encClusterCipher=text)]}
        ),
    ]

    assert {get_error(response)[1] for response in responses} == {"invalid_request"}


def test_pages_follow_revision_order_across_row_types(device):
    add_one_row_of_each_type(device)

    pages = read_pages(device, limit=1)

    revisions = [row["revision"] for page in pages for row in list_rows(page)]
    assert revisions == sorted(set(revisions)) == [page["revision"] for page in pages]
    assert len(revisions) == 5


def test_page_can_end_inside_a_batch(device):
    device.write_entries([create_entry() for _ in range(5)])

    assert [len(page["items"]) for page in read_pages(device, limit=2)] == [2, 2, 1]


def test_no_change_gives_an_empty_page_with_the_same_cursor(device):
    device.add_item()
    cursor = device.read_feed()["cursor"]

    page = device.read_feed(since=cursor)

    assert (list_rows(page), page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_large_face_clusters_shorten_the_page(device):
    entries = [create_cluster_write(encClusterCipher=create_base64(2 * MIB)) for _ in range(3)]
    device.call("POST", "/face-clusters", {"entries": entries})

    assert [len(page["faceClusters"]) for page in read_pages(device)] == [2, 1]


def test_reader_skips_no_concurrent_write(device):
    seen_ids = set()
    page = {"cursor": "", "hasMore": True}

    with ThreadPoolExecutor(4) as executor:
        writes = [executor.submit(device.add_item) for _ in range(30)]
        while True:
            is_finished = all(write.done() for write in writes)
            page = device.read_feed(since=page["cursor"], limit=3)
            seen_ids.update(item["id"] for item in page["items"])
            if is_finished and not page["hasMore"]:
                break

    assert seen_ids == {write.result()["id"] for write in writes}


@pytest.mark.parametrize("new_write_count", [0, 1, 2])
def test_cursor_from_before_a_server_restore_is_unknown(server, device, new_write_count):
    device.add_folder()
    device.add_folder()
    cursor = device.read_feed()["cursor"]
    server.execute("DELETE FROM folders WHERE revision > 1")
    server.execute("DELETE FROM revision_marks WHERE last_revision > 1")
    server.execute("UPDATE accounts SET revision = 1")
    for _ in range(new_write_count):
        device.add_folder()

    response = device.request("GET", "/items", params={"since": cursor})

    assert get_error(response) == (409, "cursor_unknown")


@pytest.mark.parametrize("cursor", ["x", "1", "-1", "9" * 30 + "." + "0" * 32, "\x00"])
def test_malformed_cursor_is_unknown(device, cursor):
    response = device.request("GET", "/items", params={"since": cursor})

    assert get_error(response) == (409, "cursor_unknown")
