import time
from concurrent.futures import ThreadPoolExecutor

TIMEOUT_SECONDS = 10


def run_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def wait_until(predicate) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"condition not met in {TIMEOUT_SECONDS} s"
        time.sleep(0.01)


def count_blocked_connections(sql) -> int:
    return sql.execute(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    ).fetchone()[0]
