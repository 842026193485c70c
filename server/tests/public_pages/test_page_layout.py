import re
from dataclasses import replace

from pydantic import HttpUrl

from tests.groups.factories import create_group


def override_url_setting(app, name, url):
    runtime = app.state.runtime
    app.state.runtime = replace(runtime, settings=runtime.settings.model_copy(update={name: HttpUrl(url)}))


def find_font_url(html):
    return re.search(r"src: url\('(.+)'\)", html)[1]


def list_web_links(html):
    return re.findall(r'href="(?!stoopsweep:)([^"]*)">([^<]+)', html)


async def test_heading_font_comes_from_this_server(anonymous_client):
    page = await anonymous_client.get("/delete-account")

    response = await anonymous_client.get(find_font_url(page.text))

    assert (response.status_code, response.headers["Content-Type"]) == (200, "font/ttf")


async def test_font_url_keeps_the_path_of_the_public_url(app, anonymous_client):
    override_url_setting(app, "public_url", "https://example.org/api/")

    response = await anonymous_client.get("/delete-account")

    assert find_font_url(response.text) == "/api/fonts/Comfortaa-Bold.ttf"


async def test_share_page_has_no_store_link_by_default(anonymous_client, runtime, campaign, client):
    group = await create_group(runtime, campaign, organizer=client.user)

    response = await anonymous_client.get(f"/share/groups/{group.id}")

    assert (response.status_code, list_web_links(response.text)) == (200, [])


async def test_share_page_links_only_to_the_configured_store(
    app, anonymous_client, runtime, campaign, client
):
    override_url_setting(app, "play_store_url", "https://store.example.org/stoopsweep")
    group = await create_group(runtime, campaign, organizer=client.user)

    response = await anonymous_client.get(f"/share/groups/{group.id}")

    assert list_web_links(response.text) == [("https://store.example.org/stoopsweep", "Google Play")]
