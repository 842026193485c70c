"""Property: after any sequence of operations, every total equals its recomputation from source rows."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from functools import wraps

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select

from stoopsweep.auth.sessions import issue_token
from stoopsweep.contributions.models import Contribution
from stoopsweep.core.context import open_context
from stoopsweep.stats.models import ScopeTotal
from tests.account_deletion.steps import delete_account
from tests.campaigns.factories import create_campaign
from tests.contributions import factories
from tests.events.factories import create_event
from tests.geo.factories import (
    GOWANUS_POINT,
    PARK_SLOPE_POINT,
    PENDING_POINT,
    WEST_VILLAGE_POINT,
    create_areas,
)
from tests.groups.factories import add_member, create_group
from tests.support.application import START_TIME
from tests.support.clients import ApiClient
from tests.support.database import delete_all_rows, fetch_scalars
from tests.totals.queries import find_mismatched_tables
from tests.users.factories import create_user

USER_COUNT = 3
GROUP_COUNT = 2

USER_INDEXES = st.integers(0, USER_COUNT - 1)
GROUP_INDEXES = st.integers(0, GROUP_COUNT - 1)
POSITIONS = st.sampled_from([PARK_SLOPE_POINT, GOWANUS_POINT, WEST_VILLAGE_POINT, PENDING_POINT])
AMOUNTS = st.fixed_dictionaries(
    {"bags": st.integers(1, 50), "pounds": st.integers(0, 5000).map(lambda tenths: tenths / 10)}
)
# In the events' window, and on an earlier day, week, month and year.
AGES_IN_HOURS = st.sampled_from([0, 0.25, 20, 49, 200, 400])


def run_on_event_loop(method):
    """Adapt an asynchronous method to Hypothesis, which calls it from another thread."""

    @wraps(method)
    def wait_for_result(self, **arguments):
        return asyncio.run_coroutine_threadsafe(method(self, **arguments), self.event_loop).result()

    return wait_for_result


@dataclass
class ExpectedContribution:
    client: ApiClient
    payload: dict
    bags: int
    status: str = "active"


class TotalsMachine(RuleBasedStateMachine):
    contributions = Bundle("contributions")

    def __init__(self, app, event_loop):
        super().__init__()
        self.app = app
        self.event_loop = event_loop
        self.runtime = app.state.runtime
        self.clock = self.runtime.adapters.clock
        self.expected_contributions = []
        self.check_ins = set()
        self.deleted_clients = set()

    async def create_client(self):
        user = await create_user(self.runtime, active_campaign_id=self.campaign.id)
        async with open_context(self.runtime) as context:
            return ApiClient(self.app, user=user, token=await issue_token(context, user=user))

    async def send_request(self, contribution, method, path, *, body=None, expected_status):
        """Send a request as the author, check its status and return whether it succeeded."""
        response = await contribution.client.request(method, path, json=body)
        assert response.status_code == (
            401 if contribution.client in self.deleted_clients else expected_status
        )
        return response.is_success

    async def add_contribution(self, client, **values):
        payload = factories.build_contribution_payload(self.campaign, **values)
        contribution = ExpectedContribution(client, payload, payload["bags"])
        await self.send_request(contribution, "POST", "/contributions", body=payload, expected_status=201)
        self.expected_contributions.append(contribution)
        return contribution

    def get_group_id(self, group_index):
        return None if group_index is None else str(self.groups[group_index].id)

    @initialize(target=contributions)
    @run_on_event_loop
    async def reset_database(self):
        await delete_all_rows(self.runtime.engine)
        self.clock.now = START_TIME
        self.campaign = await create_campaign(self.runtime)
        await create_areas(self.runtime, self.campaign)
        self.clients = [await self.create_client() for _ in range(USER_COUNT)]
        users = [client.user for client in self.clients]
        self.groups = [
            await create_group(self.runtime, self.campaign, name=f"Group {index}", members=users)
            for index in range(GROUP_COUNT)
        ]
        self.events = [await create_event(self.runtime, group) for group in self.groups]
        # The first user starts 100 points below the daily cap, so that short sequences reach it.
        return multiple(*[await self.add_contribution(self.clients[0], bags=30) for _ in range(3)])

    @rule(
        target=contributions,
        user_index=USER_INDEXES,
        group_index=st.none() | GROUP_INDEXES,
        position=POSITIONS,
        amounts=AMOUNTS,
        age_hours=AGES_IN_HOURS,
    )
    @run_on_event_loop
    async def log_contribution(self, user_index, group_index, position, amounts, age_hours):
        return await self.add_contribution(
            self.clients[user_index],
            groupId=self.get_group_id(group_index),
            loggedAt=(self.clock.now - timedelta(hours=age_hours)).isoformat(),
            **position,
            **amounts,
        )

    @rule(contribution=contributions)
    @run_on_event_loop
    async def replay_contribution(self, contribution):
        await self.send_request(
            contribution, "POST", "/contributions", body=contribution.payload, expected_status=201
        )

    @rule(
        contribution=contributions, group_index=st.none() | GROUP_INDEXES, position=POSITIONS, amounts=AMOUNTS
    )
    @run_on_event_loop
    async def edit_contribution(self, contribution, group_index, position, amounts):
        path = factories.get_contribution_path(contribution.payload)
        body = {"groupId": self.get_group_id(group_index), **position, **amounts}
        expected_status = 200 if contribution.status == "active" else 404
        if await self.send_request(contribution, "PATCH", path, body=body, expected_status=expected_status):
            contribution.bags = amounts["bags"]

    @rule(contribution=contributions)
    @run_on_event_loop
    async def delete_contribution(self, contribution):
        path = factories.get_contribution_path(contribution.payload)
        if await self.send_request(contribution, "DELETE", path, expected_status=204):
            contribution.status = "deleted"

    @rule(contribution=contributions)
    @run_on_event_loop
    async def hide_contribution(self, contribution):
        await factories.hide_contribution(self.runtime, contribution.payload)
        if contribution.status == "active":
            contribution.status = "hidden"

    @rule(contribution=contributions)
    @run_on_event_loop
    async def restore_contribution(self, contribution):
        await factories.restore_contribution(self.runtime, contribution.payload)
        if contribution.status == "hidden":
            contribution.status = "active"

    @rule(user_index=USER_INDEXES, group_index=GROUP_INDEXES)
    @run_on_event_loop
    async def check_in_late(self, user_index, group_index):
        user = self.clients[user_index].user
        self.clock.advance_time(minutes=1)
        if (user.id, group_index) not in self.check_ins:
            self.check_ins.add((user.id, group_index))
            await factories.check_in_user(self.runtime, self.events[group_index], user)

    @rule(user_index=USER_INDEXES)
    @run_on_event_loop
    async def delete_and_replace_account(self, user_index):
        await delete_account(self.clients[user_index])
        self.deleted_clients.add(self.clients[user_index])
        self.clients[user_index] = await self.create_client()
        for group in self.groups:
            await add_member(self.runtime, group, self.clients[user_index].user)

    @invariant()
    @run_on_event_loop
    async def check_totals_match_source_rows(self):
        assert await find_mismatched_tables(self.runtime) == []

    @invariant()
    @run_on_event_loop
    async def check_each_active_contribution_counts_once(self):
        bags = [item.bags for item in self.expected_contributions if item.status == "active"]
        [total] = await fetch_scalars(self.runtime, select(ScopeTotal).filter_by(scope_id=self.campaign.id))
        assert (total.contribution_count, total.bags) == (len(bags), sum(bags))

    @invariant()
    @run_on_event_loop
    async def check_daily_cap(self):
        statement = (
            select(func.sum(Contribution.points))
            .where(Contribution.status == "active")
            .group_by(Contribution.user_id, Contribution.cap_date)
        )
        assert max(await fetch_scalars(self.runtime, statement), default=0) <= 1000


async def test_totals_never_drift(app):
    event_loop = asyncio.get_running_loop()
    # `derandomize` derives the seed from the test's source, so every run executes the same sequences.
    machine_settings = settings(
        TotalsMachine.TestCase.settings,
        derandomize=True,
        database=None,
        max_examples=20,
        stateful_step_count=25,
    )

    await asyncio.to_thread(
        run_state_machine_as_test, lambda: TotalsMachine(app, event_loop), settings=machine_settings
    )
