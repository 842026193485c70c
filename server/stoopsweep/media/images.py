"""Validates an uploaded image and re-encodes it as upright sRGB JPEGs without metadata."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import InvalidInputError

MAX_MEGAPIXELS = 60
PHOTO_SIZE_PX = 1600
THUMBNAIL_SIZE_PX = 480
JPEG_QUALITY = 82
# The JPEG decoder also opens the multi-picture (MPO) files of phone cameras.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
# Pillow's and libheif's decoders raise all of these for damaged data.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)

register_heif_opener()


@dataclass(frozen=True)
class ProcessedPhoto:
    content: bytes
    thumbnail_content: bytes


def process_photo(content: bytes) -> ProcessedPhoto:
    """Raise InvalidInputError unless `content` is a complete image. CPU-bound: call it in a thread."""
    try:
        image = _decode_image(content)
    except Image.DecompressionBombError as error:
        message = f"file exceeds the limit of {MAX_MEGAPIXELS} megapixels"
        raise InvalidInputError(message, field="file", code=ErrorCode.PHOTO_TOO_MANY_PIXELS) from error
    except UnidentifiedImageError as error:
        message = "file is not a JPEG, PNG, WebP or HEIC image"
        raise InvalidInputError(message, field="file", code=ErrorCode.PHOTO_UNREADABLE) from error
    except DECODING_ERRORS as error:
        message = "file is a truncated or corrupt image"
        raise InvalidInputError(message, field="file", code=ErrorCode.PHOTO_TRUNCATED) from error
    photo_content = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX))
    return ProcessedPhoto(content=photo_content, thumbnail_content=_encode_jpeg(image))


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        # Only the header has been read. Pillow's own limit is 178 megapixels.
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"Image size is {image.size}")
        # With reducing_gap=1 a large JPEG is decoded at a reduced scale, which bounds the memory used.
        image.thumbnail((PHOTO_SIZE_PX, PHOTO_SIZE_PX), Image.Resampling.LANCZOS, reducing_gap=1)
        return _copy_srgb_pixels(ImageOps.exif_transpose(image))


def _copy_srgb_pixels(source: Image.Image) -> Image.Image:
    """Draw `source` on a new white image, which inherits none of its metadata."""
    icc_profile = source.info.get("icc_profile")
    if source.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        source = source.point(lambda value: value / 256)
    pixels = source.convert("RGBA")
    image = Image.new("RGB", source.size, "white")
    image.paste(pixels, mask=pixels)
    if icc_profile:
        # An unusable profile leaves the colors unconverted.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(
                image, BytesIO(icc_profile), ImageCms.createProfile("sRGB"), inPlace=True
            )
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
