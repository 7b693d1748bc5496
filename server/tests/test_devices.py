import pytest

from tests.support.bodies import PASSWORD
from tests.support.device import get_error, log_in, register_device, request_registration


def request_unlink(device, target, password=PASSWORD):
    return device.request("POST", f"/devices/{target.id}/unlink", {"password": password})


def get_listed_device(device, target):
    devices = device.call("GET", "/devices")["devices"]
    return next(listed for listed in devices if listed["id"] == target.id)


@pytest.fixture
def unlinked_device(device):
    other_device = device.link_device()
    assert request_unlink(device, other_device).is_success
    return other_device


def test_access_token_expires_after_15_minutes(server, device):
    server.advance_clock(minutes=15)

    assert get_error(device.request("GET", "/devices")) == (401, "invalid_access_token")


def test_refresh_keeps_earlier_tokens_valid(device):
    assert device.request_refresh().is_success

    assert device.request_refresh().is_success
    assert device.request("GET", "/devices").is_success


def test_refresh_token_expires_after_180_idle_days(server, device):
    server.advance_clock(days=180)

    assert get_error(device.request_refresh()) == (401, "invalid_refresh_token")


def test_use_extends_the_refresh_token(server, device):
    server.advance_clock(device, days=179)
    server.advance_clock(days=179)

    assert device.request_refresh().is_success


def test_device_keeps_its_id_after_signing_in_again(server, client, device):
    server.advance_clock(days=180)

    same_device = register_device(client, log_in(client, device.email), device.keys, id=device.id)

    assert len(same_device.call("GET", "/devices")["devices"]) == 1


def test_request_updates_last_seen(server, device):
    server.advance_clock(minutes=10)

    listed = get_listed_device(device, device)

    assert listed["lastSeenAt"] > listed["linkedAt"]


def test_rename_trims_the_name_and_keeps_any_script(device):
    device.call("PATCH", f"/devices/{device.id}", {"name": "  小明's 📱 "})

    assert get_listed_device(device, device)["name"] == "小明's 📱"


@pytest.mark.parametrize("name", ["", "   ", "a\x00", "x" * 101])
def test_invalid_name_is_refused(device, name):
    response = device.request("PATCH", f"/devices/{device.id}", {"name": name})

    assert get_error(response) == (400, "invalid_request")


def test_unlink_needs_the_password(device):
    other_device = device.link_device()

    assert get_error(request_unlink(device, other_device, "wrong")) == (403, "wrong_password")
    assert other_device.request("GET", "/items").is_success


def test_device_cannot_unlink_itself(device):
    assert get_error(request_unlink(device, device)) == (409, "cannot_unlink_self")


def test_unlink_revokes_the_access_token(unlinked_device):
    assert get_error(unlinked_device.request("GET", "/items")) == (403, "device_revoked")


def test_unlink_revokes_even_an_expired_refresh_token(server, unlinked_device):
    server.advance_clock(days=365)

    assert get_error(unlinked_device.request_refresh()) == (403, "device_revoked")


def test_unlinked_id_cannot_register_again(client, device, unlinked_device):
    session = log_in(client, device.email)

    response = request_registration(client, session, device.keys, id=unlinked_device.id)

    assert get_error(response) == (403, "device_revoked")


def test_items_of_an_unlinked_device_remain(device):
    lost_device = device.link_device()
    photo = lost_device.add_item(b"photo", kind="photo")

    request_unlink(device, lost_device)

    assert device.download(photo) == b"photo"


def test_sign_out_unlinks_the_device(client, device):
    other_device = device.link_device()

    client.post("/auth/logout", json={"refreshToken": other_device.refresh_token})

    assert get_listed_device(device, other_device)["status"] == "unlinked"
