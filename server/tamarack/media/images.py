"""Decodes an uploaded image and re-encodes it in the sizes that the app uses."""

from io import BytesIO

from PIL import Image, ImageOps

from tamarack.media.urls import ImageSize

MAX_MEGAPIXELS = 50
INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")
LONGEST_SIDE_PX = {ImageSize.HERO: 1600, ImageSize.THUMBNAIL: 480}
WEBP_QUALITY = 80

TOO_MANY_PIXELS_MESSAGE = f"This image is too large. The limit is {MAX_MEGAPIXELS} megapixels."
UNREADABLE_MESSAGE = (
    "This file isn’t an image that can be read. Use a JPEG, PNG or WebP file; "
    "export an iPhone’s HEIC photo as JPEG first."
)


class InvalidImageError(ValueError):
    """The message is for staff."""


def decode_image(data: bytes) -> Image.Image:
    """Return the upright image. The pixel count is checked from the header, before decoding."""
    try:
        image = Image.open(BytesIO(data), formats=INPUT_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        # Lets the JPEG decoder skip detail that resizing would discard.
        image.draft(None, (LONGEST_SIDE_PX[ImageSize.HERO],) * 2)
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(TOO_MANY_PIXELS_MESSAGE) from error
    except (OSError, SyntaxError, ValueError, RuntimeError) as error:
        # Pillow's decoders report damaged files with all of these types.
        raise InvalidImageError(UNREADABLE_MESSAGE) from error
    return image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` would clip 16-bit gray to white.
        image = image.point(lambda value: value / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def render_image_sizes(data: bytes) -> dict[ImageSize, bytes]:
    """Return WebP files without EXIF, GPS or XMP data. Raises `InvalidImageError`."""
    image = decode_image(data)
    # The profile of a CMYK or gray source does not describe the converted pixels.
    color_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    image = convert_to_rgb(image)
    files = {}
    for size, longest_side_px in LONGEST_SIDE_PX.items():
        image.thumbnail((longest_side_px, longest_side_px), Image.Resampling.LANCZOS)
        output = BytesIO()
        image.save(output, "WEBP", quality=WEBP_QUALITY, icc_profile=color_profile)
        files[size] = output.getvalue()
    return files
