"""Store sessions inline, and count them from an index"""

from alembic import op

revision = "0008"
down_revision = "0007"

INDEX_NAME = "ix_sessions_worker_id_start_at"


def upgrade() -> None:
    # A signed session exceeds the default of 2 KB. PostgreSQL would compress `details` and move it
    # to another table, and then fetch it again for each condition that reads it.
    op.execute("ALTER TABLE sessions SET (toast_tuple_target = 8160)")
    op.drop_index(INDEX_NAME, "sessions")
    op.create_index(
        INDEX_NAME, "sessions", ["worker_id", "start_at"], postgresql_include=["status"]
    )


def downgrade() -> None:
    op.drop_index(INDEX_NAME, "sessions")
    op.create_index(INDEX_NAME, "sessions", ["worker_id", "start_at"])
    op.execute("ALTER TABLE sessions RESET (toast_tuple_target)")
