from datetime import datetime, timedelta

import pytest

from tests.support.account import get_error, read_json
from tests.support.deletion import (
    backdate_request,
    cancel_deletion,
    delete_account,
    get_deletion_status,
    request_deletion,
    sign_in_again,
)
from tests.support.factories import build_finalised_session, create_email, create_id
from tests.support.notifications import collect_topics, connect_websocket
from tests.support.teams import share_client
from visitseal.instants import get_current_time
from visitseal.modules.deletion.tasks import purge_due_accounts


def test_request_schedules_purge_in_14_days(owner):
    purge_at = datetime.fromisoformat(request_deletion(owner)["purgeAt"])

    assert abs(purge_at - get_current_time() - timedelta(days=14)) < timedelta(minutes=1)


def test_request_revokes_every_token(account, second_device):
    request_deletion(account)

    errors = [get_error(device.get("/me")) for device in (account, second_device)]
    assert errors == [(401, "invalid_token")] * 2


def test_request_ends_access_of_viewers_at_once(owner, viewer):
    session = owner.save_session(build_finalised_session(owner))
    share_client(owner, viewer)

    with connect_websocket(viewer) as websocket:
        request_deletion(owner)

        assert "access" in collect_topics(viewer, websocket)
    assert get_error(viewer.get(f"/sessions/{session['id']}")) == (403, "forbidden")


def test_request_revokes_received_shares(owner, viewer):
    share_client(owner, viewer)

    request_deletion(viewer)

    (share,) = read_json(owner.get(f"/clients/{owner.client_id}/shares"))["items"]
    assert share["status"] == "revoked"


def test_request_by_worker_leaves_shares_of_provider_active(team, worker, viewer):
    share_client(team.admin, viewer, team.client_id)

    request_deletion(worker)

    assert read_json(viewer.get("/me"))["hasSharedClients"]


def test_request_by_admin_cancels_invitations(team, mailbox):
    team.invite_worker(create_email())

    request_deletion(team.admin)

    sign_in_again(team.admin, mailbox)
    assert team.get_details()["invitations"] == []


def test_sign_in_reports_pending_deletion(owner, mailbox):
    purge_at = request_deletion(owner)["purgeAt"]

    assert sign_in_again(owner, mailbox)["purgeAt"] == purge_at


def test_repeated_request_keeps_purge_time(owner, mailbox):
    purge_at = request_deletion(owner)["purgeAt"]
    sign_in_again(owner, mailbox)

    assert request_deletion(owner)["purgeAt"] == purge_at


def test_cancelled_account_keeps_its_records(owner, mailbox, sql):
    session = owner.save_session(build_finalised_session(owner))
    request_deletion(owner)
    sign_in_again(owner, mailbox)

    assert "purgeAt" not in read_json(cancel_deletion(owner))

    backdate_request(sql, owner, days=14)
    purge_due_accounts()
    assert owner.get_problems(session) == []


def test_cancellation_is_refused_once_purge_is_due(owner, mailbox, sql):
    request_deletion(owner)
    sign_in_again(owner, mailbox)
    backdate_request(sql, owner, days=14)

    assert get_error(cancel_deletion(owner)) == (409, "deletion_started")


@pytest.mark.parametrize(("days", "expected"), [(13, "pending"), (14, "purged")])
def test_purge_waits_14_days(owner, sql, days, expected):
    request_deletion(owner)
    backdate_request(sql, owner, days)

    purge_due_accounts()

    assert get_deletion_status(owner) == expected


def test_unknown_account_looks_like_active_one(api, owner):
    unknown = read_json(api.get(f"/account-deletions/{create_id()}"))

    assert unknown == read_json(api.get(f"/account-deletions/{owner.id}")) == {"status": "none"}


def test_email_of_purged_account_starts_new_account(owner, mailbox, sql):
    delete_account(sql, owner)

    assert sign_in_again(owner, mailbox)["id"] != owner.id
