from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps

from visitseal.modules.files.errors import UnsupportedFileTypeError

THUMBNAIL_SIZE = (640, 640)
JPEG_QUALITY = 70
# Bounds the memory for decoding: a few kilobytes of PNG can describe gigabytes of pixels.
MAX_PIXEL_COUNT = 25_000_000


def create_thumbnail(path: Path) -> bytes:
    """Return an upright JPEG without metadata. It is not cached, so it shows the stored bytes."""
    try:
        with Image.open(path, formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise UnsupportedFileTypeError(f"The image exceeds {MAX_PIXEL_COUNT} pixels.")
            image.draft(None, THUMBNAIL_SIZE)
            image.thumbnail(THUMBNAIL_SIZE)
            upright = ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        raise UnsupportedFileTypeError("The file is not a readable JPEG or PNG.") from None

    thumbnail = Image.new("RGB", upright.size, "white")
    thumbnail.paste(upright, mask=upright)
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
