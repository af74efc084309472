from datetime import UTC, date, datetime, timedelta


def get_current_time() -> datetime:
    """In whole milliseconds, since a column would round what `format_instant` truncates."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


def format_instant(instant: datetime) -> str:
    """Format as UTC with milliseconds: `2027-01-11T22:02:00.000Z`."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def get_local_date(instant: datetime, utc_offset_min: int) -> date:
    return (instant.astimezone(UTC) + timedelta(minutes=utc_offset_min)).date()
