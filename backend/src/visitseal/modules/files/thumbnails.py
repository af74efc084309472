from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps

from visitseal.modules.files.errors import UnsupportedFileTypeError

MAX_SIDE_PIXELS = 640
JPEG_QUALITY = 70
# Bounds the memory for decoding: a few kilobytes of PNG can describe gigabytes of pixels.
MAX_PIXEL_COUNT = 25_000_000


def create_thumbnail(path: Path) -> bytes:
    """Return an upright JPEG without metadata. It is not cached, so it shows the stored bytes."""
    try:
        with Image.open(path, formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise UnsupportedFileTypeError(f"The image exceeds {MAX_PIXEL_COUNT} pixels.")
            upright = _apply_orientation(_scale_down(image)).convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        raise UnsupportedFileTypeError("The file is not a readable JPEG or PNG.") from None

    thumbnail = Image.new("RGB", upright.size, "white")
    thumbnail.paste(upright, mask=upright)
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _scale_down(image: Image.Image) -> Image.Image:
    """Unlike `Image.thumbnail`, it never rounds the short side of a narrow image to 0."""
    image.draft(None, (MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
    scale = min(1, MAX_SIDE_PIXELS / max(image.size))
    width, height = (max(1, round(side * scale)) for side in image.size)
    return image.resize((width, height), reducing_gap=2)


def _apply_orientation(image: Image.Image) -> Image.Image:
    try:
        return ImageOps.exif_transpose(image)
    except Exception:
        # Damaged EXIF makes Pillow raise any of several built-in errors. The pixels are intact.
        return image
