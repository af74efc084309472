import pytest

from tests.support.account import read_json
from tests.support.ports import find_free_port
from tests.support.teams import invite_viewer, revoke_share
from visitseal.modules.invitation_emails.tasks import send_invitation_emails


@pytest.fixture(autouse=True)
def clear_due_emails(sql):
    for table in ("shares", "provider_invitations"):
        sql.execute(f"UPDATE {table} SET is_email_due = false WHERE is_email_due")


@pytest.fixture
def list_emails(mailbox, email):
    return lambda: [
        f"{message['Subject']}\n{message.get_payload(decode=True).decode()}"
        for message in mailbox.list_messages(email)
    ]


def test_invitation_queues_the_task(api, owner, email, monkeypatch):
    task_names = []
    monkeypatch.setattr(
        api.app.state.celery_app, "send_task", lambda name, *_: task_names.append(name)
    )

    invite_viewer(owner, email)

    assert task_names == [send_invitation_emails.name]


def test_share_email_names_the_sender_on_one_line(owner, email, list_emails):
    owner.send("PATCH", "/me", json={"name": "Priya\n\nNguyễn"})
    invite_viewer(owner, email)

    send_invitation_emails()

    (text,) = list_emails()
    assert f"Priya Nguyễn ({owner.email})" in text


def test_share_email_does_not_name_the_client(owner, email, list_emails):
    invite_viewer(owner, email)

    send_invitation_emails()

    (text,) = list_emails()
    assert "Margaret" not in text


def test_team_email_says_what_the_admin_will_see(team, email, list_emails):
    team.invite_worker(email)

    send_invitation_emails()

    (text,) = list_emails()
    assert "join Banksia Supports" in text
    assert "admin will see the sessions" in text


def test_email_is_sent_once(owner, email, list_emails):
    invite_viewer(owner, email)

    send_invitation_emails()
    send_invitation_emails()

    assert len(list_emails()) == 1


def test_revoked_share_sends_no_email(owner, email, list_emails):
    revoke_share(owner, read_json(invite_viewer(owner, email)))

    send_invitation_emails()

    assert list_emails() == []


def test_email_stays_due_while_smtp_is_down(owner, email, list_emails):
    invite_viewer(owner, email)
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("SMTP_PORT", str(find_free_port()))
        send_invitation_emails()

    send_invitation_emails()

    assert len(list_emails()) == 1
