"""Photos for the demo data: the files in DEMO_PHOTO_DIR where it exists, else illustrations."""

import os
from enum import Enum, auto
from functools import cache
from pathlib import Path
from uuid import uuid4

from dev.environment import PROJECT_DIRECTORY
from dev.seed.illustrations import VARIANT_COUNT, draw_scene
from stoopsweep.core.context import Context
from stoopsweep.media.images import ProcessedPhoto, process_photo
from stoopsweep.media.uploads import store_photo
from stoopsweep.users.models import User

DEFAULT_PHOTO_DIRECTORY = PROJECT_DIRECTORY.parent / "shared" / "samples" / "photos"
# Files with any other name show litter.
CLEANED_FILE_PREFIXES = ("clear-", "collected-")


class PhotoScene(Enum):
    LITTER = auto()
    CLEANED = auto()


async def upload_demo_photo(context: Context, *, user: User, scene: PhotoScene, variant: int) -> str:
    """Upload a photo as `user` and return its URL. `variant` is any integer that selects the picture."""
    photo = _load_photo(scene, variant % VARIANT_COUNT)
    return (await store_photo(context, user_id=user.id, media_id=uuid4(), photo=photo)).url


@cache
def _load_photo(scene: PhotoScene, variant: int) -> ProcessedPhoto:
    is_cleaned = scene is PhotoScene.CLEANED
    directory = Path(os.environ.get("DEMO_PHOTO_DIR", DEFAULT_PHOTO_DIRECTORY))
    paths = sorted(
        path for path in directory.glob("*.jpg") if path.name.startswith(CLEANED_FILE_PREFIXES) == is_cleaned
    )
    if paths:
        return _load_photo_file(paths[variant % len(paths)])
    return process_photo(draw_scene(variant=variant, is_cleaned=is_cleaned))


@cache
def _load_photo_file(path: Path) -> ProcessedPhoto:
    return process_photo(path.read_bytes())
