"""Tallyhoop's logo and the teams' badges."""

from io import BytesIO

from PIL import Image
from reportlab.lib.colors import HexColor, white
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from tallyhoop.formats import format_initials
from tallyhoop.sheets.content import TeamContent
from tallyhoop.sheets.pdf.style import BRAND_COLOR, DISPLAY_FONT, TEXT_COLOR, Drawing

_ROUND_CAP = 1
_LOGO_PIXELS = 256
# The app icon's strokes, in a 100-unit square.
_NET_LINES = [(26, 74, 34, 22), (42, 74, 45, 22), (58, 74, 55, 22), (74, 74, 66, 22)]
_TALLY_LINE = (21, 33, 80, 55)
_RIM_LINE = (19, 74, 81, 74)


def draw_brand_mark(canvas: Canvas, *, x: float, y: float, size: float) -> None:
    canvas.saveState()
    canvas.translate(x, y)
    canvas.scale(size / 100, size / 100)
    canvas.setFillColor(TEXT_COLOR)
    canvas.roundRect(0, 0, 100, 100, 22, stroke=0, fill=1)
    canvas.setLineCap(_ROUND_CAP)
    strokes = [
        (_NET_LINES, white, 6),
        ([_TALLY_LINE], TEXT_COLOR, 10),
        ([_TALLY_LINE], white, 6),
        ([_RIM_LINE], BRAND_COLOR, 9.5),
    ]
    for lines, color, width in strokes:
        canvas.setStrokeColor(color)
        canvas.setLineWidth(width)
        canvas.lines(lines)
    canvas.restoreState()


def build_team_badge(content: TeamContent, *, size: float) -> Drawing:
    """Build the team's logo, or its initials on its colour."""

    def draw_badge(canvas: Canvas) -> None:
        if content.logo:
            image = Image.open(BytesIO(content.logo), formats=["JPEG", "PNG"]).convert("RGBA")
            image.thumbnail((_LOGO_PIXELS, _LOGO_PIXELS))
            canvas.drawImage(
                ImageReader(image), 0, 0, size, size, mask="auto", preserveAspectRatio=True
            )
            return
        canvas.setFillColor(HexColor(content.team.color))
        canvas.circle(size / 2, size / 2, size / 2, stroke=0, fill=1)
        canvas.setFillColor(white)
        canvas.setFont(DISPLAY_FONT, size * 0.4)
        canvas.drawCentredString(size / 2, size * 0.34, format_initials(content.team.name))

    return Drawing(size, size, draw_badge)
