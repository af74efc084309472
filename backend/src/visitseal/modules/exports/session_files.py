"""Adds the photos, invoices and signature drawings of sessions to a ZIP file."""

import json
from contextlib import suppress
from uuid import UUID
from xml.etree.ElementTree import Element, SubElement, tostring
from zipfile import ZIP_STORED, ZipFile

from visitseal.hashing import hash_text
from visitseal.modules.amendments.schemas import AmendedField
from visitseal.modules.exports.archive_format import build_drawing_path, build_file_path
from visitseal.modules.files.schemas import FileType
from visitseal.modules.files.storage import FileStorage
from visitseal.modules.sessions.integrity import MALFORMED_DOCUMENT_ERRORS
from visitseal.schemas import JsonObject


class SessionFileWriter:
    def __init__(self, archive: ZipFile, storage: FileStorage) -> None:
        self._archive = archive
        self._storage = storage
        self._written_paths: set[str] = set()

    def add_files(self, session: JsonObject) -> dict[str, str]:
        """Return the hash of each file by its path. A missing or altered file is left out."""
        owner_id = UUID(session["workerId"])
        file_hashes = {}
        # A malformed reference also changes a hash, so the integrity check reports the session.
        with suppress(*MALFORMED_DOCUMENT_ERRORS):
            for storage_key, file_type in _list_files(session):
                path = build_file_path(storage_key, file_type)
                if self._storage.hash_file(owner_id, storage_key) == storage_key:
                    self._copy_file(owner_id, storage_key, path)
                    file_hashes[path] = storage_key
            if "signature" in session:
                path, drawing = build_drawing_path(session["id"]), _draw_svg(session["signature"])
                self._archive.writestr(path, drawing)
                file_hashes[path] = hash_text(drawing)
        return file_hashes

    def _copy_file(self, owner_id: UUID, storage_key: str, path: str) -> None:
        if path not in self._written_paths:
            # JPEG, PNG and PDF are compressed already.
            self._archive.write(self._storage.get_path(owner_id, storage_key), path, ZIP_STORED)
            self._written_paths.add(path)


def _list_files(session: JsonObject) -> list[tuple[str, FileType]]:
    amendments = [item for item in session["amendments"] if item["field"] == AmendedField.INVOICE]
    invoices = [session.get("invoice"), *(json.loads(item["newValue"]) for item in amendments)]
    return [
        *((photo["storageKey"], FileType.JPEG) for photo in session["photos"]),
        *((invoice["storageKey"], FileType(invoice["mime"])) for invoice in invoices if invoice),
    ]


def _draw_svg(signature: JsonObject) -> str:
    view_box = f"0 0 {signature['width']} {signature['height']}"
    svg = Element("svg", xmlns="http://www.w3.org/2000/svg", viewBox=view_box)
    style = "fill:none;stroke:#000;stroke-width:2;stroke-linecap:round;stroke-linejoin:round"
    SubElement(svg, "path", d=signature["svgPath"], style=style)
    return tostring(svg, encoding="unicode")
