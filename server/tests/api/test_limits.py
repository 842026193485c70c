"""A request beyond a limit gets a 4xx whose message names the field and the limit."""

from PIL import Image

from stoopsweep.app import build_openapi_document
from tests.api.sample_requests import build_sample_request
from tests.contributions.factories import post_contribution
from tests.media.factories import encode_image, post_media
from tests.routes.factories import post_route

BYTES_PER_MEGABYTE = 1024 * 1024
OVERSIZED_JSON = b" " * (2 * BYTES_PER_MEGABYTE + 1)
JSON_HEADERS = {"Content-Type": "application/json"}


def get_status_and_message(response):
    return response.status_code, response.json()["message"]


async def test_photo_of_one_byte_over_8_megabytes_is_refused(client):
    response = await post_media(client, bytes(8 * BYTES_PER_MEGABYTE + 1))

    assert get_status_and_message(response) == (413, "file exceeds the limit of 8 MB")


async def test_much_larger_photo_is_refused_before_authentication(anonymous_client):
    response = await post_media(anonymous_client, bytes(9 * BYTES_PER_MEGABYTE))

    assert get_status_and_message(response) == (413, "file exceeds the limit of 8 MB")


async def test_photo_over_60_megapixels_is_refused(client):
    response = await post_media(client, encode_image(Image.new("1", (8000, 7501)), "PNG"))

    assert get_status_and_message(response) == (422, "file exceeds the limit of 60 megapixels")


async def test_fifth_photo_is_refused(client, campaign):
    response = await post_contribution(client, campaign, photoUrls=["/media/photo.jpg"] * 5)

    assert get_status_and_message(response) == (
        422,
        "photoUrls: List should have at most 4 items after validation, not 5",
    )


async def test_json_body_over_2_megabytes_is_refused(client):
    response = await client.post("/contributions", content=OVERSIZED_JSON, headers=JSON_HEADERS)

    assert get_status_and_message(response) == (413, "body exceeds the limit of 2 MB")


async def test_chunked_json_body_over_2_megabytes_is_refused(client):
    async def stream_body():
        yield OVERSIZED_JSON

    response = await client.post("/contributions", content=stream_body(), headers=JSON_HEADERS)

    assert get_status_and_message(response) == (413, "body exceeds the limit of 2 MB")


async def test_route_over_20000_points_in_all_segments_is_refused(client, campaign):
    segment = [{"lat": 40.67, "lng": -73.98, "t": 0}] * 6667

    response = await post_route(client, campaign, route=[segment] * 3)

    assert get_status_and_message(response) == (
        422,
        "route: Value error, route has 20001 points; the limit is 20000",
    )


async def test_every_paged_list_refuses_101_rows(scenario):
    refusals = set()
    for path, operations in build_openapi_document()["paths"].items():
        parameter_names = [parameter["name"] for parameter in operations.get("get", {}).get("parameters", [])]
        if "cursor" in parameter_names:
            request = await build_sample_request(scenario, f"GET {path}", scenario.owner)
            request["params"]["limit"] = 101
            refusals.add(get_status_and_message(await scenario.owner.request(**request)))

    assert refusals == {(422, "limit: Input should be less than or equal to 100")}
