"""Create export jobs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "export_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("session_filter", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=False),
        sa.Column("session_count", sa.Integer(), nullable=True),
        sa.Column("completed_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("attempt_number", sa.Integer(), server_default="0", nullable=False),
        sa.Column("heartbeat_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=False),
        sa.Column("session_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("mismatch_count", sa.Integer(), nullable=True),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.Column("expires_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_export_jobs_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export_jobs")),
    )
    op.create_index(
        op.f("ix_export_jobs_status"),
        "export_jobs",
        ["status"],
        unique=False,
        postgresql_where=sa.text("kind = 'archive'"),
    )
    op.create_index(
        op.f("ix_export_jobs_user_id_created_at"),
        "export_jobs",
        ["user_id", "created_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_export_jobs_user_id_created_at"), table_name="export_jobs")
    op.drop_index(
        op.f("ix_export_jobs_status"),
        table_name="export_jobs",
        postgresql_where=sa.text("kind = 'archive'"),
    )
    op.drop_table("export_jobs")
