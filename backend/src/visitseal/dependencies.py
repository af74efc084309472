"""Request dependencies. They are coroutines so that FastAPI spends no thread on them."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Header, Request

from visitseal.database import Database, Transaction
from visitseal.schemas import Instant
from visitseal.settings import Settings


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_database(request: Request) -> Database:
    return cast(Database, request.app.state.database)


async def get_client_ip(request: Request) -> str:
    """Behind a proxy this relies on uvicorn's `--forwarded-allow-ips`."""
    return request.client.host if request.client else "unknown"


SettingsDep = Annotated[Settings, Depends(get_settings)]
DatabaseDep = Annotated[Database, Depends(get_database)]
ClientIp = Annotated[str, Depends(get_client_ip)]
DeviceTime = Annotated[Instant | None, Header(alias="X-Device-Time")]


async def begin_transaction(database: DatabaseDep) -> AsyncIterator[Transaction]:
    async with database.begin_async() as db:
        yield db


# The "function" scope commits before the response is sent.
TransactionDep = Annotated[Transaction, Depends(begin_transaction, scope="function")]
