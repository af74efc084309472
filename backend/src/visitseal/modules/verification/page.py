from datetime import UTC
from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from visitseal.instants import get_current_time
from visitseal.modules.verification import formatting
from visitseal.modules.verification.service import Outcome, VerificationResult

STATUS_CODES = {
    Outcome.VERIFIED: HTTPStatus.OK,
    Outcome.MISMATCH: HTTPStatus.OK,
    Outcome.NOT_FOUND: HTTPStatus.NOT_FOUND,
    Outcome.INVALID_LINK: HTTPStatus.NOT_FOUND,
    Outcome.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    Outcome.UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}
HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:;"
        " base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow, noarchive",
}

TEMPLATES = Environment(
    loader=PackageLoader("visitseal.modules.verification"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.filters.update(
    date=formatting.format_date,
    date_time=formatting.format_date_time,
    duration=formatting.format_duration,
    font_uri=formatting.build_font_uri,
    score_band=formatting.get_score_band,
    utc_offset=formatting.format_utc_offset,
)


def render_page(result: VerificationResult) -> HTMLResponse:
    time_zone = result.summary.end.tzinfo if result.summary else UTC
    html = TEMPLATES.get_template("page.html").render(
        result=result, checked_at=get_current_time().astimezone(time_zone)
    )
    response = HTMLResponse(html, STATUS_CODES[result.outcome], HEADERS)
    if result.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(result.retry_after_seconds)
    return response
