from datetime import timedelta

import pytest

from tests.support.vectors import parametrize_vectors
from visitseal.modules.sessions.times import get_duration, to_local_time
from visitseal.modules.verification.formatting import (
    format_date_time,
    format_duration,
    get_score_band,
)
from visitseal.modules.verification.summary import get_initials


@parametrize_vectors("duration")
def test_duration_matches_the_vector(case):
    total = sum(map(get_duration, case["intervals"]), timedelta())

    assert total == timedelta(milliseconds=case["durationMs"])


@parametrize_vectors("local-time")
def test_local_time_matches_the_vector(case):
    local_time = to_local_time(case["instant"], case["utcOffsetMin"])

    assert local_time.isoformat(timespec="milliseconds") == case["offsetTime"]


@parametrize_vectors("proof-score")
def test_score_band_matches_the_vector(case):
    assert get_score_band(case["proofScore"]) == case["band"]


@pytest.mark.parametrize(
    ("seconds", "expected_text"),
    [(0, "0\xa0min"), (150, "3\xa0min"), (3590, "1\xa0h"), (9000, "2\xa0h\xa030\xa0min")],
)
def test_duration_is_rounded_to_minutes(seconds, expected_text):
    assert format_duration(timedelta(seconds=seconds)) == expected_text


@pytest.mark.parametrize(("hour", "expected_time"), [("00", "12:05\xa0am"), ("12", "12:05\xa0pm")])
def test_time_uses_the_12_hour_clock(hour, expected_time):
    local_time = to_local_time(f"2027-01-04T{hour}:05:00.000Z", 0)

    assert format_date_time(local_time) == f"Mon\xa04\xa0Jan\xa02027, {expected_time}"


@pytest.mark.parametrize(
    ("name", "expected_initials"),
    [
        ("margaret  o’connell", "M. O."),
        ("Nguyễn Thị Hoa", "N. T. H."),
        ("E\u0301lodie (Ellie) 😀", "É. E."),
        ("Maria de los Santos Cruz", "M. C."),
        ("李明", "李."),
    ],
)
def test_initials_are_the_first_letters(name, expected_initials):
    assert get_initials(name) == expected_initials
