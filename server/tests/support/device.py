from dataclasses import dataclass
from typing import Any

from httpx2 import Client, Response

from app.limits import PART_BYTES
from tests.support.bodies import (
    PASSWORD,
    Entry,
    Json,
    create_entry,
    create_folder_write,
    create_id,
    create_keys,
    create_upload_request,
    decode_download,
    encode_entries,
    get_binary_headers,
)


def get_json(response: Response) -> Any:
    """Returns the body of a response that must have succeeded."""
    assert response.is_success, response.text
    return response.json() if response.content else None


def get_error(response: Response) -> tuple[int, str]:
    assert response.is_error, f"status {response.status_code}"
    return response.status_code, response.json()["code"]


def create_bearer_header(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"}


@dataclass
class Device:
    """A registered device. Methods without `request` or `put` in their name expect success."""

    client: Client
    email: str
    account_id: str
    keys: Json
    id: str
    access_token: str
    refresh_token: str

    def request(self, method: str, path: str, json: Any = None, **options: Any) -> Response:
        headers = create_bearer_header(self.access_token) | options.pop("headers", {})
        return self.client.request(method, path, json=json, headers=headers, **options)

    def request_binary(self, method: str, path: str, body: bytes) -> Response:
        return self.request(method, path, content=body, headers=get_binary_headers(body))

    def request_refresh(self) -> Response:
        return self.client.post("/auth/refresh", json={"refreshToken": self.refresh_token})

    def call(self, method: str, path: str, json: Any = None, **options: Any) -> Any:
        return get_json(self.request(method, path, json, **options))

    def refresh(self) -> None:
        self.access_token = get_json(self.request_refresh())["accessToken"]

    def link_device(self) -> "Device":
        return register_device(self.client, log_in(self.client, self.email), self.keys)

    def get_used_bytes(self) -> int:
        return self.call("GET", "/account")["usedBytes"]

    def write_entries(self, entries: list[Entry]) -> list[Json]:
        response = self.request_binary("POST", "/items/batch", encode_entries(entries))
        return get_json(response)["results"]

    def write_item(self, entry: Entry) -> Json:
        [result] = self.write_entries([entry])
        assert result["error"] is None
        return result["item"]

    def get_write_error(self, entry: Entry) -> str:
        [result] = self.write_entries([entry])
        assert result["item"] is None
        return result["error"]["code"]

    def add_item(self, content: bytes = b"x" * 100, **fields: Any) -> Json:
        return self.write_item(create_entry(content, **fields))

    def write_folder(self, **fields: Any) -> Json:
        """Returns the entry's result."""
        body = {"entries": [create_folder_write(**fields)]}
        return self.call("POST", "/folders", body)["results"][0]

    def add_folder(self, parent: Json | None = None) -> Json:
        return self.write_folder(parentId=parent and parent["id"])["folder"]

    def create_upload(self, enc_size: int, **fields: Any) -> Json:
        return self.call("POST", "/uploads", create_upload_request(enc_size, **fields))

    def put_part(self, upload: Json, part_index: int, body: bytes) -> Response:
        return self.request_binary("PUT", f"/uploads/{upload['uploadId']}/parts/{part_index}", body)

    def upload_parts(self, content: bytes, **fields: Any) -> Json:
        upload = self.create_upload(len(content), **fields)
        for index, start in enumerate(range(0, len(content), PART_BYTES)):
            get_json(self.put_part(upload, index, content[start : start + PART_BYTES]))
        return upload

    def download(self, item: Json, variant: str = "content") -> bytes:
        response = self.request("GET", f"/blobs/{item['blobId']}/{variant}")
        assert response.status_code == 200
        return response.content

    def download_batch(self, blob_ids: list[str], variant: str = "content") -> list[bytes | str]:
        entries = [{"blobId": blob_id, "variant": variant} for blob_id in blob_ids]
        response = self.request("POST", "/blobs/download", {"entries": entries})
        assert response.status_code == 200
        return decode_download(response.content)

    def check_hashes(self, *content_hashes: str) -> Json:
        return self.call("POST", "/items/check", {"contentHashes": content_hashes})

    def read_feed(self, **parameters: Any) -> Json:
        return self.call("GET", "/items", params=parameters)

    def find_row(self, row: Json) -> Json:
        """Returns the feed's current state of an item or folder."""
        page = self.read_feed()
        return next(found for found in page["items"] + page["folders"] if found["id"] == row["id"])

    def change_trash(self, action: str, *rows: Json, **fields: Any) -> list[Json]:
        """Deletes, undeletes or purges items and folders, and returns the failures."""
        body = {
            "itemIds": [row["id"] for row in rows if "kind" in row],
            "folderIds": [row["id"] for row in rows if "kind" not in row],
            "password": PASSWORD,
        }
        return self.call("POST", f"/trash/{action}", body | fields)["failures"]


def request_sign_up(client: Client, email: str, password: str = PASSWORD) -> Response:
    return client.post("/auth/signup", json={"email": email, "password": password})


def request_log_in(client: Client, email: str, password: str = PASSWORD) -> Response:
    return client.post("/auth/login", json={"email": email, "password": password})


def log_in(client: Client, email: str) -> Json:
    return get_json(request_log_in(client, email))


def request_set_keys(client: Client, session: Json, keys: Json) -> Response:
    headers = create_bearer_header(session["sessionToken"])
    return client.put("/account/keys", json=keys, headers=headers)


def request_registration(client: Client, session: Json, keys: Json, **fields: Any) -> Response:
    body = {
        "id": create_id(),
        "name": "Phone",
        "platform": "ios",
        "deviceAuthKey": keys["deviceAuthKey"],
    }
    headers = create_bearer_header(session["sessionToken"])
    return client.post("/devices", json=body | fields, headers=headers)


def register_device(client: Client, session: Json, keys: Json, **fields: Any) -> Device:
    registration = get_json(request_registration(client, session, keys, **fields))
    return Device(
        client=client,
        email=session["email"],
        account_id=session["accountId"],
        keys=keys,
        id=registration["device"]["id"],
        access_token=registration["accessToken"],
        refresh_token=registration["refreshToken"],
    )


def create_device(client: Client, email: str | None = None) -> Device:
    """Signs up, sets keys and registers the account's first device."""
    session = get_json(request_sign_up(client, email or f"{create_id()}@example.com"))
    keys = create_keys()
    get_json(request_set_keys(client, session, keys))
    return register_device(client, session, keys)
