from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.errors import ErrorBody
from app.limits import MAX_BATCH_ENTRY_COUNT
from app.wire import BaseVersion, LargeCiphertext, WireModel


class FaceCluster(WireModel):
    id: UUID
    version: int
    revision: int
    enc_cluster_cipher: str


class FaceClusterWrite(WireModel):
    id: UUID
    base_version: BaseVersion
    """The version that the client read, or 0 to create the cluster."""
    enc_cluster_cipher: LargeCiphertext


class WriteFaceClustersRequest(WireModel):
    entries: Annotated[list[FaceClusterWrite], Field(max_length=MAX_BATCH_ENTRY_COUNT)]


class FaceClusterResult(WireModel):
    """Exactly one of the two fields is null."""

    revision: int | None
    error: ErrorBody | None


class FaceClusterResults(WireModel):
    results: list[FaceClusterResult]
