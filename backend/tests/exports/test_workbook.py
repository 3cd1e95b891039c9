from datetime import datetime, time
from io import BytesIO

import openpyxl
import pytest

from tests.exports.conftest import DATE_RANGE, MONDAY, SUNDAY
from tests.support.api_user import read_error

SUMMARY_HEADER_ROW = 6


async def download_workbook(user, **params):
    response = await user.get("/exports/workbook", **DATE_RANGE | {"language": "en"} | params)
    assert response.status_code == 200, response.text
    return openpyxl.load_workbook(BytesIO(response.content))


def read_rows(sheet, header_row=1):
    labels, *rows = sheet.iter_rows(min_row=header_row, values_only=True)
    return [dict(zip(labels, row, strict=True)) for row in rows]


def read_summary_total(workbook):
    rows = read_rows(workbook["Summary"], SUMMARY_HEADER_ROW)
    return next(row for row in rows if row["Shop"] == "Total")


@pytest.mark.usefixtures("records")
class TestKnownRecords:
    async def test_summary_has_the_known_totals(self, owner):
        assert read_summary_total(await download_workbook(owner)) == {
            "Shop": "Total",
            "Shifts": 3,
            "Commission": 1830,
            "Labor cost": 700,
            "Expenses": 300,
            "Net result": 830,
            "Hours": 14,
            "Difference": -87.5,
            "Adjusted difference": -87.5,
            "Short": -97.5,
            "Over": 10,
        }

    async def test_net_result_equals_that_of_the_report(self, owner):
        day = MONDAY.isoformat()
        report = await owner.fetch("/reports", period="day", date=day)
        total = read_summary_total(await download_workbook(owner, start_date=day, end_date=day))
        assert f"{total['Net result']:.2f}" == report["totals"]["net_result_srd"] == "-320.00"

    async def test_times_are_date_cells_in_suriname_time(self, owner):
        shift = read_rows((await download_workbook(owner))["Shifts"])[0]
        assert shift["Clock-in"] == datetime.combine(SUNDAY, time(22))

    async def test_shift_row_has_the_banknote_count(self, owner):
        shift = read_rows((await download_workbook(owner))["Shifts"])[0]
        assert (shift["Notes 500"], shift["Notes 200"], shift["Coins"]) == (4, 2, 2.5)

    async def test_adjustment_row_has_the_hours_and_reason(self, owner):
        [adjustment] = read_rows((await download_workbook(owner))["Adjustments"])
        assert (adjustment["Hours"], adjustment["Reason"]) == (-1, "Left at four")

    async def test_voided_expense_is_marked_and_outside_the_amount_column(self, owner):
        expenses = read_rows((await download_workbook(owner))["Expenses"])
        assert [(row["Status"], row["Amount"], row["Voided amount"]) for row in expenses] == [
            ("Booked", 300, None),
            ("Voided", None, 99),
        ]

    async def test_cash_movements_are_listed(self, owner):
        [movement] = read_rows((await download_workbook(owner))["Cash movements"])
        assert (movement["Type"], movement["Amount"]) == ("Cash in", 500)

    async def test_hours_are_summed_per_employee(self, owner):
        rows = read_rows((await download_workbook(owner))["Hours per employee"])
        assert [(row["Employee"], row["Hours"], row["Sunday hours"]) for row in rows] == [
            ("Ravi Kalloe", 2, 0),
            ("Zoë Pinas", 12, 4),
        ]

    async def test_header_is_frozen_and_filters_every_row(self, owner):
        sheet = (await download_workbook(owner))["Expenses"]
        assert (sheet.freeze_panes, sheet.auto_filter.ref) == ("A2", "A1:K3")

    async def test_manager_gets_only_their_shops(self, manager):
        shifts = read_rows((await download_workbook(manager))["Shifts"])
        assert {shift["Shop"] for shift in shifts} == {"Centrum"}


async def test_shop_filter_limits_the_totals(owner, records):
    workbook = await download_workbook(owner, shop_id=records.noord["id"])
    assert read_summary_total(workbook)["Commission"] == 80


async def test_sheet_names_are_in_the_requested_language(owner):
    workbook = await download_workbook(owner, language="nl")
    assert workbook.sheetnames[:4] == ["Overzicht", "Shifts", "Correcties", "Uitgaven"]


async def test_summary_carries_the_time_of_generation(owner):
    assert (await download_workbook(owner))["Summary"]["A3"].value.startswith("Generated ")


@pytest.mark.parametrize(
    "note", ["=1+1", "{=1+1}", "<b>bold</b>", "<r>a & b</r>", "007", "陈记 दुकान 🙂", "http://a.b"]
)
async def test_note_stays_text(owner, note):
    await owner.create_expense(date=MONDAY.isoformat(), note=note)
    cell = (await download_workbook(owner))["Expenses"]["H2"]
    assert (cell.data_type, cell.value) == ("s", note)


async def test_range_over_two_years_is_refused(owner):
    response = await owner.get("/exports/workbook", start_date="2024-01-01", end_date="2026-01-02")
    assert read_error(response) == (422, "date_range_too_long")
