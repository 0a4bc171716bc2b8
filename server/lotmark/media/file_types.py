"""Checks that a file's content is of the type that its row or name declares."""

from pathlib import Path
from typing import NamedTuple

from flask import current_app

from lotmark.errors import ApiError
from lotmark.media.images import is_image_decodable, read_image_size
from lotmark.thread_pool import run_in_thread_pool

HEADER_SIZE = 1024


class FileType(NamedTuple):
    mime_type: str
    signature: bytes
    signature_offset: int = 0


JPEG = FileType("image/jpeg", b"\xff\xd8\xff")
PNG = FileType("image/png", b"\x89PNG\r\n\x1a\n")
QUICKTIME = FileType("video/quicktime", b"ftypqt", 4)
MP4 = FileType("video/mp4", b"ftyp", 4)
PDF = FileType("application/pdf", b"%PDF-")
ZIP = FileType("application/zip", b"PK\x03\x04")
DOCX = ZIP._replace(mime_type="application/vnd.openxmlformats-officedocument.wordprocessingml.document")
XLSX = ZIP._replace(mime_type="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet")

FILE_TYPES_BY_KIND = {"photo": (JPEG, PNG), "video": (QUICKTIME, MP4), "pdf": (PDF,)}


def detect_mime_type(path: Path, allowed_types: tuple[FileType, ...]) -> str:
    """Return the MIME type of the first of `allowed_types` that the file matches, or raise 415."""
    with path.open("rb") as file:
        header = file.read(HEADER_SIZE)
    for file_type in allowed_types:
        # PDF readers accept the signature anywhere in the first 1024 bytes, and some scanners rely on that.
        offset = max(header.find(PDF.signature), 0) if file_type is PDF else file_type.signature_offset
        if header.startswith(file_type.signature, offset):
            return file_type.mime_type
    mime_types = ", ".join(file_type.mime_type for file_type in allowed_types)
    raise ApiError(415, "unsupported_media_type", f"The content is not one of {mime_types}")


def validate_image(path: Path) -> int:
    """Return the image's longer side in pixels, or raise if it has too many pixels or cannot be decoded."""
    max_pixels = current_app.config["MAX_IMAGE_PIXELS"]
    size = read_image_size(path)
    if size is not None and size[0] * size[1] > max_pixels:
        raise ApiError(413, "image_too_large", f"The image is {size[0]} x {size[1]}; the limit is {max_pixels} pixels")
    if size is None or not run_in_thread_pool(is_image_decodable, path):
        raise ApiError(415, "unsupported_media_type", "The image cannot be decoded")
    return max(size)
