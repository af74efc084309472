import pytest

from tests.support.factories import create_email


@pytest.fixture(autouse=True)
def reset_rate_limits(sql):
    """Every test client has the same IP address."""
    sql.execute("DELETE FROM rate_limits")


@pytest.fixture
def email():
    return create_email()


@pytest.fixture
def request_code(api):
    return lambda email: api.post("/auth/request-code", json={"email": email})


@pytest.fixture
def verify_code(api):
    return lambda email, code: api.post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
def receive_code(request_code, mailbox):
    def receive(email):
        request_code(email).raise_for_status()
        return mailbox.get_latest_code(email)

    return receive
