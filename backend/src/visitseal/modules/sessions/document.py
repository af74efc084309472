"""Converts between a session's row and its document, the JSON that the API exchanges.

PostgreSQL builds the document. A pull therefore does no work per row in Python, and a row that was
edited into something invalid is still returned as it is, for the verifier to report.
"""

import json
from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Text, literal_column

from visitseal.hashing import pick_present_fields
from visitseal.instants import get_local_date
from visitseal.modules.amendments.schemas import Amendment
from visitseal.modules.sessions.schemas import SessionUpload
from visitseal.modules.sessions.search_text import fold_for_search
from visitseal.schemas import JsonObject

COLUMN_FIELDS = {
    "id",
    "worker_id",
    "client_id",
    "device_id",
    "status",
    "revision",
    "start_at",
    "end_at",
    "proof_score",
    "notes",
    "content_hash",
}
INSTANT_COLUMNS = {"start_at", "end_at", "at"}


def _build_members_sql(table: str, columns: Iterable[str]) -> str:
    """Return SQL for the JSON members of `columns`. A NULL column gives NULL, and so no member."""
    members = []
    for column in columns:
        value = f"{table}.{column}"
        if column in INSTANT_COLUMNS:
            value = f"""to_char({value} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
        members.append(f"""'"{to_camel(column)}":' || to_json({value})""")
    return ", ".join(members)


_AMENDMENT_MEMBERS_SQL = _build_members_sql("amendments", Amendment.model_fields)
_AMENDMENTS_SQL = f"""array_to_string(ARRAY(
    SELECT '{{' || concat_ws(',', {_AMENDMENT_MEMBERS_SQL}) || '}}'
    FROM amendments
    WHERE amendments.session_id = sessions.id
    ORDER BY amendments.position
), ',')"""

# Joining text is faster than merging jsonb values. The columns follow the members of `details`,
# because JSON parsers keep the last of duplicate keys: no key can hide a column.
DOCUMENT_TEXT = literal_column(
    f"""'{{' || concat_ws(',',
        nullif(left(substr(sessions.details::text, 2), -1), ''),
        {_build_members_sql("sessions", [*sorted(COLUMN_FIELDS), "provider_id"])},
        '"attestation":' || sessions.attestation::text,
        '"amendments":[' || {_AMENDMENTS_SQL} || ']'
    ) || '}}'""",
    Text,
)


def parse_document(document_text: str) -> JsonObject:
    """Drop each `null`, which hashes like an absent field and so can be in an intact session."""
    document: JsonObject = json.loads(
        document_text, object_hook=lambda members: pick_present_fields(members, members)
    )
    return document


def build_row_values(upload: SessionUpload) -> dict[str, Any]:
    details: JsonObject = upload.model_dump(
        mode="json", by_alias=True, exclude_none=True, exclude=COLUMN_FIELDS
    )
    return {**upload.model_dump(include=COLUMN_FIELDS), "details": details}


def build_derived_values(amended: JsonObject) -> dict[str, Any]:
    """Return the columns that serve filters and totals, from the result of `apply_amendments`."""
    start_at = datetime.fromisoformat(amended["startAt"])
    end_at = datetime.fromisoformat(amended.get("endAt") or amended["startAt"])
    return {
        "local_start_date": get_local_date(start_at, amended["startUtcOffsetMin"]),
        "is_voided": amended["isVoided"],
        "duration_ms": max(end_at - start_at, timedelta()) // timedelta(milliseconds=1),
        "search_text": fold_for_search(f"{amended['client']['name']}\n{amended['notes']}"),
    }
