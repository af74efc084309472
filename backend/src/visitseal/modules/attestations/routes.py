from fastapi import APIRouter

from visitseal.modules.attestations.dependencies import KeyringDep
from visitseal.modules.attestations.schemas import AttestationKey, AttestationKeyPage

router = APIRouter(tags=["attestations"])


@router.get("/attestation-keys", response_model_exclude_none=True)
async def list_attestation_keys(keyring: KeyringDep) -> AttestationKeyPage:
    """The current public key, then the retired ones. Needs no account."""
    return AttestationKeyPage(
        items=[
            AttestationKey(key_id=key_id, public_key=public_key)
            for key_id, public_key in keyring.public_keys.items()
        ]
    )
