"""Gives one account every kind of record that the server stores about a user."""

from dataclasses import dataclass

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.runtime import Runtime
from tests.contributions.factories import get_contribution_path, hide_contribution, log_contribution
from tests.events.factories import create_event
from tests.events.steps import post_code_check_in, post_event, post_rsvp
from tests.geo.factories import PARK_SLOPE_POINT
from tests.groups.factories import create_group
from tests.groups.steps import join_group, remove_member
from tests.media.factories import put_avatar, upload_photo
from tests.milestones.steps import claim_celebrations, create_default_milestones
from tests.moderation.steps import flag_target
from tests.reports.factories import claim_report, clean_report, submit_report
from tests.rewards.factories import create_offer, create_partner, create_staff_role
from tests.rewards.steps import post_use, redeem_offer
from tests.routes.factories import build_segment, log_route
from tests.support.clients import ApiClient
from tests.users.factories import create_block

IDENTIFIER = "zelda.quimby@example.org"
DISPLAY_NAME = "Zelda Quimby"
NOTE = "Swept outside my own front door"
ROUTE_START = {"lat": 40.671357, "lng": PARK_SLOPE_POINT["lng"]}


@dataclass(frozen=True)
class Scenario:
    runtime: Runtime
    campaign: Campaign
    client: ApiClient
    other_client: ApiClient

    async def add_all_records(self):
        await self.add_profile()
        await self.add_own_group_and_events()
        await self.add_join_request_and_removal()
        await self.add_contributions()
        await self.add_reports()
        await self.add_rewards()
        await self.add_celebration()
        await self.add_blocks()
        await self.add_flags()

    async def add_profile(self):
        profile = {"displayName": DISPLAY_NAME, "locationShare": "nearby"}
        presence = {"campaignId": str(self.campaign.id), **PARK_SLOPE_POINT}
        preferences = {"kinds": ["event_created"], "isMuted": True}
        (await self.client.patch("/me", json=profile)).raise_for_status()
        (await put_avatar(self.client, await upload_photo(self.client))).raise_for_status()
        (await self.client.put("/me/presence", json=presence)).raise_for_status()
        (await self.client.patch("/notifications/preferences", json=preferences)).raise_for_status()
        (await self.client.post("/auth/request", json={"identifier": IDENTIFIER})).raise_for_status()

    async def add_own_group_and_events(self):
        user = self.client.user
        group = await create_group(
            self.runtime, self.campaign, organizer=user, members=[self.other_client.user], creator_id=user.id
        )
        scheduled_event = (await post_event(self.client, group)).raise_for_status().json()
        (await post_rsvp(self.client, scheduled_event["id"])).raise_for_status()
        live_event = await create_event(self.runtime, group)
        (await post_code_check_in(self.client, live_event.id)).raise_for_status()

    async def add_join_request_and_removal(self):
        """The request also puts the user's name in the organizer's inbox."""
        group = await create_group(
            self.runtime,
            self.campaign,
            name="Canal Keepers",
            organizer=self.other_client.user,
            members=[self.client.user],
        )
        (await remove_member(self.other_client, group, self.client.user)).raise_for_status()
        (await join_group(self.client, group)).raise_for_status()

    async def add_contributions(self):
        """Add an active, a hidden and a deleted pin, a route, and an unattached upload."""
        await self.log_pin()
        await hide_contribution(self.runtime, await self.log_pin())
        (await self.client.delete(get_contribution_path(await self.log_pin()))).raise_for_status()
        route = [build_segment(0, 600, origin=ROUTE_START)]
        await log_route(self.client, self.campaign, route=route, note=NOTE)
        await upload_photo(self.client)

    async def add_reports(self):
        """Add an open and a cleaned report of the user's, and a claim and a cleanup of another user's."""
        await submit_report(self.client, self.campaign)
        await clean_report(self.other_client, await submit_report(self.client, self.campaign))
        await claim_report(self.client, await submit_report(self.other_client, self.campaign))
        await clean_report(
            self.client,
            await submit_report(self.other_client, self.campaign),
            note=NOTE,
            beforePhotoUrl=await upload_photo(self.client),
        )

    async def add_rewards(self):
        """Add a staff role, a used code and an open code."""
        partner = await create_partner(self.runtime, self.campaign)
        offer = await create_offer(self.runtime, partner, cost_points=10)
        await create_staff_role(self.runtime, partner, self.client.user)
        (await post_use(self.client, await redeem_offer(self.client, offer))).raise_for_status()
        await redeem_offer(self.client, offer)

    async def add_celebration(self):
        await create_default_milestones(self.runtime, self.campaign)
        await claim_celebrations(self.client, self.campaign)

    async def add_blocks(self):
        await create_block(self.runtime, blocker=self.client.user, blocked=self.other_client.user)
        await create_block(self.runtime, blocker=self.other_client.user, blocked=self.client.user)

    async def add_flags(self):
        await flag_target(self.client, "user", self.other_client.user.id, note=NOTE)
        await flag_target(self.other_client, "user", self.client.user.id, note=DISPLAY_NAME)

    async def log_pin(self):
        photo_urls = [await upload_photo(self.client)]
        return await log_contribution(self.client, self.campaign, bags=6, note=NOTE, photoUrls=photo_urls)
