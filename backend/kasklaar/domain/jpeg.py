"""Validates an uploaded photo by decoding it, and encodes it again without metadata."""

import struct
from io import BytesIO
from typing import BinaryIO, NamedTuple

from PIL import ExifTags, Image

from kasklaar.errors import ErrorCode, PayloadTooLargeError, UnsupportedMediaError
from kasklaar.limits import MAX_PHOTO_PIXELS

FULL_SIZE = (2560, 2560)
THUMBNAIL_SIZE = (320, 320)
JPEG_QUALITY = 80

# ImageOps.exif_transpose also rewrites the other EXIF tags, and raises on a malformed one.
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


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
            # Converting copies the pixels, also when the mode is the same.
            image = source if source.mode == "RGB" else source.convert("RGB")
            transposition = _read_transposition(source)
            return _encode_sizes(image if transposition is None else image.transpose(transposition))
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, ValueError, SyntaxError) as error:
        raise UnsupportedMediaError(ErrorCode.NOT_A_JPEG, "file is not a complete JPEG") from error


def _read_transposition(image: Image.Image) -> Image.Transpose | None:
    try:
        return TRANSPOSITION_BY_ORIENTATION[image.getexif()[ExifTags.Base.Orientation]]
    except (LookupError, SyntaxError, struct.error):
        # Malformed metadata is no reason to refuse a picture that decodes.
        return None


def _encode_sizes(image: Image.Image) -> EncodedPhoto:
    image.info.clear()
    full = _encode_jpeg(image)
    image.thumbnail(THUMBNAIL_SIZE)
    return EncodedPhoto(full=full, thumbnail=_encode_jpeg(image))


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
