from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Query, Response
from fastapi.responses import FileResponse, StreamingResponse

from kasklaar.routers.dependencies import Admin, AnyMember, AppResources, RequestSession
from kasklaar.schemas.export import ExportQuery, TimesheetQuery
from kasklaar.schemas.report import DateRangeQuery
from kasklaar.services import exports

router = APIRouter(prefix="/exports", tags=["exports"], default_response_class=Response)

XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
PDF_TYPE = "application/pdf"
ZIP_TYPE = "application/zip"


def create_output_path() -> Iterator[Path]:
    """The file is deleted after the response, also when the download breaks off."""
    with TemporaryDirectory(prefix="kasklaar-export-") as output_directory:
        yield Path(output_directory) / "export"


OutputPath = Annotated[Path, Depends(create_output_path)]


def describe_file_response(media_type: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}


def build_download_headers(query: DateRangeQuery, extension: str) -> dict[str, str]:
    file_name = f"kasklaar_{query.start_date}_{query.end_date}.{extension}"
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


@router.get("/workbook", responses=describe_file_response(XLSX_TYPE))
async def export_workbook(
    session: RequestSession,
    resources: AppResources,
    caller: Admin,
    query: Annotated[ExportQuery, Query()],
    path: OutputPath,
) -> Response:
    await exports.export_workbook(session, resources.database.url, caller, query, path)
    return FileResponse(path, media_type=XLSX_TYPE, headers=build_download_headers(query, "xlsx"))


@router.get("/timesheet", responses=describe_file_response(PDF_TYPE))
async def export_timesheet(
    session: RequestSession,
    resources: AppResources,
    caller: AnyMember,
    query: Annotated[TimesheetQuery, Query()],
    path: OutputPath,
) -> Response:
    await exports.export_timesheet(session, resources.database.url, caller, query, path)
    return FileResponse(path, media_type=PDF_TYPE, headers=build_download_headers(query, "pdf"))


@router.get("/photos", responses=describe_file_response(ZIP_TYPE))
async def export_photos(
    session: RequestSession,
    resources: AppResources,
    caller: Admin,
    query: Annotated[DateRangeQuery, Query()],
) -> Response:
    chunks = await exports.export_photos(session, resources.media_store, caller, query)
    return StreamingResponse(
        chunks, media_type=ZIP_TYPE, headers=build_download_headers(query, "zip")
    )
