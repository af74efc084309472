"""The categories that lists filter by and the dashboard counts, so that the two always agree."""

from enum import StrEnum

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Integer,
    and_,
    cast,
    func,
    literal,
    literal_column,
    or_,
)

from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.sessions.schemas import SessionStatus

MIN_STRONG_SCORE = 80
MIN_FAIR_SCORE = 60


class ListedStatus(StrEnum):
    ACTIVE = "active"
    ENDED = "ended"
    FINALISED = "finalised"
    VOIDED = "voided"


class ScoreBand(StrEnum):
    STRONG = "strong"
    FAIR = "fair"
    WEAK = "weak"


class Compliance(StrEnum):
    LOW_SCORE = "low_score"
    UNSIGNED = "unsigned"
    NO_LOCATION = "no_location"
    NOT_FINALISED = "not_finalised"
    FLAGGED = "flagged"


def _has_detail(key: str) -> ColumnElement[bool]:
    return SessionRow.details.bool_op("?")(literal(key))


def _is_detail_true(key: str) -> ColumnElement[bool]:
    return SessionRow.details.contains({key: True})


STATUS_CONDITIONS: dict[ListedStatus, ColumnElement[bool]] = {
    ListedStatus.ACTIVE: SessionRow.status == SessionStatus.ACTIVE,
    ListedStatus.ENDED: SessionRow.status == SessionStatus.ENDED,
    ListedStatus.FINALISED: (SessionRow.status == SessionStatus.FINALISED) & ~SessionRow.is_voided,
    ListedStatus.VOIDED: SessionRow.is_voided.is_(True),
}
IS_VISIT = ~_has_detail("noShow")
IS_ENTERED_LATER = _has_detail("enteredLater")
BAND_CONDITIONS: dict[ScoreBand, ColumnElement[bool]] = {
    ScoreBand.STRONG: IS_VISIT & (SessionRow.proof_score >= MIN_STRONG_SCORE),
    ScoreBand.FAIR: IS_VISIT & SessionRow.proof_score.between(MIN_FAIR_SCORE, MIN_STRONG_SCORE - 1),
    ScoreBand.WEAK: IS_VISIT & (SessionRow.proof_score < MIN_FAIR_SCORE),
}

# The sessions that totals include. An active session is still collecting its evidence.
IS_COUNTED = IS_VISIT & (
    STATUS_CONDITIONS[ListedStatus.ENDED] | STATUS_CONDITIONS[ListedStatus.FINALISED]
)

_IS_MOCKED = _is_detail_true("startMocked") | _is_detail_true("endMocked")
# Before the attestation, the flags that a device derives from the session itself
_HAS_FLAG = or_(
    SessionRow.attestation["flags"].astext != "[]",
    _IS_MOCKED,
    _is_detail_true("clockMovedBack"),
    SessionRow.end_at >= SessionRow.start_at + literal_column("interval '24 hours'"),
)

COMPLIANCE_CONDITIONS: dict[Compliance, ColumnElement[bool]] = {
    Compliance.LOW_SCORE: IS_COUNTED & BAND_CONDITIONS[ScoreBand.WEAK],
    Compliance.UNSIGNED: IS_COUNTED & ~_has_detail("signature"),
    Compliance.NO_LOCATION: and_(
        IS_COUNTED, or_(~_has_detail("startLat"), ~_has_detail("endLat"), _IS_MOCKED)
    ),
    Compliance.NOT_FINALISED: IS_VISIT
    & SessionRow.status.in_([SessionStatus.ACTIVE, SessionStatus.ENDED]),
    Compliance.FLAGGED: IS_COUNTED & _HAS_FLAG,
}

TOTAL_COLUMNS = (
    func.count().filter(IS_COUNTED).label("session_count"),
    cast(func.coalesce(func.sum(SessionRow.duration_ms).filter(IS_COUNTED), 0), BigInteger).label(
        "duration_ms"
    ),
    cast(func.avg(SessionRow.proof_score).filter(IS_COUNTED), Integer).label("average_score"),
)
