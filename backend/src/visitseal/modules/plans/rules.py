from datetime import datetime
from enum import StrEnum


class Plan(StrEnum):
    """Each plan includes the ones before it."""

    FREE = "free"
    PRO = "pro"
    PROVIDER = "provider"


def get_effective_plan(plan: str, ends_at: datetime | None, instant: datetime) -> Plan:
    """Return `plan` if its paid period has not ended at `instant`, otherwise Free."""
    return Plan(plan) if ends_at is not None and instant < ends_at else Plan.FREE


def includes_plan(plan: Plan, required_plan: Plan) -> bool:
    return list(Plan).index(plan) >= list(Plan).index(required_plan)
