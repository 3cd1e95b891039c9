from typing import Annotated

from pydantic import BaseModel, BeforeValidator, StringConstraints

from kasklaar.domain.enums import Language
from kasklaar.schemas.common import ResponseModel
from kasklaar.schemas.fields import Email


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


class CodeRequest(BaseModel):
    email: Email
    language: Language = Language.NL


class VerifyRequest(BaseModel):
    email: Email
    code: Annotated[
        str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_whitespace)
    ]


class TokenResponse(ResponseModel):
    token: str
