"""The page's filters, which match the formats of the app and the pack."""

import base64
from datetime import datetime, timedelta
from functools import cache
from importlib.resources import files

from visitseal.modules.sessions.categories import MIN_FAIR_SCORE, MIN_STRONG_SCORE
from visitseal.modules.sessions.times import round_to_minutes


def prevent_wrapping(text: str) -> str:
    return text.replace(" ", "\N{NO-BREAK SPACE}")


def format_date(local_time: datetime) -> str:
    return prevent_wrapping(f"{local_time:%a} {local_time.day} {local_time:%b %Y}")


def format_date_time(local_time: datetime) -> str:
    clock = f"{local_time.hour % 12 or 12}:{local_time:%M}"
    period = "am" if local_time.hour < 12 else "pm"
    return f"{format_date(local_time)}, {prevent_wrapping(f'{clock} {period}')}"


def format_utc_offset(local_time: datetime) -> str:
    return local_time.tzname() or ""


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(round_to_minutes(duration), 60)
    if hours == 0:
        return prevent_wrapping(f"{minutes} min")
    return prevent_wrapping(f"{hours} h {minutes} min" if minutes else f"{hours} h")


def get_score_band(proof_score: int) -> str:
    if proof_score >= MIN_STRONG_SCORE:
        return "strong"
    return "fair" if proof_score >= MIN_FAIR_SCORE else "weak"


@cache
def build_font_uri(file_name: str) -> str:
    font = files("visitseal.modules.verification").joinpath("fonts", file_name).read_bytes()
    return f"data:font/woff2;base64,{base64.b64encode(font).decode()}"
