from stoopsweep.account_deletion.tasks import finish_account_erasure
from stoopsweep.core.worker import run_job


async def delete_account(client):
    (await client.delete("/me")).raise_for_status()


async def run_final_erasure(runtime):
    runtime.adapters.clock.advance_time(minutes=10)
    await run_job(runtime, finish_account_erasure, {})
