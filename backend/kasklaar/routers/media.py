from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from kasklaar.limits import MAX_PHOTO_BODY_BYTES
from kasklaar.routers.dependencies import (
    AnyMember,
    AppResources,
    BearerCredentials,
    RequestSession,
    authenticate_token,
    require_token,
)
from kasklaar.schemas.photo import PhotoResponse, PhotoSize, PhotoUpload
from kasklaar.services import photos

router = APIRouter(tags=["media"])

UPLOAD_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": PhotoUpload.model_json_schema()}},
}
JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}
PHOTO_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}


# The handler reads the form itself: FastAPI would read a declared one before authentication.
@router.post(
    "/media",
    status_code=201,
    max_body_size=MAX_PHOTO_BODY_BYTES,
    openapi_extra={"requestBody": UPLOAD_BODY},
)
async def upload_photo(
    resources: AppResources, credentials: BearerCredentials, request: Request
) -> PhotoResponse:
    identity = await authenticate_token(resources, require_token(credentials))
    async with resources.database.open_autocommit_session() as session:
        await photos.check_upload_allowed(session, identity)
    async with request.form(max_files=1, max_fields=5) as form:
        try:
            upload = PhotoUpload.model_validate(dict(form))
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error
        async with resources.database.open_autocommit_session() as session:
            return await photos.store_photo(
                session, resources.media_store, identity.account_id, upload
            )


@router.get(
    "/media/{photo_id}", response_class=Response, responses={200: {"content": JPEG_CONTENT}}
)
async def get_photo(
    session: RequestSession,
    resources: AppResources,
    caller: AnyMember,
    photo_id: UUID,
    size: PhotoSize = PhotoSize.FULL,
) -> Response:
    content = await photos.read_photo(session, resources.media_store, caller, photo_id, size)
    return Response(content, media_type="image/jpeg", headers=PHOTO_HEADERS)
