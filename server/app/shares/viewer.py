"""Serves the built Share Viewer page and its files."""

import re
from pathlib import Path

from anyio import Path as AsyncPath
from fastapi import APIRouter
from fastapi.responses import FileResponse

from app.context import Context
from app.errors import ApiError, ErrorCode
from app.shares.links import get_link_info

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "img-src 'self' blob: data:",
        "media-src 'self' blob:",
        "connect-src 'self'",
        "worker-src 'self'",
        "frame-src 'self'",
        "font-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ]
)
VIEWER_HEADERS = {"Content-Security-Policy": CONTENT_SECURITY_POLICY, "X-Robots-Tag": "noindex"}
ASSET_NAME_PATTERN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9_.-]{0,127}")

router = APIRouter(include_in_schema=False)


async def serve_file(path: Path, status_code: int = 200) -> FileResponse:
    if not await AsyncPath(path).is_file():
        raise ApiError(ErrorCode.NOT_FOUND, "SHARE_VIEWER_DIRECTORY does not contain this file")
    return FileResponse(path, status_code, VIEWER_HEADERS)


@router.get("/s/assets/{name}")
async def get_viewer_asset(context: Context, name: str) -> FileResponse:
    if not ASSET_NAME_PATTERN.fullmatch(name):
        raise ApiError(ErrorCode.NOT_FOUND, "name is not an asset's name")
    return await serve_file(context.settings.share_viewer_directory / "assets" / name)


@router.get("/s/downloadWorker.js")
async def get_download_worker(context: Context) -> FileResponse:
    return await serve_file(context.settings.share_viewer_directory / "downloadWorker.js")


@router.api_route("/s/{token}", methods=["GET", "HEAD"])
async def get_viewer_page(context: Context, token: str) -> FileResponse:
    """Counts no view. The 410 page is the viewer too, because this visit may hold a grant."""
    page_path = context.settings.share_viewer_directory / "index.html"
    try:
        await get_link_info(context, token)
    except ApiError as error:
        if error.code != ErrorCode.LINK_UNAVAILABLE:
            raise
        return await serve_file(page_path, error.status_code)
    return await serve_file(page_path)
