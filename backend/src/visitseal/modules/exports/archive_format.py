"""The layout of an export archive, which docs/verification.md specifies."""

FORMAT_VERSION = 1
SIGNATURE_TYPE = "export_archive"

SIGNATURE_NAME = "manifest-signature.json"
MANIFEST_NAME = "manifest.json"
CSV_NAME = "sessions.csv"
ACCOUNT_NAME = "account.json"
INCIDENTS_NAME = "incidents.json"


def build_file_path(storage_key: str, file_type: str) -> str:
    """Files are named by their hash, so an invoice that covers many sessions is stored once."""
    return f"files/{storage_key}.{file_type}"


def build_drawing_path(session_id: str) -> str:
    return f"signatures/{session_id}.svg"
