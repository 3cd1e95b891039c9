from enum import StrEnum, auto
from uuid import UUID

from fastapi import UploadFile
from pydantic import BaseModel

from kasklaar.schemas.common import ResponseModel


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class PhotoUpload(BaseModel):
    file: UploadFile
    client_id: UUID


class PhotoResponse(ResponseModel):
    photo_id: UUID
