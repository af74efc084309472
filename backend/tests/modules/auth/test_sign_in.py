from datetime import timedelta

import pytest

from tests.support.account import get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_email
from tests.support.ports import find_free_port

INVALID_CODE = (401, "invalid_code")


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_creates_an_account_and_a_working_token(api, email, receive_code, verify_code):
    body = verify_code(email, receive_code(email)).json()

    profile = api.get("/me", headers={"Authorization": f"Bearer {body['token']}"}).json()

    assert profile == body["user"]
    assert (profile["email"], profile["plan"]) == (email, "free")


def test_second_sign_in_opens_the_same_account(account, receive_code, verify_code):
    response = verify_code(account.email, receive_code(account.email))

    assert response.json()["user"]["id"] == account.id


def test_email_and_code_are_accepted_as_people_type_them(email, request_code, verify_code, mailbox):
    request_code(f" {email.upper()} ")
    code = mailbox.get_latest_code(email)

    response = verify_code(f"{email.title()}\n", f"{code[:3]} {code[3:]}")

    assert response.json()["user"]["email"] == email


@pytest.mark.parametrize("address", ["", "priya", "a@b", "a@example.com\r\nBcc: b@example.com"])
def test_malformed_email_is_refused(request_code, address):
    assert get_error(request_code(address)) == (422, "invalid_request")


def test_known_and_unknown_emails_get_the_same_response(account, email, request_code):
    responses = [request_code(account.email), request_code(email)]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


def test_code_is_stored_only_as_a_hash(sql, email, receive_code):
    code = receive_code(email)

    row = sql.execute("SELECT * FROM sign_in_codes WHERE email = %s", [email]).fetchone()

    assert code not in row


def test_wrong_code_is_refused(email, receive_code, verify_code):
    assert get_error(verify_code(email, build_wrong_code(receive_code(email)))) == INVALID_CODE


def test_code_of_another_email_is_refused(email, receive_code, verify_code):
    assert get_error(verify_code(create_email(), receive_code(email))) == INVALID_CODE


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(590, 200), (601, 401)])
def test_code_expires_after_ten_minutes(
    sql, email, receive_code, verify_code, age_seconds, expected_status
):
    code = receive_code(email)
    sql.execute(
        "UPDATE sign_in_codes SET expires_at = expires_at - %s WHERE email = %s",
        [timedelta(seconds=age_seconds), email],
    )

    assert verify_code(email, code).status_code == expected_status


def test_code_works_once_even_when_sent_simultaneously(email, receive_code, verify_code):
    responses = run_concurrently(lambda code: verify_code(email, code), [receive_code(email)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(
    email, receive_code, verify_code, failure_count, expected_status
):
    code = receive_code(email)
    run_concurrently(
        lambda wrong_code: verify_code(email, wrong_code), [build_wrong_code(code)] * failure_count
    )

    assert verify_code(email, code).status_code == expected_status


def test_new_code_works_after_the_attempts_ran_out(email, receive_code, verify_code):
    wrong_code = build_wrong_code(receive_code(email))
    for _ in range(5):
        verify_code(email, wrong_code)

    assert verify_code(email, receive_code(email)).status_code == 200


def test_unreachable_smtp_server_is_reported(start_api, email):
    api = start_api(smtp_port=find_free_port())

    response = api.post("/auth/request-code", json={"email": email})

    assert get_error(response) == (503, "email_unavailable")


def test_code_is_not_sent_in_clear_when_starttls_is_required(start_api, email):
    api = start_api(smtp_security="starttls")

    response = api.post("/auth/request-code", json={"email": email})

    assert get_error(response) == (503, "email_unavailable")
