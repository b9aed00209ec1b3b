"""Imports every model module, so that `metadata` describes the whole schema."""

from tallyhoop.accounts import models as accounts
from tallyhoop.alerts import models as alerts
from tallyhoop.billing import models as billing
from tallyhoop.events import models as events
from tallyhoop.follows import models as follows
from tallyhoop.games import models as games
from tallyhoop.jobs import models as jobs
from tallyhoop.organizations import models as organizations
from tallyhoop.orm import Base
from tallyhoop.players import models as players
from tallyhoop.plays import models as plays
from tallyhoop.sheets import models as sheets
from tallyhoop.teams import models as teams

MODEL_MODULES = (
    accounts,
    alerts,
    billing,
    events,
    follows,
    games,
    jobs,
    organizations,
    players,
    plays,
    sheets,
    teams,
)

metadata = Base.metadata
