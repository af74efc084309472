"""Create account deletion"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"

INSTANT = postgresql.TIMESTAMP(timezone=True, precision=3)

# A provider's records outlive the account of the worker who made them.
WORKER_COLUMNS = (("sessions", "worker_id"), ("files", "owner_id"), ("former_members", "user_id"))


def upgrade() -> None:
    op.add_column("users", sa.Column("purge_at", INSTANT, nullable=True))
    op.create_table(
        "deletion_notices",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("purge_at", INSTANT, nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["users.id"],
            name=op.f("fk_deletion_notices_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_deletion_notices_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "recipient_id", name=op.f("pk_deletion_notices")),
    )
    op.create_table(
        "purged_accounts",
        sa.Column("user_id_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("user_id_hash", name=op.f("pk_purged_accounts")),
    )
    for table, column in WORKER_COLUMNS:
        op.drop_constraint(op.f(f"fk_{table}_{column}"), table, type_="foreignkey")


def downgrade() -> None:
    for table, column in WORKER_COLUMNS:
        on_delete = "CASCADE" if table == "former_members" else None
        op.create_foreign_key(
            op.f(f"fk_{table}_{column}"), table, "users", [column], ["id"], ondelete=on_delete
        )
    op.drop_table("purged_accounts")
    op.drop_table("deletion_notices")
    op.drop_column("users", "purge_at")
