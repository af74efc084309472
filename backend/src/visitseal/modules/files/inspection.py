from typing import BinaryIO

from visitseal.errors import HashMismatchError
from visitseal.modules.files.errors import FileTooLargeError, UnsupportedFileTypeError
from visitseal.modules.files.schemas import MAX_FILE_BYTES, FileType, StoredFile
from visitseal.modules.files.storage import hash_stream

MAGIC_NUMBERS = {
    b"%PDF-": FileType.PDF,
    b"\xff\xd8\xff": FileType.JPEG,
    b"\x89PNG\r\n\x1a\n": FileType.PNG,
}
HEADER_BYTES = max(map(len, MAGIC_NUMBERS))


def inspect_file(storage_key: str, content: BinaryIO) -> StoredFile:
    """Describe an upload from its bytes, ignoring its declared name and type, and rewind it."""
    file_hash = hash_stream(content)
    size_bytes = content.tell()
    content.seek(0)
    header = content.read(HEADER_BYTES)
    content.seek(0)

    if size_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError
    file_type = _detect_file_type(header)
    if file_hash != storage_key:
        raise HashMismatchError("storageKey is not the SHA-256 of the file.")
    return StoredFile(storage_key=storage_key, mime=file_type, size_bytes=size_bytes)


def _detect_file_type(header: bytes) -> FileType:
    for magic_number, file_type in MAGIC_NUMBERS.items():
        if header.startswith(magic_number):
            return file_type
    raise UnsupportedFileTypeError("The file is not a PDF, JPEG or PNG.")
