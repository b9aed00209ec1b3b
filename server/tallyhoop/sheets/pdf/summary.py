"""The top of the first page: the score, the line score and the sheet's status."""

from reportlab.graphics.barcode.qr import QrCode
from reportlab.platypus import Flowable, Spacer, Table

from tallyhoop.codes import format_code
from tallyhoop.formats import format_local_time
from tallyhoop.live.schemas import GameDocument
from tallyhoop.scoring.rules import format_period_label
from tallyhoop.sheets.content import SheetContent, Verification
from tallyhoop.sheets.pdf import style
from tallyhoop.sheets.pdf.marks import build_team_badge
from tallyhoop.sheets.pdf.style import build_data_table, build_layout_table, build_paragraph

_BADGE_SIZE = 50
_QR_SIZE = 70
_MAX_PERIOD_WIDTH = 36
_MIN_TEAM_NAME_WIDTH = 120


def build_summary(content: SheetContent) -> list[Flowable]:
    flowables = [
        _build_scoreboard(content),
        Spacer(0, 6),
        build_paragraph(_describe_venue(content.game), style.CENTERED_CAPTION),
        Spacer(0, 8),
        _build_line_score(content),
    ]
    if content.is_correction:
        flowables += [Spacer(0, 10), _build_correction_notice()]
    if content.verification:
        flowables += [Spacer(0, 10), _build_verification_panel(content.verification, content.game)]
    return flowables


def _build_scoreboard(content: SheetContent) -> Table:
    away, home = content.away, content.home
    last_period, regulation_count = len(home.box.period_scores), content.game.periods
    status = "FINAL"
    if last_period > regulation_count:
        status += f"\n{format_period_label(last_period, regulation_count)}"
    row = [
        build_team_badge(away, size=_BADGE_SIZE),
        build_paragraph(away.team.name, style.HEADING),
        str(away.score),
        status,
        str(home.score),
        build_paragraph(home.team.name, style.RIGHT_HEADING),
        build_team_badge(home, size=_BADGE_SIZE),
    ]
    side_widths = [_BADGE_SIZE + 10, 128, 60]
    status_width = style.CONTENT_WIDTH - 2 * sum(side_widths)
    return build_layout_table(
        [row],
        [*side_widths, status_width, *reversed(side_widths)],
        ("FONT", (2, 0), (4, 0), style.DISPLAY_FONT, 36, 46),
        ("FONT", (3, 0), (3, 0), style.BOLD_FONT, 8.5, 11),
        ("ALIGN", (2, 0), (4, 0), "CENTER"),
        ("ALIGN", (6, 0), (6, 0), "RIGHT"),
    )


def _describe_venue(game: GameDocument) -> str:
    parts = [
        format_local_time(game.start_at, game.time_zone),
        game.event.name if game.event else None,
        game.court,
    ]
    return " · ".join(part for part in parts if part)


def _build_line_score(content: SheetContent) -> Table:
    period_count = len(content.home.box.period_scores)
    labels = [
        format_period_label(period, content.game.periods).upper()
        for period in range(1, period_count + 1)
    ]
    rows = [
        [build_paragraph(side.team.name), *side.box.period_scores, side.score]
        for side in (content.away, content.home)
    ]
    column_count = period_count + 1
    available_width = style.CONTENT_WIDTH - _MIN_TEAM_NAME_WIDTH
    period_width = min(_MAX_PERIOD_WIDTH, available_width / column_count)
    return build_data_table(
        [["LINE SCORE", *labels, "TOTAL"], *rows],
        [style.CONTENT_WIDTH - period_width * column_count, *[period_width] * column_count],
        ("FONTNAME", (-1, 1), (-1, -1), style.BOLD_FONT),
    )


def _build_correction_notice() -> Table:
    message = "The game was reopened and corrected. This sheet replaces the earlier ones."
    return build_layout_table(
        [["CORRECTED", build_paragraph(message)]],
        [70, style.CONTENT_WIDTH - 70],
        ("FONTNAME", (0, 0), (0, 0), style.BOLD_FONT),
        *_build_panel_commands(padding=6),
    )


def _build_verification_panel(verification: Verification, game: GameDocument) -> Table:
    assert game.finalized_at is not None
    finalized_at = format_local_time(game.finalized_at, game.time_zone)
    text = [
        build_paragraph(f"VERIFIED COPY · {format_code(verification.code)}", style.HEADING),
        Spacer(0, 3),
        build_paragraph(f"Finalized on {finalized_at}."),
        build_paragraph("To check the score and whether it was corrected, scan the code or open"),
        build_paragraph(verification.url, style.BODY_BOLD),
    ]
    qr_code = QrCode(verification.url, width=_QR_SIZE, height=_QR_SIZE, qrLevel="M")
    return build_layout_table(
        [[text, qr_code]],
        [style.CONTENT_WIDTH - _QR_SIZE - 4, _QR_SIZE + 4],
        *_build_panel_commands(padding=2),
    )


def _build_panel_commands(*, padding: float) -> list[style.TableCommand]:
    return [
        ("BOX", (0, 0), (-1, -1), 1, style.TEXT_COLOR),
        ("ROUNDEDCORNERS", [5, 5, 5, 5]),
        ("LEFTPADDING", (0, 0), (0, 0), 12),
        ("TOPPADDING", (0, 0), (-1, -1), padding),
        ("BOTTOMPADDING", (0, 0), (-1, -1), padding),
    ]
