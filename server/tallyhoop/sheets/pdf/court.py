"""Draws a half court in feet, with the baseline at the top as in the app."""

import math
from collections.abc import Sequence

from reportlab.lib.colors import HexColor, white
from reportlab.pdfgen.canvas import Canvas

from tallyhoop.games.rules import ThreePointArc
from tallyhoop.live.schemas import FeedRow
from tallyhoop.scoring.play_types import MADE_FIELD_GOAL_TYPES
from tallyhoop.scoring.shots import (
    COURT_WIDTH_FEET,
    HALF_COURT_LENGTH_FEET,
    LANE_LENGTH_FEET,
    LANE_WIDTH_FEET,
)
from tallyhoop.sheets.pdf.style import STRIPE_COLOR, TEXT_COLOR, Drawing

_CENTER_X = COURT_WIDTH_FEET / 2
_BASKET_Y = 5.25
_BACKBOARD_Y = 4
_CIRCLE_RADIUS = 6
_MARKER_RADIUS = 0.7
_LINE_COLOR = HexColor("#888888")
# The distances from the basket to the arc and to its straight corner segments.
_THREE_POINT_DISTANCES = {
    ThreePointArc.HIGH_SCHOOL: (19.75, 19.75),
    ThreePointArc.FIBA: (22 + 1.75 / 12, 21 + 8 / 12),
}


def build_shot_chart(
    shots: Sequence[FeedRow], *, arc: ThreePointArc, color: str, width: float
) -> Drawing:
    scale = width / COURT_WIDTH_FEET
    height = HALF_COURT_LENGTH_FEET * scale

    def draw_chart(canvas: Canvas) -> None:
        canvas.translate(0, height)
        canvas.scale(scale, -scale)
        _draw_court(canvas, arc)
        # Makes are drawn last, so that misses do not cover them.
        for shot in sorted(shots, key=lambda shot: shot.type in MADE_FIELD_GOAL_TYPES):
            _draw_shot(canvas, shot, color)

    return Drawing(width, height, draw_chart)


def _draw_court(canvas: Canvas, arc: ThreePointArc) -> None:
    canvas.setStrokeColor(_LINE_COLOR)
    canvas.setFillColor(STRIPE_COLOR)
    canvas.setLineWidth(0.14)
    canvas.rect(_CENTER_X - LANE_WIDTH_FEET / 2, 0, LANE_WIDTH_FEET, LANE_LENGTH_FEET, fill=1)
    canvas.rect(0, 0, COURT_WIDTH_FEET, HALF_COURT_LENGTH_FEET)
    canvas.line(_CENTER_X - 3, _BACKBOARD_Y, _CENTER_X + 3, _BACKBOARD_Y)
    canvas.circle(_CENTER_X, _BASKET_Y, 0.75)
    _draw_arc(canvas, LANE_LENGTH_FEET, _CIRCLE_RADIUS, start_degrees=0, extent_degrees=180)
    _draw_arc(canvas, HALF_COURT_LENGTH_FEET, _CIRCLE_RADIUS, start_degrees=180, extent_degrees=180)

    radius, corner_distance = _THREE_POINT_DISTANCES[arc]
    corner_angle = math.acos(corner_distance / radius)
    corner_length = _BASKET_Y + radius * math.sin(corner_angle)
    for x in (_CENTER_X - corner_distance, _CENTER_X + corner_distance):
        canvas.line(x, 0, x, corner_length)
    start = math.degrees(corner_angle)
    _draw_arc(canvas, _BASKET_Y, radius, start_degrees=start, extent_degrees=180 - 2 * start)


def _draw_arc(
    canvas: Canvas, center_y: float, radius: float, *, start_degrees: float, extent_degrees: float
) -> None:
    bounds = (_CENTER_X - radius, center_y - radius, _CENTER_X + radius, center_y + radius)
    canvas.arc(*bounds, start_degrees, extent_degrees)


def _draw_shot(canvas: Canvas, shot: FeedRow, color: str) -> None:
    if shot.x is None or shot.y is None:
        return
    is_made = shot.type in MADE_FIELD_GOAL_TYPES
    canvas.setFillColor(HexColor(color) if is_made else white)
    canvas.setStrokeColor(white if is_made else TEXT_COLOR)
    radius = _MARKER_RADIUS if is_made else _MARKER_RADIUS * 0.8
    canvas.circle(shot.x * COURT_WIDTH_FEET, shot.y * HALF_COURT_LENGTH_FEET, radius, fill=1)
