from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from app.push import service
from tests.support.bodies import PASSWORD
from tests.support.device import get_error, get_json

# Far below the poll's own timeout, so only a notification can end the poll in time.
WAKE_TIMEOUT_SECONDS = 15


def request_poll(device, known_revision, **fields):
    body = device.call("POST", "/push/register") | {"knownRevision": known_revision}
    return device.request("POST", "/push/poll", body | fields)


@pytest.fixture
def waiting_poll(device, monkeypatch):
    """The future response of a poll that has found no change yet."""
    has_read = Event()
    read_revision = service.read_revision

    async def read_and_signal(*arguments):
        revision = await read_revision(*arguments)
        has_read.set()
        return revision

    monkeypatch.setattr(service, "read_revision", read_and_signal)
    with ThreadPoolExecutor() as executor:
        response = executor.submit(request_poll, device, 0)
        assert has_read.wait(WAKE_TIMEOUT_SECONDS)
        yield response


def test_missed_change_returns_at_once(device):
    device.add_item()

    assert get_json(request_poll(device, 0)) == {"revision": 1}


def test_timeout_returns_the_known_revision(device):
    assert get_json(request_poll(device, 0, timeoutSeconds=0)) == {"revision": 0}


def test_wrong_push_token_is_refused(device):
    assert get_error(request_poll(device, None, pushToken="wrong")) == (403, "invalid_push_token")


def test_write_wakes_the_poll(device, waiting_poll):
    device.link_device().add_folder()

    assert get_json(waiting_poll.result(WAKE_TIMEOUT_SECONDS)) == {"revision": 1}


def test_waiting_poll_holds_no_database_connection(server, device, waiting_poll):
    connection_count = server.context.database.engine.pool.checkedout()
    device.add_folder()

    assert connection_count == 0


def test_unlink_ends_the_poll(device, waiting_poll):
    device.link_device().call("POST", f"/devices/{device.id}/unlink", {"password": PASSWORD})

    assert get_error(waiting_poll.result(WAKE_TIMEOUT_SECONDS)) == (403, "device_revoked")


def test_poll_wakes_after_the_listener_lost_its_connection(server, device, waiting_poll):
    terminated = server.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND query = 'SELECT 1'"
    )

    device.add_folder()

    assert len(terminated) == 1
    assert get_json(waiting_poll.result(WAKE_TIMEOUT_SECONDS)) == {"revision": 1}
