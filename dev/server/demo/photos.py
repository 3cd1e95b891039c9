"""Draws JPEG pictures of printed slips."""

from datetime import datetime
from decimal import Decimal
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from kasklaar.domain.periods import SURINAME_TIME_ZONE

IMAGE_SIZE = (480, 640)
PAPER_BOX = (50, 36, 430, 604)
LEFT_X, CENTER_X, RIGHT_X = 78, 240, 402
FIRST_ROW_Y, ROW_HEIGHT = 250, 56
COUNTER_COLOR, PAPER_COLOR, INK_COLOR = "#6b5847", "#f6f3ea", "#26262b"
TITLE_FONT = ImageFont.load_default(30)
BODY_FONT = ImageFont.load_default(22)


def draw_commission_sheet(
    shop_name: str, printed_at: datetime, balance_srd: Decimal, commission_srd: Decimal
) -> bytes:
    payouts_srd = round(balance_srd / 4, -1)
    rows = {
        "Verkoop": balance_srd + payouts_srd,
        "Uitbetaald": payouts_srd,
        "Saldo": balance_srd,
        "Commissie": commission_srd,
    }
    return _draw_slip("COMMISSIESTAAT", shop_name, printed_at, rows)


def draw_receipt(description: str, printed_at: datetime, amount_srd: Decimal) -> bytes:
    return _draw_slip("KASSABON", description, printed_at, {"Totaal": amount_srd})


def _draw_slip(title: str, subtitle: str, printed_at: datetime, rows: dict[str, Decimal]) -> bytes:
    image = Image.new("RGB", IMAGE_SIZE, COUNTER_COLOR)
    draw = ImageDraw.Draw(image)
    draw.rectangle(PAPER_BOX, PAPER_COLOR)
    local_time = f"{printed_at.astimezone(SURINAME_TIME_ZONE):%d-%m-%Y  %H:%M}"
    draw.text((CENTER_X, 100), title, INK_COLOR, TITLE_FONT, "ms")
    draw.text((CENTER_X, 142), subtitle, INK_COLOR, BODY_FONT, "ms")
    draw.text((CENTER_X, 176), local_time, INK_COLOR, BODY_FONT, "ms")
    draw.line((LEFT_X, 204, RIGHT_X, 204), INK_COLOR, 2)
    for index, (label, amount_srd) in enumerate(rows.items()):
        y = FIRST_ROW_Y + index * ROW_HEIGHT
        dutch_amount = f"{amount_srd:,.2f}".translate(str.maketrans(",.", ".,"))
        draw.text((LEFT_X, y), label, INK_COLOR, BODY_FONT, "ls")
        draw.text((RIGHT_X, y), f"SRD {dutch_amount}", INK_COLOR, BODY_FONT, "rs")
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
