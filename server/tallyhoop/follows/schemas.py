from uuid import UUID

from tallyhoop.browse.schemas import EventListing
from tallyhoop.follows.models import FollowTargetType
from tallyhoop.games.summary import GameSummary, TeamSummary
from tallyhoop.schemas import ApiModel


class AlertToggles(ApiModel):
    tipoff: bool
    close: bool
    final: bool
    buzzer: bool


class AlertToggleChange(ApiModel):
    """A toggle that is absent or null keeps its value."""

    tipoff: bool | None = None
    close: bool | None = None
    final: bool | None = None
    buzzer: bool | None = None


class FollowDetails(ApiModel):
    """Of `game`, `team` and `event`, only the one that `targetType` names is set."""

    target_type: FollowTargetType
    target_id: UUID
    alerts: AlertToggles
    game: GameSummary | None
    team: TeamSummary | None
    event: EventListing | None


class FollowedGames(ApiModel):
    """The games that the user follows directly, or through a team or an event."""

    live: list[GameSummary]
    upcoming: list[GameSummary]
    finals: list[GameSummary]
