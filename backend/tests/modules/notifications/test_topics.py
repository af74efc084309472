import pytest

from tests.support.factories import build_active_session, build_finalised_session, edit_session
from tests.support.notifications import collect_topics, connect_websocket
from tests.support.teams import add_client, invite_viewer, revoke_share, share_client
from visitseal.modules.notifications.publishing import Topic


@pytest.fixture
def share(owner, viewer):
    return share_client(owner, viewer)


@pytest.mark.usefixtures("share")
def test_new_session_reaches_another_server_without_data(owner, viewer, start_api):
    with connect_websocket(viewer, start_api()) as websocket:
        owner.save_session(build_active_session(owner))

        assert websocket.receive_json() == {"type": "changed", "topic": "sessions"}


@pytest.mark.usefixtures("share")
def test_discard_notifies_the_viewer(owner, viewer):
    with connect_websocket(viewer) as websocket:
        session = owner.save_session(build_active_session(owner))
        collect_topics(viewer, websocket)

        owner.save_session(edit_session(session, status="discarded"))

        assert collect_topics(viewer, websocket) == {"sessions"}


@pytest.mark.usefixtures("share")
def test_session_of_another_client_does_not_notify_the_viewer(owner, viewer):
    with connect_websocket(viewer) as websocket:
        owner.save_session(build_finalised_session(owner, clientId=add_client(owner)))

        assert "sessions" not in collect_topics(viewer, websocket)


@pytest.mark.usefixtures("share")
def test_unrelated_tombstone_does_not_notify_the_viewer(owner, viewer, account):
    tombstone = build_active_session(account, clientId=owner.client_id, status="discarded")
    with connect_websocket(viewer) as websocket:
        account.save_session(tombstone)
        account.save_session(edit_session(tombstone))

        assert "sessions" not in collect_topics(viewer, websocket)


def test_revocation_is_the_last_notification_to_an_open_connection(owner, viewer, share):
    with connect_websocket(viewer) as websocket:
        revoke_share(owner, share)
        owner.save_session(build_finalised_session(owner))

        assert collect_topics(viewer, websocket) == {"access"}


def test_invitation_notifies_the_viewer(owner, viewer):
    with connect_websocket(viewer) as websocket:
        invite_viewer(owner, viewer.email)

        assert collect_topics(viewer, websocket) == {"access"}


def test_removal_notifies_the_worker(team, account):
    with connect_websocket(account) as websocket:
        team.add_worker(account)
        collect_topics(account, websocket)

        team.remove_worker(account)

        assert collect_topics(account, websocket) == {"access"}


def test_new_provider_client_notifies_the_workers(team, worker):
    with connect_websocket(worker) as websocket:
        add_client(team.admin, providerId=team.id)

        assert "clients" in collect_topics(worker, websocket, sentinel=Topic.SESSIONS)
