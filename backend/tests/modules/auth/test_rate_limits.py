from tests.support.account import get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_email

CODES_PER_HOUR = 6


def test_simultaneous_requests_cannot_exceed_the_email_limit(email, request_code):
    responses = run_concurrently(request_code, [email] * (CODES_PER_HOUR + 2))

    statuses = sorted(response.status_code for response in responses)
    assert statuses == [204] * CODES_PER_HOUR + [429] * 2


def test_refusal_says_when_to_retry(email, request_code):
    run_concurrently(request_code, [email] * CODES_PER_HOUR)

    response = request_code(email)

    assert get_error(response) == (429, "rate_limited")
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


def test_limit_resets_when_its_window_ends(sql, email, request_code):
    run_concurrently(request_code, [email] * CODES_PER_HOUR)
    sql.execute("UPDATE rate_limits SET expires_at = expires_at - interval '61 minutes'")

    assert request_code(email).status_code == 204


def test_ip_limit_is_shared_by_emails_and_servers(start_api):
    servers = [start_api(sign_in_codes_per_ip_per_hour=2) for _ in range(3)]

    responses = [api.post("/auth/request-code", json={"email": create_email()}) for api in servers]

    assert [response.status_code for response in responses] == [204, 204, 429]


def test_failed_verifications_are_limited_per_ip(start_api):
    api = start_api(sign_in_codes_per_ip_per_hour=1)

    responses = [
        api.post("/auth/verify", json={"email": create_email(), "code": "123456"}) for _ in range(6)
    ]

    assert [response.status_code for response in responses] == [401] * 5 + [429]
