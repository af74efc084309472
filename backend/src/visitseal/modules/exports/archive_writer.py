"""Writes an export archive, holding one session in memory at a time."""

import csv
import json
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO, TextIOWrapper
from pathlib import Path
from tempfile import TemporaryFile
from typing import BinaryIO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from visitseal.instants import get_current_time
from visitseal.modules.attestations.keyring import Keyring
from visitseal.modules.exports import archive_format, sessions_csv
from visitseal.modules.exports.session_files import SessionFileWriter
from visitseal.modules.files.storage import FileStorage, hash_stream
from visitseal.modules.sessions.evidence_record import build_evidence_record
from visitseal.modules.sessions.integrity import MALFORMED_DOCUMENT_ERRORS
from visitseal.modules.sessions.service import check_integrity
from visitseal.schemas import JsonObject


class ArchiveWriter:
    """Call `add_session` for each finalised session, then `finish`."""

    def __init__(
        self,
        archive: ZipFile,
        manifest_file: BinaryIO,
        csv_file: BinaryIO,
        keyring: Keyring,
        storage: FileStorage,
        sector: str | None,
    ) -> None:
        self.session_ids: list[str] = []
        self.mismatch_count = 0
        self._archive = archive
        self._keyring = keyring
        self._storage = storage
        self._file_writer = SessionFileWriter(archive, storage)
        self._signed_hashes: dict[str, str] = {}
        self._manifest_file = manifest_file
        self._manifest_file.write(b'{"sessions": [')
        self._csv_file = csv_file
        self._csv_text = TextIOWrapper(csv_file, sessions_csv.ENCODING, newline="")
        self._csv_writer = csv.writer(self._csv_text)
        self._csv_writer.writerow(sessions_csv.build_header(sector))

    def add_session(self, session: JsonObject) -> None:
        integrity = check_integrity(self._keyring, self._storage, session)
        entry = {
            "sessionId": session["id"],
            "serverProblems": integrity.problems,
            **_build_evidence(session),
            "files": self._file_writer.add_files(session),
        }
        separator = ",\n" if self.session_ids else "\n"
        self._manifest_file.write(f"{separator}{json.dumps(entry, ensure_ascii=False)}".encode())
        self._csv_writer.writerow(sessions_csv.build_row(session, is_intact=integrity.is_intact))
        self.session_ids.append(session["id"])
        self.mismatch_count += not integrity.is_intact

    def add_account(self, account: JsonObject) -> None:
        for session in account["openSessions"]:
            self._signed_hashes |= self._file_writer.add_files(session)
        self._add_signed_json(archive_format.ACCOUNT_NAME, account)

    def add_incidents(self, incidents: list[JsonObject]) -> None:
        self._add_signed_json(archive_format.INCIDENTS_NAME, {"incidents": incidents})

    def finish(self, description: JsonObject) -> None:
        """Add the CSV, the manifest and its signature, which also covers `description`."""
        self._csv_text.flush()
        self._manifest_file.write(b"\n]}\n")
        self._add_signed_file(archive_format.CSV_NAME, self._csv_file)
        self._add_signed_file(archive_format.MANIFEST_NAME, self._manifest_file)
        signature = self._keyring.sign_document(
            {
                "type": archive_format.SIGNATURE_TYPE,
                "formatVersion": archive_format.FORMAT_VERSION,
                **description,
                "files": self._signed_hashes,
                "sessionIds": self.session_ids,
            }
        )
        self._archive.writestr(archive_format.SIGNATURE_NAME, json.dumps(signature, indent=2))

    def _add_signed_json(self, name: str, document: JsonObject) -> None:
        content = json.dumps(document, ensure_ascii=False, indent=2).encode()
        self._add_signed_file(name, BytesIO(content))

    def _add_signed_file(self, name: str, source: BinaryIO) -> None:
        source.seek(0)
        self._signed_hashes[name] = hash_stream(source)
        info = ZipInfo(name, get_current_time().timetuple()[:6])
        info.compress_type, info.file_size = ZIP_DEFLATED, source.tell()
        source.seek(0)
        with self._archive.open(info, "w") as target:
            shutil.copyfileobj(source, target)


@contextmanager
def open_archive_writer(
    path: Path, keyring: Keyring, storage: FileStorage, sector: str | None
) -> Iterator[ArchiveWriter]:
    # A ZIP file takes one entry at a time, so the manifest and the CSV are spooled beside it.
    with (
        ZipFile(path, "w", ZIP_DEFLATED, strict_timestamps=False) as archive,
        TemporaryFile(dir=path.parent) as manifest_file,
        TemporaryFile(dir=path.parent) as csv_file,
    ):
        yield ArchiveWriter(archive, manifest_file, csv_file, keyring, storage, sector)


def _build_evidence(session: JsonObject) -> JsonObject:
    """Copy what is stored. Nothing is hashed or attested again, so a tampered row still fails."""
    try:
        return {
            "contentHash": session["contentHash"],
            "record": build_evidence_record(session),
            "svgPath": session.get("signature", {}).get("svgPath"),
            "amendments": session["amendments"],
            "attestation": session["attestation"],
        }
    except MALFORMED_DOCUMENT_ERRORS:
        return {"malformedSession": session}
