"""Keeps users' data out of the records that uvicorn, Celery and their libraries log.

An exception's message can quote anything: PostgreSQL repeats the failing row, and Pydantic its
input. So only each exception's type and stack are logged.
"""

import logging
import re
import traceback
from types import TracebackType
from typing import Any

# The address of a verification page is its credential.
SENSITIVE_TARGET_PATTERN = re.compile(r"(?<=/verify/).*|(?<=\?).*")


def install_log_redaction() -> None:
    # A record factory, unlike a formatter, applies whichever handlers the process configures.
    logging.setLogRecordFactory(_create_record)


def _create_record(*args: Any, **kwargs: Any) -> logging.LogRecord:
    record = logging.LogRecord(*args, **kwargs)
    if record.exc_info and record.exc_info[1]:
        _, error, error_traceback = record.exc_info
        record.exc_info, record.exc_text = None, _format_error_chain(error, error_traceback)
    if record.name == "celery.app.trace" and isinstance(record.args, dict):
        # Celery repeats a failed task's exception in the message.
        record.args = {**record.args, "exc": "[redacted]"}
    if record.name == "uvicorn.access" and isinstance(record.args, tuple):
        client_address, method, target, *rest = record.args
        target = SENSITIVE_TARGET_PATTERN.sub("[redacted]", str(target), count=1)
        record.args = (client_address, method, target, *rest)
    return record


def _format_error_chain(error: BaseException | None, error_traceback: TracebackType | None) -> str:
    """Format `error`, then each exception that caused it."""
    sections: dict[int, str] = {}
    while error is not None and id(error) not in sections:
        stack = "".join(traceback.format_tb(error.__traceback__ or error_traceback))
        sections[id(error)] = f"{type(error).__module__}.{type(error).__qualname__}\n{stack}"
        error, error_traceback = error.__cause__ or error.__context__, None
    return "Caused by ".join(sections.values()).rstrip()
