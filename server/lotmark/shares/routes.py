from typing import Any

from flask import render_template, url_for
from flask.typing import ResponseReturnValue
from flask_smorest import Blueprint

from lotmark.accounts.authentication import get_current_user, require_pro, require_session
from lotmark.media.responses import create_file_response
from lotmark.media.schemas import BINARY_CONTENT
from lotmark.media.storage import get_file_path
from lotmark.shares import service
from lotmark.shares.schemas import ShareLinkSchema, ShareQuerySchema

blueprint = Blueprint("shares", __name__, template_folder="templates", description="QR sharing of exported files")


@blueprint.put("/shares/<identifier:link_id>")
@require_pro
@blueprint.doc(requestBody=BINARY_CONTENT)
@blueprint.arguments(ShareQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ShareLinkSchema)
def create_share_link(link_id: str, file_name: str, md5: str) -> dict[str, Any]:
    """Upload an exported file, and return a link that expires after 7 days."""
    link = service.create_share_link(get_current_user(), link_id, file_name, md5)
    url = url_for(".download_shared_file", token=link.token, _external=True)
    return {"id": link.id, "url": url, "expires_at": link.expires_at}


@blueprint.delete("/shares/<identifier:link_id>")
@require_session
@blueprint.response(204)
def revoke_share_link(link_id: str) -> None:
    """Revoke a link and delete its file."""
    service.revoke_share_link(get_current_user(), link_id)


@blueprint.get("/s/<identifier:token>")
@blueprint.doc(
    responses={
        200: {"description": "The file, as a download", **BINARY_CONTENT},
        404: {"description": "An HTML page saying that the link has expired or was revoked"},
    }
)
def download_shared_file(token: str) -> ResponseReturnValue:
    """Download a shared file without an account."""
    link = service.find_valid_link(token)
    if link is None:
        return render_template("link_unavailable.html"), 404
    response = create_file_response(get_file_path(link.owner_id, link.file_id), link.file.mime_type, link.file_name)
    response.headers["X-Robots-Tag"] = "noindex"
    return response
