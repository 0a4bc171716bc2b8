from pathlib import Path

from flask import Response, send_file


def create_file_response(path: Path, mime_type: str, download_name: str | None = None) -> Response:
    """Stream a user's file. No cache may keep it, because access is checked on every request."""
    response = send_file(path, mime_type, as_attachment=True, download_name=download_name)
    response.headers["Cache-Control"] = "private, no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
