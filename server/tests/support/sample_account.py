from dataclasses import dataclass

from tests.support.bodies import Json, create_cluster_write, create_entry
from tests.support.device import Device
from tests.support.link import Link, create_link


@dataclass
class SampleAccount:
    """An account with one of everything."""

    device: Device
    folder: Json
    file: Json
    photo: Json
    deleted_photo: Json
    cluster: Json
    upload: Json
    link: Link
    push_token: str
    cursor: str


def fill_account(device: Device) -> SampleAccount:
    folder = device.add_folder()
    photo = device.write_item(create_entry(kind="photo").add_renditions(b"t", b"p"))
    deleted_photo = device.add_item(kind="photo")
    device.change_trash("delete", deleted_photo)
    cluster = create_cluster_write()
    device.call("POST", "/face-clusters", {"entries": [cluster]})
    return SampleAccount(
        device=device,
        folder=folder,
        file=device.add_item(parentFolderId=folder["id"]),
        photo=photo,
        deleted_photo=deleted_photo,
        cluster=cluster,
        upload=device.upload_parts(b"part"),
        link=create_link(device, photo),
        push_token=device.call("POST", "/push/register")["pushToken"],
        cursor=device.read_feed()["cursor"],
    )
