from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from stoopsweep.core.settings import Settings

FONT_PATH = "/fonts/Comfortaa-Bold.ttf"

PAGE_HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": (
        "default-src 'none'; font-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

_environment = Environment(
    loader=PackageLoader("stoopsweep.public_pages"), autoescape=True, undefined=StrictUndefined
)


def render_page(
    settings: Settings, template_name: str, *, status_code: int = HTTPStatus.OK, **values: object
) -> HTMLResponse:
    html = _environment.get_template(template_name).render(
        values,
        font_url=(settings.public_url.path or "").rstrip("/") + FONT_PATH,
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)
