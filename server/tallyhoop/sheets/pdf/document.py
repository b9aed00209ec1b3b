import threading
from functools import partial
from io import BytesIO

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate, Spacer

from tallyhoop.codes import format_code
from tallyhoop.formats import format_local_date
from tallyhoop.sheets.content import SheetContent
from tallyhoop.sheets.pdf import style
from tallyhoop.sheets.pdf.box_score import GLOSSARY, build_box_score
from tallyhoop.sheets.pdf.lineups import build_lineup_section
from tallyhoop.sheets.pdf.marks import draw_brand_mark
from tallyhoop.sheets.pdf.printable_names import replace_unprintable_names
from tallyhoop.sheets.pdf.shots import build_shot_section
from tallyhoop.sheets.pdf.summary import build_summary

_HEADER_HEIGHT = 36
_FOOTER_HEIGHT = 14
_SECTION_GAP = 14
_PAGE_WIDTH, _PAGE_HEIGHT = style.PAGE_SIZE
_LEFT, _RIGHT = style.PAGE_MARGIN, _PAGE_WIDTH - style.PAGE_MARGIN

# ReportLab's registered fonts are shared, and subsetting one is not thread-safe.
_RENDER_LOCK = threading.Lock()


def render_sheet(content: SheetContent) -> bytes:
    output = BytesIO()
    frame = Frame(
        _LEFT,
        style.PAGE_MARGIN + _FOOTER_HEIGHT,
        style.CONTENT_WIDTH,
        _PAGE_HEIGHT - 2 * style.PAGE_MARGIN - _HEADER_HEIGHT - _FOOTER_HEIGHT,
        leftPadding=0,
        rightPadding=0,
        topPadding=0,
        bottomPadding=0,
    )
    document = BaseDocTemplate(
        output,
        pagesize=style.PAGE_SIZE,
        pageTemplates=[PageTemplate(frames=[frame], onPage=partial(_draw_margins, content))],
        title=f"Stat sheet: {content.matchup}",
        author="Tallyhoop",
        lang="en-US",
        initialFontName=style.REGULAR_FONT,
    )
    with _RENDER_LOCK:
        document.build(_build_flowables(replace_unprintable_names(content)))
    return output.getvalue()


def _build_flowables(content: SheetContent) -> list[Flowable]:
    own_team, opponent = content.own_team_first
    lineup_section = build_lineup_section(content)
    return [
        *build_summary(content),
        Spacer(0, _SECTION_GAP),
        build_box_score(own_team),
        Spacer(0, _SECTION_GAP),
        build_box_score(opponent),
        Spacer(0, 6),
        style.build_paragraph(GLOSSARY, style.CAPTION),
        Spacer(0, _SECTION_GAP),
        build_shot_section(content),
        *([Spacer(0, _SECTION_GAP), *lineup_section] if lineup_section else []),
    ]


def _draw_margins(content: SheetContent, canvas: Canvas, _: BaseDocTemplate) -> None:
    canvas.saveState()
    _draw_header(content, canvas)
    _draw_footer(content, canvas)
    canvas.restoreState()


def _draw_header(content: SheetContent, canvas: Canvas) -> None:
    baseline = _PAGE_HEIGHT - style.PAGE_MARGIN - 14
    draw_brand_mark(canvas, x=_LEFT, y=baseline - 4, size=20)
    canvas.setFillColor(style.TEXT_COLOR)
    canvas.setFont(style.DISPLAY_FONT, 15)
    canvas.drawString(_LEFT + 26, baseline, "TALLYHOOP", charSpace=0.6)
    title = "CORRECTED STAT SHEET" if content.is_correction else "STAT SHEET"
    date = format_local_date(content.game.start_at, content.game.time_zone)
    canvas.setFont(style.DISPLAY_FONT, 10)
    canvas.drawRightString(_RIGHT, baseline + 2, f"{title} · {date.upper()}")
    canvas.setStrokeColor(style.TEXT_COLOR)
    canvas.setLineWidth(1.5)
    canvas.line(_LEFT, baseline - 10, _RIGHT, baseline - 10)


def _draw_footer(content: SheetContent, canvas: Canvas) -> None:
    verification = content.verification
    status = (
        f"Verified copy {format_code(verification.code)}" if verification else "Unverified copy"
    )
    canvas.setFillColor(style.MUTED_COLOR)
    canvas.setFont(style.REGULAR_FONT, 7.5)
    canvas.drawString(_LEFT, style.PAGE_MARGIN - 4, f"{status} · {content.game_url}")
    canvas.drawRightString(_RIGHT, style.PAGE_MARGIN - 4, f"Page {canvas.getPageNumber()}")
