from datetime import datetime, timedelta, timezone
from typing import Literal

from visitseal.schemas import JsonObject


def to_local_time(instant: str, utc_offset_min: int) -> datetime:
    return datetime.fromisoformat(instant).astimezone(timezone(timedelta(minutes=utc_offset_min)))


def get_edge_time(session: JsonObject, edge: Literal["start", "end"]) -> datetime:
    return to_local_time(session[f"{edge}At"], session[f"{edge}UtcOffsetMin"])


def get_duration(session: JsonObject) -> timedelta:
    """Amendments from two devices can put the end before the start; the duration is then 0."""
    duration = datetime.fromisoformat(session["endAt"]) - datetime.fromisoformat(session["startAt"])
    return max(duration, timedelta(0))


def round_to_minutes(duration: timedelta) -> int:
    """Half a minute rounds up; `round` would round it to the even minute."""
    return (duration + timedelta(seconds=30)) // timedelta(minutes=1)
