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


@pytest.mark.parametrize(("age_days", "expected_status"), [(21, "pending"), (22, "purged")])
def test_restore_postpones_the_purge_to_day_22(owner, sql, age_days, expected_status):
    request_deletion(owner)

    run_cli("rotate-sync-epoch")
    backdate_request(sql, owner, days=age_days)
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


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(0, "pending"), (1, "purged")])
def test_restore_after_day_22_leaves_one_day_to_cancel(owner, sql, elapsed_days, expected_status):
    request_deletion(owner)
    backdate_request(sql, owner, days=23)

    run_cli("rotate-sync-epoch")
    backdate_request(sql, owner, days=elapsed_days)
    purge_due_accounts()

    assert get_deletion_status(owner) == expected_status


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
