"""The shops and members of the demo business."""

import json
from dataclasses import dataclass
from pathlib import Path

from kasklaar.domain.enums import Role

_LOGINS = json.loads(Path(__file__).with_name("logins.json").read_text())
DEMO_CODE: str = _LOGINS["code"]

BUSINESS_NAME = "Palm Retail"


@dataclass(frozen=True)
class DemoShop:
    name: str
    hourly_sales_srd: int
    monthly_rent_srd: int


@dataclass(frozen=True)
class DemoMember:
    name: str
    email: str
    hourly_wage_srd: str
    shops: tuple[DemoShop, ...]
    role: Role = Role.EMPLOYEE


CENTRUM = DemoShop("Centrum", hourly_sales_srd=1500, monthly_rent_srd=7500)
BLAUWGROND = DemoShop("Blauwgrond", hourly_sales_srd=1250, monthly_rent_srd=5500)
LELYDORP = DemoShop("Lelydorp", hourly_sales_srd=1050, monthly_rent_srd=4000)
DEMO_SHOPS = (CENTRUM, BLAUWGROND, LELYDORP)

OWNER = DemoMember("Anand Ramdin", _LOGINS["emails"]["owner"], "0", (), Role.OWNER)
MANAGER = DemoMember(
    "Carmen Tjon", _LOGINS["emails"]["manager"], "75", (CENTRUM, BLAUWGROND), Role.MANAGER
)
MAIN_EMPLOYEE = DemoMember(
    "Priya Kalloe", _LOGINS["emails"]["employee"], "50", (CENTRUM, BLAUWGROND)
)
# Steadily about SRD 24 short: just inside the tolerance, so only the staff report shows it.
SHORT_EMPLOYEE = DemoMember("Dylan Pinas", "dylan@example.com", "50", (BLAUWGROND,))
DEACTIVATED_EMPLOYEE = DemoMember("Kevin Amoksi", "kevin@example.com", "48", (LELYDORP,))
REPLACEMENT_EMPLOYEE = DemoMember("Naomi Linger", "naomi@example.com", "48", (LELYDORP,))
INVITED_EMPLOYEE = DemoMember("Jason Wong", "jason@example.com", "48", (CENTRUM,))
RELIEF_EMPLOYEE = DemoMember("Shanti Baldew", "shanti@example.com", "52.50", DEMO_SHOPS)

# The morning and the afternoon shift of each shop.
ROSTER = {
    CENTRUM: (MAIN_EMPLOYEE, DemoMember("Ricardo Kromo", "ricardo@example.com", "55", (CENTRUM,))),
    BLAUWGROND: (
        SHORT_EMPLOYEE,
        DemoMember("Melissa Karto", "melissa@example.com", "50", (BLAUWGROND,)),
    ),
    LELYDORP: (
        DemoMember("Soraya Doelam", "soraya@example.com", "50", (LELYDORP,)),
        DEACTIVATED_EMPLOYEE,
    ),
}

INITIAL_STAFF = (MANAGER, RELIEF_EMPLOYEE, *(member for pair in ROSTER.values() for member in pair))
DEMO_MEMBERS = (OWNER, *INITIAL_STAFF, REPLACEMENT_EMPLOYEE, INVITED_EMPLOYEE)
