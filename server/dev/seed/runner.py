"""Fills the citywide campaign with demo data, through the real services."""

from dataclasses import replace
from datetime import UTC, datetime

from sqlalchemy import select

from dev.clock import ManualClock
from dev.inline_job_queue import InlineJobQueue
from dev.seed.campaigns import CITYWIDE_CAMPAIGN
from dev.seed.state import SeedState
from dev.seed.steps import SEED_STEPS
from stoopsweep.adapters.interfaces import PushMessage
from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.context import open_context
from stoopsweep.core.runtime import Runtime, create_runtime
from stoopsweep.production import ProductionSettings, create_production_adapters


class DiscardingSender:
    """Drops the messages of seeded history, which nobody is waiting for."""

    async def send_email(self, *, recipient: str, subject: str, body: str) -> None:
        pass

    async def send_push(self, message: PushMessage) -> None:
        pass


async def seed_demo_data(settings: ProductionSettings) -> None:
    clock = ManualClock(datetime.now(UTC))
    adapters = replace(
        create_production_adapters(settings),
        clock=clock,
        email_sender=DiscardingSender(),
        sms_sender=None,
        push_sender=DiscardingSender(),
        job_queue=InlineJobQueue(lambda: runtime),
    )
    runtime: Runtime = create_runtime(settings, adapters)
    try:
        async with open_context(runtime) as context:
            campaigns = await context.session.scalars(select(Campaign).filter_by(name=CITYWIDE_CAMPAIGN.name))
            state = SeedState(runtime=runtime, clock=clock, now=clock.now, campaign=campaigns.one())
        for label, run_step in SEED_STEPS.items():
            print(f"Seeding {label}", flush=True)
            await run_step(state)
    finally:
        await runtime.close_connections()
