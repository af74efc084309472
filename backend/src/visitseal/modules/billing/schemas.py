from typing import Annotated

from visitseal.schemas import ApiModel, limit_text

# Apple's payloads nest signed objects, each with its own certificate chain.
SignedText = Annotated[str, limit_text(100_000, min_length=1)]


class Receipt(ApiModel):
    """`store` is `apple`, with a signed transaction as `token`, or `google`, with a purchase's."""

    store: Annotated[str, limit_text(20)]
    token: SignedText


class AppleNotificationBody(ApiModel):
    signed_payload: SignedText
