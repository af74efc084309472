from alembic import context
from sqlalchemy import Connection

import visitseal.app  # noqa: F401  Importing the routes registers every model.
from visitseal.database import Base, Database
from visitseal.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        # Celery's broker creates its own tables in the same database.
        include_name=lambda name, _type, _parents: not str(name).startswith("kombu_"),
    )
    with context.begin_transaction():
        context.run_migrations()


# `visitseal migrate` passes its connection; the `alembic` command has none.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with Database(DatabaseSettings().database_url).engine.begin() as new_connection:
        run_migrations(new_connection)
