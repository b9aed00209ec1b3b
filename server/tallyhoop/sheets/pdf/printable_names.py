"""Replaces the names that the embedded fonts would print as empty boxes."""

from dataclasses import replace

from tallyhoop.live.schemas import BoxScorePlayer, GameDocument
from tallyhoop.players.identity import format_jersey_name
from tallyhoop.sheets.content import SheetContent, TeamContent
from tallyhoop.sheets.pdf.style import DISPLAY_FONT, REGULAR_FONT, has_glyph


def replace_unprintable_names(content: SheetContent) -> SheetContent:
    return replace(
        content,
        game=_replace_venue_names(content.game),
        home=_replace_team_names(content.home, fallback="Home"),
        away=_replace_team_names(content.away, fallback="Away"),
    )


def _replace_venue_names(game: GameDocument) -> GameDocument:
    event = game.event and game.event.model_copy(update={"name": _filter_text(game.event.name)})
    return game.model_copy(update={"event": event, "court": _filter_text(game.court or "")})


def _replace_team_names(content: TeamContent, *, fallback: str) -> TeamContent:
    # A team's name is printed in both fonts.
    name = _filter_text(_filter_text(content.team.name), font_name=DISPLAY_FONT)
    players = [_replace_player_name(player) for player in content.box.players]
    return replace(
        content,
        team=content.team.model_copy(update={"name": name or fallback}),
        box=content.box.model_copy(update={"players": players}),
    )


def _replace_player_name(player: BoxScorePlayer) -> BoxScorePlayer:
    name = _filter_text(player.display_name) or format_jersey_name(player.jersey)
    return player.model_copy(update={"display_name": name})


def _filter_text(text: str, *, font_name: str = REGULAR_FONT) -> str:
    """Drop the symbols that the font lacks, such as emoji. Return "" if it lacks a letter."""
    missing_characters = {character for character in text if not has_glyph(font_name, character)}
    if any(map(str.isalpha, missing_characters)):
        return ""
    return "".join(character for character in text if character not in missing_characters).strip()
