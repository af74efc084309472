"""A restored backup can hold a deletion that its owner has cancelled since."""

import pytest

from tests.support.deletion import (
    backdate_request,
    cancel_deletion,
    get_deletion_status,
    request_deletion,
    sign_in_again,
)
from tests.support.processes import run_cli
from visitseal.modules.deletion.tasks import purge_due_accounts, send_deletion_notices


@pytest.mark.parametrize(
    ("restore_day", "purge_run_day", "expected_status"),
    [(1, 21, "pending"), (1, 22, "purged"), (23, 23, "pending"), (23, 24, "purged")],
)
def test_purge_waits_for_day_22_and_one_day_after_a_restore(
    owner, sql, restore_day, purge_run_day, expected_status
):
    request_deletion(owner)
    backdate_request(sql, owner, days=restore_day)

    run_cli("rotate-sync-epoch")
    backdate_request(sql, owner, days=purge_run_day - restore_day)
    purge_due_accounts()

    assert get_deletion_status(owner) == expected_status


def test_second_restore_does_not_postpone_the_purge_again(owner, sql):
    request_deletion(owner)
    run_cli("rotate-sync-epoch")
    backdate_request(sql, owner, days=20)

    run_cli("rotate-sync-epoch")
    backdate_request(sql, owner, days=2)
    purge_due_accounts()

    assert get_deletion_status(owner) == "purged"


def test_owner_is_emailed_after_each_restore(owner, mailbox):
    request_deletion(owner)

    for _ in range(2):
        run_cli("rotate-sync-epoch")
        send_deletion_notices()

    assert len(mailbox.list_messages(owner.email)) == 2


def test_owner_can_cancel_after_a_restore_on_day_21(owner, sql, mailbox):
    request_deletion(owner)
    backdate_request(sql, owner, days=21)
    run_cli("rotate-sync-epoch")
    sign_in_again(owner, mailbox)

    cancel_deletion(owner)

    assert get_deletion_status(owner) == "none"
