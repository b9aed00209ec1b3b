"""Imports every model module, so that `metadata` describes the whole schema."""

from tallyhoop.accounts import models as accounts
from tallyhoop.events import models as events
from tallyhoop.games import models as games
from tallyhoop.organizations import models as organizations
from tallyhoop.orm import Base
from tallyhoop.players import models as players
from tallyhoop.teams import models as teams

MODEL_MODULES = (accounts, events, games, organizations, players, teams)

metadata = Base.metadata
