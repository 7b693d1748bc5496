import pytest

from tests.support.bodies import (
    KDF_PARAMS,
    PASSWORD,
    create_base64,
    create_cluster_write,
    create_entry,
    create_share_request,
)
from tests.support.device import (
    create_device,
    get_error,
    log_in,
    request_log_in,
    request_registration,
)

NEW_PASSWORD = "a new password"


def change_password(device):
    device.call("POST", "/account/password", {"password": PASSWORD, "newPassword": NEW_PASSWORD})


def create_passphrase_change(device, **fields):
    return {
        "password": PASSWORD,
        "deviceAuthKey": device.keys["deviceAuthKey"],
        "kdfSalt": create_base64(),
        "kdfParams": KDF_PARAMS,
        "wrappedMasterKey": create_base64(61),
    } | fields


def test_new_account_has_100_gb(device):
    assert device.call("GET", "/account")["quotaBytes"] == 100_000_000_000


def test_reports_usage_by_kind(device):
    device.write_item(create_entry(b"12345", kind="photo").add_renditions(b"t", b"p"))
    device.add_item(b"123", kind="calendarEvent")
    device.create_upload(20, kind="video")

    usage = device.call("GET", "/account")["usedBytesByKind"]

    assert usage == {"contact": 0, "photo": 7, "video": 20, "calendarEvent": 3, "file": 0}


def test_password_change_replaces_the_password(client, device):
    change_password(device)

    assert request_log_in(client, device.email, NEW_PASSWORD).is_success
    assert request_log_in(client, device.email).status_code == 401


def test_password_change_ends_sign_in_sessions(client, device):
    session = log_in(client, device.email)

    change_password(device)

    assert get_error(request_registration(client, session, device.keys)) == (401, "invalid_session")


def test_passphrase_change_keeps_the_key_check(client, device):
    change = create_passphrase_change(device)

    device.call("POST", "/account/passphrase", change)

    expected = {name: change[name] for name in ("kdfSalt", "kdfParams", "wrappedMasterKey")}
    assert log_in(client, device.email)["keys"] == expected | {"keyCheck": device.keys["keyCheck"]}


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"password": "wrong"}, "wrong_password"),
        ({"deviceAuthKey": "A" * 43 + "="}, "invalid_device_auth_key"),
    ],
)
def test_passphrase_change_needs_both_secrets(device, fields, expected_code):
    change = create_passphrase_change(device, **fields)

    assert get_error(device.request("POST", "/account/passphrase", change)) == (403, expected_code)


def test_linked_devices_survive_both_changes(device):
    other_device = device.link_device()

    device.call("POST", "/account/passphrase", create_passphrase_change(device))
    change_password(device)

    assert other_device.request_refresh().is_success


def test_deletion_removes_every_row_and_object(server, device):
    file = device.add_item(parentFolderId=device.add_folder(device.add_folder())["id"])
    device.add_item(kind="photo")
    device.upload_parts(b"unfinished")
    device.call("POST", "/shares", create_share_request([file]))
    device.call("POST", "/face-clusters", {"entries": [create_cluster_write()]})

    device.call("POST", "/account/delete", {"password": PASSWORD})

    assert server.list_objects() == []
    assert device.account_id not in server.dump_database()


def test_deletion_leaves_other_accounts_alone(client, device):
    other_device = create_device(client)
    photo = other_device.add_item(b"photo", kind="photo")

    device.call("POST", "/account/delete", {"password": PASSWORD})

    assert other_device.download(photo) == b"photo"


def test_devices_of_a_deleted_account_are_revoked(device):
    other_device = device.link_device()

    device.call("POST", "/account/delete", {"password": PASSWORD})

    assert get_error(other_device.request_refresh()) == (403, "device_revoked")
