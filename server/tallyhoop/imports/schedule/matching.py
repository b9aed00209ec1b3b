"""Matches the names in a schedule to an event's courts and an organization's teams."""

from collections import defaultdict
from collections.abc import Iterable

from tallyhoop.events.models import MAX_COURT_COUNT
from tallyhoop.imports.schedule.schemas import ImportedTeam
from tallyhoop.imports.table import InvalidRowError
from tallyhoop.teams.models import Team
from tallyhoop.text import fold_text


class CourtMatcher:
    """Reads "2", "2.0", "#2" and "court 2" as one court, and collects the courts that are new."""

    def __init__(self, event_courts: Iterable[str]) -> None:
        self._courts_by_key = {_get_court_key(court): court for court in event_courts}
        self.new_courts: list[str] = []

    def match_court(self, row_number: int, text: str) -> str | None:
        if not text:
            return None
        key = _get_court_key(text)
        if key not in self._courts_by_key:
            if len(self._courts_by_key) >= MAX_COURT_COUNT:
                raise InvalidRowError(row_number, f"an event has at most {MAX_COURT_COUNT} courts.")
            self._courts_by_key[key] = f"Court {key}" if key.isdigit() else text
            self.new_courts.append(self._courts_by_key[key])
        return self._courts_by_key[key]


class TeamMatcher:
    """Finds a team by its name, with or without its age group, preferring one `season`."""

    def __init__(self, teams: Iterable[Team], *, season: str) -> None:
        self._season = season
        self._teams_by_name: defaultdict[str, list[Team]] = defaultdict(list)
        for team in teams:
            self._teams_by_name[team.search_name].append(team)
            if team.age_group:
                self._teams_by_name[fold_text(f"{team.name} {team.age_group}")].append(team)

    def match_team(self, row_number: int, name: str) -> ImportedTeam:
        teams = self._teams_by_name[fold_text(name)]
        teams = [team for team in teams if team.season == self._season] or teams
        if len(teams) > 1:
            cause = f"{len(teams)} of your teams are called “{name}”. Add the age group, like 14U."
            raise InvalidRowError(row_number, cause)
        if teams:
            return ImportedTeam(name=teams[0].name, team_id=teams[0].id)
        return ImportedTeam(name=name, team_id=None)


def _get_court_key(court: str) -> str:
    return fold_text(court).removeprefix("court").removesuffix(".0").strip(" #")
