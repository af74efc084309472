"""The WebSocket protocol, which docs/access.md describes."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from visitseal.database import Database
from visitseal.modules.auth.errors import InvalidTokenError
from visitseal.modules.auth.service import authenticate_user
from visitseal.modules.auth.tokens import decode_token
from visitseal.modules.notifications.hub import NotificationHub, Subscription
from visitseal.modules.notifications.publishing import Topic
from visitseal.schemas import ApiModel
from visitseal.settings import Settings

HANDSHAKE_TIMEOUT_SECONDS = 10
PING_INTERVAL_SECONDS = 25
INVALID_TOKEN_CLOSE_CODE = 4401


class Handshake(ApiModel):
    token: str


async def serve_connection(
    websocket: WebSocket, settings: Settings, database: Database, hub: NotificationHub
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _run_protocol(websocket, settings, database, hub)
        except (InvalidTokenError, ValidationError):
            await websocket.close(INVALID_TOKEN_CLOSE_CODE)
        except (TimeoutError, OperationalError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _run_protocol(
    websocket: WebSocket, settings: Settings, database: Database, hub: NotificationHub
) -> None:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        token = Handshake.model_validate_json(await _receive_text(websocket)).token
        claims = decode_token(settings, token)
        await hub.is_listening.wait()

    # Subscribed before the check, so that a revocation in between is not missed.
    with hub.subscribe(claims.user_id) as subscription:
        await database.run_transaction(authenticate_user, claims)
        await websocket.send_json({"type": "ready"})
        disconnection = asyncio.create_task(_wait_for_disconnection(websocket))
        # Ends the wait for topics.
        disconnection.add_done_callback(lambda _: subscription.add_topics())
        try:
            while not disconnection.done():
                topics = await _wait_for_topics(subscription)
                # Raises once the token has expired.
                decode_token(settings, token)
                if Topic.TOKENS in topics:
                    await database.run_transaction(authenticate_user, claims)
                if not disconnection.done():
                    await _send_topics(websocket, topics)
        finally:
            disconnection.cancel()


async def _receive_text(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _wait_for_disconnection(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await _receive_text(websocket)


async def _wait_for_topics(subscription: Subscription) -> set[str]:
    """Return no topics when a ping is due."""
    try:
        return await asyncio.wait_for(subscription.take_topics(), PING_INTERVAL_SECONDS)
    except TimeoutError:
        return set()


async def _send_topics(websocket: WebSocket, topics: set[str]) -> None:
    if not topics:
        await websocket.send_json({"type": "ping"})
    for topic in sorted(topics - {Topic.TOKENS}):
        await websocket.send_json({"type": "changed", "topic": topic})
