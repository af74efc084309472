"""Create clients and sessions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "sync_epoch",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_epoch")),
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("funding_type", sa.Text(), nullable=False),
        sa.Column("funding_ref", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("is_self", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("updated_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_clients_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clients")),
    )
    op.create_index(op.f("ix_clients_owner_id"), "clients", ["owner_id"], unique=False)
    op.create_index(op.f("ix_clients_provider_id"), "clients", ["provider_id"], unique=False)
    op.create_table(
        "files",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("last_used_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=False),
        sa.PrimaryKeyConstraint("owner_id", "storage_key", name=op.f("pk_files")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("start_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=False),
        sa.Column("end_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=True),
        sa.Column("proof_score", sa.SmallInteger(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "attestation", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("local_start_date", sa.Date(), nullable=False),
        sa.Column("duration_ms", sa.BigInteger(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("is_voided", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column(
            "first_seen_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=False
        ),
        sa.Column("has_clock_skew", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "jsonb_typeof(details) = 'object'", name=op.f("ck_sessions_details_is_object")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(
        op.f("ix_sessions_client_id_local_start_date_start_at"),
        "sessions",
        ["client_id", "local_start_date", "start_at"],
        unique=False,
    )
    op.create_index(
        "ix_sessions_one_active",
        "sessions",
        ["worker_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_sessions_provider_id_local_start_date_start_at"),
        "sessions",
        ["provider_id", "local_start_date", "start_at"],
        unique=False,
        postgresql_include=["worker_id", "status", "proof_score", "is_voided"],
        postgresql_where=sa.text("provider_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_sessions_worker_id_change_number"),
        "sessions",
        ["worker_id", "change_number"],
        unique=True,
    )
    op.create_index(
        op.f("ix_sessions_worker_id_start_at"),
        "sessions",
        ["worker_id", "start_at"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_table(
        "amendments",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=False),
        sa.Column("utc_offset_min", sa.SmallInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("field", sa.Text(), nullable=False),
        sa.Column("old_value", sa.Text(), nullable=False),
        sa.Column("new_value", sa.Text(), nullable=False),
        sa.Column("hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_amendments_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", "position", name=op.f("pk_amendments")),
    )
    op.create_table(
        "file_references",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "storage_key"],
            ["files.owner_id", "files.storage_key"],
            name=op.f("fk_file_references_owner_id_storage_key"),
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_file_references_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", "storage_key", name=op.f("pk_file_references")),
    )
    op.create_index(
        op.f("ix_file_references_owner_id_storage_key"),
        "file_references",
        ["owner_id", "storage_key"],
        unique=False,
    )
    op.execute("INSERT INTO sync_epoch VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.drop_index(op.f("ix_file_references_owner_id_storage_key"), table_name="file_references")
    op.drop_table("file_references")
    op.drop_table("amendments")
    op.drop_index(op.f("ix_sessions_worker_id_start_at"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_worker_id_change_number"), table_name="sessions")
    op.drop_index(
        op.f("ix_sessions_provider_id_local_start_date_start_at"),
        table_name="sessions",
        postgresql_include=["worker_id", "status", "proof_score", "is_voided"],
        postgresql_where=sa.text("provider_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_sessions_one_active",
        table_name="sessions",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_sessions_client_id_local_start_date_start_at"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("files")
    op.drop_index(op.f("ix_clients_provider_id"), table_name="clients")
    op.drop_index(op.f("ix_clients_owner_id"), table_name="clients")
    op.drop_table("clients")
    op.drop_table("sync_epoch")
