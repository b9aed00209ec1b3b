from datetime import UTC, date, datetime
from uuid import uuid4

from tallyhoop.accounts.models import User
from tallyhoop.events.models import Event
from tallyhoop.games.models import Game, ScorerAssignment
from tallyhoop.games.rules import DEFAULT_RULES
from tallyhoop.organizations.models import Organization, OrganizationOwner, ProgramType
from tallyhoop.players.models import Guardian, Player, PlayerProfile, PrivacyMode
from tallyhoop.teams.colors import TeamColor
from tallyhoop.teams.models import Team


class Factory:
    """Commits rows with valid defaults. Keyword arguments override columns."""

    def __init__(self, session):
        self.session = session

    def save(self, row):
        self.session.add(row)
        self.session.commit()
        return row

    def create_user(self, **columns):
        subject = uuid4().hex
        defaults = {
            "auth_subject": subject,
            "email": f"{subject}@example.com",
            "display_name": "Test User",
        }
        return self.save(User(**defaults | columns))

    def create_organization(self, owner=None, **columns):
        defaults = {"name": "Northside Club", "type": ProgramType.CLUB}
        organization = self.save(Organization(**defaults | columns))
        owner = owner or self.create_user()
        self.save(OrganizationOwner(organization_id=organization.id, user_id=owner.id))
        return organization

    def create_team(self, organization, **columns):
        defaults = {
            "name": "Harbor Heat",
            "program_type": ProgramType.CLUB,
            "season": "2026-27",
            "color": TeamColor.BLUE,
        }
        return self.save(Team(organization_id=organization.id, **defaults | columns))

    def create_player(self, team, *, privacy_mode=PrivacyMode.DEFAULT, **columns):
        defaults = {
            "first_name": "Maya",
            "last_name": "Rivera",
            "jersey": "12",
            "profile": PlayerProfile(privacy_mode=privacy_mode),
        }
        return self.save(Player(team_id=team.id, **defaults | columns))

    def create_guardian(self, player):
        user = self.create_user()
        self.save(Guardian(profile_id=player.profile_id, user_id=user.id))
        return user

    def create_event(self, organization, **columns):
        defaults = {
            "name": "Winter Showcase",
            "slug": f"showcase-{uuid4().hex[:8]}",
            "start_date": date(2027, 1, 9),
            "end_date": date(2027, 1, 10),
            "time_zone": "America/Chicago",
            "courts": ["Court 1", "Court 2"],
            **dict(DEFAULT_RULES),
        }
        return self.save(Event(organization_id=organization.id, **defaults | columns))

    def create_game(self, home_team, away_team, **columns):
        defaults = {
            "organization_id": home_team.organization_id,
            "start_at": datetime(2027, 1, 9, 16, tzinfo=UTC),
            "time_zone": "America/Chicago",
            **dict(DEFAULT_RULES),
        }
        return self.save(Game(home_team=home_team, away_team=away_team, **defaults | columns))

    def create_scorer(self, game, **columns):
        user = self.create_user(**columns)
        self.save(ScorerAssignment(game_id=game.id, email=user.email))
        return user
