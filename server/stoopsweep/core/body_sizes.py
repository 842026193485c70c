"""The size limits of request bodies."""

from stoopsweep.core.errors import PayloadTooLargeError

BYTES_PER_MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = 2 * BYTES_PER_MEGABYTE
MAX_UPLOAD_BYTES = 8 * BYTES_PER_MEGABYTE
MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_PATH = "/media"


def get_max_body_bytes(path: str) -> int:
    return MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES if path.endswith(UPLOAD_PATH) else MAX_JSON_BYTES


def build_size_error(path: str) -> PayloadTooLargeError:
    field, max_bytes = ("file", MAX_UPLOAD_BYTES) if path.endswith(UPLOAD_PATH) else ("body", MAX_JSON_BYTES)
    return PayloadTooLargeError(f"{field} exceeds the limit of {max_bytes // BYTES_PER_MEGABYTE} MB")
