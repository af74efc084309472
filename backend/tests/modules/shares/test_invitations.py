import pytest

from tests.support.account import get_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_email, create_id
from tests.support.plans import LAPSED_AT, grant_plan
from tests.support.teams import add_client, invite_viewer, revoke_share, share_client
from visitseal.modules.invitation_emails import service as invitation_emails
from visitseal.modules.shares import service as shares


def list_statuses(owner) -> list[str]:
    page = read_json(owner.get(f"/clients/{owner.client_id}/shares"))
    return [share["status"] for share in page["items"]]


def test_response_is_the_same_for_known_and_unknown_addresses(owner, viewer):
    known, unknown = (
        read_json(invite_viewer(owner, email)) for email in (viewer.email, create_email())
    )

    assert (known.keys(), known["status"]) == (unknown.keys(), "pending")


def test_share_becomes_active_when_the_address_signs_in(api, mailbox, owner):
    email = create_email()
    invite_viewer(owner, f" {email.upper()} ")
    api.post("/auth/request-code", json={"email": email})

    response = api.post(
        "/auth/verify", json={"email": email, "code": mailbox.get_latest_code(email)}
    )

    assert response.json()["user"]["hasSharedClients"]
    assert list_statuses(owner) == ["active"]


def test_share_revoked_while_pending_never_becomes_active(owner, viewer):
    revoke_share(owner, read_json(invite_viewer(owner, viewer.email)))

    assert read_json(viewer.get("/me"))["hasSharedClients"] is False


def test_inviting_a_revoked_viewer_again_reuses_the_share(owner, viewer):
    revoke_share(owner, share_client(owner, viewer))

    invite_viewer(owner, viewer.email)

    assert list_statuses(owner) == ["pending"]


def test_inviting_an_active_viewer_changes_only_the_role(owner, viewer):
    share = share_client(owner, viewer)

    updated = read_json(invite_viewer(owner, viewer.email, role="coordinator"))

    assert updated == {**share, "status": "active", "role": "coordinator"}


def test_simultaneous_invitations_of_one_address_make_one_share(owner):
    run_concurrently(lambda email: read_json(invite_viewer(owner, email)), [create_email()] * 4)

    assert list_statuses(owner) == ["pending"]


def test_own_address_is_refused(owner):
    assert get_error(invite_viewer(owner, owner.email)) == (409, "own_email")


def test_unsynced_client_is_not_found(owner):
    assert get_error(invite_viewer(owner, create_email(), create_id())) == (404, "not_found")


def test_share_cannot_be_revoked_through_another_client(owner, viewer):
    share = share_client(owner, viewer)

    response = revoke_share(viewer, {**share, "clientId": viewer.client_id})

    assert get_error(response) == (404, "not_found")


def test_sharing_needs_a_paid_plan(free_account):
    assert get_error(invite_viewer(free_account, create_email())) == (402, "plan_required")


def test_lapsed_plan_can_still_revoke(owner, viewer):
    share = share_client(owner, viewer)
    grant_plan(owner, "pro", LAPSED_AT)

    revoke_share(owner, share)

    assert list_statuses(owner) == ["revoked"]


def test_viewers_per_client_are_limited(owner, monkeypatch):
    monkeypatch.setattr(shares, "MAX_SHARES_PER_CLIENT", 1)
    invite_viewer(owner, create_email())

    assert get_error(invite_viewer(owner, create_email())) == (409, "share_limit_reached")


@pytest.mark.parametrize(
    "limit", ["MAX_INVITATIONS_PER_HOUR", "MAX_INVITATIONS_PER_RECIPIENT_PER_DAY"]
)
def test_invitations_are_rate_limited(owner, viewer, monkeypatch, limit):
    monkeypatch.setattr(invitation_emails, limit, 1)
    invite_viewer(owner, viewer.email)

    assert get_error(invite_viewer(owner, viewer.email, add_client(owner))) == (429, "rate_limited")
