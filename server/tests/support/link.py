from dataclasses import dataclass
from typing import Any

from httpx2 import Client, Response

from tests.support.bodies import Json, create_id, create_share_request
from tests.support.device import Device, create_bearer_header, get_json


@dataclass
class Link:
    """A share link, as its recipient uses it."""

    client: Client
    id: str
    path: str
    access_key: str

    def request_view(self, **fields: Any) -> Response:
        body = {"viewId": create_id(), "accessKey": self.access_key}
        return self.client.post(f"{self.path}/views", json=body | fields)

    def get_grant(self) -> str:
        return get_json(self.request_view())["grant"]

    def request_contents(self, grant: str) -> Response:
        return self.client.get(f"{self.path}/contents", headers=create_bearer_header(grant))

    def request_blob(self, grant: str, item: Json) -> Response:
        path = f"{self.path}/blobs/{item['blobId']}/content"
        return self.client.get(path, headers=create_bearer_header(grant))

    def request_batch(self, grant: str, *items: Json) -> Response:
        body = {"entries": [{"blobId": item["blobId"], "variant": "content"} for item in items]}
        path = f"{self.path}/blobs/download"
        return self.client.post(path, json=body, headers=create_bearer_header(grant))


def create_link(device: Device, *items: Json, **fields: Any) -> Link:
    request = create_share_request(list(items) or [device.add_item()], **fields)
    share = device.call("POST", "/shares", request)
    return Link(device.client, share["id"], f"/s/{share['token']}", request["accessKey"])
