"""The shifts that differ from the routine."""

from dataclasses import dataclass

from dev.server.demo.business import BLAUWGROND, CENTRUM, LELYDORP, DemoShop
from kasklaar.domain.enums import AdjustmentType

MORNING, AFTERNOON = 0, 1


@dataclass(frozen=True)
class Change:
    adjustment_type: AdjustmentType
    value: str
    reason: str


@dataclass(frozen=True)
class Incident:
    difference_srd: int | None = None
    note: str | None = None
    is_reviewed: bool = False
    is_force_closed: bool = False
    adjustment: Change | None = None
    correction_request: Change | None = None


# By days ago, shop and shift of the day.
INCIDENTS: dict[tuple[int, DemoShop, int], Incident] = {
    (52, LELYDORP, AFTERNOON): Incident(-200, is_reviewed=True),
    (44, CENTRUM, AFTERNOON): Incident(
        -500,
        is_reviewed=True,
        adjustment=Change(AdjustmentType.CASH, "500", "Later geteld in de kluis"),
    ),
    (37, BLAUWGROND, AFTERNOON): Incident(80, "Klant vergat wisselgeld", is_reviewed=True),
    (31, LELYDORP, AFTERNOON): Incident(-350, is_reviewed=True),
    (24, LELYDORP, AFTERNOON): Incident(-150, is_reviewed=True),
    (16, BLAUWGROND, AFTERNOON): Incident(
        adjustment=Change(AdjustmentType.COMMISSION, "90", "Commissie verkeerd overgetypt")
    ),
    (9, LELYDORP, AFTERNOON): Incident(is_force_closed=True, is_reviewed=True),
    (6, CENTRUM, MORNING): Incident(
        -100,
        "Twee keer geteld",
        is_reviewed=True,
        adjustment=Change(AdjustmentType.CASH, "100", "Biljet lag onder de kassalade"),
    ),
    (4, LELYDORP, MORNING): Incident(
        adjustment=Change(AdjustmentType.HOURS, "0.50", "Vergeten in te klokken bij opening")
    ),
    (2, CENTRUM, MORNING): Incident(
        correction_request=Change(AdjustmentType.HOURS, "0.75", "Eerder begonnen voor de levering")
    ),
    (1, LELYDORP, AFTERNOON): Incident(-65),
    (0, BLAUWGROND, MORNING): Incident(-180, "Erg druk, misschien te veel uitbetaald"),
}
