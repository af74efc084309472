from tests.support.deletion import (
    backdate_request,
    cancel_deletion,
    delete_account,
    get_deletion_status,
    request_deletion,
    sign_in_again,
)
from tests.support.ports import find_free_port
from visitseal.modules.deletion.tasks import purge_due_accounts, send_deletion_notices

TEAM_DELETED = "Your team on VisitSeal will be deleted"


def list_subjects(mailbox, account) -> list[str]:
    return [message["Subject"] for message in mailbox.list_messages(account.email)]


def test_account_is_emailed_once(owner, mailbox):
    request_deletion(owner)

    send_deletion_notices()
    send_deletion_notices()

    assert list_subjects(mailbox, owner) == ["Your VisitSeal account will be deleted"]


def test_current_and_former_workers_are_emailed(team, worker, create_account, mailbox):
    former_worker = team.add_worker(create_account())
    team.remove_worker(former_worker)
    request_deletion(team.admin)

    send_deletion_notices()

    assert list_subjects(mailbox, worker) == list_subjects(mailbox, former_worker) == [TEAM_DELETED]


def test_deletion_of_worker_is_not_emailed_to_team(team, worker, mailbox):
    request_deletion(worker)

    send_deletion_notices()

    assert list_subjects(mailbox, team.admin) == []


def test_cancellation_is_emailed_to_workers(team, worker, mailbox):
    request_deletion(team.admin)
    send_deletion_notices()
    sign_in_again(team.admin, mailbox)
    cancel_deletion(team.admin)

    send_deletion_notices()
    send_deletion_notices()

    assert list_subjects(mailbox, worker) == [TEAM_DELETED, "Your team on VisitSeal will be kept"]


def test_failed_email_is_sent_before_purge(team, worker, mailbox, sql, monkeypatch):
    request_deletion(team.admin)
    with monkeypatch.context() as patch:
        patch.setenv("SMTP_PORT", str(find_free_port()))
        send_deletion_notices()
    backdate_request(sql, team.admin, days=14)

    purge_due_accounts()

    assert list_subjects(mailbox, worker) == [TEAM_DELETED]


def test_undeliverable_email_does_not_delay_purge(owner, sql, monkeypatch):
    monkeypatch.setenv("SMTP_PORT", str(find_free_port()))

    delete_account(sql, owner)

    assert get_deletion_status(owner) == "purged"
