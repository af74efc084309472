"""What a session claims, as docs/evidence-format.md specifies it."""

from visitseal.hashing import pick_present_fields
from visitseal.modules.sessions.times import get_duration, round_to_minutes
from visitseal.schemas import JsonObject

DEFAULT_CLAIM_TYPE = "direct_service"
MINUTES_PER_HOUR = 60
QUANTITY_SCALE = 10_000


def get_claim_line(amended: JsonObject) -> JsonObject | None:
    """`amended` is a result of `apply_amendments`. `quantity` is only for display."""
    billing = amended.get("billing")
    if not billing or amended["isVoided"]:
        return None
    numerator, denominator = _get_quantity_fraction(amended)
    claim_type = billing.get("claimType", DEFAULT_CLAIM_TYPE)
    line = {
        **pick_present_fields(billing, ("itemNumber", "unit", "rateCents", "distanceM")),
        "claimType": "cancellation" if "noShow" in amended else claim_type,
        "quantity": _divide_half_up(numerator * QUANTITY_SCALE, denominator) / QUANTITY_SCALE,
    }
    if "rateCents" in line:
        line["amountCents"] = _divide_half_up(line["rateCents"] * numerator, denominator)
    return line


def _get_quantity_fraction(amended: JsonObject) -> tuple[int, int]:
    """Whole minutes, as printed, so that a reader can recompute the amount."""
    if amended["billing"]["unit"] == "each":
        return 1, 1
    return round_to_minutes(get_duration(amended)), MINUTES_PER_HOUR


def _divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)
