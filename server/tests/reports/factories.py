from uuid import UUID, uuid4

from stoopsweep.core.context import open_context
from stoopsweep.reports import service
from tests.geo.factories import PARK_SLOPE_POINT
from tests.media.factories import upload_photo


def get_report_path(report):
    return f"/reports/{report['id']}"


async def post_report(client, campaign, **values):
    """Report a medium pile in Park Slope. `values` are camelCase fields."""
    defaults = {
        "id": str(uuid4()),
        "campaignId": str(campaign.id),
        **PARK_SLOPE_POINT,
        "size": "medium",
        "photoUrl": values.get("photoUrl") or await upload_photo(client),
    }
    return await client.post("/reports", json=defaults | values)


async def submit_report(client, campaign, **values):
    return (await post_report(client, campaign, **values)).raise_for_status().json()


async def fetch_report(client, report):
    return (await client.get(get_report_path(report))).raise_for_status().json()


async def post_claim(client, report):
    return await client.post(f"{get_report_path(report)}/claim")


async def claim_report(client, report):
    return (await post_claim(client, report)).raise_for_status().json()


async def release_claim(client, report):
    return (await client.delete(f"{get_report_path(report)}/claim")).raise_for_status().json()


async def post_cleanup(client, report, **values):
    """Submit an after photo and 12.4 lb."""
    defaults = {"id": str(uuid4()), "pounds": 12.4, "photoUrls": [await upload_photo(client)]}
    return await client.post(f"{get_report_path(report)}/cleanup", json=defaults | values)


async def submit_cleanup(client, report, **values):
    return (await post_cleanup(client, report, **values)).raise_for_status().json()


async def clean_report(client, report, **values):
    """Claim and clean the report, and return the contribution."""
    await claim_report(client, report)
    return await submit_cleanup(client, report, **values)


async def hide_report(runtime, report):
    async with open_context(runtime) as context:
        await service.hide_report(context, report_id=UUID(report["id"]))


async def restore_report(runtime, report):
    async with open_context(runtime) as context:
        await service.restore_report(context, report_id=UUID(report["id"]))
