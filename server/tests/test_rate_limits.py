from concurrent.futures import ThreadPoolExecutor

import pytest
from anyio import run
from fastapi import Request

from app.auth.dependencies import get_client_address
from tests.support.bodies import PASSWORD
from tests.support.device import get_error, request_log_in, request_sign_up


def fail_sign_ins(client, email, count=10):
    for _ in range(count):
        assert request_log_in(client, email, "wrong").status_code == 401


def test_eleventh_attempt_is_refused_with_retry_after(server, client, device):
    fail_sign_ins(client, device.email)
    server.advance_clock(minutes=5)

    response = request_log_in(client, device.email)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


def test_limit_ends_after_15_minutes(server, client, device):
    fail_sign_ins(client, device.email)

    server.advance_clock(minutes=15)

    assert request_log_in(client, device.email).is_success


def test_successful_sign_ins_do_not_count(client, device):
    assert all(request_log_in(client, device.email).is_success for _ in range(12))


def test_parallel_guesses_cannot_pass_the_limit(client, device):
    with ThreadPoolExecutor(16) as executor:
        responses = executor.map(lambda _: request_log_in(client, device.email, "wrong"), range(16))

    assert [response.status_code for response in responses].count(401) == 10


def test_address_limit_spans_accounts(server, client, monkeypatch):
    monkeypatch.setattr(server.context.settings, "max_attempts_per_address", 2)
    fail_sign_ins(client, "first@example.com", 1)
    request_sign_up(client, "second@example.com")

    assert get_error(request_log_in(client, "third@example.com")) == (429, "rate_limited")


def test_password_confirmations_are_limited(device):
    for _ in range(10):
        device.request("POST", "/account/delete", {"password": "wrong"})

    response = device.request("POST", "/account/delete", {"password": PASSWORD})

    assert get_error(response) == (429, "rate_limited")


def test_stolen_device_cannot_block_its_own_unlink(client, device):
    stolen_device = device.link_device()
    fail_sign_ins(client, device.email)
    for _ in range(11):
        stolen_device.request("POST", "/account/delete", {"password": "wrong"})

    response = device.request("POST", f"/devices/{stolen_device.id}/unlink", {"password": PASSWORD})

    assert response.is_success


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
    ],
)
def test_client_address_names_the_subscriber(host, expected):
    request = Request({"type": "http", "client": (host, 0)})

    assert run(get_client_address, request) == expected
