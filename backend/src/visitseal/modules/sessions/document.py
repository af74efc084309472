"""Converts between a session's row and its document, the JSON that the API exchanges.

PostgreSQL builds the document. A pull therefore does no work per row in Python, and a row that was
edited into something invalid is still returned as it is, for the verifier to report.
"""

from typing import Any

from sqlalchemy import Text, cast, literal_column
from sqlalchemy.dialects.postgresql import JSONB

from visitseal.instants import get_local_date
from visitseal.modules.sessions.schemas import SessionUpload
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


def _build_instant_sql(column: str) -> str:
    return f"""to_char({column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""


_AMENDMENTS_SQL = f"""to_jsonb(ARRAY(
    SELECT jsonb_build_object(
        'id', amendments.id,
        'sessionId', amendments.session_id,
        'authorId', amendments.author_id,
        'authorName', amendments.author_name,
        'at', {_build_instant_sql("amendments.at")},
        'utcOffsetMin', amendments.utc_offset_min,
        'reason', amendments.reason,
        'field', amendments.field,
        'oldValue', amendments.old_value,
        'newValue', amendments.new_value,
        'hash', amendments.hash
    )
    FROM amendments
    WHERE amendments.session_id = sessions.id
    ORDER BY amendments.position
))"""

# The columns come last, so that no key in `details` can hide one.
DOCUMENT = literal_column(
    f"""jsonb_strip_nulls(sessions.details || jsonb_build_object(
        'id', sessions.id,
        'workerId', sessions.worker_id,
        'clientId', sessions.client_id,
        'providerId', sessions.provider_id,
        'deviceId', sessions.device_id,
        'status', sessions.status,
        'revision', sessions.revision,
        'startAt', {_build_instant_sql("sessions.start_at")},
        'endAt', {_build_instant_sql("sessions.end_at")},
        'proofScore', sessions.proof_score,
        'notes', sessions.notes,
        'contentHash', sessions.content_hash,
        'attestation', sessions.attestation,
        'amendments', {_AMENDMENTS_SQL}
    ))""",
    JSONB,
)
DOCUMENT_TEXT = cast(DOCUMENT, Text)


def build_row_values(upload: SessionUpload) -> dict[str, Any]:
    details: JsonObject = upload.model_dump(
        mode="json", by_alias=True, exclude_none=True, exclude=COLUMN_FIELDS
    )
    return {
        **upload.model_dump(include=COLUMN_FIELDS),
        "details": details,
        "local_start_date": get_local_date(upload.start_at, upload.start_utc_offset_min),
    }
