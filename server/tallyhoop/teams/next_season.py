"""Copies a team into its next season."""

import re

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.errors import ConflictError
from tallyhoop.orm import get_current_time
from tallyhoop.players.models import Player
from tallyhoop.players.service import load_locked_roster
from tallyhoop.seasons import get_season_key
from tallyhoop.teams.models import AgeGroup, Team, TeamLogo

# A year, and the optional two-digit year after it: "2027" or "2026-27".
_YEARS_PATTERN = re.compile(r"(20[0-9]{2})(?:([-–/])([0-9]{2})\b)?")


def start_next_season(session: Session, *, team: Team) -> Team:
    """Each copied player keeps their profile, and with it their career, guardians and privacy."""
    roster = load_locked_roster(session, team=team)
    next_team = Team(
        organization_id=team.organization_id,
        name=team.name,
        program_type=team.program_type,
        age_group=team.age_group and get_next_age_group(team.age_group),
        season=get_next_season(team.season),
        color=team.color,
        logo_version=team.logo_version,
        social_links=team.social_links,
        coach_emails=team.coach_emails,
    )
    _require_not_started(session, next_team=next_team)
    session.add(next_team)
    session.flush()

    if logo := session.get(TeamLogo, team.id):
        session.add(
            TeamLogo(team_id=next_team.id, media_type=logo.media_type, content=logo.content)
        )
    session.add_all(
        Player(
            team_id=next_team.id,
            profile=player.profile,
            first_name=player.first_name,
            last_name=player.last_name,
            jersey=player.jersey,
        )
        for player in roster
    )
    return next_team


def get_next_season(season: str) -> str:
    """Add a year to each year in `season`, or to the current season when it names none."""
    if not _YEARS_PATTERN.search(season):
        season = get_season_key(get_current_time().date())
    return _YEARS_PATTERN.sub(_increment_years, season)


def get_next_age_group(age_group: AgeGroup) -> AgeGroup:
    age_groups = list(AgeGroup)
    return age_groups[min(age_groups.index(age_group) + 1, len(age_groups) - 1)]


def _increment_years(match: re.Match[str]) -> str:
    year, separator, short_year = match.groups()
    suffix = f"{separator}{(int(short_year) + 1) % 100:02d}" if short_year else ""
    return f"{int(year) + 1}{suffix}"


def _require_not_started(session: Session, *, next_team: Team) -> None:
    existing_teams = select(Team.id).where(
        Team.organization_id == next_team.organization_id,
        Team.search_name == next_team.search_name,
        Team.season == next_team.season,
        Team.age_group == next_team.age_group,
        Team.deleted_at.is_(None),
        ~Team.is_opponent,
    )
    if session.scalar(select(existing_teams.exists())):
        message = f"This team already has a {next_team.season} season."
        raise ConflictError("season_exists", message)
