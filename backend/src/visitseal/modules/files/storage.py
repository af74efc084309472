import hashlib
import os
import re
import shutil
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import IO, BinaryIO
from uuid import UUID

STORAGE_KEY_PATTERN = re.compile(r"[0-9a-f]{64}")
READ_CHUNK_BYTES = 256 * 1024


def hash_stream(stream: IO[bytes]) -> str:
    digest = hashlib.sha256()
    while chunk := stream.read(READ_CHUNK_BYTES):
        digest.update(chunk)
    return digest.hexdigest()


class FileStorage:
    """Keeps each file at `files/OWNER_ID/STORAGE_KEY` under the storage directory."""

    def __init__(self, directory: Path) -> None:
        self._files_directory = directory / "files"
        self._staging_directory = directory / "staging"
        self._files_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._staging_directory.mkdir(mode=0o700, exist_ok=True)

    def get_path(self, owner_id: UUID, storage_key: str) -> Path:
        # A key can come from a tampered row, so it must not be able to name another path.
        if not STORAGE_KEY_PATTERN.fullmatch(storage_key):
            raise ValueError("storage_key is not a SHA-256 hash")
        return self._files_directory / str(owner_id) / storage_key

    def write_file(self, owner_id: UUID, storage_key: str, source: BinaryIO) -> None:
        """Write atomically and durably: a reader sees the whole file or none."""
        path = self.get_path(owner_id, storage_key)
        path.parent.mkdir(exist_ok=True)
        with NamedTemporaryFile(dir=self._staging_directory, delete=False) as staged:
            staged_path = Path(staged.name)
            try:
                shutil.copyfileobj(source, staged)
                staged.flush()
                os.fsync(staged.fileno())
                staged_path.replace(path)
            finally:
                staged_path.unlink(missing_ok=True)
        _sync_directory(path.parent)

    def hash_file(self, owner_id: UUID, storage_key: str) -> str | None:
        try:
            with self.get_path(owner_id, storage_key).open("rb") as file:
                return hash_stream(file)
        except FileNotFoundError:
            return None

    def delete_owner_files(self, owner_id: UUID, kept_keys: set[str]) -> None:
        """Also delete the owner's directory, unless a file is kept."""
        directory = self._files_directory / str(owner_id)
        for path in directory.glob("*"):
            if path.name not in kept_keys:
                path.unlink(missing_ok=True)
        if not kept_keys:
            with suppress(FileNotFoundError):
                directory.rmdir()

    def delete_staged_files(self, modified_before: datetime) -> None:
        """Delete what a process that was killed during `write_file` left behind."""
        for path in self._staging_directory.iterdir():
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < modified_before.timestamp():
                    path.unlink()


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
