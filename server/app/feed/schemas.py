from uuid import UUID

from app.faces.schemas import FaceCluster
from app.folders.schemas import Folder
from app.items.schemas import Item, ItemKind
from app.wire import WireModel


class PurgedItem(WireModel):
    id: UUID
    kind: ItemKind
    content_hash: str
    revision: int


class PurgedFolder(WireModel):
    id: UUID
    revision: int


class FeedPage(WireModel):
    items: list[Item]
    folders: list[Folder]
    face_clusters: list[FaceCluster]
    purged_items: list[PurgedItem]
    purged_folders: list[PurgedFolder]
    cursor: str
    """The `since` of the next request."""
    revision: int
    """The revision that `cursor` stands for."""
    has_more: bool
