from tests.support.account import get_error


def test_server_is_ready_when_the_database_answers(api):
    assert api.get("/health/ready").status_code == 200


def test_server_without_its_database_is_live_but_not_ready(start_api, database_url):
    api = start_api(database_url=database_url.replace("visitseal_test", "visitseal_absent"))

    assert api.get("/health/live").status_code == 200
    assert get_error(api.get("/health/ready")) == (503, "service_unavailable")


def test_server_recovers_from_terminated_connections(sql, account):
    sql.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = user"
    )

    assert account.get("/me").status_code == 200
