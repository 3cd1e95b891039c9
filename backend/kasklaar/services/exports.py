"""Checks an export request, and has the document written."""

from collections.abc import AsyncIterator
from functools import partial
from pathlib import Path
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.adapters.media_store import MediaStore
from kasklaar.domain.periods import get_current_time
from kasklaar.errors import NotFoundError
from kasklaar.exports.document import Document
from kasklaar.exports.photo_archive import list_archive_entries, stream_archive
from kasklaar.exports.timesheet import TimesheetMember, write_timesheet
from kasklaar.exports.workbook import write_workbook
from kasklaar.exports.worker import run_in_worker
from kasklaar.models import Business, Member, Shift, Shop
from kasklaar.schemas.export import ExportQuery, TimesheetQuery
from kasklaar.schemas.report import DateRangeQuery
from kasklaar.services.date_ranges import validate_date_range
from kasklaar.services.scope import Caller, check_shop_visible, get_scope_condition, get_visible


async def export_workbook(
    session: AsyncSession, database_url: str, caller: Caller, query: ExportQuery, path: Path
) -> None:
    document = await _prepare_document(session, caller, query)
    # Returns the connection to the pool while the worker writes.
    await session.close()
    await run_in_worker(database_url, partial(write_workbook, document, path))


async def export_timesheet(
    session: AsyncSession, database_url: str, caller: Caller, query: TimesheetQuery, path: Path
) -> None:
    member = await _get_timesheet_member(session, caller, query.member_id or caller.member_id)
    document = await _prepare_document(session, caller, query)
    await session.close()
    await run_in_worker(database_url, partial(write_timesheet, document, member, path))


async def export_photos(
    session: AsyncSession, media_store: MediaStore, caller: Caller, query: DateRangeQuery
) -> AsyncIterator[bytes]:
    validate_date_range(query.start_date, query.end_date)
    await check_shop_visible(session, caller, query.shop_id)
    entries = await list_archive_entries(session, caller, query)
    return stream_archive(media_store, entries, get_current_time())


async def _prepare_document(session: AsyncSession, caller: Caller, query: ExportQuery) -> Document:
    validate_date_range(query.start_date, query.end_date)
    shop_name = None
    if query.shop_id is not None:
        shop_name = (await get_visible(session, caller, Shop, query.shop_id)).name
    business = await session.get_one(Business, caller.business_id)
    return Document(caller, query, business.name, shop_name, get_current_time())


async def _get_timesheet_member(
    session: AsyncSession, caller: Caller, member_id: UUID
) -> TimesheetMember:
    """A manager also gets the timesheet of someone who worked in their shop and has moved on."""
    has_visible_shift = exists().where(
        get_scope_condition(caller.role, Shift), Shift.member_id == member_id
    )
    display_name = await session.scalar(
        select(Member.display_name).where(
            Member.id == member_id, get_scope_condition(caller.role, Member) | has_visible_shift
        ),
        caller.scope_parameters,
    )
    if display_name is None:
        raise NotFoundError(Member.__tablename__, member_id)
    return TimesheetMember(member_id, display_name)
