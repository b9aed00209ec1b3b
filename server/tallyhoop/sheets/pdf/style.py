"""Fonts, colours and shared builders. Meaning never depends on colour, which may not print."""

from collections.abc import Callable, Sequence
from pathlib import Path
from typing import Any
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor, white
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, Paragraph, Spacer, Table

REGULAR_FONT = "Roboto-Regular"
BOLD_FONT = "Roboto-Bold"
DISPLAY_FONT = "Oswald-Medium"
_FONTS = {
    font_name: TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf")
    for font_name in (REGULAR_FONT, BOLD_FONT, DISPLAY_FONT)
}
for font in _FONTS.values():
    registerFont(font)

PAGE_SIZE = LETTER
PAGE_MARGIN = 36
CONTENT_WIDTH = PAGE_SIZE[0] - 2 * PAGE_MARGIN
COLUMN_GAP = 20
COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2

TEXT_COLOR = HexColor("#1D1D1D")
MUTED_COLOR = HexColor("#555555")
RULE_COLOR = HexColor("#BBBBBB")
STRIPE_COLOR = HexColor("#F2F2F2")
BRAND_COLOR = HexColor("#FF7A21")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=8, leading=10, textColor=TEXT_COLOR)
BODY_BOLD = ParagraphStyle("body_bold", BODY, fontName=BOLD_FONT)
CAPTION = ParagraphStyle("caption", BODY, fontSize=7.5, textColor=MUTED_COLOR)
RIGHT_CAPTION = ParagraphStyle("right_caption", CAPTION, alignment=TA_RIGHT)
CENTERED_CAPTION = ParagraphStyle("centered_caption", CAPTION, fontSize=8.5, alignment=TA_CENTER)
HEADING = ParagraphStyle("heading", BODY, fontName=DISPLAY_FONT, fontSize=13, leading=17)
SUBHEADING = ParagraphStyle("subheading", HEADING, fontSize=10.5, leading=14)
RIGHT_HEADING = ParagraphStyle("right_heading", HEADING, alignment=TA_RIGHT)

TableCommand = tuple[Any, ...]


def has_glyph(font_name: str, character: str) -> bool:
    return ord(character) in _FONTS[font_name].face.charToGlyph


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """The only place that builds a `Paragraph`, which would parse `text` as markup."""
    return Paragraph(escape(text), style)


def build_layout_table(
    rows: Sequence[list[Any]], widths: Sequence[float], *commands: TableCommand
) -> Table:
    """Build a table without padding or rules, to position other flowables."""
    paddings = (
        (f"{side}PADDING", (0, 0), (-1, -1), 0) for side in ("LEFT", "RIGHT", "TOP", "BOTTOM")
    )
    return Table(
        rows,
        widths,
        style=[
            ("FONT", (0, 0), (-1, -1), REGULAR_FONT, 8, 10),
            ("TEXTCOLOR", (0, 0), (-1, -1), TEXT_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            *paddings,
            *commands,
        ],
    )


def build_data_table(
    rows: Sequence[list[Any]], widths: Sequence[float], *commands: TableCommand
) -> Table:
    """Build a striped table whose first row is its header, repeated after a page break."""
    table = build_layout_table(
        rows,
        widths,
        ("TOPPADDING", (0, 0), (-1, -1), 2),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 2),
        ("LEFTPADDING", (0, 0), (0, -1), 4),
        ("ALIGN", (1, 0), (-1, -1), "CENTER"),
        ("FONT", (0, 0), (-1, 0), BOLD_FONT, 6.5, 9),
        ("TEXTCOLOR", (0, 0), (-1, 0), MUTED_COLOR),
        ("LINEBELOW", (0, 0), (-1, 0), 0.75, TEXT_COLOR),
        ("ROWBACKGROUNDS", (0, 1), (-1, -1), [white, STRIPE_COLOR]),
        ("LINEBELOW", (0, -1), (-1, -1), 0.5, RULE_COLOR),
        *commands,
    )
    table.repeatRows = 1
    return table


def build_columns(left: object, right: object) -> Table:
    return build_layout_table(
        [[left, "", right]],
        [COLUMN_WIDTH, COLUMN_GAP, COLUMN_WIDTH],
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
    )


def build_section_heading(title: str, note: str) -> list[Flowable]:
    heading = build_layout_table(
        [[build_paragraph(title.upper(), HEADING), build_paragraph(note, RIGHT_CAPTION)]],
        [CONTENT_WIDTH / 2] * 2,
        ("BOTTOMPADDING", (0, 0), (-1, -1), 3),
        ("LINEBELOW", (0, 0), (-1, -1), 0.75, TEXT_COLOR),
    )
    return [heading, Spacer(0, 6)]


class Drawing(Flowable):
    """A box of a fixed size that `draw_content` paints, with its origin at the bottom left."""

    def __init__(self, width: float, height: float, draw_content: Callable[[Canvas], None]) -> None:
        super().__init__()
        self.width = width
        self.height = height
        self._draw_content = draw_content

    def draw(self) -> None:
        self._draw_content(self.canv)
