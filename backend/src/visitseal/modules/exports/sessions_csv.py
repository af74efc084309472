"""The rows of sessions.csv: one per session, with amendments applied, written for Excel."""

import re
from collections.abc import Callable
from datetime import date, datetime, timedelta
from decimal import Decimal

from visitseal.modules.amendments.rules import apply_amendments
from visitseal.modules.clients.schemas import FundingType
from visitseal.modules.exports.archive_format import build_file_path
from visitseal.modules.files.schemas import FileType
from visitseal.modules.sessions.claim_line import get_claim_line
from visitseal.modules.sessions.integrity import MALFORMED_DOCUMENT_ERRORS
from visitseal.modules.sessions.times import get_duration, get_edge_time, to_local_time
from visitseal.modules.sessions.wording import (
    CLAIM_TYPE_LABELS,
    FLAG_DESCRIPTIONS,
    FUNDING_LABELS,
    NO_SHOW_LABELS,
    format_abn,
)
from visitseal.modules.users.schemas import Sector
from visitseal.schemas import JsonObject

# Excel reads a file as UTF-8 only if it starts with a byte order mark.
ENCODING = "utf-8-sig"

FORMULA_PATTERN = re.compile(r"[\t\r\n]|\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")
# Excel drops a leading zero, rounds a long number, and reads "3-12" or "1E5" as a date or number.
NUMBER_LIKE_PATTERN = re.compile(r"0\d+|\d{12,}|\d+([-/.:eE]\d+)+")

Cell = str | int | float | Decimal | date | None


def _get_counted_minutes(session: JsonObject) -> Cell:
    """Seconds are kept as a fraction, so that the column's sum is not a sum of rounded values."""
    if session["isVoided"] or "noShow" in session:
        return None
    return round(get_duration(session) / timedelta(minutes=1), 5)


def _describe_outcome(session: JsonObject) -> Cell:
    if session["isVoided"]:
        return "Void"
    return NO_SHOW_LABELS[session["noShow"]["kind"]] if "noShow" in session else "Delivered"


def _get_ndis_number(session: JsonObject) -> Cell:
    client = session["client"]
    return client.get("fundingRef") if client["fundingType"] == FundingType.NDIS else None


def _get_provider_name(session: JsonObject) -> Cell:
    """A recipient's account does not name the provider."""
    worker = session["worker"]
    return None if "visitingWorkerName" in session else worker.get("businessName") or worker["name"]


def _convert_to_dollars(amount_cents: int | None) -> Cell:
    return None if amount_cents is None else Decimal(amount_cents).scaleb(-2)


def _convert_to_kilometres(distance_m: int | None) -> Cell:
    return None if distance_m is None else distance_m / 1000


def _build_claim_column(get_cell: Callable[[JsonObject], Cell]) -> Callable[[JsonObject], Cell]:
    """`get_cell` takes the session's claim line. Without one the cell is empty."""
    return lambda session: get_cell(line) if (line := get_claim_line(session)) else None


def _get_invoice_path(session: JsonObject) -> Cell:
    invoice = session.get("invoice")
    return build_file_path(invoice["storageKey"], invoice["mime"]) if invoice else None


def _list_photo_paths(session: JsonObject) -> Cell:
    photos = session["photos"]
    return "\n".join(build_file_path(photo["storageKey"], FileType.JPEG) for photo in photos)


def _describe_flags(session: JsonObject) -> Cell:
    return " ".join(FLAG_DESCRIPTIONS[flag] for flag in session["attestation"]["flags"])


def _get_receipt_time(session: JsonObject) -> Cell:
    return to_local_time(session["attestation"]["receivedAt"], session["endUtcOffsetMin"])


COLUMNS: dict[str, Callable[[JsonObject], Cell]] = {
    "Void": lambda session: "Yes" if session["isVoided"] else "No",
    "Outcome": _describe_outcome,
    "Entered later": lambda session: "Yes" if "enteredLater" in session else "No",
    "{client}": lambda session: session["client"]["name"],
    "Funding": lambda session: FUNDING_LABELS[session["client"]["fundingType"]],
    "Funding reference": lambda session: session["client"].get("fundingRef"),
    "NDIS number": _get_ndis_number,
    "Service": lambda session: session["serviceType"],
    "Date": lambda session: get_edge_time(session, "start").date(),
    "Start": lambda session: get_edge_time(session, "start"),
    "End": lambda session: get_edge_time(session, "end"),
    "Time zone": lambda session: session["timeZone"],
    "Minutes": _get_counted_minutes,
    "Support item": _build_claim_column(lambda line: line.get("itemNumber")),
    "Claim type": _build_claim_column(lambda line: CLAIM_TYPE_LABELS[line["claimType"]]),
    "Quantity": _build_claim_column(lambda line: line["quantity"]),
    "Unit": _build_claim_column(lambda line: line["unit"].capitalize()),
    "Rate ($)": _build_claim_column(lambda line: _convert_to_dollars(line.get("rateCents"))),
    "Amount ($)": _build_claim_column(lambda line: _convert_to_dollars(line.get("amountCents"))),
    "Kilometres": _build_claim_column(lambda line: _convert_to_kilometres(line.get("distanceM"))),
    "Cancellation reason": lambda session: session.get("noShow", {}).get("reason", "").capitalize(),
    "Reason entered later": lambda session: session.get("enteredLater", {}).get("reason"),
    "Support worker": lambda session: (
        session.get("visitingWorkerName") or session["worker"]["name"]
    ),
    "Recorded by": lambda session: session["worker"]["name"],
    "Provider": _get_provider_name,
    "ABN": lambda session: format_abn(session["worker"].get("abn", "")),
    "Proof Score": lambda session: None if "noShow" in session else session["proofScore"],
    "Signed by": lambda session: session.get("signature", {}).get("signerName"),
    "Signed as": lambda session: session.get("signature", {}).get("signerRole", "").capitalize(),
    "Reason not signed": lambda session: session.get("unsignedReason"),
    "Invoice number": lambda session: session.get("invoice", {}).get("invoiceNumber"),
    "Invoice total ($)": lambda session: _convert_to_dollars(
        session.get("invoice", {}).get("amountCents")
    ),
    "Notes": lambda session: session["notes"],
    "Amendments": lambda session: len(session["amendments"]),
    "Flags": _describe_flags,
    "Start latitude": lambda session: session.get("startLat"),
    "Start longitude": lambda session: session.get("startLng"),
    "Start accuracy (m)": lambda session: session.get("startAccuracyM"),
    "End latitude": lambda session: session.get("endLat"),
    "End longitude": lambda session: session.get("endLng"),
    "End accuracy (m)": lambda session: session.get("endAccuracyM"),
    "Photo files": _list_photo_paths,
    "Invoice file": _get_invoice_path,
    "Received by server": _get_receipt_time,
    "SHA-256 hash": lambda session: session["contentHash"],
}


def build_header(sector: str | None) -> list[str]:
    client_term = "Participant" if sector == Sector.NDIS else "Client"
    return ["Session ID", "Hash status", *(name.format(client=client_term) for name in COLUMNS)]


def build_row(session: JsonObject, *, is_intact: bool) -> list[str]:
    leading_cells = [session["id"], "Verified" if is_intact else "Mismatch"]
    try:
        amended = apply_amendments(session, session["amendments"])
        return [*leading_cells, *(_format_cell(get_cell(amended)) for get_cell in COLUMNS.values())]
    except MALFORMED_DOCUMENT_ERRORS:
        if is_intact:
            raise
        return [*leading_cells, *[""] * len(COLUMNS)]


def _format_cell(value: Cell) -> str:
    match value:
        case None:
            return ""
        case datetime():
            return f"{value:%Y-%m-%d %H:%M:%S}"
        case float():
            return f"{value:z.6f}".rstrip("0").removesuffix(".")
        case str() if FORMULA_PATTERN.match(value) or NUMBER_LIKE_PATTERN.fullmatch(value):
            return f"'{value}"
        case _:
            return str(value)
