"""Create subscriptions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"

INSTANT = postgresql.TIMESTAMP(timezone=True, precision=3)


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.Text(), nullable=False),
        sa.Column("ends_at", INSTANT, nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("period_started_at", INSTANT, nullable=False),
        sa.Column("reported_at", INSTANT, nullable=False),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source", "reference", name=op.f("pk_subscriptions")),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"])
    op.create_table(
        "apple_notifications",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("received_at", INSTANT, server_default=sa.text("now()"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apple_notifications")),
    )
    op.add_column("users", sa.Column("pro_fallback_ends_at", INSTANT, nullable=True))
    # Every existing plan is an operator's grant.
    op.execute(
        "INSERT INTO subscriptions"
        " SELECT 'operator', id::text, id, plan, plan_ends_at, false, now(), now(), false, false"
        " FROM users WHERE plan_ends_at IS NOT NULL"
    )


def downgrade() -> None:
    op.drop_column("users", "pro_fallback_ends_at")
    op.drop_table("apple_notifications")
    op.drop_table("subscriptions")
