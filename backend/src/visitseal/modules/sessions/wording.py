"""The app's words for a session's values, for the pages and files that the server writes."""

from visitseal.modules.attestations.schemas import Flag
from visitseal.modules.clients.schemas import FundingType
from visitseal.modules.sessions.claim_schemas import NoShowKind

FUNDING_LABELS: dict[str, str] = {
    FundingType.HCP: "Support at Home (HCP)",
    FundingType.NDIS: "NDIS",
    FundingType.PRIVATE: "Private",
}

NO_SHOW_LABELS: dict[str, str] = {
    NoShowKind.NO_SHOW: "No-show",
    NoShowKind.LATE_CANCELLATION: "Late cancellation",
}

CLAIM_TYPE_LABELS = {
    "direct_service": "Direct service",
    "cancellation": "Cancellation",
    "travel": "Travel",
    "non_face_to_face": "Non-face-to-face",
    "telehealth": "Telehealth",
}

FLAG_DESCRIPTIONS: dict[str, str] = {
    Flag.CLOCK_MOVED_BACK: "The phone's clock moved backwards during the session.",
    Flag.CLOCK_SKEW: "The phone's clock differed from the server's by more than 5 minutes.",
    Flag.DURATION_CAPPED: "The session reached the 24-hour limit.",
    Flag.FORMER_MEMBER: "The record arrived after the worker left the team.",
    Flag.MOCK_LOCATION: "The phone reported a mock location.",
    Flag.OVERLAP: "The session overlaps another by the same worker.",
}


def format_abn(abn: str) -> str:
    return f"{abn[:2]} {abn[2:5]} {abn[5:8]} {abn[8:]}".strip()
