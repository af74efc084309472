from contextlib import contextmanager

from visitseal.modules.notifications.publishing import Topic, notify_email


@contextmanager
def connect_websocket(account, api=None):
    """Yield a WebSocket that has completed the handshake, by default with the account's server."""
    with (api or account.api).websocket_connect("/notifications") as websocket:
        websocket.send_json({"token": account.token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def collect_topics(account, websocket, sentinel=Topic.CLIENTS) -> set[str]:
    """Return the topics received so far, without waiting for a message that may never arrive.

    Notifications arrive in commit order, so a `sentinel` sent now comes after all earlier ones.
    It is sent twice because the topics of one batch are delivered in alphabetical order.
    """
    topics = set()
    for _ in range(2):
        with account.api.app.state.database.begin() as db:
            notify_email(db, sentinel, account.email)
        while (topic := websocket.receive_json()["topic"]) != sentinel:
            topics.add(topic)
    return topics
