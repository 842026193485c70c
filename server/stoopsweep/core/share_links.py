from stoopsweep.core.settings import Settings

SHARE_PATH_PREFIX = "/share"


def build_share_url(settings: Settings, path: str) -> str:
    """Return the URL of the public page that opens the app at the deep link `path`."""
    return f"{str(settings.public_url).rstrip('/')}{SHARE_PATH_PREFIX}/{path}"
