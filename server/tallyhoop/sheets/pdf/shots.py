from reportlab.platypus import Flowable, KeepTogether, Spacer, Table

from tallyhoop.formats import format_percentage
from tallyhoop.games.rules import ThreePointArc
from tallyhoop.scoring.play_types import MADE_FIELD_GOAL_TYPES
from tallyhoop.scoring.shots import ShotZone
from tallyhoop.sheets.content import SheetContent, TeamContent
from tallyhoop.sheets.pdf import style
from tallyhoop.sheets.pdf.court import build_shot_chart
from tallyhoop.sheets.pdf.style import build_columns, build_data_table, build_paragraph

_ZONE_LABELS = {
    ShotZone.PAINT: "Paint",
    ShotZone.MID_RANGE: "Mid-range",
    ShotZone.THREE: "Three",
    None: "Twos without a location",
}


def build_shot_section(content: SheetContent) -> Flowable:
    teams = content.own_team_first
    has_locations = any(shot.x is not None for team in teams for shot in team.shots)
    note = (
        "A dot is a make and a ring is a miss." if has_locations else "Locations were not tracked."
    )
    flowables = [
        *style.build_section_heading("Shots", note),
        build_columns(*(build_paragraph(team.team.name, style.SUBHEADING) for team in teams)),
        Spacer(0, 4),
    ]
    if has_locations:
        arc = content.game.rules.three_point_arc
        flowables += [build_columns(*(_build_chart(team, arc) for team in teams)), Spacer(0, 6)]
    return KeepTogether([*flowables, build_columns(*map(_build_zone_table, teams))])


def _build_chart(content: TeamContent, arc: ThreePointArc) -> Flowable:
    color = content.team.color
    return build_shot_chart(content.shots, arc=arc, color=color, width=style.COLUMN_WIDTH)


def _build_zone_table(content: TeamContent) -> Table:
    rows = []
    for zone, label in _ZONE_LABELS.items():
        shots = [shot for shot in content.shots if shot.zone is zone]
        if zone or shots:
            made_count = sum(shot.type in MADE_FIELD_GOAL_TYPES for shot in shots)
            rows.append(_build_row(label, made_count, len(shots)))
    totals = content.box.totals
    rows.append(_build_row("Free throws", totals.ft_made, totals.ft_attempted))
    return build_data_table(
        [["ZONE", "MADE", "ATT", "PCT"], *rows], [style.COLUMN_WIDTH - 3 * 36, 36, 36, 36]
    )


def _build_row(label: str, made_count: int, attempt_count: int) -> list[object]:
    return [label, made_count, attempt_count, format_percentage(made_count, attempt_count)]
