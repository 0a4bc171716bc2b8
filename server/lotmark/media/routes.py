from typing import Any

from flask import Response
from flask_smorest import Blueprint

from lotmark.accounts.authentication import get_current_user, require_session
from lotmark.media import schemas, service
from lotmark.media.responses import create_file_response

blueprint = Blueprint("media", __name__, description="Files of photos, videos and attachments")


@blueprint.put("/media/<identifier:media_id>")
@require_session
@blueprint.doc(requestBody=schemas.BINARY_CONTENT)
@blueprint.arguments(schemas.UploadQuerySchema, location="query")
@blueprint.response(200, schemas.UploadResponseSchema)
def upload_media(query: dict[str, Any], media_id: str) -> dict[str, str]:
    """Store the file of the photo or attachment row `media_id`."""
    return {"cloud_id": service.upload_media(get_current_user(), media_id, query["md5"], query.get("edit_id"))}


@blueprint.get("/media/<identifier:media_id>")
@require_session
@blueprint.doc(responses={200: {"description": "The file", **schemas.BINARY_CONTENT}})
@blueprint.arguments(schemas.DownloadQuerySchema, location="query", as_kwargs=True)
def download_media(media_id: str, quality: str) -> Response:
    """Download the file with the cloud id `media_id`."""
    rendition = service.get_rendition(get_current_user(), media_id, quality)
    return create_file_response(rendition.path, rendition.mime_type)


@blueprint.get("/media/<identifier:media_id>/metadata")
@require_session
@blueprint.arguments(schemas.DownloadQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.MediaMetadataSchema)
def get_media_metadata(media_id: str, quality: str) -> service.Rendition:
    """Return the checksum and size that a download at `quality` must have."""
    return service.get_rendition(get_current_user(), media_id, quality)
