from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.exports.conftest import DATE_RANGE, SUNDAY
from tests.exports.test_workbook import download_workbook, read_rows


async def download_archive(user):
    response = await user.get("/exports/photos", **DATE_RANGE)
    assert response.status_code == 200, response.text
    return ZipFile(BytesIO(response.content))


@pytest.mark.usefixtures("records")
async def test_file_names_are_those_in_the_workbook(owner):
    workbook = await download_workbook(owner)
    rows = read_rows(workbook["Shifts"]) + read_rows(workbook["Expenses"])
    expected_names = sorted(row["Photo"] for row in rows if row["Photo"])
    assert len(expected_names) == 4
    assert (await download_archive(owner)).namelist() == expected_names


async def test_entry_holds_the_stored_photo(owner, records):
    photo = await owner.get(f"/media/{records.night_shift['sheet_photo_id']}")
    assert (await download_archive(owner)).read(f"{SUNDAY}_shift-0001.jpg") == photo.content


@pytest.mark.usefixtures("records")
async def test_manager_gets_only_the_photos_of_their_shops(manager):
    assert len((await download_archive(manager)).namelist()) == 3


async def test_period_without_photos_gives_an_empty_archive(owner):
    assert (await download_archive(owner)).namelist() == []
