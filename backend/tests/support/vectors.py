import json
from pathlib import Path

import pytest

VECTOR_DIRECTORY = Path(__file__).parents[3] / "vectors"


def parametrize_vectors(name: str):
    """Run a test with each case of a vector file as its `case` argument."""
    cases = json.loads((VECTOR_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])
