from typing import Annotated, cast

from fastapi import Depends, Request

from visitseal.modules.billing.apple import APPLE, AppleVerifier
from visitseal.modules.billing.errors import InvalidReceiptError, StoreUnavailableError
from visitseal.modules.billing.google import GOOGLE, GoogleVerifier
from visitseal.modules.billing.purchases import ReceiptVerifier
from visitseal.settings import Settings

Verifiers = dict[str, ReceiptVerifier]


def create_verifiers(settings: Settings) -> Verifiers:
    """Return the verifier of each store that `settings` configures, by the store's name."""
    verifiers: Verifiers = {}
    if settings.apple_root_certificate_path and settings.apple_app_id:
        root_certificate = settings.apple_root_certificate_path.read_bytes()
        verifiers[APPLE] = AppleVerifier(
            root_certificate, settings.application_id, settings.apple_app_id
        )
    if settings.google_service_account_path:
        verifiers[GOOGLE] = GoogleVerifier(
            settings.google_service_account_path,
            settings.application_id,
            str(settings.google_play_api_url),
        )
    return verifiers


def get_verifier(verifiers: Verifiers, store: str) -> ReceiptVerifier:
    if store in verifiers:
        return verifiers[store]
    if store in (APPLE, GOOGLE):
        # A 5xx, so that the device keeps the receipt until the operator configures the store.
        raise StoreUnavailableError(f"Store {store} is not configured on this server.")
    raise InvalidReceiptError(f"store must be {APPLE} or {GOOGLE}.")


async def get_verifiers(request: Request) -> Verifiers:
    return cast(Verifiers, request.app.state.receipt_verifiers)


VerifiersDep = Annotated[Verifiers, Depends(get_verifiers)]
