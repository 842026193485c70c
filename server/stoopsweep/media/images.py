"""Validates an uploaded image and re-encodes it as upright sRGB JPEGs without metadata."""

from concurrent.futures import BrokenExecutor, ProcessPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from multiprocessing import get_context

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import InvalidInputError, ServiceUnavailableError

MAX_MEGAPIXELS = 60
PHOTO_SIZE_PX = 1600
THUMBNAIL_SIZE_PX = 480
JPEG_QUALITY = 82
# A larger image is decoded in a child process, because 60 megapixels take hundreds of megabytes.
MAX_IN_PROCESS_SIZE_PX = 2048
MAX_CHECKED_HEIF_BOXES = 16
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
        is_large = max(_read_image_size(content)) > MAX_IN_PROCESS_SIZE_PX
        image = _decode_in_child_process(content) if is_large else _decode_image(content)
    except BrokenExecutor as error:
        raise ServiceUnavailableError("The image decoding process was terminated") from error
    except Image.DecompressionBombError as error:
        message = f"file exceeds the limit of {MAX_MEGAPIXELS} megapixels"
        raise InvalidInputError(message, field="file", code=ErrorCode.PHOTO_TOO_MANY_PIXELS) from error
    except UnidentifiedImageError as error:
        message = "file is not a JPEG, PNG, WebP or HEIC image"
        raise InvalidInputError(message, field="file", code=ErrorCode.PHOTO_UNREADABLE) from error
    except DECODING_ERRORS as error:
        message = "file is a truncated or corrupt image"
        raise InvalidInputError(message, field="file", code=ErrorCode.PHOTO_TRUNCATED) from error
    thumbnail = image.resize(_get_fitted_size(image, THUMBNAIL_SIZE_PX))
    return ProcessedPhoto(content=_encode_jpeg(image), thumbnail_content=_encode_jpeg(thumbnail))


def _read_image_size(content: bytes) -> tuple[int, int]:
    """Read the header only, and apply `MAX_MEGAPIXELS`. Pillow's own limit is 178 megapixels."""
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"Image size is {image.size}")
        return image.size


def _decode_in_child_process(content: bytes) -> Image.Image:
    with ProcessPoolExecutor(max_workers=1, mp_context=get_context("spawn")) as executor:
        return executor.submit(_decode_image, content).result()


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.format == "HEIF":
            _require_complete_heif(content)
        size = _get_fitted_size(image, PHOTO_SIZE_PX)
        # A large JPEG is decoded at a reduced scale, which saves time and memory.
        image.draft(None, size)
        resized_image = image.resize(size, Image.Resampling.LANCZOS)
    # Damaged EXIF data leaves the orientation unchanged.
    with suppress(*DECODING_ERRORS):
        ImageOps.exif_transpose(resized_image, in_place=True)
    return _copy_srgb_pixels(resized_image)


def _get_fitted_size(image: Image.Image, max_size_px: int) -> tuple[int, int]:
    scale = min(1, max_size_px / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _require_complete_heif(content: bytes) -> None:
    """Check the size of the image data box: libheif decodes missing tiles as green, without an error."""
    offset = 0
    for _ in range(MAX_CHECKED_HEIF_BOXES):
        box_size = int.from_bytes(content[offset : offset + 4])
        box_type = content[offset + 4 : offset + 8]
        # A size of 1 means that a 64-bit size follows the box type.
        offset += int.from_bytes(content[offset + 8 : offset + 16]) if box_size == 1 else box_size
        if box_type == b"mdat" and offset > len(content):
            raise EOFError(f"HEIF image data ends at byte {offset}, but the file has {len(content)} bytes")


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
