from collections.abc import Callable
from typing import NamedTuple

from reportlab.lib.colors import white
from reportlab.platypus import Flowable, KeepTogether, Spacer

from tallyhoop.formats import format_clock, format_percentage, format_plus_minus
from tallyhoop.live.schemas import StatLine
from tallyhoop.players.identity import ANONYMOUS_NAME
from tallyhoop.sheets.content import TeamContent
from tallyhoop.sheets.pdf import style
from tallyhoop.sheets.pdf.marks import build_team_badge
from tallyhoop.sheets.pdf.style import build_data_table, build_layout_table, build_paragraph

_JERSEY_WIDTH = 19
_BADGE_SIZE = 18


class _Column(NamedTuple):
    label: str
    width: float
    format_value: Callable[[StatLine], object]


def _count_field_goals(line: StatLine) -> tuple[int, int]:
    return line.fg2_made + line.fg3_made, line.fg2_attempted + line.fg3_attempted


_COLUMNS = [
    _Column("PTS", 24, lambda line: line.points),
    _Column("FG", 31, lambda line: "{}-{}".format(*_count_field_goals(line))),
    _Column("3P", 29, lambda line: f"{line.fg3_made}-{line.fg3_attempted}"),
    _Column("FT", 29, lambda line: f"{line.ft_made}-{line.ft_attempted}"),
    _Column("OR", 20, lambda line: line.offensive_rebounds),
    _Column("DR", 20, lambda line: line.defensive_rebounds),
    _Column("REB", 22, lambda line: line.rebounds),
    _Column("AST", 22, lambda line: line.assists),
    _Column("STL", 22, lambda line: line.steals),
    _Column("BLK", 22, lambda line: line.blocks),
    _Column("TO", 20, lambda line: line.turnovers),
    _Column("PF", 20, lambda line: line.fouls),
    _Column("CHG", 22, lambda line: line.charges),
    _Column("DFL", 22, lambda line: line.deflections),
    _Column("MIN", 31, lambda line: format_clock(line.seconds_played)),
    _Column("+/-", 23, lambda line: format_plus_minus(line.plus_minus)),
]

GLOSSARY = (
    "OR and DR: offensive and defensive rebounds. CHG: charges taken. DFL: deflections. "
    "Team: plays credited to no player. A dash means not tracked. "
    "Totals include players who are not shown by name."
)


def build_box_score(content: TeamContent) -> Flowable:
    box = content.box
    rows = [_build_row(player.jersey, player.display_name, player.stats) for player in box.players]
    if content.hidden_players_line:
        rows.append(_build_row("", ANONYMOUS_NAME, content.hidden_players_line))
    if box.team_stats:
        rows.append(_build_row("", "Team", box.team_stats))

    stat_widths = [column.width for column in _COLUMNS]
    name_width = style.CONTENT_WIDTH - _JERSEY_WIDTH - sum(stat_widths)
    totals_index = len(rows) + 1
    table = build_data_table(
        [
            ["#", "PLAYER", *(column.label for column in _COLUMNS)],
            *rows,
            ["", "Totals", *(column.format_value(box.totals) for column in _COLUMNS)],
            ["", "Shooting", "", *_format_percentages(box.totals)],
        ],
        [_JERSEY_WIDTH, name_width, *stat_widths],
        ("ALIGN", (1, 0), (1, -1), "LEFT"),
        ("FONTNAME", (2, 1), (2, -1), style.BOLD_FONT),
        ("FONTNAME", (0, totals_index), (-1, totals_index), style.BOLD_FONT),
        ("LINEABOVE", (0, totals_index), (-1, totals_index), 0.75, style.TEXT_COLOR),
        ("BACKGROUND", (0, totals_index), (-1, -1), white),
        ("TEXTCOLOR", (0, -1), (-1, -1), style.MUTED_COLOR),
    )
    title = build_layout_table(
        [
            [
                build_team_badge(content, size=_BADGE_SIZE),
                build_paragraph(content.team.name, style.HEADING),
            ]
        ],
        [_BADGE_SIZE + 6, style.CONTENT_WIDTH - _BADGE_SIZE - 6],
    )
    return KeepTogether([title, Spacer(0, 3), table])


def _build_row(jersey: str, name: str, line: StatLine) -> list[object]:
    return [jersey, build_paragraph(name), *(column.format_value(line) for column in _COLUMNS)]


def _format_percentages(line: StatLine) -> list[str]:
    return [
        format_percentage(*_count_field_goals(line)),
        format_percentage(line.fg3_made, line.fg3_attempted),
        format_percentage(line.ft_made, line.ft_attempted),
    ]
