from app.auth.dependencies import CurrentDevice
from app.context import Context
from app.folders import service
from app.folders.schemas import FolderResults, WriteFoldersRequest
from app.http.routing import create_router, describe_json_body
from app.limits import MAX_BATCH_BYTES

router = create_router("folders")


@router.post("/folders", openapi_extra=describe_json_body(MAX_BATCH_BYTES))
async def write_folders(
    context: Context, caller: CurrentDevice, body: WriteFoldersRequest
) -> FolderResults:
    """Creates, renames or moves folders in order, each as version `baseVersion + 1`.

    Entry errors: `version_conflict`, `target_deleted`, `target_purged`, `not_found`,
    `folder_cycle`.
    """
    return await service.write_folders(context, caller.account_id, body.entries)
