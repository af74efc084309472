"""Reads a ZIP file from an unknown source. Nothing is extracted, and every read is bounded."""

import json
import zlib
from collections import Counter
from typing import Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from visitseal.modules.files.storage import hash_stream

# What `zipfile` and `json` raise on damaged, encrypted or too deeply nested input
READ_ERRORS = (BadZipFile, EOFError, OSError, OverflowError, RuntimeError, ValueError, zlib.error)


class UnreadableEntryError(Exception):
    """The message completes a sentence whose subject is the entry."""


class ArchiveReader:
    def __init__(self, archive: ZipFile) -> None:
        self._archive = archive
        # `ZipInfo.is_dir` fails on an empty name.
        self.name_counts = Counter(name for name in archive.namelist() if not name.endswith("/"))

    def hash_entry(self, name: str, max_bytes: int) -> str:
        info = self._get_info(name, max_bytes)
        try:
            with self._archive.open(info) as entry:
                return hash_stream(entry)
        except READ_ERRORS:
            raise UnreadableEntryError("is altered or damaged") from None

    def read_json(self, name: str, max_bytes: int) -> Any:
        info = self._get_info(name, max_bytes)
        try:
            with self._archive.open(info) as entry:
                # Without a size, `read` inflates past the size that the entry declares.
                return json.loads(entry.read(info.file_size))
        except READ_ERRORS:
            raise UnreadableEntryError("is not readable as JSON") from None

    def _get_info(self, name: str, max_bytes: int) -> ZipInfo:
        if name not in self.name_counts:
            raise UnreadableEntryError("is missing")
        info = self._archive.getinfo(name)
        # `zipfile` does not bound the output of the other methods.
        if info.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise UnreadableEntryError("uses an unsupported compression method")
        if info.file_size > max_bytes:
            raise UnreadableEntryError(f"is larger than {max_bytes} bytes")
        return info
