import pytest

from tests.support.account import get_error
from tests.support.claims import ENTERED_LATER
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_active_session,
    build_amendment,
    build_finalised_session,
    build_image,
    build_invoice,
    build_invoice_amendment,
    build_pdf,
    build_photo,
    build_signature,
    edit_session,
    finalise_session,
    rehash_session,
)
from tests.support.plans import grant_plan

PLAN_LIMIT = (402, "plan_limit")
PLAN_REQUIRED = (402, "plan_required")
PLAN_END = "2020-07-01T00:00:00.000Z"
BEFORE_PLAN_END = {"startAt": "2020-06-30T23:59:59.999Z", "endAt": "2020-07-01T02:00:00.000Z"}
AT_PLAN_END = {**BEFORE_PLAN_END, "startAt": PLAN_END}
PAID_EVIDENCE = {
    "signature": lambda _account: build_signature(),
    "photos": lambda account: [build_photo(account.save_file(build_image()))],
    "invoice": lambda account: build_invoice(account.save_file(build_pdf())),
}


def save_sessions(account, session_count, **overrides):
    sessions = [build_finalised_session(account, **overrides) for _ in range(session_count)]
    return [account.save_session(session) for session in sessions]


@pytest.fixture
def account_at_limit(free_account):
    save_sessions(free_account, 10)
    return free_account


@pytest.fixture
def tenth_session(free_account):
    save_sessions(free_account, 9)
    return free_account.save_session(build_active_session(free_account))


@pytest.fixture
def lapsed_account(account):
    grant_plan(account, "pro", PLAN_END)
    return account


@pytest.mark.parametrize("build_session", [build_active_session, build_finalised_session])
def test_eleventh_free_session_is_refused(account_at_limit, build_session):
    response = account_at_limit.put_session(build_session(account_at_limit))

    assert get_error(response) == PLAN_LIMIT
    assert account_at_limit.get("/me").json()["sessionCount"] == 10


def test_tenth_free_session_can_be_finalised(free_account, tenth_session):
    assert free_account.put_session(finalise_session(tenth_session)).status_code == 200


def test_discarded_session_does_not_count(free_account, tenth_session):
    free_account.save_session(edit_session(tenth_session, status="discarded"))

    assert free_account.put_session(build_active_session(free_account)).status_code == 200


def test_finalising_a_discarded_session_counts_it_again(free_account, tenth_session):
    free_account.save_session(edit_session(tenth_session, status="discarded"))
    save_sessions(free_account, 1)

    assert get_error(free_account.put_session(finalise_session(tenth_session))) == PLAN_LIMIT


def test_tombstone_is_accepted_at_the_limit(account_at_limit):
    tombstone = build_active_session(account_at_limit, status="discarded")

    assert account_at_limit.put_session(tombstone).status_code == 200


def test_concurrent_uploads_cannot_exceed_the_limit(free_account):
    save_sessions(free_account, 9)
    sessions = [build_finalised_session(free_account) for _ in range(6)]

    responses = run_concurrently(free_account.put_session, sessions)

    assert sorted(response.status_code for response in responses) == [200] + [402] * 5


def test_upgrade_accepts_the_refused_session(account_at_limit):
    session = build_finalised_session(account_at_limit, signature=build_signature())
    assert account_at_limit.put_session(session).status_code == 402

    grant_plan(account_at_limit, "pro")

    assert account_at_limit.put_session(session).status_code == 200


@pytest.mark.parametrize("field", PAID_EVIDENCE)
def test_paid_evidence_is_refused_on_the_free_plan(free_account, field):
    session = build_finalised_session(free_account, **{field: PAID_EVIDENCE[field](free_account)})

    assert get_error(free_account.put_session(session)) == PLAN_REQUIRED


@pytest.mark.parametrize(("times", "expected_status"), [(BEFORE_PLAN_END, 200), (AT_PLAN_END, 402)])
def test_lapsed_plan_covers_sessions_started_before_its_end(lapsed_account, times, expected_status):
    save_sessions(lapsed_account, 10, **BEFORE_PLAN_END)
    session = build_finalised_session(lapsed_account, **times, signature=build_signature())

    assert lapsed_account.put_session(session).status_code == expected_status


def test_paid_sessions_count_towards_the_limit_after_a_lapse(lapsed_account):
    save_sessions(lapsed_account, 10, **BEFORE_PLAN_END)

    response = lapsed_account.put_session(build_active_session(lapsed_account))

    assert get_error(response) == PLAN_LIMIT


def test_lapse_leaves_sessions_and_files_readable(account):
    photo = build_photo(account.save_file(build_image()))
    [session] = save_sessions(account, 1, photos=[photo])

    grant_plan(account, "pro", PLAN_END)

    assert account.get_problems(session) == []
    assert account.get(f"/sessions/{session['id']}/files/{photo['storageKey']}").status_code == 200


def test_free_plan_can_amend_notes(free_account):
    [session] = save_sessions(free_account, 1)

    assert free_account.put_amendment(build_amendment(session)).status_code == 200


def test_invoice_linked_after_a_lapse_is_refused(lapsed_account):
    [session] = save_sessions(lapsed_account, 1, **BEFORE_PLAN_END)
    amendment = build_invoice_amendment(session, PAID_EVIDENCE["invoice"](lapsed_account))

    assert get_error(lapsed_account.put_amendment(amendment)) == PLAN_REQUIRED


@pytest.fixture
def lost_session(account_at_limit, sql):
    """An attested session whose row and plan are both absent from the restored backup."""
    grant_plan(account_at_limit, "pro")
    [session] = save_sessions(account_at_limit, 1, signature=build_signature())
    sql.execute("DELETE FROM sessions WHERE id = %s", [session["id"]])
    grant_plan(account_at_limit, "pro", PLAN_END)
    return {**session, "previousAttestation": session["attestation"]}


def test_attested_session_is_accepted_again_after_a_restore(account_at_limit, lost_session):
    stored = account_at_limit.save_session(lost_session)

    assert "previousAttestation" not in stored
    assert account_at_limit.get_problems(stored) == []


def test_attestation_does_not_exempt_different_content(account_at_limit, lost_session):
    session = rehash_session({**lost_session, "serviceType": "Transport"})

    assert get_error(account_at_limit.put_session(session)) == PLAN_REQUIRED


def test_unsigned_attestation_exempts_nothing(account_at_limit, lost_session):
    attestation = {**lost_session["previousAttestation"], "signature": ""}

    response = account_at_limit.put_session({**lost_session, "previousAttestation": attestation})

    assert get_error(response) == PLAN_REQUIRED


def test_past_visit_typed_into_a_lapsed_plan_counts_towards_the_free_limit(lapsed_account):
    save_sessions(lapsed_account, 10)
    session = build_finalised_session(lapsed_account, **BEFORE_PLAN_END, enteredLater=ENTERED_LATER)

    assert get_error(lapsed_account.put_session(session)) == PLAN_LIMIT
