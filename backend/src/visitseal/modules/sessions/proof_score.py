from visitseal.schemas import JsonObject

MAX_FULL_ACCURACY_M = 100
MIN_SCORED_NOTES_LENGTH = 30
TRIMMED_CHARACTERS = " \t\r\n"


def calculate_proof_score(session: JsonObject) -> int:
    has_notes = len(session["notes"].strip(TRIMMED_CHARACTERS)) >= MIN_SCORED_NOTES_LENGTH
    return (
        _score_fix(session, "start", full_points=20, reduced_points=10)
        + _score_fix(session, "end", full_points=15, reduced_points=8)
        + (20 if has_notes else 0)
        + (20 if session.get("signature") else 0)
        + (15 if session["photos"] else 0)
        + (10 if session.get("invoice") else 0)
    )


def _score_fix(session: JsonObject, edge: str, *, full_points: int, reduced_points: int) -> int:
    if session.get(f"{edge}Lat") is None or session.get(f"{edge}Mocked"):
        return 0
    accuracy_m = session.get(f"{edge}AccuracyM")
    is_accurate = accuracy_m is not None and accuracy_m <= MAX_FULL_ACCURACY_M
    return full_points if is_accurate else reduced_points
