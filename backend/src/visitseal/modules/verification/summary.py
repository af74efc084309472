"""Everything that the public page may show of a session. The template gets nothing else."""

import unicodedata
from dataclasses import dataclass
from datetime import datetime, timedelta

from visitseal.modules.amendments.rules import apply_amendments
from visitseal.modules.amendments.schemas import AmendedField
from visitseal.modules.clients.schemas import FundingType
from visitseal.modules.sessions.times import get_duration, get_edge_time, to_local_time
from visitseal.modules.sessions.wording import FLAG_DESCRIPTIONS, NO_SHOW_LABELS
from visitseal.schemas import JsonObject

MAX_INITIAL_COUNT = 3


@dataclass(frozen=True)
class PublicAmendment:
    """Without the author and the reason, which is free text and can hold health information."""

    field: str
    at: datetime
    previous_value: datetime | str | None
    new_value: datetime | str | None


@dataclass(frozen=True)
class PublicSummary:
    is_voided: bool
    # Without their reasons, which can hold health information
    no_show_label: str | None
    is_entered_later: bool
    worker_name: str | None
    business_name: str | None
    is_recorded_by_recipient: bool
    client_term: str
    client_initials: str
    service_type: str
    start: datetime
    end: datetime
    duration: timedelta
    proof_score: int
    flags: list[str]
    amendments: list[PublicAmendment]
    received_at: datetime


def summarise_session(session: JsonObject) -> PublicSummary:
    """`session` must have passed the integrity check."""
    amended = apply_amendments(session, session["amendments"])
    client, recorder, attestation = session["client"], session["worker"], session["attestation"]
    # A recipient's account carries the name of the person supported, or of a relative.
    is_by_recipient = "visitingWorkerName" in session or recorder["name"] == client["name"]
    return PublicSummary(
        is_voided=amended["isVoided"],
        no_show_label=NO_SHOW_LABELS[session["noShow"]["kind"]] if "noShow" in session else None,
        is_entered_later="enteredLater" in session,
        worker_name=session.get("visitingWorkerName") if is_by_recipient else recorder["name"],
        business_name=None if is_by_recipient else recorder.get("businessName"),
        is_recorded_by_recipient=is_by_recipient,
        client_term="Participant" if client["fundingType"] == FundingType.NDIS else "Client",
        client_initials=get_initials(client["name"]),
        service_type=amended["serviceType"],
        start=get_edge_time(amended, "start"),
        end=get_edge_time(amended, "end"),
        duration=get_duration(amended),
        proof_score=session["proofScore"],
        flags=[FLAG_DESCRIPTIONS[flag] for flag in attestation["flags"]],
        amendments=_list_amendments(session),
        received_at=to_local_time(attestation["receivedAt"], session["endUtcOffsetMin"]),
    )


def get_initials(name: str) -> str:
    words = unicodedata.normalize("NFC", name).split()
    letters = [letter for word in words if (letter := next(filter(str.isalpha, word), None))]
    if len(letters) > MAX_INITIAL_COUNT:
        letters = [letters[0], letters[-1]]
    return " ".join(f"{letter.upper()}." for letter in letters)


def _list_amendments(session: JsonObject) -> list[PublicAmendment]:
    """The previous values are derived, because `oldValue` is only what the author claims."""
    amendments = []
    before = session
    for amendment in session["amendments"]:
        field, after = amendment["field"], apply_amendments(before, [amendment])
        at = to_local_time(amendment["at"], amendment["utcOffsetMin"])
        values = _get_public_value(before, field), _get_public_value(after, field)
        amendments.append(PublicAmendment(field, at, *values))
        before = after
    return amendments


def _get_public_value(session: JsonObject, field: str) -> datetime | str | None:
    match field:
        case AmendedField.START_AT:
            return get_edge_time(session, "start")
        case AmendedField.END_AT:
            return get_edge_time(session, "end")
        case AmendedField.SERVICE_TYPE:
            return str(session["serviceType"])
        case _:
            return None
