from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import DatabaseSession
from tallyhoop.teams.access import get_owned_team_or_raise, get_staffed_team_or_raise
from tallyhoop.teams.models import Team


def get_owned_team(team_id: UUID, user: CurrentUser, session: DatabaseSession) -> Team:
    return get_owned_team_or_raise(session, user=user, team_id=team_id)


def get_staffed_team(team_id: UUID, user: CurrentUser, session: DatabaseSession) -> Team:
    return get_staffed_team_or_raise(session, user=user, team_id=team_id)


OwnedTeam = Annotated[Team, Depends(get_owned_team)]
StaffedTeam = Annotated[Team, Depends(get_staffed_team)]
ConfirmationName = Annotated[
    str,
    Query(
        alias="confirmationName",
        max_length=200,
        description="The name of what is deleted. Required when it has final games.",
    ),
]
