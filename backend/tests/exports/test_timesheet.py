from io import BytesIO

import pytest
from pypdf import PdfReader

from tests.exports.conftest import DATE_RANGE, SUNDAY
from tests.support.api_user import read_error


async def read_timesheet(user, **params):
    response = await user.get("/exports/timesheet", **DATE_RANGE | {"language": "en"} | params)
    assert response.status_code == 200, response.text
    text = " ".join(page.extract_text() for page in PdfReader(BytesIO(response.content)).pages)
    return " ".join(text.split())


async def test_shift_row_has_suriname_times_and_figures(records):
    expected_row = f"Sun {SUNDAY:%d-%m-%Y} Centrum 22:00 02:00 4.00 50.00 200.00 −97.50"
    assert expected_row in await read_timesheet(records.zoe)


async def test_total_includes_the_hours_adjustment(owner, records):
    text = await read_timesheet(owner, member_id=records.zoe.member_id)
    assert "Total 12.00 600.00 −87.50" in text


async def test_adjustments_are_listed_with_their_reason(records):
    assert "Hours −1.00 Left at four" in await read_timesheet(records.zoe)


async def test_dutch_timesheet_uses_decimal_commas(records):
    assert "Totaal 12,00 600,00 −87,50" in await read_timesheet(records.zoe, language="nl")


async def test_accented_name_is_printed(records):
    assert "Zoë Pinas" in await read_timesheet(records.zoe)


async def test_chinese_member_name_is_printed(owner):
    member = await owner.add_member(display_name="陈美玲")
    assert "陈美玲" in await read_timesheet(member)


async def test_chinese_shop_name_is_printed_in_a_shift_row(owner, records):
    await owner.patch(f"/shops/{owner.shop_id}", name="陈记超市")
    assert "陈记超市" in await read_timesheet(records.zoe)


async def test_period_without_shifts_says_so(employee):
    assert "No closed shifts in this period." in await read_timesheet(employee)


async def test_timesheet_has_signature_lines(employee):
    assert "Employee's signature Employer's signature" in await read_timesheet(employee)


async def test_timesheet_carries_the_time_of_generation(employee):
    assert "Generated " in await read_timesheet(employee)


async def test_markup_in_a_reason_stays_text(owner, records):
    reason = "<b>bold</b> **stars** {nb}"
    await owner.adjust_shift(records.night_shift, amount_srd="1", reason=reason)
    assert reason in await read_timesheet(records.zoe)


@pytest.mark.parametrize("reason", ["陈记 दुकान 🙂 مرحبا", "a\n" * 499, "W" * 1000], ids=range(3))
async def test_unusual_reason_still_gives_a_timesheet(owner, records, reason):
    await owner.adjust_shift(records.night_shift, amount_srd="1", reason=reason)
    assert "Total 12.00" in await read_timesheet(records.zoe)


async def test_employee_cannot_get_the_timesheet_of_a_colleague(records):
    response = await records.ravi.get(
        "/exports/timesheet", member_id=records.zoe.member_id, **DATE_RANGE
    )
    assert read_error(response) == (404, "not_found")


async def test_manager_gets_the_timesheet_of_a_member_who_moved_on(owner, manager, records):
    await owner.patch(f"/members/{records.zoe.member_id}", shop_ids=[records.noord["id"]])
    assert "Total 12.00" in await read_timesheet(manager, member_id=records.zoe.member_id)
