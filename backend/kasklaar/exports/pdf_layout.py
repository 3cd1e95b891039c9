"""The page design of PDF documents."""

import re
from collections.abc import Sequence
from pathlib import Path

from fpdf import FPDF, FontFace
from fpdf.enums import XPos, YPos

from kasklaar.exports.document import Document

FONT_DIRECTORY = Path(__file__).parent / "fonts"
FONT_FAMILY = "Nunito"
CHINESE_FONT_FAMILY = "noto-sans-sc"
CHINESE_CHARACTER = re.compile("[\u3000-\u9fff\uff00-\uffef]")

PRIMARY_COLOR = (0, 113, 174)
CONTAINER_COLOR = (220, 236, 250)
STRIPE_COLOR = (243, 246, 250)
TEXT_COLOR = (20, 33, 43)
SECONDARY_TEXT_COLOR = (83, 99, 111)
WHITE = (255, 255, 255)

# In millimetres.
MARGIN = 15
MIN_SECTION_HEIGHT = 35
SIGNATURE_HEIGHT = 28
SIGNATURE_GAP = 16


class PdfLayout(FPDF):
    def __init__(self, document: Document, running_title: str) -> None:
        super().__init__(format="A4")
        self._document = document
        self._running_title = running_title
        self.add_font(FONT_FAMILY, "", FONT_DIRECTORY / "Nunito_400Regular.ttf")
        self.add_font(FONT_FAMILY, "B", FONT_DIRECTORY / "Nunito_800ExtraBold.ttf")
        # Without this, "{nb}" in a user's text would turn into the page count.
        self.alias_nb_pages("")
        self.set_margin(MARGIN)
        self.set_auto_page_break(True, margin=MARGIN + 5)
        self.set_title(running_title)
        self.set_lang(document.query.language)
        self.add_page()

    def header(self) -> None:
        if self.page_no() > 1:
            self.write_text(self._running_title, color=SECONDARY_TEXT_COLOR)
            self.ln(3)

    def footer(self) -> None:
        self.set_y(-MARGIN)
        self.set_font(FONT_FAMILY, size=8)
        self.set_text_color(SECONDARY_TEXT_COLOR)
        self.cell(text=f"Kasklaar · {self._document.describe_generation()}")
        self.cell(0, text=f"{self._document.translate('page')} {self.page_no()}", align="R")

    def write_text(
        self,
        text: str,
        *,
        size: int = 9,
        is_bold: bool = False,
        color: tuple[int, int, int] = TEXT_COLOR,
    ) -> None:
        self._load_chinese_font(text)
        self.set_font(FONT_FAMILY, "B" if is_bold else "", size)
        self.set_text_color(color)
        self.multi_cell(
            0, self.font_size * 1.5, text, align="L", new_x=XPos.LMARGIN, new_y=YPos.NEXT
        )

    def write_heading(self, text: str) -> None:
        if self.will_page_break(MIN_SECTION_HEIGHT):
            self.add_page()
        self.ln(6)
        self.write_text(text, size=12, is_bold=True)

    def write_key_figures(self, value_by_label: dict[str, str]) -> None:
        self.ln(4)
        self.set_font(FONT_FAMILY, size=8)
        label_style = FontFace(color=SECONDARY_TEXT_COLOR, fill_color=CONTAINER_COLOR)
        value_style = FontFace(
            emphasis="B", size_pt=12, color=TEXT_COLOR, fill_color=CONTAINER_COLOR
        )
        with self.table(
            borders_layout="NONE", first_row_as_headings=False, text_align="CENTER", line_height=7
        ) as table:
            table.row(list(value_by_label), style=label_style)
            table.row(list(value_by_label.values()), style=value_style)

    def write_table(
        self,
        columns: Sequence[tuple[str, int, str]],
        rows: Sequence[Sequence[str]],
        total_row: Sequence[str] | None = None,
    ) -> None:
        """`columns` holds (label key, relative width, "LEFT" or "RIGHT")."""
        self._load_chinese_font("".join(text for row in rows for text in row))
        self.ln(4)
        self.set_font(FONT_FAMILY, size=8)
        self.set_text_color(TEXT_COLOR)
        with self.table(
            borders_layout="NONE",
            col_widths=[width for _, width, _ in columns],
            text_align=[alignment for _, _, alignment in columns],
            headings_style=FontFace(emphasis="B", color=WHITE, fill_color=PRIMARY_COLOR),
            cell_fill_color=STRIPE_COLOR,
            cell_fill_mode="EVEN_ROWS",
            line_height=4,
            padding=(0.6, 1.2),
        ) as table:
            table.row([self._document.translate(label_key) for label_key, _, _ in columns])
            for row in rows:
                # Line breaks could make a row taller than a page, which fpdf2 refuses.
                table.row([" ".join(text.split()) for text in row])
            if total_row is not None:
                table.row(total_row, style=FontFace(emphasis="B", fill_color=CONTAINER_COLOR))

    def write_signature_lines(self, labels: Sequence[str]) -> None:
        if self.will_page_break(SIGNATURE_HEIGHT):
            self.add_page()
        line_y = self.y + SIGNATURE_HEIGHT - 8
        width = (self.epw - SIGNATURE_GAP * (len(labels) - 1)) / len(labels)
        self.set_font(FONT_FAMILY, size=9)
        self.set_text_color(SECONDARY_TEXT_COLOR)
        self.set_draw_color(SECONDARY_TEXT_COLOR)
        for index, label in enumerate(labels):
            start_x = MARGIN + index * (width + SIGNATURE_GAP)
            self.line(start_x, line_y, start_x + width, line_y)
            self.text(start_x, line_y + 5, label)

    def _load_chinese_font(self, text: str) -> None:
        """Load it only if `text` needs it, because reading the font slows every timesheet."""
        if CHINESE_FONT_FAMILY not in self.fonts and CHINESE_CHARACTER.search(text):
            self.add_font(CHINESE_FONT_FAMILY, "", FONT_DIRECTORY / "NotoSansSC_400Regular.ttf")
            self.set_fallback_fonts([CHINESE_FONT_FAMILY], exact_match=False)
