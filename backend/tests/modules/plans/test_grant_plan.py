from tests.support.processes import run_cli


def run_grant_plan(email, plan, until):
    return run_cli("grant-plan", email, plan, "--until", until)


def test_granted_plan_lasts_to_the_end_of_its_last_day(account):
    run_grant_plan(account.email.upper(), "pro", "2099-06-30")

    profile = account.get("/me").json()

    assert (profile["plan"], profile["planEndsAt"]) == ("pro", "2099-07-01T00:00:00.000Z")


def test_lapsed_plan_is_free_and_keeps_its_end_date(account):
    run_grant_plan(account.email, "provider", "2020-06-30")

    profile = account.get("/me").json()

    assert (profile["plan"], profile["planEndsAt"]) == ("free", "2020-07-01T00:00:00.000Z")


def test_unknown_email_is_refused():
    result = run_grant_plan("nobody@example.com", "pro", "2099-06-30")

    assert result.exit_code == 2
    assert "No account" in result.output


def test_granting_free_ends_the_grant_and_keeps_its_paid_period(account):
    run_grant_plan(account.email, "free", "2099-06-30")

    profile = account.get("/me").json()

    assert profile["plan"] == "free"
    assert profile["planEndsAt"] < "2099"
