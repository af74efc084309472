"""Verifies an export archive with public keys alone: no settings, server or database."""

import sys
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar
from zipfile import ZipFile

from pydantic import ValidationError

from visitseal.modules.attestations.keyring import compute_key_id, has_valid_signature
from visitseal.modules.exports.archive_format import (
    FORMAT_VERSION,
    INCIDENTS_NAME,
    MANIFEST_NAME,
    SIGNATURE_NAME,
    SIGNATURE_TYPE,
)
from visitseal.modules.files.schemas import MAX_FILE_BYTES
from visitseal.modules.incidents.integrity import find_incident_problems
from visitseal.modules.verification.archive_reader import (
    READ_ERRORS,
    ArchiveReader,
    UnreadableEntryError,
)
from visitseal.modules.verification.archive_sessions import find_session_problems
from visitseal.schemas import ApiModel, JsonObject

# The limit on JSON that no valid signature covers. It holds the ids of 350,000 sessions.
MAX_UNTRUSTED_JSON_BYTES = 16 * 1024 * 1024

Model = TypeVar("Model", bound=ApiModel)


class ArchiveSignature(ApiModel):
    format_version: int
    created_at: str
    key_id: str
    files: dict[str, str]
    session_ids: list[str]


class ManifestEntry(ApiModel):
    """The fields that locate a session and its files; `find_session_problems` checks the rest."""

    session_id: str
    files: dict[str, str]


class Manifest(ApiModel):
    sessions: list[ManifestEntry]


class IncidentList(ApiModel):
    incidents: list[JsonObject]


@dataclass
class ArchiveReport:
    problems: list[str]
    signature: ArchiveSignature | None = None
    file_count: int = 0


def verify_archive(path: Path, public_keys: list[str]) -> ArchiveReport:
    keys_by_id = {compute_key_id(key): key for key in public_keys}
    try:
        archive = ZipFile(path)
    except READ_ERRORS:
        return ArchiveReport([f"{path.name}: is not a readable ZIP file"])
    with archive:
        return _verify_contents(ArchiveReader(archive), keys_by_id)


def _verify_contents(reader: ArchiveReader, public_keys: dict[str, str]) -> ArchiveReport:
    try:
        document = reader.read_json(SIGNATURE_NAME, MAX_UNTRUSTED_JSON_BYTES)
        signature = _parse_document(ArchiveSignature, document)
    except UnreadableEntryError as error:
        return ArchiveReport([f"{SIGNATURE_NAME}: {error}"])
    if problem := _find_signature_problem(signature, document, public_keys):
        # Whoever wrote this archive chose every hash in it, so comparing them would prove nothing.
        return ArchiveReport([f"{SIGNATURE_NAME}: {problem}"])

    altered_files = dict(_find_altered_files(reader, signature.files, sys.maxsize))
    problems = [f"{name}: {problem}" for name, problem in altered_files.items()]
    # An altered manifest is still read, to name the sessions that were changed.
    max_bytes = MAX_UNTRUSTED_JSON_BYTES if MANIFEST_NAME in altered_files else sys.maxsize
    try:
        document = reader.read_json(MANIFEST_NAME, max_bytes)
        manifest = _parse_document(Manifest, document)
    except UnreadableEntryError as error:
        return ArchiveReport([*problems, f"{MANIFEST_NAME}: {error}, so no session was checked"])

    problems += _find_membership_problems(signature, manifest)
    problems += _find_session_problems(document["sessions"], public_keys)
    problems += _find_file_problems(reader, signature, manifest)
    if INCIDENTS_NAME in signature.files:
        max_bytes = MAX_UNTRUSTED_JSON_BYTES if INCIDENTS_NAME in altered_files else sys.maxsize
        problems += _find_incident_problems(reader, max_bytes, public_keys)
    return ArchiveReport(problems, signature, len(reader.name_counts))


def _parse_document(model: type[Model], document: object) -> Model:
    try:
        return model.model_validate(document, by_name=False)
    except ValidationError:
        raise UnreadableEntryError("is malformed") from None


def _find_signature_problem(
    signature: ArchiveSignature, document: JsonObject, public_keys: dict[str, str]
) -> str | None:
    if signature.key_id not in public_keys:
        return f"is signed with key {signature.key_id}, which is not among the given public keys"
    if document.get("type") != SIGNATURE_TYPE or not has_valid_signature(document, public_keys):
        return "the signature is not valid"
    if signature.format_version != FORMAT_VERSION:
        return f"has format version {signature.format_version}; update visitseal to verify it"
    return None


def _find_altered_files(
    reader: ArchiveReader, file_hashes: dict[str, str], max_bytes: int
) -> Iterator[tuple[str, str]]:
    for name, expected_hash in file_hashes.items():
        try:
            if reader.hash_entry(name, max_bytes) != expected_hash:
                yield name, "is altered"
        except UnreadableEntryError as error:
            yield name, str(error)


def _find_membership_problems(signature: ArchiveSignature, manifest: Manifest) -> Iterator[str]:
    signed_ids = set(signature.session_ids)
    listed_ids = {entry.session_id for entry in manifest.sessions}
    for session_id in sorted(signed_ids - listed_ids):
        yield f"session {session_id}: was removed from the manifest"
    for session_id in sorted(listed_ids - signed_ids):
        yield f"session {session_id}: was added to the manifest"


def _find_session_problems(entries: list[JsonObject], public_keys: dict[str, str]) -> Iterator[str]:
    for entry in entries:
        for problem in find_session_problems(entry, public_keys):
            yield f"session {entry['sessionId']}: {problem}"


def _find_incident_problems(
    reader: ArchiveReader, max_bytes: int, public_keys: dict[str, str]
) -> Iterator[str]:
    try:
        document = _parse_document(IncidentList, reader.read_json(INCIDENTS_NAME, max_bytes))
    except UnreadableEntryError as error:
        yield f"{INCIDENTS_NAME}: {error}, so no incident was checked"
        return
    for incident in document.incidents:
        for problem in find_incident_problems(incident, public_keys):
            yield f"incident {incident.get('id')}: {problem}"


def _find_file_problems(
    reader: ArchiveReader, signature: ArchiveSignature, manifest: Manifest
) -> Iterator[str]:
    file_hashes = {name: value for item in manifest.sessions for name, value in item.files.items()}
    altered_files = dict(_find_altered_files(reader, file_hashes, MAX_FILE_BYTES))
    for entry in manifest.sessions:
        for name in entry.files:
            if name in altered_files:
                yield f"session {entry.session_id}: {name} {altered_files[name]}"

    listed_names = {SIGNATURE_NAME, *signature.files, *file_hashes}
    for name, count in reader.name_counts.items():
        if name not in listed_names:
            yield f"{name}: is not listed in the manifest"
        elif count > 1:
            yield f"{name}: occurs {count} times"
