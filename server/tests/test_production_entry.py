"""Two processes of `python -m app` that start together on one empty database."""

import json
import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from dataclasses import replace

import pytest
from httpx2 import Client

from tests.support.bodies import PASSWORD, get_binary_headers
from tests.support.database import create_temporary_database
from tests.support.device import create_device, get_error, get_json, request_sign_up
from tests.support.processes import run_production_server

MAX_ATTEMPT_COUNT = 3


@pytest.fixture(scope="module")
def instances(tmp_path_factory):
    """The first instance trusts no proxy, and the second trusts loopback."""
    with ExitStack() as stack:
        environment = {
            "DATABASE_URL": stack.enter_context(create_temporary_database()),
            "STORAGE_DIRECTORY": str(tmp_path_factory.mktemp("objects")),
            "MAX_ATTEMPTS_PER_ADDRESS": str(MAX_ATTEMPT_COUNT),
        }
        log_directory = tmp_path_factory.mktemp("logs")
        services = [
            stack.enter_context(
                run_production_server(environment | {"TRUSTED_PROXIES": proxies}, log_directory)
            )
            for proxies in ("", "127.0.0.1")
        ]
        for service in services:
            service.wait_until_ready()
        yield services


@pytest.fixture(scope="module")
def clients(instances):
    with ExitStack() as stack:
        yield [
            stack.enter_context(Client(base_url=service.url, timeout=60, trust_env=False))
            for service in instances
        ]


@pytest.fixture(scope="module")
def owner(clients):
    return create_device(clients[0])


def request_from_address(client, address):
    body = {"email": f"{address}@example.com", "password": PASSWORD}
    return client.post("/auth/login", json=body, headers={"X-Forwarded-For": address})


def test_sign_up_closes_after_the_first_account(clients, owner):
    assert get_error(request_sign_up(clients[1], "second@example.com")) == (403, "signup_closed")


def test_has_no_development_route(clients):
    assert clients[0].get("/dev/clock").status_code == 404


def test_write_on_one_instance_wakes_a_poll_on_the_other(clients, owner):
    revision = owner.read_feed()["revision"]
    body = owner.call("POST", "/push/register") | {"knownRevision": revision}

    with ThreadPoolExecutor() as executor:
        poll = executor.submit(owner.request, "POST", "/push/poll", body)
        replace(owner, client=clients[1]).add_folder()

        assert get_json(poll.result(timeout=15)) == {"revision": revision + 1}


def test_only_a_trusted_proxy_can_name_the_client_address(clients, owner):
    for index in range(MAX_ATTEMPT_COUNT):
        request_from_address(clients[0], f"192.0.2.{index}")

    assert request_from_address(clients[0], "192.0.2.100").status_code == 429
    assert request_from_address(clients[1], "192.0.2.100").status_code == 401
    # The instances share their counts.
    assert request_from_address(clients[1], "127.0.0.1").status_code == 429


def test_log_is_json_without_tokens(instances, clients, owner):
    clients[0].get(f"/s/{'a' * 43}/info")
    owner.read_feed()

    log = instances[0].log_path.read_text()

    assert "/s/{token}/info" in [json.loads(line).get("route") for line in log.splitlines()]
    assert [secret for secret in ("a" * 43, owner.access_token, PASSWORD) if secret in log] == []


def test_shutdown_finishes_a_running_upload(instances, owner):
    """Stops the second instance, so it comes last."""
    upload = owner.create_upload(4)
    headers = get_binary_headers(b"part") | {
        "Host": "copal",
        "Authorization": f"Bearer {owner.access_token}",
        "Content-Length": "4",
        "Expect": "100-continue",
    }
    lines = [
        f"PUT /uploads/{upload['uploadId']}/parts/0 HTTP/1.1",
        *map(": ".join, headers.items()),
    ]

    with socket.create_connection(("127.0.0.1", instances[1].port), timeout=60) as connection:
        connection.sendall("\r\n".join([*lines, "", ""]).encode())
        assert b" 100 " in connection.recv(1024)
        instances[1].process.terminate()
        instances[1].wait_for_log("Waiting for connections to close")
        connection.sendall(b"part")

        assert b" 204 " in connection.recv(1024)
    instances[1].wait_for_log("Application shutdown complete")
