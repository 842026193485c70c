"""Reports in every borough. The volunteer login has one in each status, and holds one claim."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from dev.logins import DEMO_LOGINS, VOLUNTEER_LOGIN
from dev.seed.photos import PhotoScene, upload_demo_photo
from dev.seed.state import SeedState
from dev.seed.street_grid import get_grid_position
from stoopsweep.contributions.report_cleanups import create_report_cleanup
from stoopsweep.contributions.schemas import ReportCleanupCreate
from stoopsweep.reports.claims import claim_report
from stoopsweep.reports.models import ReportSize
from stoopsweep.reports.schemas import ReportCreate
from stoopsweep.reports.service import create_report
from stoopsweep.users.models import User

CLAIM_DELAY = timedelta(hours=3, minutes=20)


@dataclass(frozen=True)
class DemoReport:
    # (lat, lng)
    position: tuple[float, float]
    size: ReportSize
    age_hours: int
    reporter: User
    claimer: User | None = None
    is_cleaned: bool = False


async def seed_reports(state: SeedState) -> None:
    volunteer = state.get_login_user(VOLUNTEER_LOGIN)
    neighbors = state.users[len(DEMO_LOGINS) :]
    reports = [
        DemoReport(get_grid_position(6, -1), ReportSize.MEDIUM, 2, neighbors[0]),
        DemoReport(get_grid_position(4.4, 9), ReportSize.LARGE, 9, neighbors[1]),
        DemoReport(get_grid_position(7.5, 8), ReportSize.SMALL, 30, neighbors[2]),
        DemoReport(get_grid_position(4.5, 6), ReportSize.MEDIUM, 14, neighbors[4], claimer=volunteer),
        DemoReport(get_grid_position(8.5, 14), ReportSize.SMALL, 20, volunteer),
        DemoReport(get_grid_position(7.5, 16), ReportSize.LARGE, 75, neighbors[3]),
        DemoReport(get_grid_position(8, -3), ReportSize.LARGE, 22, volunteer, claimer=neighbors[5]),
        DemoReport(
            get_grid_position(5.5, 7), ReportSize.MEDIUM, 60, volunteer, claimer=neighbors[6], is_cleaned=True
        ),
        DemoReport(
            get_grid_position(6.5, 9),
            ReportSize.MEDIUM,
            200,
            neighbors[7],
            claimer=volunteer,
            is_cleaned=True,
        ),
        DemoReport(get_grid_position(8, 10.5), ReportSize.SMALL, 900, volunteer),
        # Central Park, Astoria, Fordham and St. George.
        DemoReport((40.7726, -73.9762), ReportSize.SMALL, 5, neighbors[8]),
        DemoReport((40.7651, -73.9224), ReportSize.MEDIUM, 28, neighbors[9]),
        DemoReport((40.8614, -73.8962), ReportSize.LARGE, 46, neighbors[10]),
        DemoReport((40.6416, -74.0781), ReportSize.MEDIUM, 70, neighbors[11]),
    ]
    for variant, report in enumerate(reports):
        report_time = state.now - timedelta(hours=report.age_hours)
        report_id = await _submit_report(state, report, variant, report_time)
        if report.claimer is None:
            continue
        async with state.open_user_context(report.claimer, report_time + CLAIM_DELAY) as (context, user):
            await claim_report(context, user_id=user.id, report_id=report_id)
            if report.is_cleaned:
                url = await upload_demo_photo(context, user=user, scene=PhotoScene.CLEANED, variant=variant)
                body = ReportCleanupCreate(id=uuid4(), bags=3, pounds=Decimal("18.5"), photo_urls=[url])
                await create_report_cleanup(context, user=user, report_id=report_id, body=body)


async def _submit_report(state: SeedState, report: DemoReport, variant: int, time: datetime) -> UUID:
    lat, lng = report.position
    async with state.open_user_context(report.reporter, time) as (context, user):
        url = await upload_demo_photo(context, user=user, scene=PhotoScene.LITTER, variant=variant)
        body = ReportCreate(
            id=uuid4(), campaign_id=state.campaign.id, lat=lat, lng=lng, photo_url=url, size=report.size
        )
        return (await create_report(context, user_id=user.id, body=body)).id
