from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from visitseal.modules.users.schemas import Email, User
from visitseal.schemas import ApiModel, limit_text


def _remove_separators(code: str) -> str:
    return "".join(code.replace("-", " ").split())


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[str, limit_text(30), AfterValidator(_remove_separators)]
    previous_user_id: UUID | None = Field(
        default=None,
        description="The id that the device holds for `email`. A new account takes it if unused.",
    )


class Token(ApiModel):
    token: str


class SignIn(Token):
    user: User
