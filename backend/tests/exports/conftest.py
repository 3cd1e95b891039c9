from datetime import timedelta
from types import SimpleNamespace

import pytest

from kasklaar.domain.periods import get_current_date

# A Sunday one to two weeks ago, and the Monday and Tuesday after it.
SUNDAY = get_current_date() - timedelta(days=get_current_date().isoweekday() + 7)
MONDAY = SUNDAY + timedelta(days=1)
TUESDAY = SUNDAY + timedelta(days=2)
DATE_RANGE = {"start_date": SUNDAY.isoformat(), "end_date": TUESDAY.isoformat()}


def format_time(day, clock_time):
    return f"{day}T{clock_time}:00-03:00"


@pytest.fixture
async def records(owner):
    """Zoë works 12.00 adjusted hours at Centrum; Ravi works 2.00 at Noord. The wage is 50."""
    noord = await owner.submit("/shops", name="Noord")
    zoe = await owner.add_member(display_name="Zoë Pinas")
    ravi = await owner.add_member(display_name="Ravi Kalloe", shop_ids=[noord["id"]])
    await owner.create_movement("cash_in", "500", occurred_at=format_time(SUNDAY, "07:00"))
    night_shift = await zoe.work_shift(
        "2402.50",
        clock_in_at=format_time(SUNDAY, "22:00"),
        clock_out_at=format_time(MONDAY, "02:00"),
        balance_srd="2000",
        commission_srd="1500",
    )
    day_shift = await zoe.work_shift(
        "3412.50",
        clock_in_at=format_time(TUESDAY, "08:00"),
        clock_out_at=format_time(TUESDAY, "17:00"),
        balance_srd="1000",
        commission_srd="250",
    )
    await owner.adjust_shift(day_shift, adjustment_type="hours", hours="-1", reason="Left at four")
    await ravi.work_shift(
        clock_in_at=format_time(MONDAY, "08:00"),
        clock_out_at=format_time(MONDAY, "10:00"),
        commission_srd="80",
    )
    await owner.create_expense(
        "300", date=MONDAY.isoformat(), receipt_photo_id=await owner.upload_photo()
    )
    voided_expense = await owner.create_expense("99", date=TUESDAY.isoformat())
    await owner.submit(f"/expenses/{voided_expense['id']}/void", reason="Booked twice")
    return SimpleNamespace(zoe=zoe, ravi=ravi, noord=noord, night_shift=night_shift)
