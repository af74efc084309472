"""Create shares and providers"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "providers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("abn", sa.Text(), nullable=True),
        sa.Column("admin_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            postgresql.TIMESTAMP(timezone=True, precision=3),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["admin_user_id"], ["users.id"], name=op.f("fk_providers_admin_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_providers")),
        sa.UniqueConstraint("admin_user_id", name=op.f("uq_providers_admin_user_id")),
    )
    op.create_table(
        "former_members",
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("left_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["providers.id"],
            name=op.f("fk_former_members_provider_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider_id", "user_id", name=op.f("pk_former_members")),
    )
    op.create_index(op.f("ix_former_members_user_id"), "former_members", ["user_id"], unique=False)
    op.create_table(
        "provider_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=False),
        sa.Column("is_email_due", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["providers.id"],
            name=op.f("fk_provider_invitations_provider_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider_invitations")),
        sa.UniqueConstraint(
            "provider_id", "email", name=op.f("uq_provider_invitations_provider_id_email")
        ),
    )
    op.create_index(
        op.f("ix_provider_invitations_email"), "provider_invitations", ["email"], unique=False
    )
    op.create_table(
        "shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("viewer_email", sa.Text(), nullable=False),
        sa.Column("viewer_user_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=False),
        sa.Column("revoked_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=True),
        sa.Column("is_email_due", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_shares_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["viewer_user_id"],
            ["users.id"],
            name=op.f("fk_shares_viewer_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shares")),
        sa.UniqueConstraint(
            "client_id", "viewer_email", name=op.f("uq_shares_client_id_viewer_email")
        ),
    )
    op.create_index(op.f("ix_shares_viewer_email"), "shares", ["viewer_email"], unique=False)
    op.create_index(op.f("ix_shares_viewer_user_id"), "shares", ["viewer_user_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_clients_provider_id"), "clients", "providers", ["provider_id"], ["id"]
    )
    op.create_foreign_key(
        op.f("fk_sessions_provider_id"), "sessions", "providers", ["provider_id"], ["id"]
    )
    op.create_index(op.f("ix_users_provider_id"), "users", ["provider_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_users_provider_id"),
        "users",
        "providers",
        ["provider_id"],
        ["id"],
        ondelete="SET NULL",
        use_alter=True,
    )
    op.execute(
        """CREATE FUNCTION notify_token_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('notifications', OLD.user_id || ' tokens');
            RETURN NULL;
        END $$"""
    )
    op.execute(
        "CREATE TRIGGER notify_token_deletion AFTER DELETE ON access_tokens"
        " FOR EACH ROW EXECUTE FUNCTION notify_token_deletion()"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION notify_token_deletion CASCADE")
    op.drop_constraint(op.f("fk_users_provider_id"), "users", type_="foreignkey")
    op.drop_index(op.f("ix_users_provider_id"), table_name="users")
    op.drop_constraint(op.f("fk_sessions_provider_id"), "sessions", type_="foreignkey")
    op.drop_constraint(op.f("fk_clients_provider_id"), "clients", type_="foreignkey")
    op.drop_index(op.f("ix_shares_viewer_user_id"), table_name="shares")
    op.drop_index(op.f("ix_shares_viewer_email"), table_name="shares")
    op.drop_table("shares")
    op.drop_index(op.f("ix_provider_invitations_email"), table_name="provider_invitations")
    op.drop_table("provider_invitations")
    op.drop_index(op.f("ix_former_members_user_id"), table_name="former_members")
    op.drop_table("former_members")
    op.drop_table("providers")
