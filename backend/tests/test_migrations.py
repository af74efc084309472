from alembic import command
from sqlalchemy import inspect

from tests.support.database import create_temporary_database
from tests.support.deletion import request_deletion
from tests.support.factories import build_finalised_session
from tests.support.processes import run_cli
from visitseal.database import Base, begin_standalone_transaction
from visitseal.migrations import build_alembic_config


def test_migrations_match_the_models(database_url):
    with begin_standalone_transaction(database_url) as db:
        config = build_alembic_config(db.connection())
        messages = []
        config.print_stdout = messages.append

        command.check(config)

    assert messages == ["No new upgrade operations detected."]


def test_session_stored_before_revision_0009_is_returned_unchanged(database_url, account):
    session = account.save_session(build_finalised_session(account))
    with begin_standalone_transaction(database_url) as db:
        config = build_alembic_config(db.connection())
        command.downgrade(config, "0008")

        command.upgrade(config, "head")

    assert account.pull_changes()["items"] == [session]


def test_deletion_pending_before_revision_0011_gets_its_request_time(database_url, sql, account):
    request_deletion(account)
    query = "SELECT deletion_requested_at FROM users WHERE id = %s"
    expected = sql.execute(query, [account.id]).fetchone()
    with begin_standalone_transaction(database_url) as db:
        config = build_alembic_config(db.connection())
        command.downgrade(config, "0010")

        command.upgrade(config, "head")

    assert sql.execute(query, [account.id]).fetchone() == expected


def test_migrate_command_creates_every_table():
    with create_temporary_database() as url:
        run_cli("migrate", env={"DATABASE_URL": url})

        with begin_standalone_transaction(url) as db:
            assert set(inspect(db.connection()).get_table_names()) >= set(Base.metadata.tables)
