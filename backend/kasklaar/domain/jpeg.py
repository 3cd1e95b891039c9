"""Validates an uploaded photo by decoding it, and encodes it again without metadata."""

from io import BytesIO
from typing import BinaryIO, NamedTuple

from PIL import Image, ImageOps

from kasklaar.errors import ErrorCode, PayloadTooLargeError, UnsupportedMediaError
from kasklaar.limits import MAX_PHOTO_PIXELS

FULL_SIZE = (2560, 2560)
THUMBNAIL_SIZE = (320, 320)
JPEG_QUALITY = 80


class EncodedPhoto(NamedTuple):
    full: bytes
    thumbnail: bytes


def reencode_photo(file: BinaryIO) -> EncodedPhoto:
    too_large_error = PayloadTooLargeError(
        ErrorCode.PHOTO_TOO_LARGE, f"file has more than {MAX_PHOTO_PIXELS} pixels"
    )
    try:
        with Image.open(file, formats=["JPEG"]) as source:
            if source.width * source.height > MAX_PHOTO_PIXELS:
                raise too_large_error
            source.thumbnail(FULL_SIZE, reducing_gap=1)
            image = ImageOps.exif_transpose(source).convert("RGB")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, ValueError, SyntaxError) as error:
        raise UnsupportedMediaError(ErrorCode.NOT_A_JPEG, "file is not a complete JPEG") from error
    image.info.clear()
    full = _encode_jpeg(image)
    image.thumbnail(THUMBNAIL_SIZE)
    return EncodedPhoto(full=full, thumbnail=_encode_jpeg(image))


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
