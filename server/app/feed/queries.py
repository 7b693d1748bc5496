"""The feed's statements. PostgreSQL builds the JSON, which costs a fraction of doing it here."""

from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    FromClause,
    Select,
    Table,
    and_,
    bindparam,
    func,
    literal_column,
    select,
    true,
    union_all,
)

from app.blobs.models import DAMAGED_STATUSES, BlobRow
from app.database.account_index import is_account_row
from app.database.bulk import get_table
from app.faces.models import FaceClusterRow
from app.faces.schemas import FaceCluster
from app.feed.cursor import select_position
from app.feed.json_rows import format_json_object, to_sql_constant
from app.feed.schemas import PurgedFolder, PurgedItem
from app.folders.models import FolderRow, PurgedFolderRow
from app.folders.schemas import Folder
from app.items.models import ItemRow, PurgedItemRow
from app.items.schemas import Item
from app.limits import MIB
from app.wire import WireModel

MAX_PAGE_CLUSTER_BYTES = 4 * MIB

items = get_table(ItemRow)
blobs = get_table(BlobRow)
folders = get_table(FolderRow)
face_clusters = get_table(FaceClusterRow)
purged_items = get_table(PurgedItemRow)
purged_folders = get_table(PurgedFolderRow)

ROW_COUNT = bindparam("row_count", type_=BigInteger)
ACCOUNT_REVISION = bindparam("account_revision", type_=BigInteger)


def is_in_range(table: Table, last_revision: ColumnElement[int]) -> ColumnElement[bool]:
    return and_(
        is_account_row(table, bindparam("account_id")),
        table.c.revision > bindparam("after_revision", type_=BigInteger),
        table.c.revision <= last_revision,
    )


def select_first_rows(table: Table, *columns: ColumnElement[int]) -> Select[*tuple[Any, ...]]:
    query = select(table.c.revision, *columns).where(is_in_range(table, ACCOUNT_REVISION))
    return query.order_by(table.c.revision).limit(ROW_COUNT)


def select_page_end() -> Select[int]:
    """The last revision that keeps the page within its row count and its bytes of face clusters."""
    tables = (items, folders, face_clusters, purged_items, purged_folders)
    last_counted = (
        union_all(*map(select_first_rows, tables))
        .order_by("revision")
        .offset(ROW_COUNT - 1)
        .limit(1)
    )
    size = func.octet_length(face_clusters.c.enc_cluster_cipher)
    running_size = func.sum(size).over(order_by=face_clusters.c.revision)
    clusters = select_first_rows(face_clusters, running_size.label("size")).subquery()
    last_fitting = select(func.min(clusters.c.revision)).where(
        clusters.c.size >= MAX_PAGE_CLUSTER_BYTES
    )
    # LEAST ignores the null of a limit that is not reached.
    return select(
        func.least(ACCOUNT_REVISION, last_counted.scalar_subquery(), last_fitting.scalar_subquery())
    )


page_end = select_page_end().cte().prefix_with("MATERIALIZED")
SELECT_END_POSITION = select_position(select(page_end).scalar_subquery())


def select_objects(
    schema: type[WireModel],
    table: Table,
    source: FromClause | None = None,
    **expressions: ColumnElement[Any],
) -> Select[bytes]:
    """Each field of `schema` comes from `expressions`, or from the column with its name."""
    return (
        select(format_json_object(schema, dict(table.c.items()) | expressions))
        .select_from(table if source is None else source)
        .where(is_in_range(table, bindparam("last_revision", type_=BigInteger)))
        .order_by(table.c.revision)
    )


# The limit leaves the planner one choice, whatever the statistics: an index scan for each item.
item_blob = (
    select(
        blobs.c.enc_size,
        blobs.c.wrapped_key,
        (blobs.c.thumbnail_size > 0).label("has_thumbnail"),
        (blobs.c.preview_size > 0).label("has_preview"),
        blobs.c.status.in_([to_sql_constant(status) for status in DAMAGED_STATUSES]).label(
            "damaged"
        ),
    )
    .where(blobs.c.id == items.c.blob_id, blobs.c.account_id == items.c.account_id)
    .limit(literal_column("1"))
    .lateral()
)

QUERIES_BY_ARRAY_NAME = {
    "items": select_objects(
        Item,
        items,
        items.join(item_blob, true()),
        deleted=items.c.deleted_at.is_not(None),
        **item_blob.c,
    ),
    "folders": select_objects(Folder, folders, deleted=folders.c.deleted_at.is_not(None)),
    "faceClusters": select_objects(FaceCluster, face_clusters),
    "purgedItems": select_objects(PurgedItem, purged_items),
    "purgedFolders": select_objects(PurgedFolder, purged_folders),
}

# One row for each object: aggregating a page would make PostgreSQL allocate megabytes per request.
SELECT_PAGE_OBJECTS = union_all(
    *(query.add_columns(to_sql_constant(name)) for name, query in QUERIES_BY_ARRAY_NAME.items())
)
