"""No route lets one account read, change or detect another's data."""

import re
from dataclasses import replace

import pytest

from tests.support.bodies import (
    PASSWORD,
    Entry,
    create_cluster_write,
    create_entry,
    create_folder_write,
    create_hash,
    create_id,
    create_item_write,
    create_reference,
    create_share_request,
    create_upload_request,
    encode_entries,
    get_update_fields,
)
from tests.support.device import create_device, get_error, log_in, register_device
from tests.support.operations import OPERATIONS, get_operation_id
from tests.support.sample_account import fill_account

DEVICE_OPERATIONS = [operation for operation in OPERATIONS if operation.needs_device]
# They take no id or hash, so they can only address the caller's own account.
OWN_ACCOUNT_OPERATION_IDS = {
    "get_account",
    "list_devices",
    "list_shares",
    "register_push",
    "change_password",
    "change_passphrase",
    "delete_account",
}
RANDOM_VALUE_PATTERN = re.compile(rb"[0-9a-f]{8}-[0-9a-f-]{27}")


def create_trash_body(target):
    item_ids = [target.file["id"], target.deleted_photo["id"]]
    return {"itemIds": item_ids, "folderIds": [target.folder["id"]], "password": PASSWORD}


def create_requests(target):
    """Maps each operation to the path id and the body with which it addresses `target`'s data."""
    blob_id, upload_id = target.photo["blobId"], target.upload["uploadId"]
    upload_write = create_item_write(contentHash=target.upload["contentHash"])
    item_entries = [
        create_entry(**get_update_fields(target.file)),
        create_entry(parentFolderId=target.folder["id"]),
        create_reference(contentHash=target.photo["contentHash"]),
        Entry({"item": upload_write, "uploadId": upload_id}),
    ]
    folder_writes = [
        create_folder_write(id=target.folder["id"], baseVersion=1),
        create_folder_write(parentId=target.folder["id"]),
    ]
    cluster_write = create_cluster_write(id=target.cluster["id"], baseVersion=1)
    hashes = [target.photo["contentHash"], target.deleted_photo["contentHash"]]
    return {
        "get_feed": ("", None),
        "check_items": ("", {"contentHashes": hashes}),
        "write_items": ("", encode_entries(item_entries)),
        "download_item_content": (target.photo["id"], None),
        "get_upload": (upload_id, None),
        "upload_part": (upload_id, b"evil"),
        "complete_upload": (upload_id, {"item": upload_write}),
        "cancel_upload": (upload_id, None),
        "download_blob": (blob_id, None),
        "download_blobs": ("", {"entries": [{"blobId": blob_id, "variant": "content"}]}),
        "upload_rendition": (blob_id, b"evil"),
        "confirm_blobs": ("", {"blobIds": [blob_id]}),
        "report_damaged_blobs": ("", {"blobIds": [blob_id]}),
        "poll_push": ("", {"pushToken": target.push_token, "knownRevision": None}),
        "rename_device": (target.device.id, {"name": "Evil"}),
        "unlink_device": (target.device.id, {"password": PASSWORD}),
        "write_folders": ("", {"entries": folder_writes}),
        "write_face_clusters": ("", {"entries": [cluster_write]}),
        "delete_targets": ("", create_trash_body(target)),
        "delete_item": (target.photo["id"], None),
        "undelete_targets": ("", create_trash_body(target)),
        "purge_targets": ("", create_trash_body(target)),
        "create_share": ("", create_share_request([target.photo])),
        "revoke_share": (target.link.id, None),
    }


def create_unknown_account(account):
    """Returns `account` with ids and hashes that the server has never seen."""

    def rename(row):
        ids = {name: create_id() for name in ("id", "blobId", "uploadId")}
        return row | ids | {"contentHash": create_hash()}

    row_names = ("folder", "file", "photo", "deleted_photo", "cluster", "upload")
    return replace(
        account,
        **{name: rename(getattr(account, name)) for name in row_names},
        device=replace(account.device, id=create_id()),
        link=replace(account.link, id=create_id()),
        push_token="unknown",
    )


def send_requests(device, target):
    requests = create_requests(target)
    outcomes = {}
    for operation in DEVICE_OPERATIONS:
        if operation.id in requests:
            path_id, body = requests[operation.id]
            send = device.request_binary if isinstance(body, bytes) else device.request
            response = send(operation.method, operation.format_path(id=path_id), body)
            content = RANDOM_VALUE_PATTERN.sub(b"", response.content)
            outcomes[operation.id] = (response.status_code, content)
    return outcomes


def read_visible_state(account):
    device = account.device
    paths = ["/items", "/account", "/devices", "/shares", f"/uploads/{account.upload['uploadId']}"]
    downloads = [device.download(account.photo, variant) for variant in ("content", "thumbnail")]
    return [*(device.call("GET", path) for path in paths), downloads]


@pytest.fixture
def other_account(client):
    return fill_account(create_device(client))


def test_every_operation_is_covered(other_account):
    # create_upload takes only a new id; test_same_ids_can_exist_in_two_accounts covers it.
    covered_ids = {*create_requests(other_account), *OWN_ACCOUNT_OPERATION_IDS, "create_upload"}

    assert covered_ids == {operation.id for operation in DEVICE_OPERATIONS}


def test_foreign_ids_are_answered_like_unknown_ids(device, other_account):
    assert send_requests(device, other_account) == send_requests(
        device, create_unknown_account(other_account)
    )


def test_requests_with_foreign_ids_change_nothing(server, device, other_account):
    # The first round creates the caller's own rate-limit rows.
    send_requests(device, create_unknown_account(other_account))
    database_before = server.dump_database()

    send_requests(device, other_account)

    assert server.dump_database() == database_before


def test_foreign_cursor_is_unknown(device, other_account):
    fill_account(device)

    response = device.request("GET", "/items", params={"since": other_account.cursor})

    assert get_error(response) == (409, "cursor_unknown")


def test_lists_hold_no_foreign_rows(device, other_account):
    assert device.read_feed()["items"] == []
    assert device.call("GET", "/shares")["shares"] == []
    assert len(device.call("GET", "/devices")["devices"]) == 1
    assert sum(device.call("GET", "/account")["usedBytesByKind"].values()) == 0


@pytest.mark.leaves_damage
def test_same_ids_can_exist_in_two_accounts(client, device, other_account):
    state_before = read_visible_state(other_account)
    same_id_device = register_device(
        client, log_in(client, device.email), device.keys, id=other_account.device.id
    )
    photo_fields = get_update_fields(other_account.photo) | {"baseVersion": 0}

    photo = same_id_device.write_item(
        create_entry(b"same id", other_account.photo["blobId"], **photo_fields)
    )
    folder = same_id_device.write_folder(id=other_account.folder["id"])["folder"]
    same_id_device.call(
        "POST", "/uploads", create_upload_request(4, blobId=other_account.upload["uploadId"])
    )
    same_id_device.call("POST", "/shares", create_share_request([photo], id=other_account.link.id))
    same_id_device.call("POST", "/face-clusters", {"entries": [other_account.cluster]})
    assert same_id_device.download(photo) == b"same id"
    send_requests(same_id_device, other_account)
    same_id_device.change_trash("delete", photo, folder)
    same_id_device.change_trash("purge", photo, folder)

    assert read_visible_state(other_account) == state_before


@pytest.mark.parametrize("operation", DEVICE_OPERATIONS, ids=get_operation_id)
def test_only_a_registered_device_reaches_data(shared_server, operation):
    client = shared_server.client
    headers = {"Authorization": "Bearer unknown"}

    response = client.request(operation.method, operation.format_path(), headers=headers)

    assert get_error(response) == (401, "invalid_access_token")


def test_session_and_refresh_tokens_are_no_access_tokens(client, device):
    tokens = [log_in(client, device.email)["sessionToken"], device.refresh_token, ""]

    responses = [replace(device, access_token=token).request("GET", "/items") for token in tokens]

    assert {get_error(response) for response in responses} == {(401, "invalid_access_token")}
