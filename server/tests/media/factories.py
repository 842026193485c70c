from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(image, image_format="JPEG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def build_image_bytes(size=(64, 48), image_format="JPEG", **save_options):
    return encode_image(Image.new("RGB", size, "teal"), image_format, **save_options)


async def post_media(client, content=None, *, media_id=None):
    file = ("photo.jpg", build_image_bytes() if content is None else content, "image/jpeg")
    return await client.post("/media", data={"id": str(media_id or uuid4())}, files={"file": file})


async def upload_photo(client):
    return (await post_media(client)).raise_for_status().json()["url"]


async def put_avatar(client, photo_url):
    return await client.put("/me/avatar", json={"photoUrl": photo_url})


def count_photo_files(media_directory):
    return len(list(media_directory.rglob("*.jpg")))
