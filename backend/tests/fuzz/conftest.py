import pytest

LIMITS = (
    "exports.service.MAX_UNFINISHED_JOB_COUNT",
    "exports.service.MAX_ARCHIVES_PER_HOUR",
    "incidents.upload.MAX_INCIDENTS_PER_SESSION",
    "invitation_emails.service.MAX_INVITATIONS_PER_HOUR",
    "providers.invitations.SEAT_LIMIT",
    "shares.service.MAX_SHARES_PER_CLIENT",
)


@pytest.fixture(autouse=True)
def raise_limits(monkeypatch):
    """Past a limit, every later request would be refused before its values were stored."""
    for name in LIMITS:
        monkeypatch.setattr(f"visitseal.modules.{name}", 1_000_000)
