from http import HTTPStatus

from fastapi import APIRouter

router = APIRouter(include_in_schema=False)


@router.api_route("/health", methods=["GET", "HEAD"], status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Liveness probe, for process supervisors and for the app's connectivity check."""
