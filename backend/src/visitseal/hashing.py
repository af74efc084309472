import hashlib
import json
from collections.abc import Iterable

from visitseal.schemas import JsonObject


def serialise_canonically(value: object) -> str:
    """Return the RFC 8785 form of `value`, given ASCII keys and no floating-point numbers."""
    return json.dumps(value, sort_keys=True, separators=(",", ":"), ensure_ascii=False)


def hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()


def pick_present_fields(source: JsonObject, fields: Iterable[str]) -> JsonObject:
    return {field: source[field] for field in fields if source.get(field) is not None}
