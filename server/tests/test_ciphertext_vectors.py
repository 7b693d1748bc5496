"""Implements docs/encryption.md without the app's code, to prove that the page is complete."""

import hashlib
import hmac
import json
import unicodedata
from base64 import b64decode
from pathlib import Path

import pytest
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

VECTORS = json.loads((Path(__file__).parents[2] / "src/lib/crypto/testVectors.json").read_bytes())
MASTER_KEY = b64decode(VECTORS["masterKey"])
BLOB = VECTORS["blob"]
ITEM_KEY = b64decode(BLOB["itemKey"])
SHARE = VECTORS["share"]
SEGMENT_BYTES = 1_048_576
PLAIN_PUNCTUATION = str.maketrans(
    dict.fromkeys("\u2018\u2019\u201a", "'")
    | dict.fromkeys("\u201c\u201d\u201e", '"')
    | {"\u2014": "--"}
)

BoundField = str | int | bool | None


def derive_subkey(key: bytes, label: str) -> bytes:
    return HKDF(SHA256(), 32, salt=None, info=f"copal/v1/{label}".encode()).derive(key)


def stretch_text(text: str, salt: bytes, iteration_count: int) -> bytes:
    normalized = unicodedata.normalize("NFKC", text).translate(PLAIN_PUNCTUATION).strip()
    return hashlib.pbkdf2_hmac("sha256", normalized.encode(), salt, iteration_count)


def derive_passphrase_key(stage: str) -> bytes:
    parameters = VECTORS[stage]["keyParameters"]
    salt = b64decode(parameters["kdfSalt"])
    return stretch_text(VECTORS[stage]["passphrase"], salt, parameters["kdfParams"]["iterations"])


def encode_associated_data(purpose: str, *fields: BoundField) -> bytes:
    return json.dumps([1, purpose, *fields], separators=(",", ":")).encode()


def decrypt_message(key: bytes, encoded_message: str, purpose: str, *fields: BoundField) -> bytes:
    message = b64decode(encoded_message)
    assert message[0] == 1
    return AESGCM(key).decrypt(
        message[1:13], message[13:], encode_associated_data(purpose, *fields)
    )


WRAPPING_KEY = derive_subkey(MASTER_KEY, "wrapping")
METADATA_KEY = derive_subkey(MASTER_KEY, "metadata")


def test_derives_master_key_from_passphrase() -> None:
    assert derive_passphrase_key("setup") == MASTER_KEY


def test_computes_key_check() -> None:
    expected = b64decode(VECTORS["setup"]["keyParameters"]["keyCheck"])

    assert hmac.digest(MASTER_KEY, b"copal/v1/key-check", "sha256") == expected


def test_unwraps_master_key_after_passphrase_change() -> None:
    message = VECTORS["passphraseChange"]["keyParameters"]["wrappedMasterKey"]

    assert (
        decrypt_message(derive_passphrase_key("passphraseChange"), message, "master-key")
        == MASTER_KEY
    )


def test_unwraps_device_copy_of_master_key() -> None:
    stored = VECTORS["deviceCopy"]

    assert (
        decrypt_message(
            b64decode(stored["deviceKey"]), stored["wrappedMasterKey"], "device-master-key"
        )
        == MASTER_KEY
    )


def test_derives_device_auth_key() -> None:
    assert derive_subkey(MASTER_KEY, "device-auth") == b64decode(
        VECTORS["accountKeys"]["deviceAuthKey"]
    )


def test_computes_content_hash() -> None:
    sha256 = hashlib.sha256(BLOB["plaintext"].encode()).digest()

    assert (
        hmac.digest(derive_subkey(MASTER_KEY, "content-hash"), sha256, "sha256").hex()
        == BLOB["contentHash"]
    )


def test_unwraps_item_key() -> None:
    assert (
        decrypt_message(
            WRAPPING_KEY, BLOB["wrappedKey"], "item-key", BLOB["blobId"], BLOB["contentHash"]
        )
        == ITEM_KEY
    )


@pytest.mark.parametrize(
    ("name", "expected"), [("content", BLOB["plaintext"]), ("emptyContent", "")]
)
def test_decrypts_content(name: str, expected: str) -> None:
    assert (
        decrypt_message(ITEM_KEY, BLOB[name], "content", BLOB["blobId"], 0, True).decode()
        == expected
    )


def test_encrypts_content_of_several_segments() -> None:
    vector = VECTORS["largeContent"]
    size, modulus = vector["plaintextSize"], vector["plaintextModulus"]
    plaintext = (bytes(range(modulus)) * (size // modulus + 1))[:size]
    digest = hashlib.sha256()

    for index, nonce in enumerate(map(b64decode, vector["nonces"])):
        end = (index + 1) * SEGMENT_BYTES
        associated_data = encode_associated_data("content", BLOB["blobId"], index, end >= size)
        segment = plaintext[index * SEGMENT_BYTES : end]
        digest.update(b"\x01" + nonce + AESGCM(ITEM_KEY).encrypt(nonce, segment, associated_data))

    assert digest.hexdigest() == vector["ciphertextSha256"]


@pytest.mark.parametrize("purpose", ["thumbnail", "preview"])
def test_decrypts_rendition(purpose: str) -> None:
    assert (
        decrypt_message(ITEM_KEY, BLOB[purpose], purpose, BLOB["blobId"]).decode()
        == BLOB["plaintext"]
    )


def test_decrypts_item_name_and_metadata() -> None:
    item = VECTORS["item"]
    field_names = ("id", "kind", "deviceId", "version", "parentFolderId", "contentHash")
    fields = [item["binding"][name] for name in field_names]

    name = decrypt_message(METADATA_KEY, item["encNameCipher"], "item-name", *fields)
    metadata = decrypt_message(METADATA_KEY, item["encMetadataCipher"], "item-metadata", *fields)

    assert (name.decode(), json.loads(metadata)) == (item["name"], item["metadata"])


def test_decrypts_folder_name() -> None:
    folder = VECTORS["folder"]
    fields = [folder["binding"][name] for name in ("id", "version", "parentId")]

    assert (
        decrypt_message(METADATA_KEY, folder["encNameCipher"], "folder-name", *fields).decode()
        == folder["name"]
    )


def test_decrypts_face_cluster() -> None:
    cluster = VECTORS["faceCluster"]
    fields = [cluster["binding"][name] for name in ("id", "version")]

    assert (
        json.loads(decrypt_message(METADATA_KEY, cluster["message"], "face-cluster", *fields))
        == cluster["payload"]
    )


@pytest.mark.parametrize(
    ("password", "name"), [(SHARE["password"], "keys"), (None, "keysWithoutPassword")]
)
def test_derives_share_keys(password: str | None, name: str) -> None:
    key_material = b64decode(SHARE["linkKey"])
    if password is not None:
        key_material += stretch_text(
            password, derive_subkey(key_material, "share-password-salt"), 310_000
        )

    assert derive_subkey(key_material, "share-encryption") == b64decode(
        SHARE[name]["encryptionKey"]
    )
    assert derive_subkey(key_material, "share-access") == b64decode(SHARE[name]["accessKey"])


def test_unwraps_link_key() -> None:
    expected = b64decode(SHARE["linkKey"]) + b64decode(SHARE["keys"]["encryptionKey"])

    assert (
        decrypt_message(WRAPPING_KEY, SHARE["wrappedLinkKey"], "link-key", SHARE["shareId"])
        == expected
    )


def test_decrypts_share_metadata_and_entry() -> None:
    key = b64decode(SHARE["keys"]["encryptionKey"])

    metadata = decrypt_message(key, SHARE["encMetadata"], "share-metadata", SHARE["shareId"])
    entry = decrypt_message(key, SHARE["encEntry"], "share-entry", SHARE["shareId"], BLOB["blobId"])

    assert (json.loads(metadata), json.loads(entry)) == (SHARE["metadata"], SHARE["entry"])
