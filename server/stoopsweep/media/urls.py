"""Photo URLs are relative and unguessable: knowing one is the permission to read the file."""

import secrets

URL_PREFIX = "/media/"
PHOTO_SUFFIX = ".jpg"
THUMBNAIL_SUFFIX = "-thumbnail.jpg"
TOKEN_BYTE_COUNT = 16


def generate_photo_url() -> str:
    return f"{URL_PREFIX}{secrets.token_hex(TOKEN_BYTE_COUNT)}{PHOTO_SUFFIX}"


def get_thumbnail_url(photo_url: str) -> str:
    return photo_url.removesuffix(PHOTO_SUFFIX) + THUMBNAIL_SUFFIX


def get_photo_url(url: str) -> str:
    """Return the full-size URL for the `url` of a photo or of its thumbnail."""
    return url.replace(THUMBNAIL_SUFFIX, PHOTO_SUFFIX)


def get_file_name(url: str) -> str:
    return url.removeprefix(URL_PREFIX)
