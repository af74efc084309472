"""One `LISTEN` connection per process, fanned out to that process's WebSockets."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg

from visitseal.database import CONNECT_TIMEOUT_SECONDS
from visitseal.modules.notifications.publishing import CHANNEL, Topic

RECONNECT_DELAY_SECONDS = 1
PROBE_INTERVAL_SECONDS = 15
APPLICATION_NAME = "visitseal-notifications"

logger = logging.getLogger(__name__)


class Subscription:
    """Repeats of a topic collapse, so a slow device cannot make a backlog grow."""

    def __init__(self) -> None:
        self._topics: set[str] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, *topics: str) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def take_topics(self) -> set[str]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return topics


class NotificationHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: dict[str, set[Subscription]] = {}
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions.setdefault(str(user_id), set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[str(user_id)]

    async def run_listener(self) -> None:
        """Run until cancelled, reconnecting whenever the connection is lost."""
        while True:
            try:
                await self._forward_notifications()
            except psycopg.Error as error:
                logger.warning("Notification listener disconnected: %s", type(error).__name__)
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name=APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # An idle listener would otherwise never notice a connection that was dropped silently.
            keepalives_idle=PROBE_INTERVAL_SECONDS,
            keepalives_interval=PROBE_INTERVAL_SECONDS,
            keepalives_count=2,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening.set()
            # Notifications sent while no connection was listening are lost.
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.add_topics(*Topic)

            async for notification in connection.notifies():
                user_id, _, topic = notification.payload.partition(" ")
                for subscription in self._subscriptions.get(user_id, ()):
                    subscription.add_topics(topic)
