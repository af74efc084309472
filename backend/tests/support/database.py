import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

SERVER_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://localhost/postgres")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, empty database, and drop it afterwards."""
    name = f"visitseal_test_{uuid4().hex}"
    with psycopg.connect(SERVER_URL, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        try:
            yield make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
