"""Addresses and changes the scalars of a JSON document."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from visitseal.instants import format_instant


def list_paths(value, prefix="") -> list[str]:
    """List the scalars in `value` as dotted paths, such as `photos.0.takenAt`."""
    if not isinstance(value, dict | list):
        return [prefix.removesuffix(".")]
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [path for key, item in items for path in list_paths(item, f"{prefix}{key}.")]


def get_value(value, path: str):
    for key in path.split("."):
        value = value[int(key) if key.isdigit() else key]
    return value


def build_different_value(value):
    """Return the smallest change to `value` that keeps its type."""
    match value:
        case bool():
            return not value
        case int():
            return value + 1
        case float():
            return round(value + 0.000001, 6)
        case list():
            return [*value, "added"]
    if "-" in value:
        with suppress(ValueError):
            return str(UUID(int=UUID(value).int ^ 1))
        with suppress(ValueError):
            return format_instant(datetime.fromisoformat(value) + timedelta(milliseconds=1))
    return value[:-1] + ("1" if value.endswith("0") else "0")
