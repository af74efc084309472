import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

# Only the server and the role are used: the database that the address names is never touched.
SERVER_URL = make_url(
    os.environ.get("TEST_DATABASE_URL")
    or os.environ.get("DATABASE_URL")
    or "postgresql://localhost"
)


def build_database_url(name: str) -> str:
    return SERVER_URL.set(database=name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, empty database, and drop it afterwards."""
    name = f"visitseal_test_{uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        try:
            yield build_database_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
