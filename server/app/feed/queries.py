"""The feed's statements. PostgreSQL builds the JSON, which costs a fraction of doing it here."""

from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    FromClause,
    Table,
    Text,
    and_,
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
)

from app.blobs.models import DAMAGED_STATUSES, BlobRow
from app.database.account_index import is_account_row
from app.database.bulk import get_table
from app.faces.models import FaceClusterRow
from app.faces.schemas import FaceCluster
from app.feed.schemas import PurgedFolder, PurgedItem
from app.folders.models import FolderRow, PurgedFolderRow
from app.folders.schemas import Folder
from app.items.models import ItemRow, PurgedItemRow
from app.items.schemas import Item
from app.limits import MIB
from app.wire import WireModel

MAX_PAGE_CLUSTER_BYTES = 4 * MIB
ISO_8601_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'

items = get_table(ItemRow)
blobs = get_table(BlobRow)
folders = get_table(FolderRow)
face_clusters = get_table(FaceClusterRow)
purged_items = get_table(PurgedItemRow)
purged_folders = get_table(PurgedFolderRow)


def is_in_page(table: Table) -> ColumnElement[bool]:
    return and_(
        is_account_row(table, bindparam("account_id")),
        table.c.revision > bindparam("after_revision", type_=BigInteger),
        table.c.revision <= bindparam("last_revision", type_=BigInteger),
    )


def format_time(column: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.to_char(func.timezone("UTC", column), ISO_8601_FORMAT)


def select_json_array(
    schema: type[WireModel],
    table: Table,
    source: FromClause | None = None,
    **expressions: ColumnElement[Any],
) -> ColumnElement[str]:
    """Each field of `schema` comes from `expressions`, or from the column with its name."""
    columns = [
        (expressions[name] if name in expressions else table.c[name]).label(field.alias)
        for name, field in schema.model_fields.items()
    ]
    rows = (
        select(*columns)
        .select_from(table if source is None else source)
        .where(is_in_page(table))
        .order_by(table.c.revision)
        .subquery()
    )
    json_array = cast(func.json_agg(rows.table_valued()), Text)
    return select(func.coalesce(json_array, "[]")).select_from(rows).scalar_subquery()


SELECT_PAGE_ARRAYS = select(
    select_json_array(
        Item,
        items,
        items.join(blobs),
        updated_at=format_time(items.c.updated_at),
        deleted=items.c.deleted_at.is_not(None),
        deleted_at=format_time(items.c.deleted_at),
        enc_size=blobs.c.enc_size,
        wrapped_key=blobs.c.wrapped_key,
        has_thumbnail=blobs.c.thumbnail_size > 0,
        has_preview=blobs.c.preview_size > 0,
        damaged=blobs.c.status.in_(DAMAGED_STATUSES),
    ).label("items"),
    select_json_array(
        Folder,
        folders,
        modified_at=format_time(folders.c.modified_at),
        deleted=folders.c.deleted_at.is_not(None),
        deleted_at=format_time(folders.c.deleted_at),
    ).label("folders"),
    select_json_array(FaceCluster, face_clusters).label("faceClusters"),
    select_json_array(PurgedItem, purged_items).label("purgedItems"),
    select_json_array(PurgedFolder, purged_folders).label("purgedFolders"),
)

SIZE_BY_TABLE: dict[Table, ColumnElement[int]] = {
    items: literal(0),
    folders: literal(0),
    face_clusters: func.octet_length(face_clusters.c.enc_cluster_cipher),
    purged_items: literal(0),
    purged_folders: literal(0),
}
page_rows = (
    union_all(
        *(
            select(table.c.revision, size.label("size"))
            .where(is_in_page(table))
            .order_by(table.c.revision)
            .limit(bindparam("row_count"))
            for table, size in SIZE_BY_TABLE.items()
        )
    )
    .order_by("revision")
    .limit(bindparam("row_count"))
    .subquery()
)
running_size = func.sum(page_rows.c.size).over(order_by=page_rows.c.revision)
sized_rows = select(
    page_rows.c.revision, (running_size - page_rows.c.size).label("start")
).subquery()

# The last revision that keeps the page within its row count and its bytes of face clusters.
SELECT_PAGE_END = select(func.max(sized_rows.c.revision)).where(
    sized_rows.c.start < MAX_PAGE_CLUSTER_BYTES
)
