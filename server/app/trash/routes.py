from uuid import UUID

from app.auth.dependencies import CurrentDevice
from app.context import Context
from app.http.routing import create_router, describe_json_body
from app.limits import MAX_LIST_BODY_BYTES
from app.trash import deletion, purging, undeletion
from app.trash.schemas import DeleteRequest, PurgeRequest, TrashResult, UndeleteRequest

router = create_router("trash")


@router.post("/trash/delete", openapi_extra=describe_json_body(MAX_LIST_BODY_BYTES))
async def delete_targets(
    context: Context, caller: CurrentDevice, body: DeleteRequest
) -> TrashResult:
    """Moves items and folders to the trash. A target that is already deleted succeeds.

    A folder takes its live descendants, and a photo or video takes every photo and video item
    with its `contentHash`, under one `deletionId` per target.

    Failures: `not_found`, and `version_conflict` if a row that the target would delete has a
    revision above `knownRevision`.
    """
    return await deletion.delete_targets(context, caller.account_id, body)


@router.delete("/items/{id}", status_code=204)
async def delete_item(context: Context, caller: CurrentDevice, id: UUID) -> None:
    """Equals `deleteTargets` with one item. Errors: `not_found`."""
    await deletion.delete_item(context, caller.account_id, id)


@router.post("/trash/undelete", openapi_extra=describe_json_body(MAX_LIST_BODY_BYTES))
async def undelete_targets(
    context: Context, caller: CurrentDevice, body: UndeleteRequest
) -> TrashResult:
    """Restores targets and their deleted ancestors. A live target succeeds.

    With `includeDescendants`, a folder brings back its descendants with the same `deletionId`.
    A photo or video brings back every deleted photo and video item with its `contentHash`.

    Failures: `not_found`, `target_purged`.
    """
    return await undeletion.undelete_targets(context, caller.account_id, body)


@router.post("/trash/purge", openapi_extra=describe_json_body(MAX_LIST_BODY_BYTES))
async def purge_targets(context: Context, caller: CurrentDevice, body: PurgeRequest) -> TrashResult:
    """Removes deleted targets permanently and frees their storage. A purged target succeeds.

    A folder takes all its descendants, and a photo or video every deleted photo and video item
    with its `contentHash`. Errors: `wrong_password`. Failures: `not_found`, and
    `version_conflict` for a target that is not deleted.
    """
    return await purging.purge_targets(context, caller, body)
