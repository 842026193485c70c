"""One of every resource, owned by the organizer of a group that requires approval."""

from dataclasses import dataclass

from tests.contributions.factories import log_contribution
from tests.events.factories import create_check_in, create_event
from tests.geo.factories import create_areas
from tests.groups.factories import create_group
from tests.groups.steps import join_group
from tests.notifications.steps import list_notifications
from tests.reports.factories import submit_report
from tests.rewards.factories import create_offer, create_partner, create_staff_role
from tests.rewards.steps import redeem_offer
from tests.routes.factories import log_route
from tests.support.clients import ApiClient

OWNER_IDENTIFIER = "maya@example.org"
EVENT_TITLE = "After-school litter walk"
NOTE = "Behind the gym"


@dataclass(frozen=True)
class Scenario:
    # Organizes the group, wrote every item, and is staff of the partner.
    owner: ApiClient
    member: ApiClient
    outsider: ApiClient
    # Values for the placeholders of the routes and of `SAMPLE_QUERIES` and `SAMPLE_BODIES`.
    values: dict[str, object]


async def create_scenario(runtime, campaign, create_client):
    owner = await create_client(identifier=OWNER_IDENTIFIER, location_share="nearby")
    member, outsider, requester = [await create_client() for _ in range(3)]
    areas = await create_areas(runtime, campaign)

    group = await create_group(
        runtime, campaign, organizer=owner.user, members=[member.user], requires_approval=True
    )
    (await join_group(requester, group)).raise_for_status()
    [notification] = await list_notifications(owner)
    event = await create_event(runtime, group, title=EVENT_TITLE, creator_id=owner.user.id)
    await create_check_in(runtime, event, owner.user)

    pin = await log_contribution(owner, campaign, note=NOTE)
    route = await log_route(owner, campaign, note=NOTE)
    report = await submit_report(owner, campaign)

    partner = await create_partner(runtime, campaign)
    await create_staff_role(runtime, partner, owner.user)
    offer = await create_offer(runtime, partner, cost_points=1)
    redemption = await redeem_offer(owner, offer)

    values = {
        "area_id": areas.brooklyn.id,
        "campaign_id": campaign.id,
        "collection": "events",
        "contribution_id": pin["id"],
        "event_id": event.id,
        "file_name": route["photoUrls"][0].removeprefix("/media/"),
        "group_id": group.id,
        "item_id": event.id,
        "notification_id": notification["id"],
        "offer_id": offer.id,
        "redemption_code": redemption["code"],
        "redemption_id": redemption["id"],
        "report_id": report["id"],
        "requester_id": requester.user.id,
        "route_id": route["id"],
        "user_id": member.user.id,
    }
    return Scenario(owner, member, outsider, values)
