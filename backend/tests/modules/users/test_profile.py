import pytest

from tests.support.account import get_error
from tests.support.factories import build_active_session, build_finalised_session

PROFILE = {
    "name": "Priya Sharma",
    "sector": "ndis",
    "role": "worker",
    "businessName": "Sharma Care",
    "abn": "51824753556",
}


def update_profile(account, **changes):
    return account.send("PATCH", "/me", json=changes)


def test_new_profile_omits_unset_fields(account):
    assert account.get("/me").json().keys().isdisjoint(PROFILE)


def test_profile_gives_the_base_of_verification_links(account):
    assert account.get("/me").json()["verificationBaseUrl"] == "https://api.example.com"


def test_update_keeps_the_fields_that_it_omits(account):
    update_profile(account, **PROFILE)

    update_profile(account, sector="aged_care")

    assert account.get("/me").json().items() >= {**PROFILE, "sector": "aged_care"}.items()


def test_null_clears_only_the_business_details(account):
    update_profile(account, **PROFILE)

    profile = update_profile(account, **dict.fromkeys(PROFILE)).json()

    assert profile.keys() & PROFILE.keys() == {"name", "sector", "role"}


def test_abn_is_accepted_with_spaces(account):
    assert update_profile(account, abn="51 824 753 556").json()["abn"] == "51824753556"


@pytest.mark.parametrize(
    "changes", [{"abn": "51824753557"}, {"abn": "5182"}, {"name": " "}, {"role": "admin"}]
)
def test_invalid_profile_is_refused(account, changes):
    assert get_error(update_profile(account, **changes)) == (422, "invalid_request")


def test_update_cannot_change_the_plan(free_account):
    response = update_profile(free_account, plan="pro", planEndsAt="2099-01-01T00:00:00.000Z")

    assert response.json()["plan"] == "free"


def test_session_count_leaves_out_discarded_sessions(account):
    account.save_session(build_finalised_session(account))
    account.save_session(build_active_session(account))
    account.save_session(build_active_session(account, status="discarded"))

    assert account.get("/me").json()["sessionCount"] == 2
