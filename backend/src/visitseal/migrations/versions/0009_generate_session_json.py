"""Generate each session's JSON when its row is written"""

from alembic import op

revision = "0009"
down_revision = "0008"

# to_char and jsonb_build_object are only STABLE, because settings change some of their output. No
# setting affects these formats and types, so the function is IMMUTABLE, as the column requires.
CREATE_FUNCTION = """
CREATE FUNCTION build_session_json_members(
    id uuid, worker_id uuid, client_id uuid, provider_id uuid, device_id uuid, status text,
    revision integer, start_at timestamptz, end_at timestamptz, proof_score smallint, notes text,
    content_hash text, details jsonb, attestation jsonb
) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
    instant_format CONSTANT text := 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';
    -- The right operand of || wins, so no key of details can hide a column.
    document jsonb := details || jsonb_strip_nulls(jsonb_build_object(
        'id', id,
        'workerId', worker_id,
        'clientId', client_id,
        'providerId', provider_id,
        'deviceId', device_id,
        'status', status,
        'revision', revision,
        'startAt', to_char(start_at AT TIME ZONE 'UTC', instant_format),
        'endAt', to_char(end_at AT TIME ZONE 'UTC', instant_format),
        'proofScore', proof_score,
        'notes', notes,
        'contentHash', content_hash
    ));
BEGIN
    IF attestation IS NOT NULL THEN
        document := document || jsonb_build_object('attestation', attestation);
    END IF;
    RETURN left(substr(document::text, 2), -1);
END
$$
"""

ADD_COLUMN = """
ALTER TABLE sessions ADD COLUMN json_members text NOT NULL GENERATED ALWAYS AS (
    build_session_json_members(
        id, worker_id, client_id, provider_id, device_id, status, revision, start_at, end_at,
        proof_score, notes, content_hash, details, attestation
    )
) STORED
"""


def upgrade() -> None:
    op.get_bind().exec_driver_sql(CREATE_FUNCTION)
    op.execute(ADD_COLUMN)


def downgrade() -> None:
    op.drop_column("sessions", "json_members")
    op.execute("DROP FUNCTION build_session_json_members")
