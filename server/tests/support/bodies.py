"""Builds request bodies. The server cannot tell random bytes from ciphertext."""

import json
import os
from base64 import b64encode
from dataclasses import dataclass, field
from hashlib import sha256
from typing import Any
from uuid import uuid4

Json = dict[str, Any]

PASSWORD = "correct horse battery"
KDF_PARAMS = {"algorithm": "PBKDF2-SHA256", "iterations": 310_000}


def create_id() -> str:
    return str(uuid4())


def create_base64(byte_count: int = 32) -> str:
    return b64encode(os.urandom(byte_count)).decode()


def create_hash() -> str:
    return os.urandom(32).hex()


def create_keys() -> Json:
    return {
        "kdfSalt": create_base64(),
        "kdfParams": KDF_PARAMS,
        "keyCheck": create_base64(),
        "deviceAuthKey": create_base64(),
    }


def create_item_write(**fields: Any) -> Json:
    return {
        "id": create_id(),
        "kind": "file",
        "baseVersion": 0,
        "parentFolderId": None,
        "contentHash": create_hash(),
        "encNameCipher": create_base64(40),
        "encMetadataCipher": create_base64(200),
    } | fields


def get_update_fields(item: Json) -> Json:
    """Returns the fields that make a write the next version of `item`, with the same content."""
    fields = {name: item[name] for name in ("id", "kind", "parentFolderId", "contentHash")}
    return fields | {"baseVersion": item["version"]}


@dataclass
class Entry:
    manifest: Json
    payloads: list[bytes] = field(default_factory=list)

    def add_renditions(self, thumbnail: bytes, preview: bytes) -> "Entry":
        sizes = {"thumbnailSize": len(thumbnail), "previewSize": len(preview)}
        return Entry(self.manifest | sizes, [*self.payloads, thumbnail, preview])


def create_entry(content: bytes = b"x" * 100, blob_id: str | None = None, **fields: Any) -> Entry:
    blob = {"id": blob_id or create_id(), "wrappedKey": create_base64(61), "encSize": len(content)}
    return Entry({"item": create_item_write(**fields), "blob": blob}, [content])


def create_reference(**fields: Any) -> Entry:
    return Entry({"item": create_item_write(**fields)})


def create_folder_write(**fields: Any) -> Json:
    return {
        "id": create_id(),
        "baseVersion": 0,
        "parentId": None,
        "encNameCipher": create_base64(40),
    } | fields


def create_cluster_write(**fields: Any) -> Json:
    return {"id": create_id(), "baseVersion": 0, "encClusterCipher": create_base64(600)} | fields


def create_upload_request(enc_size: int, **fields: Any) -> Json:
    return {
        "blobId": create_id(),
        "kind": "video",
        "contentHash": create_hash(),
        "wrappedKey": create_base64(61),
        "encSize": enc_size,
    } | fields


def create_share_request(items: list[Json], **fields: Any) -> Json:
    return {
        "id": create_id(),
        "expiresInDays": None,
        "maxViews": None,
        "hasPassword": False,
        "accessKey": create_base64(),
        "wrappedLinkKey": create_base64(61),
        "encMetadataCipher": create_base64(80),
        "entries": [
            {"itemId": item["id"], "blobId": item["blobId"], "encEntryCipher": create_base64(90)}
            for item in items
        ],
    } | fields


def encode_entries(entries: list[Entry]) -> bytes:
    manifest = json.dumps({"entries": [entry.manifest for entry in entries]}).encode()
    payloads = [payload for entry in entries for payload in entry.payloads]
    return b"".join([len(manifest).to_bytes(4, "big"), manifest, *payloads])


def decode_download(frame: bytes) -> list[bytes | str]:
    """Returns each entry's payload or error code."""
    offset = 4 + int.from_bytes(frame[:4], "big")
    outcomes = []
    for entry in json.loads(frame[4:offset])["entries"]:
        outcomes.append(entry["error"] or frame[offset : offset + entry["size"]])
        offset += entry["size"]
    assert offset == len(frame)
    return outcomes


def get_binary_headers(body: bytes) -> dict[str, str]:
    return {"Content-Type": "application/octet-stream", "X-Checksum": sha256(body).hexdigest()}
