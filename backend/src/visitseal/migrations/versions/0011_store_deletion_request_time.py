"""Store deletion request time"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011"
down_revision = "0010"

INSTANT = postgresql.TIMESTAMP(timezone=True, precision=3)


def upgrade() -> None:
    op.add_column("users", sa.Column("deletion_requested_at", INSTANT, nullable=True))
    # In hours, because a day's length follows the connection's time zone.
    op.execute(
        "UPDATE users SET deletion_requested_at = purge_at - interval '336 hours'"
        " WHERE purge_at IS NOT NULL"
    )


def downgrade() -> None:
    op.drop_column("users", "deletion_requested_at")
