from datetime import datetime
from enum import StrEnum

FREE_SESSION_LIMIT = 10


class Plan(StrEnum):
    """Each plan includes the ones before it."""

    FREE = "free"
    PRO = "pro"
    PROVIDER = "provider"


def is_paid_at(ends_at: datetime | None, instant: datetime) -> bool:
    return ends_at is not None and instant < ends_at


def get_effective_plan(plan: str, ends_at: datetime | None, instant: datetime) -> Plan:
    """Return `plan` if its paid period has not ended at `instant`, otherwise Free."""
    return Plan(plan) if is_paid_at(ends_at, instant) else Plan.FREE


def includes_plan(plan: Plan, required_plan: Plan) -> bool:
    return list(Plan).index(plan) >= list(Plan).index(required_plan)
