from typing import Annotated

from pydantic import AfterValidator

from visitseal.modules.users.schemas import Email, User
from visitseal.schemas import ApiModel, limit_text


def _remove_separators(code: str) -> str:
    return "".join(code.replace("-", " ").split())


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[str, limit_text(30), AfterValidator(_remove_separators)]


class SignIn(ApiModel):
    token: str
    user: User
