import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.notifications import collect_topics, connect_websocket
from visitseal.modules.auth.errors import InvalidTokenError
from visitseal.modules.notifications import service
from visitseal.modules.notifications.hub import APPLICATION_NAME


def wait_for_close_code(websocket) -> int:
    with pytest.raises(WebSocketDisconnect) as disconnection:  # noqa: PT012
        for _ in range(100):
            assert websocket.receive_json() == {"type": "ping"}
    return disconnection.value.code


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "{}", "not JSON", b"\x00"])
def test_bad_handshake_closes_the_connection(api, message):
    with api.websocket_connect("/notifications") as websocket:
        (websocket.send_bytes if isinstance(message, bytes) else websocket.send_text)(message)

        assert wait_for_close_code(websocket) == 4401


def test_token_in_the_url_is_ignored(api, account, monkeypatch):
    monkeypatch.setattr(service, "HANDSHAKE_TIMEOUT_SECONDS", 0.05)

    with api.websocket_connect(f"/notifications?token={account.token}") as websocket:
        assert wait_for_close_code(websocket) == 1013


def test_revoked_token_cannot_connect(api, account):
    account.post("/auth/sign-out")

    with api.websocket_connect("/notifications") as websocket:
        websocket.send_json({"token": account.token})

        assert wait_for_close_code(websocket) == 4401


def test_sign_out_closes_the_connection_on_another_server(account, start_api):
    with connect_websocket(account, start_api()) as websocket:
        account.post("/auth/sign-out")

        assert wait_for_close_code(websocket) == 4401


def test_another_devices_sign_out_keeps_the_connection(account, second_device):
    with connect_websocket(account) as websocket:
        second_device.post("/auth/sign-out").raise_for_status()

        assert collect_topics(account, websocket) == set()


def test_expiry_closes_the_connection(account, monkeypatch):
    def refuse_token(*_arguments):
        raise InvalidTokenError

    monkeypatch.setattr(service, "PING_INTERVAL_SECONDS", 0.02)
    with connect_websocket(account) as websocket:
        monkeypatch.setattr(service, "decode_token", refuse_token)

        assert wait_for_close_code(websocket) == 4401


def test_idle_connection_gets_pings(account, monkeypatch):
    monkeypatch.setattr(service, "PING_INTERVAL_SECONDS", 0.02)

    with connect_websocket(account) as websocket:
        assert websocket.receive_json() == {"type": "ping"}


def test_listener_reconnects_and_reports_every_topic_as_changed(account, sql):
    with connect_websocket(account) as websocket:
        sql.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = %s",
            (APPLICATION_NAME,),
        )

        topics = [websocket.receive_json()["topic"] for _ in range(3)]

    assert topics == ["access", "clients", "sessions"]
