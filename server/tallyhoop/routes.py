from fastapi import APIRouter

from tallyhoop.accounts.router import router as accounts_router
from tallyhoop.alerts.router import router as alerts_router
from tallyhoop.billing.router import router as billing_router
from tallyhoop.browse.router import router as browse_router
from tallyhoop.events.router import router as events_router
from tallyhoop.exports.router import router as exports_router
from tallyhoop.follows.router import router as follows_router
from tallyhoop.games.router import router as games_router
from tallyhoop.health.router import router as health_router
from tallyhoop.imports.router import router as imports_router
from tallyhoop.live.router import router as live_router
from tallyhoop.organizations.router import router as organizations_router
from tallyhoop.players.router import router as players_router
from tallyhoop.plays.router import router as plays_router
from tallyhoop.sheets.router import router as sheets_router
from tallyhoop.teams.router import router as teams_router
from tallyhoop.web.router import router as web_router

# Routes are matched in order, so the busiest come first.
ROUTERS: tuple[APIRouter, ...] = (
    live_router,
    plays_router,
    browse_router,
    web_router,
    accounts_router,
    organizations_router,
    teams_router,
    players_router,
    events_router,
    games_router,
    imports_router,
    exports_router,
    follows_router,
    alerts_router,
    sheets_router,
    billing_router,
    health_router,
)
