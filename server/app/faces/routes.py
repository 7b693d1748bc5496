from app.auth.dependencies import CurrentDevice
from app.context import Context
from app.faces import service
from app.faces.schemas import FaceClusterResults, WriteFaceClustersRequest
from app.http.routing import create_router, describe_json_body
from app.limits import MAX_BATCH_BYTES

router = create_router("faces")


@router.post("/face-clusters", openapi_extra=describe_json_body(MAX_BATCH_BYTES))
async def write_face_clusters(
    context: Context, caller: CurrentDevice, body: WriteFaceClustersRequest
) -> FaceClusterResults:
    """Stores each cluster as version `baseVersion + 1`. Removal is recorded in the ciphertext.

    Entry errors: `version_conflict`, `not_found`.
    """
    return await service.write_face_clusters(context, caller.account_id, body.entries)
