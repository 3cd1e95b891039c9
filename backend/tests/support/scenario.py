"""A business with a caller of every kind, and requests that name its records."""

from kasklaar.domain.periods import get_current_date
from tests.support.api_user import (
    ApiUser,
    create_client_id,
    create_email,
    create_jpeg,
    get_time_ago,
)

CALLER_NAMES = [
    "owner",
    "manager",
    "other_manager",
    "employee",
    "other_employee",
    "deactivated",
    "other_business",
    "no_token",
]


class Scenario:
    """`employee` works at the shop of `manager`, as does `other_employee`."""

    def __init__(self, callers):
        self.callers = callers
        self.owner = callers["owner"]
        self.employee = callers["employee"]

    @classmethod
    async def create(cls, client, mailer):
        owner = await (await ApiUser.sign_in(client, mailer)).create_business()
        other_shop = await owner.submit("/shops", name="Noord")
        callers = {
            "owner": owner,
            "manager": await owner.add_member("manager"),
            "other_manager": await owner.add_member("manager", shop_ids=[other_shop["id"]]),
            "employee": await owner.add_member(),
            "other_employee": await owner.add_member(),
            "deactivated": await owner.add_member("manager"),
            "other_business": await (await ApiUser.sign_in(client, mailer)).create_business(),
            "no_token": ApiUser(client, mailer, email=None, token=None),
        }
        callers["no_token"].headers = {}
        await owner.update_member(callers["deactivated"], status="deactivated")
        return cls(callers)

    async def ensure_open_shift(self):
        return (await self.employee.fetch("/me"))["open_shift"] or await self.employee.clock_in()

    async def create_closed_shift(self):
        return await self.employee.close_shift(await self.ensure_open_shift())

    async def create_correction_request(self):
        return await self.employee.request_correction(
            await self.create_closed_shift(), amount_srd="5"
        )

    async def create_movement(self):
        await self.ensure_open_shift()
        return await self.employee.create_movement("cash_out", "5")

    async def create_invite(self):
        return await self.owner.submit("/members", **self.build_body())

    async def resolve_path(self, path_template):
        """Replace the path's parameter with the id of a record in the right state."""
        parameter_name = path_template.partition("{")[2].partition("}")[0]
        match parameter_name:
            case "":
                return path_template
            case "business_id" | "shop_id":
                record_id = getattr(self.owner, parameter_name)
            case "member_id":
                record_id = (await self.create_invite())["id"]
            case "shift_id" if path_template.endswith("force-close"):
                record_id = (await self.ensure_open_shift())["id"]
            case "shift_id":
                record_id = (await self.create_closed_shift())["id"]
            case "photo_id":
                record_id = (await self.create_closed_shift())["sheet_photo_id"]
            case "request_id":
                record_id = (await self.create_correction_request())["id"]
            case "expense_id":
                record_id = (await self.owner.create_expense())["id"]
            case "movement_id":
                record_id = (await self.create_movement())["id"]
        return path_template.format(**{parameter_name: record_id})

    def build_body(self):
        """Return one body that is valid for every route; a route ignores unknown fields."""
        return {
            "client_id": create_client_id(),
            "shop_id": self.owner.shop_id,
            "shop_ids": [self.owner.shop_id],
            "name": "Centrum",
            "shop_name": "Centrum",
            "email": create_email(),
            "code": "000000",
            "display_name": "Invited",
            "role": "employee",
            "date": get_current_date().isoformat(),
            "category": "supplies",
            "movement_type": "cash_in",
            "amount_srd": "5",
            "reason": "Recounted",
            "clock_out_at": get_time_ago(seconds=0),
        }

    def build_query(self):
        today = get_current_date().isoformat()
        return {"period": "day", "date": today, "start_date": today, "end_date": today}

    async def build_request(self, route, caller):
        """Return the arguments of `httpx.AsyncClient.request`."""
        method, path_template = route.split()
        request = {
            "method": method,
            "url": await self.resolve_path(path_template),
            "headers": caller.headers,
        }
        match route:
            case "POST /media":
                files = {"file": ("photo.jpg", create_jpeg(), "image/jpeg")}
                return request | {"data": {"client_id": create_client_id()}, "files": files}
            case "POST /shifts/close":
                return request | {
                    "json": await self.employee.build_close(await self.ensure_open_shift())
                }
            case "POST /cash-movements":
                await self.ensure_open_shift()
            case "GET /exports/timesheet":
                return request | {
                    "params": self.build_query() | {"member_id": self.employee.member_id}
                }
        return request | (
            {"params": self.build_query()} if method == "GET" else {"json": self.build_body()}
        )
