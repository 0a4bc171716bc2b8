"""Image decoding and reduction. These functions are CPU-bound: call them in the thread pool."""

from pathlib import Path

from PIL import Image, ImageOps

IMAGE_FORMATS = ("JPEG", "PNG")
JPEG_QUALITY = 85

# Uploads are checked against the MAX_IMAGE_PIXELS setting before any decoding.
Image.MAX_IMAGE_PIXELS = None


def read_image_size(path: Path) -> tuple[int, int]:
    """Return the width and height from the header, without decoding. Raises OSError for an invalid header."""
    with Image.open(path, formats=IMAGE_FORMATS) as image:
        return image.size


def decode_image(path: Path) -> None:
    """Decode all image data at the smallest scale. Raises OSError for truncated or corrupt data."""
    with Image.open(path, formats=IMAGE_FORMATS) as image:
        image.draft("L", (1, 1))
        image.load()


def write_reduced_image(source_path: Path, output_path: Path, max_dimension: int) -> None:
    """Write an upright JPEG without EXIF, whose longer side is at most `max_dimension`."""
    with Image.open(source_path, formats=IMAGE_FORMATS) as image:
        image.thumbnail((max_dimension, max_dimension), reducing_gap=1.0)
        ImageOps.exif_transpose(image).convert("RGB").save(output_path, "JPEG", quality=JPEG_QUALITY)
