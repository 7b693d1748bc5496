import shutil
from collections.abc import Iterator

import pytest
from argon2 import PasswordHasher, profiles
from fastapi.testclient import TestClient

from app.application import create_app
from app.auth import passwords
from app.database.migrations import migrate_database
from app.maintenance.integrity import check_integrity
from app.settings import Settings
from app.storage.filesystem import FilesystemObjectStore
from tests.support.database import create_temporary_database
from tests.support.device import Device, create_device
from tests.support.minio import run_minio
from tests.support.server import FakeClock, Server


@pytest.fixture(scope="session")
def shared_server(tmp_path_factory: pytest.TempPathFactory) -> Iterator[Server]:
    storage_directory = tmp_path_factory.mktemp("objects")
    clock = FakeClock()
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        settings = Settings(
            database_url=database_url, storage_directory=storage_directory, signup_open=True
        )
        app = create_app(settings, FilesystemObjectStore(storage_directory), clock)
        with TestClient(app) as client:
            yield Server(client, app.state.context, clock, storage_directory)


@pytest.fixture
def server(
    shared_server: Server, request: pytest.FixtureRequest, monkeypatch: pytest.MonkeyPatch
) -> Iterator[Server]:
    """An empty server. The integrity check, and a search for leaked objects, end the test."""
    monkeypatch.setattr(
        passwords, "password_hasher", PasswordHasher.from_parameters(profiles.CHEAPEST)
    )
    shared_server.clear_database()
    for account_directory in shared_server.storage_directory.iterdir():
        shutil.rmtree(account_directory)

    yield shared_server

    monkeypatch.undo()
    if not request.node.get_closest_marker("leaves_damage"):
        assert shared_server.run(check_integrity) == []
        keys = shared_server.execute("SELECT 1 FROM blob_parts WHERE object_key IS NOT NULL")
        assert len(shared_server.list_objects()) == len(keys)


@pytest.fixture
def client(server: Server) -> TestClient:
    return server.client


@pytest.fixture
def device(client: TestClient) -> Device:
    return create_device(client)


@pytest.fixture(scope="session")
def minio_url(tmp_path_factory: pytest.TempPathFactory) -> Iterator[str]:
    with pytest.MonkeyPatch.context() as patch, run_minio(tmp_path_factory.mktemp("minio")) as url:
        patch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        yield url
