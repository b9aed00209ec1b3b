from itertools import zip_longest

from reportlab.lib.colors import white
from reportlab.platypus import CondPageBreak, Flowable, Spacer

from tallyhoop.formats import format_clock, format_plus_minus
from tallyhoop.live.schemas import TeamBoxScore
from tallyhoop.players.identity import ANONYMOUS_NAME
from tallyhoop.sheets.content import SheetContent
from tallyhoop.sheets.pdf import style
from tallyhoop.sheets.pdf.style import build_columns, build_data_table, build_paragraph

_HEADER = ["ON COURT", "MIN", "FOR", "AGST", "+/-"]
_WIDTHS = [style.COLUMN_WIDTH - 4 * 30, 30, 30, 30, 30]
_MIN_SECTION_HEIGHT = 140


def build_lineup_section(content: SheetContent) -> list[Flowable]:
    """Put both teams in one table, because two tables side by side cannot break across pages."""
    teams = content.own_team_first
    if not any(team.box.lineups for team in teams):
        return []
    left_rows, right_rows = (_build_rows(team.box) for team in teams)
    row_pairs = zip_longest(left_rows, right_rows, fillvalue=[""] * len(_HEADER))
    row_count = max(len(left_rows), len(right_rows))
    gap_index = len(_HEADER)
    table = build_data_table(
        [[*_HEADER, "", *_HEADER], *([*left, "", *right] for left, right in row_pairs)],
        [*_WIDTHS, style.COLUMN_GAP, *_WIDTHS],
        ("BACKGROUND", (gap_index, 0), (gap_index, -1), white),
        ("LINEBELOW", (gap_index, 0), (gap_index, 0), 1.5, white),
        ("LINEBELOW", (0, -1), (-1, -1), 1.5, white),
        *_build_ending_commands(len(left_rows), row_count, first_column=0),
        *_build_ending_commands(len(right_rows), row_count, first_column=gap_index + 1),
        ("ALIGN", (gap_index + 1, 0), (gap_index + 1, -1), "LEFT"),
        ("LEFTPADDING", (gap_index + 1, 0), (gap_index + 1, -1), 4),
    )
    return [
        CondPageBreak(_MIN_SECTION_HEIGHT),
        *style.build_section_heading("Lineups", "By jersey number, most used first."),
        build_columns(*(build_paragraph(team.team.name, style.SUBHEADING) for team in teams)),
        Spacer(0, 2),
        table,
    ]


def _build_ending_commands(
    row_count: int, max_row_count: int, *, first_column: int
) -> list[style.TableCommand]:
    """Rule off one team's rows, and clear the stripes below them."""
    last_column = first_column + len(_HEADER) - 1
    rule = ("LINEBELOW", (first_column, row_count), (last_column, row_count), 0.5, style.RULE_COLOR)
    blank = ("BACKGROUND", (first_column, row_count + 1), (last_column, -1), white)
    return [rule, blank] if row_count < max_row_count else [rule]


def _build_rows(box: TeamBoxScore) -> list[list[object]]:
    if not box.lineups:
        return [[build_paragraph("Substitutions were not tracked.", style.CAPTION), *[""] * 4]]
    return [
        [
            build_paragraph(" · ".join(_get_label(box, index) for index in lineup.player_indexes)),
            format_clock(lineup.seconds_played),
            lineup.points_for,
            lineup.points_against,
            format_plus_minus(lineup.plus_minus),
        ]
        for lineup in box.lineups
    ]


def _get_label(box: TeamBoxScore, player_index: int | None) -> str:
    if player_index is None:
        return ANONYMOUS_NAME
    player = box.players[player_index]
    return player.jersey or player.display_name
