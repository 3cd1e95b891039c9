"""The ZIP of sheet and receipt photos."""

from collections.abc import AsyncIterator
from datetime import date, datetime
from io import RawIOBase
from typing import Any, NamedTuple
from uuid import UUID
from zipfile import ZipFile, ZipInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.adapters.media_store import MediaStore
from kasklaar.exports.document import convert_to_local_time
from kasklaar.models import Expense, Shift
from kasklaar.schemas.photo import PhotoSize
from kasklaar.schemas.report import DateRangeQuery
from kasklaar.services.filters import bind_range_query
from kasklaar.services.photos import get_storage_key
from kasklaar.services.scope import Caller


class ArchiveEntry(NamedTuple):
    file_name: str
    photo_id: UUID


def get_sheet_file_name(work_date: date, slip_number: int) -> str:
    return f"{work_date}_shift-{slip_number:04d}.jpg"


def get_receipt_file_name(expense_date: date, expense_id: UUID) -> str:
    return f"{expense_date}_bon-{expense_id.hex[:12]}.jpg"


async def list_archive_entries(
    session: AsyncSession, caller: Caller, query: DateRangeQuery
) -> list[ArchiveEntry]:
    shape, parameters = bind_range_query(caller, query)
    shifts = await session.execute(
        select(Shift.work_date, Shift.slip_number, Shift.sheet_photo_id).where(
            shape.build_condition(Shift), Shift.sheet_photo_id.is_not(None)
        ),
        parameters,
    )
    expenses = await session.execute(
        select(Expense.date, Expense.id, Expense.receipt_photo_id).where(
            shape.build_condition(Expense), Expense.receipt_photo_id.is_not(None)
        ),
        parameters,
    )
    sheets = [
        ArchiveEntry(get_sheet_file_name(row.work_date, row.slip_number), row.sheet_photo_id)
        for row in shifts
    ]
    receipts = [
        ArchiveEntry(get_receipt_file_name(row.date, row.id), row.receipt_photo_id)
        for row in expenses
    ]
    return sorted(sheets + receipts)


class ChunkBuffer(RawIOBase):
    """Collects what ZipFile writes. It is not seekable, so ZipFile never revisits sent bytes."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: Any) -> int:
        self._chunks.append(bytes(chunk))
        return len(chunk)

    def take_bytes(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


async def stream_archive(
    media_store: MediaStore, entries: list[ArchiveEntry], generated_at: datetime
) -> AsyncIterator[bytes]:
    """Hold one photo in memory at a time. JPEG is compressed already, so entries are stored."""
    local_time = convert_to_local_time(generated_at)
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        archive.comment = f"Kasklaar {local_time.isoformat(timespec='seconds')}".encode()
        for entry in entries:
            content = await media_store.read_file(get_storage_key(entry.photo_id, PhotoSize.FULL))
            archive.writestr(ZipInfo(entry.file_name, local_time.timetuple()[:6]), content)
            yield buffer.take_bytes()
    yield buffer.take_bytes()
