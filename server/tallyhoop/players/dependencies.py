from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import DatabaseSession
from tallyhoop.organizations.access import require_operator
from tallyhoop.players.access import get_claimed_player_or_raise, get_related_player_or_raise
from tallyhoop.players.models import Player


def get_related_player(player_id: UUID, user: CurrentUser, session: DatabaseSession) -> Player:
    return get_related_player_or_raise(session, user=user, player_id=player_id)


RelatedPlayer = Annotated[Player, Depends(get_related_player)]


def get_owned_player(player: RelatedPlayer, user: CurrentUser, session: DatabaseSession) -> Player:
    require_operator(session, user=user, organization_id=player.team.organization_id)
    return player


def get_guarded_player(player_id: UUID, user: CurrentUser, session: DatabaseSession) -> Player:
    return get_claimed_player_or_raise(session, user=user, player_id=player_id)


OwnedPlayer = Annotated[Player, Depends(get_owned_player)]
GuardedPlayer = Annotated[Player, Depends(get_guarded_player)]
