"""The API's routers and its OpenAPI document. `python -m app.api` prints the document."""

import json
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from app import health
from app.accounts import routes as account_routes
from app.auth import routes as auth_routes
from app.blobs import routes as blob_routes
from app.blobs.schemas import DownloadManifest
from app.devices import routes as device_routes
from app.faces import routes as face_routes
from app.feed import routes as feed_routes
from app.folders import routes as folder_routes
from app.items import routes as item_routes
from app.items.schemas import WriteManifest
from app.push import routes as push_routes
from app.shares import routes as share_routes
from app.trash import routes as trash_routes
from app.uploads import routes as upload_routes

# FastAPI tries routes in order, so the most frequent requests come first.
ROUTERS = [
    feed_routes.router,
    item_routes.router,
    upload_routes.router,
    blob_routes.router,
    push_routes.router,
    auth_routes.router,
    account_routes.router,
    device_routes.router,
    folder_routes.router,
    face_routes.router,
    trash_routes.router,
    share_routes.router,
    health.router,
]


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Copal", version="1", separate_input_output_schemas=False)
    for router in ROUTERS:
        app.include_router(router)
    document = app.openapi()
    # Manifests travel inside binary bodies, so no route declares them.
    _, manifest_schemas = models_json_schema(
        [(WriteManifest, "validation"), (DownloadManifest, "validation")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = manifest_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
