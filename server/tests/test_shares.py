from concurrent.futures import ThreadPoolExecutor

import pytest

from app.limits import MAX_LINK_BATCH_BYTES
from tests.support.bodies import create_base64, create_id, create_share_request, decode_download
from tests.support.device import create_bearer_header, get_error, get_json
from tests.support.link import create_link

UNAVAILABLE = (410, "link_unavailable")


def list_shares(device):
    return device.call("GET", "/shares")["shares"]


def test_grant_fetches_the_shared_content(device):
    item = device.add_item(b"shared")
    link = create_link(device, item)

    assert link.request_blob(link.get_grant(), item).content == b"shared"


def test_batch_returns_the_contents_in_the_requested_order(device):
    first, second = device.add_item(b"first"), device.add_item(b"second")
    link = create_link(device, first, second)

    response = link.request_batch(link.get_grant(), second, first, second)

    assert decode_download(response.content) == [b"second", b"first", b"second"]


def test_batch_refuses_the_entries_past_its_size_limit(device):
    content = b"x" * (MAX_LINK_BATCH_BYTES // 2 + 1)
    item = device.add_item(content)
    link = create_link(device, item)

    response = link.request_batch(link.get_grant(), item, item)

    assert decode_download(response.content) == [content, "payload_too_large"]


def test_batch_with_a_blob_of_another_link_is_refused(device):
    item, other_item = device.add_item(), device.add_item()
    link = create_link(device, item)
    create_link(device, other_item)

    assert get_error(link.request_batch(link.get_grant(), item, other_item)) == (404, "not_found")


def test_entries_keep_their_order(device):
    items = [device.add_item() for _ in range(5)]

    entries = get_json(create_link(device, *items).request_view())["entries"]

    assert [entry["itemId"] for entry in entries] == [item["id"] for item in items]


def test_replayed_creation_returns_the_same_link(device):
    request = create_share_request([device.add_item()])

    assert device.call("POST", "/shares", request) == device.call("POST", "/shares", request)


def test_replayed_creation_does_not_revive_a_revoked_link(device):
    request = create_share_request([device.add_item()])
    device.call("POST", "/shares", request)
    device.call("DELETE", f"/shares/{request['id']}")

    device.call("POST", "/shares", request)

    assert list_shares(device) == []


def test_entry_must_name_the_blob_of_its_item(device):
    request = create_share_request([device.add_item() | {"blobId": device.add_item()["blobId"]}])

    assert get_error(device.request("POST", "/shares", request)) == (409, "blob_missing")


def test_grant_fetches_no_other_blob(device):
    link = create_link(device)
    other_item = device.add_item()
    create_link(device, other_item)

    assert get_error(link.request_blob(link.get_grant(), other_item)) == (404, "not_found")


def test_grant_opens_no_other_link(device):
    access_key = create_base64()
    first, second = (create_link(device, accessKey=access_key) for _ in range(2))

    assert get_error(second.request_contents(first.get_grant())) == (401, "invalid_grant")


def test_grant_is_no_access_token(client, device):
    headers = create_bearer_header(create_link(device).get_grant())

    assert get_error(client.get("/items", headers=headers)) == (401, "invalid_access_token")


def test_wrong_key_counts_no_view(device):
    link = create_link(device, maxViews=1)

    assert get_error(link.request_view(accessKey=create_base64())) == (403, "invalid_access_key")
    assert list_shares(device)[0]["views"] == 0


def test_password_attempts_are_limited(device):
    link = create_link(device, hasPassword=True)
    for _ in range(10):
        link.request_view(accessKey=create_base64())

    assert get_error(link.request_view()) == (429, "rate_limited")


def test_one_of_several_simultaneous_opens_succeeds(device):
    link = create_link(device, maxViews=1)

    with ThreadPoolExecutor() as executor:
        statuses = executor.map(lambda _: link.request_view().status_code, range(5))

    assert sorted(statuses) == [200, 410, 410, 410, 410]


def test_replayed_view_counts_once(device):
    link = create_link(device, maxViews=1)
    view_id = create_id()

    views = [get_json(link.request_view(viewId=view_id)) for _ in range(2)]

    assert views[0] == views[1]


def test_grant_renews_on_use_after_the_last_view(server, device):
    link = create_link(device, maxViews=1)
    grant = link.get_grant()

    for _ in range(3):
        server.advance_clock(hours=11)
        assert link.request_contents(grant).is_success


def test_idle_grant_ends(server, device):
    link = create_link(device)
    grant = link.get_grant()

    server.advance_clock(hours=12)

    assert get_error(link.request_contents(grant)) == (401, "invalid_grant")


def test_expiry_ends_a_grant(server, device):
    link = create_link(device, expiresInDays=1)
    server.advance_clock(hours=23)
    grant = link.get_grant()

    server.advance_clock(hours=1)

    assert get_error(link.request_contents(grant)) == UNAVAILABLE


def test_revocation_ends_a_grant(device):
    item = device.add_item()
    link = create_link(device, item)
    grant = link.get_grant()

    device.call("DELETE", f"/shares/{link.id}")

    assert get_error(link.request_blob(grant, item)) == UNAVAILABLE
    assert get_error(link.request_batch(grant, item)) == UNAVAILABLE


def test_link_keeps_the_version_that_was_shared(server, device):
    file = device.add_item(b"shared version")
    link = create_link(device, file)
    device.add_item(b"later version", id=file["id"], baseVersion=1)

    server.advance_clock(days=90)

    assert link.request_blob(link.get_grant(), file).content == b"shared version"


@pytest.mark.parametrize("expires_in_days", [None, 1])
def test_ended_link_releases_its_pinned_blob(server, device, expires_in_days):
    file = device.add_item(b"shared version")
    link = create_link(device, file, expiresInDays=expires_in_days)
    device.add_item(b"new", id=file["id"], baseVersion=1)
    server.advance_clock(device, days=31)

    device.call("DELETE", f"/shares/{link.id}")

    assert device.get_used_bytes() == len(b"new")


def test_deleted_item_is_not_served(device):
    kept_item, deleted_item = device.add_item(), device.add_item()
    link = create_link(device, kept_item, deleted_item)
    grant = link.get_grant()

    device.change_trash("delete", deleted_item)

    assert len(get_json(link.request_contents(grant))["entries"]) == 1
    assert get_error(link.request_blob(grant, deleted_item)) == (404, "not_found")
    assert get_error(link.request_batch(grant, deleted_item)) == (404, "not_found")


def test_link_is_unavailable_while_all_its_items_are_deleted(device):
    item = device.add_item()
    link = create_link(device, item)
    create_link(device)

    device.change_trash("delete", item)
    assert get_error(link.request_view()) == UNAVAILABLE

    device.change_trash("undelete", item)
    assert link.request_view().is_success


def test_purge_frees_a_shared_item(device):
    item = device.add_item()
    create_link(device, item)
    device.change_trash("delete", item)

    device.change_trash("purge", item)

    assert device.get_used_bytes() == 0
