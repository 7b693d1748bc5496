import pytest

from app.serving import prepare_services
from app.settings import Settings, load_settings
from tests.support.processes import find_free_port

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://copal:secret@db/copal",
    "STORAGE_DIRECTORY": "/x",
}


@pytest.fixture
def load_environment(monkeypatch):
    def load(**variables):
        for name in Settings.model_fields:
            monkeypatch.delenv(name.upper(), raising=False)
        for name, value in (VALID_ENVIRONMENT | variables).items():
            monkeypatch.setenv(name, value)
        return load_settings(Settings)

    return load


def test_defaults_are_safe(load_environment):
    settings = load_environment()

    assert (settings.host, settings.signup_open, settings.trusted_proxies) == (
        "127.0.0.1",
        False,
        "",
    )


@pytest.mark.parametrize(
    ("variables", "expected_message"),
    [
        ({"DATABASE_URL": ""}, "DATABASE_URL"),
        ({"DATABASE_URL": "mysql://copal:secret@db/copal"}, "DATABASE_URL"),
        ({"PORT": "http"}, "PORT"),
        ({"TRUSTED_PROXIES": "127.0.0.1, proxy.local"}, "TRUSTED_PROXIES"),
        ({"STORAGE_DIRECTORY": ""}, "exactly one of STORAGE_DIRECTORY and S3_BUCKET"),
        ({"S3_BUCKET": "copal"}, "exactly one of STORAGE_DIRECTORY and S3_BUCKET"),
        ({"STORAGE_DIRECTORY": "", "S3_BUCKET": "copal"}, "S3_ACCESS_KEY_ID"),
    ],
)
def test_invalid_setting_is_named_without_its_value(load_environment, variables, expected_message):
    with pytest.raises(SystemExit, match=expected_message) as exit_info:
        load_environment(**variables)

    assert "secret" not in str(exit_info.value)


def test_start_names_an_unreachable_database(load_environment):
    settings = load_environment(DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/copal")

    with pytest.raises(SystemExit, match="Cannot connect to PostgreSQL"):
        prepare_services(settings)


def test_start_names_an_absent_storage_directory(shared_server, tmp_path):
    update = {"storage_directory": tmp_path / "absent"}

    with pytest.raises(SystemExit, match="absent is not a writable directory"):
        prepare_services(shared_server.context.settings.model_copy(update=update))
