from io import BytesIO
from unittest.mock import patch

import pytest
from PIL import ExifTags, Image, ImageCms, ImageFile

from stoopsweep.core.errors import InvalidInputError
from stoopsweep.media.images import process_photo
from tests.media.factories import build_image_bytes, encode_image


def open_processed_photo(content):
    return Image.open(BytesIO(process_photo(content).content))


def get_refusal_code(content):
    with pytest.raises(InvalidInputError) as error:
        process_photo(content)
    return error.value.code


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((4000, 3000), (1600, 1200)),
        ((1000, 2000), (800, 1600)),
        ((640, 480), (640, 480)),
        ((9000, 1), (1600, 1)),
    ],
)
def test_photo_is_at_most_1600_pixels(size, expected_size):
    assert open_processed_photo(build_image_bytes(size)).size == expected_size


def test_thumbnail_is_at_most_480_pixels():
    photo = process_photo(build_image_bytes((1600, 1200)))

    assert Image.open(BytesIO(photo.thumbnail_content)).size == (480, 360)


def test_photo_is_rotated_upright():
    image = Image.new("L", (64, 32), "black")
    image.paste("white", (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = open_processed_photo(encode_image(image, exif=exif))

    assert (photo.size, photo.getpixel((16, 8))) == ((32, 64), (255, 255, 255))


def test_photo_and_thumbnail_have_no_metadata():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    photo = process_photo(build_image_bytes(exif=exif, comment="Home", xmp=b"<x/>", icc_profile=icc_profile))

    for content in (photo.content, photo.thumbnail_content):
        assert [segment_name for segment_name, _ in Image.open(BytesIO(content)).applist] == ["APP0"]


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [
        ("RGB", "HEIF"),
        ("RGB", "WEBP"),
        ("P", "PNG"),
        ("1", "PNG"),
        ("LA", "PNG"),
        ("I;16", "PNG"),
        ("CMYK", "JPEG"),
    ],
)
def test_other_formats_and_modes_become_rgb_jpeg(mode, image_format):
    photo = open_processed_photo(encode_image(Image.new(mode, (4000, 20)), image_format))

    assert (photo.format, photo.mode) == ("JPEG", "RGB")


def test_multi_picture_jpeg_yields_its_first_picture():
    content = build_image_bytes((64, 48), "MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))])

    assert open_processed_photo(content).size == (64, 48)


def test_transparent_pixels_become_white():
    photo = open_processed_photo(encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_gray_keeps_its_brightness():
    photo = open_processed_photo(encode_image(Image.new("I;16", (8, 8), 32768), "PNG"))

    assert photo.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("save_options", [{"icc_profile": b"invalid"}, {"exif": b"Exif\0\0invalid data"}])
def test_damaged_metadata_is_ignored(save_options):
    assert open_processed_photo(build_image_bytes((64, 48), **save_options)).size == (64, 48)


@pytest.mark.parametrize("content", [b"", b"<html>Sign in to Wi-Fi</html>", b"%PDF-1.7"])
def test_non_image_is_refused(content):
    assert get_refusal_code(content) == "photo_unreadable"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_truncated_image_is_refused(image_format):
    content = encode_image(Image.effect_noise((200, 200), 60).convert("RGB"), image_format)

    assert get_refusal_code(content[: len(content) // 2]) == "photo_truncated"


def test_heic_with_missing_tiles_is_refused():
    content = encode_image(Image.effect_noise((256, 256), 60).convert("RGB"), "HEIF", tile_size=64)

    assert get_refusal_code(content[: len(content) // 2]) == "photo_truncated"


@pytest.mark.parametrize("size", [(8000, 7501), (14000, 14000)])
def test_image_over_60_megapixels_is_refused(size):
    assert get_refusal_code(encode_image(Image.new("1", size), "PNG")) == "photo_too_many_pixels"


@pytest.mark.parametrize(("width", "expected_in_process"), [(2048, True), (2049, False)])
def test_only_a_small_image_is_decoded_in_the_calling_process(width, expected_in_process):
    content = build_image_bytes((width, 10), "PNG")
    load_pixels = ImageFile.ImageFile.load

    with patch.object(ImageFile.ImageFile, "load", autospec=True, side_effect=load_pixels) as load_spy:
        process_photo(content)

    assert load_spy.called is expected_in_process


def test_large_truncated_image_is_refused():
    content = encode_image(Image.effect_noise((3000, 20), 60), "PNG")

    assert get_refusal_code(content[: len(content) // 2]) == "photo_truncated"
