from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.api_user import create_jpeg, read_error

TWELVE_MEGAPIXELS = (4000, 3000)


def encode_image(image, image_format="JPEG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def create_jpeg_with_declared_size(width, height):
    content = create_jpeg()
    offset = content.index(b"\xff\xc0") + 5
    return content[:offset] + height.to_bytes(2) + width.to_bytes(2) + content[offset + 4 :]


async def upload_and_fetch(user, content, **params):
    return await user.get(f"/media/{await user.upload_photo(content)}", **params)


@pytest.mark.parametrize(
    ("size", "expected_dimensions"), [("full", (1920, 2560)), ("thumbnail", (240, 320))]
)
async def test_photo_with_orientation_6_is_stored_upright(owner, size, expected_dimensions):
    source = Image.new("RGB", TWELVE_MEGAPIXELS, "white")
    source.paste("black", (0, 0, 1000, 1000))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = await upload_and_fetch(owner, encode_image(source, exif=exif), size=size)

    image = Image.open(BytesIO(response.content)).convert("L")
    assert image.size == expected_dimensions
    # A quarter turn clockwise moves the top left corner to the top right.
    assert image.getpixel((image.width - 10, 10)) < 20 < image.getpixel((10, 10))


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_photo_is_stored_without_metadata(owner, size):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = b"Paramaribo"
    content = create_jpeg(exif=exif, xmp=b"<city>Paramaribo</city>", comment=b"Paramaribo")

    response = await upload_and_fetch(owner, content + b"Paramaribo", size=size)

    assert content.count(b"Paramaribo") == 3
    assert b"Paramaribo" not in response.content
    assert not Image.open(BytesIO(response.content)).getexif()


async def test_photo_with_malformed_exif_tag_is_stored_upright(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Renumbers the text tag Make to XResolution, which must be a number.
    content = create_jpeg((64, 48), exif=exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a"))

    response = await upload_and_fetch(owner, content)

    assert Image.open(BytesIO(response.content)).size == (48, 64)


@pytest.mark.parametrize("exif_data", [b"not a TIFF header", b"MM\0*\0"])
async def test_photo_with_unreadable_exif_is_accepted(owner, exif_data):
    content = create_jpeg(exif=b"Exif\0\0" + exif_data, dpi=(72, 72))

    assert (await owner.post_photo(content)).status_code == 201


@pytest.mark.parametrize("mode", ["L", "CMYK"])
async def test_photo_in_other_color_mode_is_accepted(owner, mode):
    response = await upload_and_fetch(owner, encode_image(Image.new(mode, (64, 48))))

    assert Image.open(BytesIO(response.content)).mode == "RGB"


async def test_photo_is_privately_cacheable(owner):
    response = await upload_and_fetch(owner, create_jpeg())

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(encode_image(Image.effect_noise((640, 480), 50))[:20_000], id="truncated"),
        pytest.param(encode_image(Image.new("RGB", (64, 48)), "PNG"), id="png"),
        pytest.param(b"\xff\xd8\xff\xe0<html>", id="signature_only"),
        pytest.param(create_jpeg((3000, 1)), id="no_height_when_scaled"),
    ],
)
async def test_upload_that_does_not_decode_as_jpeg_is_refused(owner, content):
    assert read_error(await owner.post_photo(content)) == (415, "not_a_jpeg")


@pytest.mark.parametrize("dimensions", [(10_000, 5_001), (65_000, 65_000)])
async def test_photo_above_pixel_limit_is_refused(owner, dimensions):
    response = await owner.post_photo(create_jpeg_with_declared_size(*dimensions))

    assert read_error(response) == (413, "photo_too_large")
