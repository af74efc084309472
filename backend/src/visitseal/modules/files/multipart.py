from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import BinaryIO

from fastapi import Request
from starlette.datastructures import UploadFile

from visitseal.body_limit import set_body_limit
from visitseal.errors import InvalidRequestError
from visitseal.modules.files.errors import FileTooLargeError
from visitseal.modules.files.schemas import MAX_FILE_BYTES

MAX_FORM_OVERHEAD_BYTES = 16 * 1024

# FastAPI reads a declared form before it authenticates, so the route describes its body by hand.
FILE_FORM_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary"}},
                }
            }
        },
    }
}


@asynccontextmanager
async def receive_file(request: Request) -> AsyncIterator[BinaryIO]:
    """Yield the form's `file` field. Starlette spools it to disk beyond 1 MiB."""
    set_body_limit(request, MAX_FILE_BYTES + MAX_FORM_OVERHEAD_BYTES, FileTooLargeError())
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise InvalidRequestError("Content-Type must be multipart/form-data.")
    async with request.form(max_files=1, max_fields=0) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidRequestError("The form has no file field named file.")
        yield file.file
