"""Store sessions inline"""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    # A signed session exceeds the default of 2 KB. PostgreSQL would compress `details` and move it
    # to another table, and then fetch it again for each condition that reads it.
    op.execute("ALTER TABLE sessions SET (toast_tuple_target = 8160)")


def downgrade() -> None:
    op.execute("ALTER TABLE sessions RESET (toast_tuple_target)")
