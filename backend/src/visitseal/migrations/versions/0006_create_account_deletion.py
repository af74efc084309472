"""Create account deletion"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"

INSTANT = postgresql.TIMESTAMP(timezone=True, precision=3)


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


def downgrade() -> None:
    op.drop_table("purged_accounts")
    op.drop_table("deletion_notices")
    op.drop_column("users", "purge_at")
