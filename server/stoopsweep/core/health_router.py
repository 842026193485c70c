from http import HTTPStatus

from fastapi import APIRouter, Request

from stoopsweep.core.readiness import require_readiness

router = APIRouter(include_in_schema=False)


@router.api_route("/health", methods=["GET", "HEAD"], status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Liveness probe, for process supervisors and for the app's connectivity check."""


@router.api_route("/ready", methods=["GET", "HEAD"], status_code=HTTPStatus.NO_CONTENT)
async def check_readiness(request: Request) -> None:
    """Readiness probe, for deployments and monitoring."""
    await require_readiness(request.app.state.runtime)
