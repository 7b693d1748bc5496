import io
from argparse import ArgumentTypeError

import pytest

from app.admin.cli import create_parser
from app.admin.commands import CommandError
from app.admin.sizes import parse_size
from tests.support.bodies import PASSWORD
from tests.support.device import get_error, log_in, register_device, request_log_in
from tests.support.link import create_link


@pytest.fixture
def run_admin(server, capsys):
    def run(*argv):
        arguments = create_parser().parse_args(argv)
        server.run(arguments.command, arguments)
        return capsys.readouterr().out

    return run


def test_lists_accounts_with_their_usage(run_admin, device):
    device.add_item(bytes(2_000))

    columns = run_admin("list-accounts").splitlines()[1].split()

    assert columns[2:] == ["2.0", "KB", "100.0", "GB", "1", device.email]


def test_sets_a_quota(run_admin, device):
    run_admin("set-quota", device.email.upper(), "1.5 TB")

    assert device.call("GET", "/account")["quotaBytes"] == 1_500_000_000_000


@pytest.mark.parametrize(("text", "expected"), [("0", 0), ("500gb", 500 * 10**9), ("2TiB", 2**41)])
def test_parses_a_size(text, expected):
    assert parse_size(text) == expected


@pytest.mark.parametrize(
    "text", ["", "many", "-1", "1,5TB", "1 000 GB", "1.5.2GB", "10EB", "5Gbit"]
)
def test_refuses_an_unclear_size(text):
    with pytest.raises(ArgumentTypeError):
        parse_size(text)


def test_names_an_unknown_account(run_admin):
    with pytest.raises(CommandError, match="No account has the address nobody@example"):
        run_admin("set-quota", "nobody@example.com", "1GB")


def test_resets_a_password(run_admin, client, device, monkeypatch):
    monkeypatch.setattr("sys.stdin", io.StringIO("a new password\r\n"))

    run_admin("reset-password", device.email)

    assert request_log_in(client, device.email, "a new password").is_success


def test_deletion_needs_confirmation(run_admin, device):
    with pytest.raises(CommandError, match="--yes"):
        run_admin("delete-account", device.email)

    assert device.request_refresh().is_success


def test_deletes_an_account_with_its_objects(run_admin, server, device):
    device.add_item(kind="photo")

    run_admin("delete-account", device.email, "--yes")

    assert list(server.storage_directory.iterdir()) == []


@pytest.mark.leaves_damage
def test_integrity_check_fails_on_a_missing_object(run_admin, server, device):
    server.get_object_path(device.add_item(kind="photo")).unlink()

    with pytest.raises(CommandError, match="Problems found: 1"):
        run_admin("check-integrity")


def test_restore_step_ends_sessions_without_a_wipe(run_admin, device):
    run_admin("finish-restore")

    assert get_error(device.request("GET", "/items")) == (401, "invalid_access_token")
    assert get_error(device.request_refresh()) == (401, "invalid_refresh_token")


def test_device_unlinked_after_the_restore_step_is_revoked(run_admin, client, device):
    run_admin("finish-restore")
    new_device = register_device(client, log_in(client, device.email), device.keys)

    new_device.call("POST", f"/devices/{device.id}/unlink", {"password": PASSWORD})

    assert get_error(device.request_refresh()) == (403, "device_revoked")


def test_restore_step_revokes_links(run_admin, device):
    link = create_link(device)

    run_admin("finish-restore")

    assert get_error(link.request_view()) == (410, "link_unavailable")


@pytest.mark.leaves_damage
def test_restore_step_marks_blobs_without_objects(run_admin, server, device):
    server.get_object_path(device.add_item(kind="photo")).unlink()

    assert "Blobs that need a new upload: 1" in run_admin("finish-restore")
