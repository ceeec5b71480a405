"""Uploading and serving images."""

from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.editing.kinds import get_field_errors
from tests.factories import build_image_file

ROTATED_90_DEGREES = 6


def upload(client, data):
    return client.post("/admin/images", files={"file": ("photo.jpg", data, "image/jpeg")})


def upload_and_open(client, data, url_field="url"):
    url = upload(client, data).json()[url_field]
    return Image.open(BytesIO(client.get(url).content))


def encode_image(image, image_format):
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()


@pytest.mark.parametrize(
    ("url_field", "expected"), [("url", (1600, 800)), ("thumbnailUrl", (480, 240))]
)
def test_large_image_is_reduced(editor_client, url_field, expected):
    data = build_image_file((4000, 2000), "JPEG")

    assert upload_and_open(editor_client, data, url_field).size == expected


def test_small_image_is_not_enlarged(editor_client):
    assert upload_and_open(editor_client, build_image_file((64, 48))).size == (64, 48)


def test_image_is_rotated_upright(editor_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES

    image = upload_and_open(editor_client, build_image_file((64, 48), "JPEG", exif=exif))

    assert image.size == (48, 64)


def test_metadata_is_removed(editor_client):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (42.0, 30.0, 0.0)
    data = build_image_file(image_format="JPEG", exif=exif, xmp=b"<x>42.5</x>")

    image = upload_and_open(editor_client, data)

    assert dict(image.getexif()) == {}
    assert "xmp" not in image.info


@pytest.mark.parametrize(
    ("mode", "color", "image_format"),
    [
        ("I;16", 0x8080, "PNG"),
        ("L", 128, "JPEG"),
        ("CMYK", (0, 0, 0, 127), "JPEG"),
        ("P", (128, 128, 128), "GIF"),
    ],
)
def test_middle_gray_stays_middle_gray_in_every_color_mode(
    editor_client, mode, color, image_format
):
    data = encode_image(Image.new(mode, (16, 16), color), image_format)

    pixel = upload_and_open(editor_client, data).getpixel((8, 8))

    assert pixel == pytest.approx((128, 128, 128), abs=3)


def test_same_image_gets_the_same_address(editor_client):
    data = build_image_file()

    assert upload(editor_client, data).json() == upload(editor_client, data).json()


def test_image_is_public_and_immutable(editor_client, client):
    response = client.get(upload(editor_client, build_image_file()).json()["url"])

    assert response.headers["Content-Type"] == "image/webp"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_unknown_image_gives_404(client):
    assert client.get(f"/media/{'0' * 32}-hero.webp").status_code == 404


@pytest.mark.parametrize(
    "data",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        build_image_file((800, 800), "JPEG")[:2000],
    ],
    ids=["empty", "svg", "truncated"],
)
def test_file_that_does_not_decode_is_refused(editor_client, data):
    assert "JPEG, PNG or WebP" in get_field_errors(upload(editor_client, data))["file"]


def test_image_over_50_megapixels_is_refused(editor_client):
    data = encode_image(Image.new("1", (10_000, 5_001)), "PNG")

    assert "50 megapixels" in get_field_errors(upload(editor_client, data))["file"]
