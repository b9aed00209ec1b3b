"""One club with a record of every kind, and a user in every role towards it."""

from enum import StrEnum, auto

from tallyhoop.app import create_api
from tallyhoop.games.models import ScorerAssignment, ScorerCode
from tallyhoop.organizations.models import OrganizationOwner
from tallyhoop.orm import get_current_time
from tallyhoop.players.models import Guardian
from tests.support.management import encode_image, grant_team
from tests.support.scoring import ScorerDevice
from tests.support.sheets import export_sheet, get_latest_sheet

OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
}


class Role(StrEnum):
    ANONYMOUS = auto()
    FOLLOWER = auto()
    GUARDIAN = auto()
    COACH = auto()
    SCORER = auto()
    OPERATOR = auto()
    # These hold a role, but towards other records.
    OTHER_GUARDIAN = auto()
    OTHER_SCORER = auto()
    OTHER_OPERATOR = auto()
    # Operates and coaches the invited away team, and holds a grant to schedule the home team.
    OPPONENT_OPERATOR = auto()


class Scenario:
    def __init__(self, client, factory):
        self.client = client
        self.factory = factory
        self.users = {role: factory.create_user() for role in Role if role is not Role.ANONYMOUS}
        self.operator = self.users[Role.OPERATOR]
        self._create_teams()
        self._create_players()
        self._create_games()

    def _create_teams(self):
        factory, users = self.factory, self.users
        opponent_operator = users[Role.OPPONENT_OPERATOR]
        factory.create_organization(users[Role.OTHER_OPERATOR])
        self.organization = factory.create_organization(self.operator)
        self.second_owner = factory.save(
            OrganizationOwner(organization_id=self.organization.id, email="second@example.com")
        )
        self.opponent_organization = factory.create_organization(opponent_operator)
        self.team = factory.create_team(
            self.organization, name="Northside Hawks", coach_emails=[users[Role.COACH].email]
        )
        self.away_team = factory.create_team(
            self.opponent_organization, coach_emails=[opponent_operator.email]
        )
        grant_team(factory, self.away_team, self.organization)
        grant_team(factory, self.team, self.opponent_organization)

    def _create_players(self):
        factory = self.factory
        self.player = factory.create_player(self.team)
        self.teammate = factory.create_player(self.team, first_name="Zoe", jersey="3")
        self.second_entry = factory.create_player(self.away_team)
        self.add_guardian(self.player, Role.GUARDIAN)
        self.add_guardian(self.second_entry, Role.GUARDIAN)
        self.add_guardian(self.teammate, Role.OTHER_GUARDIAN)

    def _create_games(self):
        factory = self.factory
        self.event = factory.create_event(self.organization, end_date=get_current_time().date())
        self.scheduled_game, self.live_game, self.final_game = (
            factory.create_game(self.team, self.away_team, event=self.event, court="Court 1")
            for _ in range(3)
        )
        for role, court in ((Role.SCORER, "Court 1"), (Role.OTHER_SCORER, "Court 2")):
            email = self.users[role].email
            factory.save(ScorerAssignment(event_id=self.event.id, court=court, email=email))
        self.scorer_code = factory.save(ScorerCode(event_id=self.event.id, court="Court 1"))

    def add_guardian(self, player, role):
        self.factory.save(Guardian(profile_id=player.profile_id, user_id=self.users[role].id))

    def create_device(self, game):
        return ScorerDevice(self.client, game, self.users[Role.SCORER])

    def follow_team(self, role):
        self.client.put(f"/me/follows/team/{self.team.id}", user=self.users[role])

    def upload_logo(self):
        files = {"file": encode_image()}
        self.client.post(f"/teams/{self.team.id}/logo", user=self.operator, files=files)

    def get_sheet(self):
        """Return the home team's sheet of the finalized game."""
        return get_latest_sheet(self.client, user=self.operator, team=self.team)

    def export_verified_copy(self):
        return export_sheet(self.client, user=self.users[Role.COACH], sheet=self.get_sheet()).json()
