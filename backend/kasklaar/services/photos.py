import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from uuid import UUID, uuid5

from anyio import CapacityLimiter
from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.adapters.media_store import MediaStore
from kasklaar.domain.enums import Role
from kasklaar.domain.jpeg import EncodedPhoto, reencode_photo
from kasklaar.errors import ErrorCode, NotFoundError, ServiceUnavailableError
from kasklaar.limits import MAX_WAITING_UPLOAD_COUNT, UPLOADS_PER_ACCOUNT
from kasklaar.models import Expense, Member, Photo, Shift
from kasklaar.schemas.photo import PhotoResponse, PhotoSize, PhotoUpload
from kasklaar.services.auth_sessions import Identity
from kasklaar.services.rate_limits import consume_rate_limit
from kasklaar.services.rows import RowSelect, fetch_value
from kasklaar.services.scope import Caller, get_scope_condition

# A decoded photo takes tens of megabytes, so few are decoded at a time.
# The threads are dedicated, because the allocator keeps the memory that each thread has used.
DECODING_THREAD_COUNT = 2
DECODING_LIMITER = CapacityLimiter(DECODING_THREAD_COUNT)
DECODING_EXECUTOR = ThreadPoolExecutor(DECODING_THREAD_COUNT, "photo-decoding")

IS_OWN_PHOTO = exists().where(
    Photo.id == bindparam("photo_id"), Photo.account_id == bindparam("account_id")
)
OWN_PHOTO_QUERY = select(IS_OWN_PHOTO)


def get_storage_key(photo_id: UUID, size: PhotoSize) -> str:
    return f"{photo_id.hex[:2]}/{photo_id}-{size}.jpg"


async def check_upload_allowed(session: AsyncSession, identity: Identity) -> None:
    """A deactivated member may still upload the photo of a shift that they had started."""
    if identity.caller is None:
        uncounted_shift = exists().where(
            Shift.member_id == Member.id,
            Member.auth_user_id == identity.account_id,
            Shift.counted_at.is_(None),
        )
        if not await session.scalar(select(uncounted_shift)):
            identity.require_caller()
    await consume_rate_limit(session, UPLOADS_PER_ACCOUNT, identity.account_id)


async def store_photo(
    session: AsyncSession, media_store: MediaStore, account_id: UUID, upload: PhotoUpload
) -> PhotoResponse:
    """Write the files before the row, so that a returned id always has its photo."""
    photo_id = uuid5(account_id, str(upload.client_id))
    is_stored = await session.get(Photo, photo_id) is not None
    # Returns the connection to the pool while the photo is encoded and written.
    await session.close()
    if not is_stored:
        photo = await _reencode_in_thread(upload)
        await media_store.write_file(get_storage_key(photo_id, PhotoSize.FULL), photo.full)
        await media_store.write_file(
            get_storage_key(photo_id, PhotoSize.THUMBNAIL), photo.thumbnail
        )
        await session.execute(
            insert(Photo)
            .values(id=photo_id, account_id=account_id, client_id=upload.client_id)
            .on_conflict_do_nothing()
        )
    return PhotoResponse(photo_id=photo_id)


async def _reencode_in_thread(upload: PhotoUpload) -> EncodedPhoto:
    if DECODING_LIMITER.statistics().tasks_waiting >= MAX_WAITING_UPLOAD_COUNT:
        raise ServiceUnavailableError(
            ErrorCode.MEDIA_UNAVAILABLE, f"{MAX_WAITING_UPLOAD_COUNT} uploads are already waiting"
        )
    async with DECODING_LIMITER:
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(DECODING_EXECUTOR, reencode_photo, upload.file.file)


async def check_own_photo(session: AsyncSession, account_id: UUID, photo_id: UUID) -> None:
    if not await fetch_value(
        session, OWN_PHOTO_QUERY, {"photo_id": photo_id, "account_id": account_id}
    ):
        raise NotFoundError(Photo.__tablename__, photo_id)


async def read_photo(
    session: AsyncSession, media_store: MediaStore, caller: Caller, photo_id: UUID, size: PhotoSize
) -> bytes:
    parameters = caller.scope_parameters | {"photo_id": photo_id, "account_id": caller.account_id}
    if not await fetch_value(session, _select_visibility(caller.role), parameters):
        raise NotFoundError(Photo.__tablename__, photo_id)
    await session.close()
    return await media_store.read_file(get_storage_key(photo_id, size))


@cache
def _select_visibility(role: Role) -> RowSelect:
    """A photo is visible with its shift or expense, and to its uploader until it has one."""
    shift = exists().where(Shift.sheet_photo_id == bindparam("photo_id"))
    expense = exists().where(Expense.receipt_photo_id == bindparam("photo_id"))
    return select(
        or_(
            shift.where(get_scope_condition(role, Shift)),
            expense.where(get_scope_condition(role, Expense)),
            IS_OWN_PHOTO & ~shift & ~expense,
        )
    )
