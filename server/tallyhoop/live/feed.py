"""Words the feed's rows for spectators."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from tallyhoop.live.schemas import FeedCategory, FeedRow, Side
from tallyhoop.players.identity import PlayerIdentity
from tallyhoop.scoring.feed import PlayGroup
from tallyhoop.scoring.log import LogEntry
from tallyhoop.scoring.play_types import SUBSTITUTION_TYPES, PlayType
from tallyhoop.scoring.rules import ScoringRules, format_ordinal
from tallyhoop.scoring.shots import get_shot_zone

_WORDING = {
    PlayType.FG2_MADE: ("makes a two", FeedCategory.SCORE),
    PlayType.FG3_MADE: ("makes a three", FeedCategory.SCORE),
    PlayType.FT_MADE: ("makes a free throw", FeedCategory.SCORE),
    PlayType.FG2_MISS: ("misses a two", FeedCategory.MISS),
    PlayType.FG3_MISS: ("misses a three", FeedCategory.MISS),
    PlayType.FT_MISS: ("misses a free throw", FeedCategory.MISS),
    PlayType.FOUL: ("foul", FeedCategory.FOUL),
    PlayType.TECHNICAL_FOUL: ("technical foul", FeedCategory.FOUL),
    PlayType.TURNOVER: ("turnover", FeedCategory.TURNOVER),
    PlayType.OFFENSIVE_REBOUND: ("offensive rebound", FeedCategory.OTHER),
    PlayType.DEFENSIVE_REBOUND: ("defensive rebound", FeedCategory.OTHER),
    PlayType.ASSIST: ("assist", FeedCategory.OTHER),
    PlayType.STEAL: ("steal", FeedCategory.OTHER),
    PlayType.BLOCK: ("block", FeedCategory.OTHER),
    PlayType.CHARGE: ("takes a charge", FeedCategory.OTHER),
    PlayType.DEFLECTION: ("deflection", FeedCategory.OTHER),
    PlayType.TIMEOUT: ("timeout", FeedCategory.OTHER),
}
_DETAIL_LABELS = {
    PlayType.ASSIST: "Assist",
    PlayType.OFFENSIVE_REBOUND: "Rebound",
    PlayType.DEFENSIVE_REBOUND: "Rebound",
    PlayType.BLOCK: "Block",
    PlayType.STEAL: "Steal",
    PlayType.CHARGE: "Charge taken",
    PlayType.SUB_IN: "In",
    PlayType.SUB_OUT: "Out",
}


@dataclass(frozen=True, kw_only=True)
class FeedFormatter:
    rules: ScoringRules
    identities: Mapping[str, PlayerIdentity]
    team_names: Mapping[str, str]
    sides: Mapping[str, Side]

    def build_row(self, group: PlayGroup) -> FeedRow:
        play = group.play
        text, category = self._describe_play(play)
        return FeedRow(
            id=play.id,
            type=play.type,
            category=category,
            period=play.period,
            clock_sec=play.clock_sec if self.rules.is_clock_tracked else None,
            side=self.sides[play.team_id] if play.team_id else None,
            player_id=self._get_public_player_id(play),
            text=text,
            detail=self._describe_details(group),
            home_score=group.home_score,
            away_score=group.away_score,
            x=play.x,
            y=play.y,
            zone=get_shot_zone(play),
        )

    def _describe_play(self, play: LogEntry) -> tuple[str, FeedCategory]:
        if play.team_id is None:
            return f"End of {self.rules.format_period(play.period)}", FeedCategory.OTHER
        team_name = self.team_names[play.team_id]
        if play.type in SUBSTITUTION_TYPES:
            return f"{team_name} lineup", FeedCategory.OTHER
        if play.type == PlayType.SCORE_ADJUSTMENT:
            return f"{team_name} score corrected by {play.points:+}", FeedCategory.OTHER
        wording, category = _WORDING[play.type]
        return f"{self._get_name(play)} {wording}", category

    def _describe_details(self, group: PlayGroup) -> str | None:
        is_substitution = group.play.type in SUBSTITUTION_TYPES
        details = [group.play, *group.details] if is_substitution else group.details
        parts = []
        # A running count would tell one hidden player from another.
        if group.foul_count and self._get_public_player_id(group.play):
            parts.append(f"{format_ordinal(group.foul_count)} personal")
        for play_type in sorted({play.type for play in details}):
            names = (self._get_name(play) for play in details if play.type == play_type)
            parts.append(f"{_DETAIL_LABELS[play_type]}: {', '.join(names)}")
        return " · ".join(parts) or None

    def _get_public_player_id(self, play: LogEntry) -> UUID | None:
        return self.identities[play.player_id].id if play.player_id else None

    def _get_name(self, play: LogEntry) -> str:
        if play.player_id is not None:
            return self.identities[play.player_id].display_name
        assert play.team_id is not None
        return self.team_names[play.team_id]
