from functools import partial
from uuid import UUID

from visitseal.database import Transaction
from visitseal.modules.attestations.keyring import Keyring
from visitseal.modules.files.storage import FileStorage
from visitseal.modules.sessions.access import get_readable_session
from visitseal.modules.sessions.integrity import (
    find_file_problems,
    find_record_problems,
    was_finalised,
)
from visitseal.modules.sessions.schemas import Integrity
from visitseal.modules.users.models import UserRow
from visitseal.schemas import JsonObject


def get_session_detail(
    db: Transaction, keyring: Keyring, storage: FileStorage, user: UserRow, session_id: UUID
) -> JsonObject:
    session = get_readable_session(db, user, session_id)
    if was_finalised(session):
        session["integrity"] = check_integrity(keyring, storage, session).dump_json_object()
    return session


def check_integrity(keyring: Keyring, storage: FileStorage, session: JsonObject) -> Integrity:
    problems = [
        *find_record_problems(session, keyring.public_keys),
        *find_file_problems(session, partial(storage.hash_file, UUID(session["workerId"]))),
    ]
    return Integrity(is_intact=not problems, problems=problems)
