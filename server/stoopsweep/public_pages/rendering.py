from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

PAGE_HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

_environment = Environment(
    loader=PackageLoader("stoopsweep.public_pages"), autoescape=True, undefined=StrictUndefined
)


def render_page(template_name: str, *, status_code: int = HTTPStatus.OK, **values: object) -> HTMLResponse:
    return HTMLResponse(_environment.get_template(template_name).render(values), status_code, PAGE_HEADERS)
