import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from app.settings import Settings
from app.storage.factory import create_s3_client
from tests.support.processes import find_free_port, run_service

ACCESS_KEY_ID = "copal-test"
SECRET_ACCESS_KEY = "copal-test-secret"


@contextmanager
def run_minio(directory: Path) -> Iterator[str]:
    """Yields the endpoint URL."""
    executable = shutil.which("minio")
    if executable is None:
        raise RuntimeError("minio is not on PATH. Install conda-forge's minio-server package.")
    port = find_free_port()
    command = [executable, "server", str(directory / "data"), "--address", f"127.0.0.1:{port}"]
    command += ["--certs-dir", str(directory / "certs")]
    environment = {
        "MINIO_ROOT_USER": ACCESS_KEY_ID,
        "MINIO_ROOT_PASSWORD": SECRET_ACCESS_KEY,
        "MINIO_UPDATE": "off",
        "MINIO_BROWSER": "off",
        "MINIO_CALLHOME_ENABLE": "off",
    }
    with run_service(command, environment, port, directory) as service:
        service.wait_until_ready("/minio/health/cluster")
        yield service.url


def create_bucket_settings(endpoint_url: str, database_url: str = "postgresql://") -> Settings:
    """Creates a bucket, and returns settings that use it."""
    settings = Settings(
        database_url=database_url,
        storage_directory=None,
        s3_bucket=uuid4().hex,
        s3_endpoint_url=endpoint_url,
        s3_access_key_id=ACCESS_KEY_ID,
        s3_secret_access_key=SECRET_ACCESS_KEY,
    )
    create_s3_client(settings).create_bucket(Bucket=settings.s3_bucket)
    return settings


def get_environment(settings: Settings) -> dict[str, str]:
    return {
        "DATABASE_URL": settings.database_url,
        "STORAGE_DIRECTORY": "",
        "S3_BUCKET": settings.s3_bucket,
        "S3_ENDPOINT_URL": settings.s3_endpoint_url,
        "S3_ACCESS_KEY_ID": ACCESS_KEY_ID,
        "S3_SECRET_ACCESS_KEY": SECRET_ACCESS_KEY,
    }
