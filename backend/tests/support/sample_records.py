"""One record of each kind, created through the API."""

from tests.support.api_user import create_client_id, create_email, get_time_ago


async def create_sample_records(owner):
    """Return the ids of the records, by the name of the parameter that takes each."""
    employee = await owner.add_member("employee")
    shift = await employee.work_shift(
        "2460.50",
        clock_in_at=get_time_ago(hours=8),
        balance_srd="2510.00",
        commission_srd="180.25",
        note="Wisselgeld geleend bij de buren \u2013 café",
    )
    await owner.adjust_shift(shift, amount_srd="20.00")
    correction_request = await employee.submit(
        f"/shifts/{shift['id']}/correction-requests",
        client_id=create_client_id(),
        amount_srd="10.00",
        reason="Typed the wrong balance",
    )
    expense = await owner.create_expense(receipt_photo_id=await owner.upload_photo())
    movement = await owner.create_movement("cash_in", "500.00")
    invited_member = await owner.submit(
        "/members",
        email=create_email(),
        display_name="Invited",
        role="employee",
        shop_ids=[owner.shop_id],
    )
    return {
        "business_id": owner.business_id,
        "shop_id": owner.shop_id,
        "member_id": invited_member["id"],
        "shift_id": shift["id"],
        "photo_id": shift["sheet_photo_id"],
        "request_id": correction_request["id"],
        "expense_id": expense["id"],
        "movement_id": movement["id"],
    }
