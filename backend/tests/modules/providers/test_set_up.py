from tests.support.account import get_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_email
from tests.support.plans import LAPSED_AT, grant_plan


def test_set_up_needs_the_provider_plan(owner):
    assert get_error(owner.post("/provider", name="Wattle Care")) == (402, "plan_required")


def test_profile_names_the_provider_with_its_normalised_abn(account):
    grant_plan(account, "provider")

    created = read_json(account.post("/provider", name=" Wattle Care ", abn="51 824 753 556"))

    assert read_json(account.get("/me"))["provider"] == {
        "id": created["id"],
        "name": "Wattle Care",
        "abn": "51824753556",
        "isAdmin": True,
    }


def test_simultaneous_set_ups_make_one_provider(account):
    grant_plan(account, "provider")

    responses = run_concurrently(lambda name: account.post("/provider", name=name), ["A", "B"])

    assert sorted(map(get_error, responses)) == [(200, None), (409, "already_in_provider")]


def test_new_details_reach_the_workers(team, worker):
    team.admin.send("PUT", "/provider", json={"name": "Wattle Care"})

    provider = read_json(worker.get("/me"))["provider"]

    assert provider == {"id": team.id, "name": "Wattle Care", "isAdmin": False}


def test_worker_has_pro_until_the_providers_plan_ends(team, worker):
    profile, admin_profile = read_json(worker.get("/me")), read_json(team.admin.get("/me"))

    assert (profile["plan"], profile["isPlanFromProvider"]) == ("pro", True)
    assert profile["planEndsAt"] == admin_profile["planEndsAt"]


def test_worker_loses_pro_when_the_providers_plan_lapses(team, worker):
    grant_plan(team.admin, "provider", LAPSED_AT)

    assert read_json(worker.get("/me"))["plan"] == "free"


def test_lapsed_provider_cannot_invite(team):
    grant_plan(team.admin, "provider", LAPSED_AT)

    assert get_error(team.invite_worker(create_email())) == (402, "plan_required")


def test_lapsed_provider_can_still_remove_a_worker(team, worker):
    grant_plan(team.admin, "provider", LAPSED_AT)

    team.remove_worker(worker)

    assert team.get_details()["workers"] == []
