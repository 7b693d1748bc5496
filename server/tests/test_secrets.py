import logging
from base64 import b64decode

import pytest

from tests.support.bodies import PASSWORD
from tests.support.device import create_device, log_in, request_log_in
from tests.support.sample_account import fill_account


@pytest.fixture
def used_account(client, caplog):
    """An account, and the secrets that went through the server while its log was captured."""
    caplog.set_level(logging.DEBUG, logger="app")
    account = fill_account(create_device(client))
    device = account.device
    grant = account.link.get_grant()
    account.link.request_blob(grant, account.photo)
    request_log_in(client, device.email, "mistyped password")
    client.get(f"{account.link.path}/unknown/route")
    secrets = [
        PASSWORD,
        "mistyped password",
        log_in(client, device.email)["sessionToken"],
        device.access_token,
        device.refresh_token,
        device.keys["deviceAuthKey"],
        account.link.access_key,
        grant,
    ]
    return account, secrets


def test_log_holds_no_secret_address_or_link_token(used_account, caplog):
    account, secrets = used_account
    records = [record for record in caplog.get_records("setup") if record.name.startswith("app")]
    log = str([vars(record) for record in records])
    link_token = account.link.path.removeprefix("/s/")

    assert "/s/{token}/views" in log
    values = [*secrets, link_token, account.push_token, account.device.email]
    assert [value for value in values if value in log] == []


def test_database_holds_no_secret(server, used_account):
    account, secrets = used_account
    keys = [account.device.keys["deviceAuthKey"], account.link.access_key]
    raw_keys = [repr(b64decode(key)) for key in keys]

    dump = server.dump_database()

    assert [value for value in secrets + raw_keys if value in dump] == []
