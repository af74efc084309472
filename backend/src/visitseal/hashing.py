import hashlib
import json


def serialise_canonically(value: object) -> str:
    """Return the RFC 8785 form of `value`, given ASCII keys and no floating-point numbers."""
    return json.dumps(value, sort_keys=True, separators=(",", ":"), ensure_ascii=False)


def hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
