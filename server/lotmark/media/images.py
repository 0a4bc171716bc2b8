"""Image decoding and reduction with Pillow."""

from pathlib import Path

from PIL import Image, ImageOps

IMAGE_FORMATS = ("JPEG", "PNG")
JPEG_QUALITY = 85
DECODING_ERRORS = (OSError, SyntaxError, ValueError)

# Replaced by the MAX_IMAGE_PIXELS setting, which uploads are checked against before any decoding.
Image.MAX_IMAGE_PIXELS = None


def read_image_size(path: Path) -> tuple[int, int] | None:
    """Return the width and height without decoding the pixels, or None if the header is invalid."""
    try:
        with Image.open(path, formats=IMAGE_FORMATS) as image:
            return image.size
    except DECODING_ERRORS:
        return None


def is_image_decodable(path: Path) -> bool:
    """Decode at the smallest scale, which detects the truncated JPEG that Image.verify accepts."""
    try:
        with Image.open(path, formats=IMAGE_FORMATS) as image:
            image.draft("L", (1, 1))
            image.load()
    except DECODING_ERRORS:
        return False
    return True


def write_reduced_image(source_path: Path, output_path: Path, max_dimension: int) -> None:
    """Write an upright JPEG without EXIF, whose longer side is at most `max_dimension`."""
    with Image.open(source_path, formats=IMAGE_FORMATS) as image:
        image.thumbnail((max_dimension, max_dimension))
        ImageOps.exif_transpose(image).convert("RGB").save(output_path, "JPEG", quality=JPEG_QUALITY)
