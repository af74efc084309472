import time
from concurrent.futures import ThreadPoolExecutor

TIMEOUT_SECONDS = 10


def run_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def wait_until(predicate, timeout_seconds=TIMEOUT_SECONDS) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"condition not met in {timeout_seconds} s"
        time.sleep(0.01)


def count_blocked_connections(sql) -> int:
    return sql.execute(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    ).fetchone()[0]
