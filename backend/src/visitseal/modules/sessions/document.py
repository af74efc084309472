"""Converts between a session's row and its document, the JSON that the API exchanges.

PostgreSQL builds the document. A pull therefore parses nothing in Python, and a row that was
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
_COLUMN_KEYS = {to_camel(field) for field in COLUMN_FIELDS}


def _build_amendment_member_sql(column: str) -> str:
    """Return SQL for the JSON member of `column`. A NULL column gives NULL, and so no member."""
    value = f"amendments.{column}"
    if column == "at":
        value = f"""to_char({value} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
    return f"""'"{to_camel(column)}":' || to_json({value})"""


_AMENDMENT_MEMBERS_SQL = ", ".join(map(_build_amendment_member_sql, Amendment.model_fields))
_AMENDMENTS_SQL = f"""array_to_string(ARRAY(
    SELECT '{{' || concat_ws(',', {_AMENDMENT_MEMBERS_SQL}) || '}}'
    FROM amendments
    WHERE amendments.session_id = sessions.id
    ORDER BY amendments.position
), ',')"""

# `amendments` comes last, because JSON parsers keep the last of duplicate keys.
DOCUMENT_TEXT = literal_column(
    f"""concat('{{', sessions.json_members, ',"amendments":[', {_AMENDMENTS_SQL}, ']}}')""", Text
)


def build_page_json(document_texts: Iterable[str], fields: JsonObject) -> bytes:
    """Return a list response, without parsing its `items`."""
    # Large copies are the main cost of a page, so each document is encoded alone and copied once.
    parts = [b'{"items":[']
    for index, text in enumerate(document_texts):
        parts += [b"," if index else b"", text.encode()]
    parts += [b"],", json.dumps(fields).removeprefix("{").encode()]
    return b"".join(parts)


def parse_document(document_text: str) -> JsonObject:
    """Drop each `null`, which hashes like an absent field and so can be in an intact session."""
    document: JsonObject = json.loads(
        document_text, object_hook=lambda members: pick_present_fields(members, members)
    )
    return document


def build_row_values(upload: SessionUpload, document: JsonObject) -> dict[str, Any]:
    """`document` is `upload` as JSON, which the caller already has."""
    details = {key: value for key, value in document.items() if key not in _COLUMN_KEYS}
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
