import pytest

from tests.events.factories import create_event
from tests.groups.factories import create_group


async def test_group_page_opens_the_group_in_the_app(anonymous_client, runtime, campaign, client):
    group = await create_group(runtime, campaign, organizer=client.user)

    response = await anonymous_client.get(f"/share/groups/{group.id}")

    assert "<h1>3rd Street Block Club</h1>" in response.text
    assert f'href="stoopsweep://groups/{group.id}"' in response.text


@pytest.mark.parametrize("private_text", ["Ada", "Tottenville", "Room 204"])
async def test_approval_group_page_reveals_only_its_name(
    anonymous_client, runtime, campaign, client, private_text
):
    group = await create_group(
        runtime, campaign, organizer=client.user, requires_approval=True, description="Room 204"
    )

    response = await anonymous_client.get(f"/share/groups/{group.id}")

    assert (response.status_code, private_text in response.text) == (200, False)


async def test_group_name_stays_text(anonymous_client, runtime, campaign, client):
    group = await create_group(runtime, campaign, organizer=client.user, name='"Bags" & <b>Brooms</b>')

    response = await anonymous_client.get(f"/share/groups/{group.id}")

    assert "<b>" not in response.text
    assert 'content="&#34;Bags&#34; &amp; &lt;b&gt;Brooms&lt;/b&gt;"' in response.text


async def test_event_page_gives_the_time_in_the_campaigns_zone(anonymous_client, runtime, campaign):
    event = await create_event(runtime, await create_group(runtime, campaign))

    response = await anonymous_client.get(f"/share/events/{event.id}")

    assert "<p>Wed, Jan 13, 10:00 AM to 12:00 PM</p>" in response.text


async def test_event_page_reports_a_cancellation(anonymous_client, runtime, campaign, clock):
    event = await create_event(runtime, await create_group(runtime, campaign), cancelled_at=clock.now)

    response = await anonymous_client.get(f"/share/events/{event.id}")

    assert "This cleanup was cancelled" in response.text


@pytest.mark.parametrize("private_text", ["Washington Park", "Jan 13", "3rd Street", "K7M4QX"])
async def test_members_only_event_page_has_only_the_link(anonymous_client, runtime, campaign, private_text):
    event = await create_event(runtime, await create_group(runtime, campaign, requires_approval=True))

    response = await anonymous_client.get(f"/share/events/{event.id}")

    assert f'href="stoopsweep://events/{event.id}"' in response.text
    assert private_text not in response.text


async def test_hidden_event_has_no_page(anonymous_client, runtime, campaign, clock):
    event = await create_event(runtime, await create_group(runtime, campaign), hidden_at=clock.now)

    assert (await anonymous_client.get(f"/share/events/{event.id}")).status_code == 404


async def test_event_of_a_hidden_group_has_no_page(anonymous_client, runtime, campaign, clock):
    event = await create_event(runtime, await create_group(runtime, campaign, hidden_at=clock.now))

    assert (await anonymous_client.get(f"/share/events/{event.id}")).status_code == 404


async def test_truncated_link_gets_an_html_explanation(anonymous_client):
    response = await anonymous_client.get("/share/groups/3f2a9c")

    assert (response.status_code, "<h1>This link doesn't work</h1>" in response.text) == (404, True)
