from typing import TYPE_CHECKING

import boto3
from botocore.config import Config

from app.settings import Settings
from app.storage.filesystem import FilesystemObjectStore
from app.storage.object_store import ObjectStore
from app.storage.s3 import S3ObjectStore

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

S3_CLIENT_CONFIG = Config(
    max_pool_connections=64,
    connect_timeout=5,
    read_timeout=30,
    retries={"mode": "standard", "total_max_attempts": 3},
    # Many S3-compatible services reject the checksum trailers that boto3 sends by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


def create_s3_client(settings: Settings) -> "S3Client":
    secret_key = settings.s3_secret_access_key
    return boto3.client(
        "s3",
        endpoint_url=settings.s3_endpoint_url,
        region_name=settings.s3_region,
        aws_access_key_id=settings.s3_access_key_id,
        aws_secret_access_key=secret_key.get_secret_value() if secret_key else None,
        config=S3_CLIENT_CONFIG,
    )


def create_object_store(settings: Settings) -> ObjectStore:
    if settings.storage_directory:
        return FilesystemObjectStore(settings.storage_directory)
    return S3ObjectStore(create_s3_client(settings), str(settings.s3_bucket))
