import unicodedata
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.bodies import create_base64, create_keys
from tests.support.device import (
    create_bearer_header,
    create_device,
    get_error,
    get_json,
    log_in,
    request_log_in,
    request_registration,
    request_set_keys,
    request_sign_up,
)

EMAIL = "ada@example.com"


def test_email_compares_trimmed_and_case_insensitively(client):
    account_id = get_json(request_sign_up(client, " Ada@Example.COM\n"))["accountId"]

    assert log_in(client, EMAIL)["accountId"] == account_id


@pytest.mark.parametrize("email", ["", "ada", "ada@", "a da@example.com", "a\x00@example.com"])
def test_malformed_email_is_refused(client, email):
    assert get_error(request_sign_up(client, email)) == (400, "invalid_request")


def test_password_compares_in_one_unicode_form(client):
    request_sign_up(client, EMAIL, "crème brûlée")

    assert request_log_in(client, EMAIL, unicodedata.normalize("NFD", "crème brûlée")).is_success


def test_password_compares_without_smart_punctuation(client):
    request_sign_up(client, EMAIL, "it\u2019s\u2014\u201cmine\u201d")

    assert request_log_in(client, EMAIL, 'it\'s--"mine"').is_success


def test_password_is_stored_as_argon2id(server, device):
    [account] = server.execute("SELECT password_hash FROM accounts")

    assert account.password_hash.startswith("$argon2id$")


def test_validation_error_does_not_echo_the_password(client):
    assert "hunter2" not in request_sign_up(client, EMAIL, "hunter2").text


def test_wrong_password_and_unknown_email_look_alike(client, device):
    wrong_password = request_log_in(client, device.email, "wrong")
    unknown_email = request_log_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.content == wrong_password.content


def test_replayed_sign_up_returns_the_same_account(client):
    first, second = (get_json(request_sign_up(client, EMAIL)) for _ in range(2))

    assert first["accountId"] == second["accountId"]


def test_sign_up_with_another_password_gets_email_taken(client):
    request_sign_up(client, EMAIL)

    assert get_error(request_sign_up(client, EMAIL, "another password")) == (409, "email_taken")


def test_sign_up_for_a_finished_account_gets_email_taken(client, device):
    assert get_error(request_sign_up(client, device.email)) == (409, "email_taken")


def test_closed_sign_up_accepts_only_the_first_account(server, client, monkeypatch):
    monkeypatch.setattr(server.context.settings, "signup_open", False)
    emails = [f"user{index}@example.com" for index in range(4)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda email: request_sign_up(client, email), emails)

    assert sorted(response.status_code for response in responses) == [200, 403, 403, 403]


def test_closed_sign_up_reveals_no_address(server, client, device, monkeypatch):
    monkeypatch.setattr(server.context.settings, "signup_open", False)

    assert get_error(request_sign_up(client, device.email)) == (403, "signup_closed")


def test_sign_in_returns_key_parameters_without_the_device_auth_key(client, device):
    expected = {name: device.keys[name] for name in ("kdfSalt", "kdfParams", "keyCheck")}

    assert log_in(client, device.email)["keys"] == expected | {"wrappedMasterKey": None}


def test_keys_are_set_once(client, device):
    response = request_set_keys(client, log_in(client, device.email), create_keys())

    assert get_error(response) == (409, "keys_already_set")


def test_setting_the_same_keys_again_succeeds(client, device):
    assert request_set_keys(client, log_in(client, device.email), device.keys).is_success


def test_weak_kdf_parameters_are_refused(client):
    keys = create_keys() | {"kdfParams": {"algorithm": "PBKDF2-SHA256", "iterations": 309_999}}

    response = request_set_keys(client, get_json(request_sign_up(client, EMAIL)), keys)

    assert get_error(response) == (400, "invalid_request")


def test_registration_needs_keys(client):
    response = request_registration(client, get_json(request_sign_up(client, EMAIL)), create_keys())

    assert get_error(response) == (409, "keys_not_set")


def test_password_alone_registers_no_device(client, device):
    keys = {"deviceAuthKey": create_base64()}

    response = request_registration(client, log_in(client, device.email), keys)

    assert get_error(response) == (403, "invalid_device_auth_key")


def test_session_expires_after_an_hour(server, client):
    session = log_in(client, create_device(client).email)
    server.advance_clock(hours=1)

    response = client.get("/account/keys", headers=create_bearer_header(session["sessionToken"]))

    assert get_error(response) == (401, "invalid_session")
