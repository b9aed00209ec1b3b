"""Derives what one audience sees of a game: its document, feed and sheet rows."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from tallyhoop.games.models import Game
from tallyhoop.games.summary import build_game_summary
from tallyhoop.live.box_score import (
    build_lineup_rows,
    build_player_rows,
    convert_stat_line,
    find_leaders,
    sum_hidden_lines,
)
from tallyhoop.live.feed import FeedFormatter
from tallyhoop.live.schemas import FeedRow, GameDocument, GameFeed, Side, StatLine, TeamBoxScore
from tallyhoop.players.identity import get_public_identity
from tallyhoop.plays.log import build_scoring_rules, load_log
from tallyhoop.plays.roster import Roster, load_roster
from tallyhoop.scoring.box_score import derive_team_box
from tallyhoop.scoring.feed import PlayGroup, group_plays
from tallyhoop.scoring.game_state import count_team_fouls, count_timeouts_left
from tallyhoop.scoring.lead import derive_lead_history
from tallyhoop.scoring.log import LogEntry, resolve_log

LATEST_PLAY_COUNT = 8


class GameView:
    """A game's statistics with the name rules applied.

    `plays` is the resolved log. `full_name_team_id` names the team whose own sheet or export
    this is; without it the view is the public one.
    """

    def __init__(
        self,
        game: Game,
        *,
        plays: Sequence[LogEntry],
        roster: Roster,
        full_name_team_id: UUID | None = None,
    ) -> None:
        self._game = game
        self._plays = plays
        self._rules = build_scoring_rules(game)
        self._home_id = str(game.home_team_id)
        self._away_id = str(game.away_team_id)
        self._identities = {
            player_id: get_public_identity(
                entry.player,
                jersey=entry.jersey,
                show_full_name=entry.player.team_id == full_name_team_id
                or game.publishes_full_names(entry.player.team_id),
            )
            for player_id, entry in roster.items()
        }

    def build_document(self) -> GameDocument:
        groups = group_plays(self._plays, home_team_id=self._home_id)
        foul_counts = {
            team_id: count_team_fouls(
                self._plays, team_id=team_id, period=self._game.current_period, rules=self._rules
            )
            for team_id in (self._home_id, self._away_id)
        }
        home_fouls, away_fouls = foul_counts.values()
        return GameDocument(
            **dict(build_game_summary(self._game)),
            rules=self._game.rules,
            home=self._build_box_score(self._home_id, home_fouls, opponent_fouls=away_fouls),
            away=self._build_box_score(self._away_id, away_fouls, opponent_fouls=home_fouls),
            lead_history=derive_lead_history(
                self._plays, home_team_id=self._home_id, rules=self._rules
            ),
            feed_version=self._game.feed_version,
            feed_length=len(groups),
            latest_plays=self._build_feed_rows(groups[-LATEST_PLAY_COUNT:]),
        )

    def build_feed(self) -> GameFeed:
        """Build every row of the feed. The rows with an `x` and `y` are the shot chart."""
        return GameFeed(
            game_version=self._game.game_version,
            feed_version=self._game.feed_version,
            plays=self._build_feed_rows(group_plays(self._plays, home_team_id=self._home_id)),
        )

    def build_hidden_players_line(self, team_id: UUID) -> StatLine | None:
        """Build the one "Player" row that a team's hidden players share on sheets and exports."""
        box = derive_team_box(self._plays, team_id=str(team_id), rules=self._rules)
        return sum_hidden_lines(box, self._identities)

    def _build_box_score(
        self, team_id: str, team_fouls: int, *, opponent_fouls: int
    ) -> TeamBoxScore:
        game, rules = self._game, self._rules
        box = derive_team_box(self._plays, team_id=team_id, rules=rules)
        rows = build_player_rows(box, self._identities)
        team_stats = convert_stat_line(box.team_line)
        period_count = game.current_period if game.has_plays else 0
        return TeamBoxScore(
            period_scores=box.period_scores + [0] * (period_count - len(box.period_scores)),
            players=rows,
            team_stats=team_stats if any(value for _, value in team_stats) else None,
            totals=convert_stat_line(box.totals),
            leaders=find_leaders(rows),
            lineups=box.rotation
            and build_lineup_rows(box.rotation, rows, tracks_clock=game.tracks_clock),
            team_fouls=team_fouls,
            bonus=rules.get_bonus(opponent_fouls),
            timeouts_left=count_timeouts_left(
                self._plays, team_id=team_id, period=game.current_period, rules=rules
            ),
        )

    def _build_feed_rows(self, groups: Iterable[PlayGroup]) -> list[FeedRow]:
        formatter = FeedFormatter(
            rules=self._rules,
            identities=self._identities,
            team_names={
                self._home_id: self._game.home_team.name,
                self._away_id: self._game.away_team.name,
            },
            sides={self._home_id: Side.HOME, self._away_id: Side.AWAY},
        )
        return [formatter.build_row(group) for group in groups]


def load_game_view(
    session: Session, *, game: Game, full_name_team_id: UUID | None = None
) -> GameView:
    """Derive `game`, which must have been loaded through `select_games`, in two queries."""
    # The log is read first, so that the roster holds every player that it names.
    plays = resolve_log(load_log(session, game_id=game.id))
    roster = load_roster(session, game_id=game.id)
    return GameView(game, plays=plays, roster=roster, full_name_team_id=full_name_team_id)
