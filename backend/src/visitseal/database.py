import asyncio
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from datetime import datetime
from typing import Concatenate, ParamSpec, TypeVar

from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from sqlalchemy import URL, MetaData, Text, create_engine, make_url
from sqlalchemy.dialects.postgresql import TIMESTAMP
from sqlalchemy.orm import DeclarativeBase, sessionmaker
from sqlalchemy.orm import Session as Transaction

# "Session" is a care visit in this code base, so SQLAlchemy's is exported as Transaction.
__all__ = ["Base", "Database", "Transaction", "begin_standalone_transaction", "build_driver_url"]

CONNECT_TIMEOUT_SECONDS = 5

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    # Millisecond precision, so that a column holds nothing that a hash does not cover.
    type_annotation_map = {datetime: TIMESTAMP(timezone=True, precision=3), str: Text}  # noqa: RUF012


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    """A connection pool. Each transaction commits on success and rolls back on an exception."""

    def __init__(self, database_url: str, pool_size: int = 1) -> None:
        self.engine = create_engine(
            build_driver_url(database_url),
            pool_size=pool_size,
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
        self.begin = sessionmaker(self.engine, expire_on_commit=False).begin
        # Requests queue here, not in the pool. Threads that block on an empty pool would starve
        # the requests that hold its connections and need a thread to finish.
        self._connection_semaphore = asyncio.Semaphore(pool_size)

    @asynccontextmanager
    async def begin_async(self) -> AsyncIterator[Transaction]:
        async with self._connection_semaphore, contextmanager_in_threadpool(self.begin()) as db:
            yield db

    async def run_transaction(
        self,
        function: Callable[Concatenate[Transaction, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Run `function` and commit, for a route that must not hold a connection throughout."""
        async with self.begin_async() as db:
            return await run_in_threadpool(function, db, *args, **kwargs)


@contextmanager
def begin_standalone_transaction(database_url: str) -> Iterator[Transaction]:
    """Begin a transaction on a connection of its own, for a command or a task."""
    database = Database(database_url)
    try:
        with database.begin() as db:
            yield db
    finally:
        database.engine.dispose()
