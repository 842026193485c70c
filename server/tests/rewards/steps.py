from uuid import uuid4

from sqlalchemy import select

from stoopsweep.core.worker import run_job
from stoopsweep.rewards.models import Offer
from stoopsweep.rewards.tasks import refund_expired_redemptions
from tests.support.database import fetch_scalars


async def post_redemption(client, offer, **values):
    return await client.post("/redemptions", json={"id": str(uuid4()), "offerId": str(offer.id), **values})


async def redeem_offer(client, offer, **values):
    return (await post_redemption(client, offer, **values)).raise_for_status().json()


async def post_lookup(client, code):
    return await client.post("/staff/redemptions/lookup", json={"code": code})


async def post_use(client, redemption, request_id=None):
    body = {"requestId": str(request_id or uuid4())}
    return await client.post(f"/staff/redemptions/{redemption['id']}/use", json=body)


async def fetch_status(client, redemption):
    return (await client.get(f"/redemptions/{redemption['id']}")).json()["status"]


async def fetch_account(client):
    return (await client.get("/me/rewards")).json()


async def list_offers(client, campaign):
    return (await client.get("/offers", params={"campaignId": str(campaign.id)})).json()["items"]


async def fetch_stored_stock(runtime, offer):
    [stock] = await fetch_scalars(runtime, select(Offer.stock).filter_by(id=offer.id))
    return stock


async def run_refund_job(runtime):
    await run_job(runtime, refund_expired_redemptions, {})
