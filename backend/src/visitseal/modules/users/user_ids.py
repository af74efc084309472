"""A user id is 8 random bytes and a hash of them with the email.

After a restore, the server can thus tell whose a lost id is without having stored anything.
"""

import hashlib
from uuid import UUID, uuid4

SALT_BYTES = 8


def create_user_id(email: str) -> UUID:
    return _derive_user_id(uuid4().bytes[:SALT_BYTES], email)


def is_user_id_for_email(user_id: UUID, email: str) -> bool:
    return user_id == _derive_user_id(user_id.bytes[:SALT_BYTES], email)


def _derive_user_id(salt: bytes, email: str) -> UUID:
    digest = hashlib.sha256(salt + email.encode()).digest()
    return UUID(bytes=(salt + digest)[:16], version=4)
