import pytest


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
