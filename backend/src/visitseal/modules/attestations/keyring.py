import base64
import hashlib
from collections.abc import Sequence

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey, Ed25519PublicKey

from visitseal.hashing import serialise_canonically
from visitseal.schemas import JsonObject
from visitseal.settings import Settings

KEY_ID_LENGTH = 16


def _encode_base64(data: bytes) -> str:
    return base64.b64encode(data).decode()


def generate_private_key() -> str:
    return _encode_base64(Ed25519PrivateKey.generate().private_bytes_raw())


def compute_key_id(public_key: str) -> str:
    return hashlib.sha256(base64.b64decode(public_key)).hexdigest()[:KEY_ID_LENGTH]


def has_valid_signature(document: JsonObject, public_keys: dict[str, str]) -> bool:
    """Check `document` against `public_keys`, by key id. A malformed document is invalid."""
    try:
        public_key = base64.b64decode(public_keys[document["keyId"]])
        payload = {key: value for key, value in document.items() if key != "signature"}
        Ed25519PublicKey.from_public_bytes(public_key).verify(
            base64.b64decode(document["signature"], validate=True),
            serialise_canonically(payload).encode(),
        )
    except (InvalidSignature, KeyError, TypeError, ValueError):
        return False
    return True


class Keyring:
    """The current Ed25519 signing key and every public key, each as 32 bytes in base64."""

    def __init__(self, private_key: str, retired_public_keys: Sequence[str] = ()) -> None:
        self._private_key = Ed25519PrivateKey.from_private_bytes(base64.b64decode(private_key))
        public_key = _encode_base64(self._private_key.public_key().public_bytes_raw())
        self.key_id = compute_key_id(public_key)
        self.public_keys = {compute_key_id(key): key for key in (public_key, *retired_public_keys)}

    def sign_document(self, document: JsonObject) -> JsonObject:
        """Return `document` with this key's `keyId` and `signature`, replacing earlier ones."""
        payload = {**document, "keyId": self.key_id}
        payload.pop("signature", None)
        signature = self._private_key.sign(serialise_canonically(payload).encode())
        return {**payload, "signature": _encode_base64(signature)}


def create_keyring(settings: Settings) -> Keyring:
    private_key = settings.attestation_signing_key.get_secret_value()
    return Keyring(private_key, settings.attestation_retired_public_keys)
